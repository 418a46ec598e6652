/** What can be told from a feed's address as it is typed. */

const WEB = /^https?:\/\//i;
/** A browser's address bar escapes the braces. */
const DATE_FIELD = /(?:\{|%7B)(YYYY|MM|DD)(?:\}|%7D)/gi;

export function isWebAddress(address: string): boolean {
  return WEB.test(address);
}

/** True if the address holds a date, a name pattern or the home folder. */
export function isTemplate(address: string): boolean {
  return /^~|[{*]/.test(address);
}

/** Anything else could be an address that has lost its scheme and kept its password. */
export function isSafeToPrint(address: string): boolean {
  return !/:\/\/|:[^\\].*@|\?/.test(address);
}

/** Fills in the date, in UTC. */
export function onDay(address: string, time: number): string {
  const [YYYY, MM, DD] = new Date(time).toISOString().split(/[-T]/);
  const fields: Record<string, string | undefined> = { YYYY, MM, DD };
  return address.replace(DATE_FIELD, (_, field: string) => fields[field.toUpperCase()]!);
}
