/** Times as radar files write them, always in UTC. */

/** From `YYYYMMDDHHmm` with or without seconds. */
export function parseStamp(stamp: string): number {
  const [, year, month, day, hour, minute, second = '00'] =
    /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)?$/.exec(stamp) ?? [];
  const time = year ? Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`) : NaN;
  if (Number.isNaN(time)) throw new Error('its time is not a time');
  return time;
}

/** Such as 2016-09-28T14:45:00Z. */
export function isoSeconds(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}
