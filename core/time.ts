/** Instants are milliseconds since 1970. Dates are `YYYY-MM-DD` on a place's own calendar. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const FIXED_ZONE = /^([+-])(\d\d):(\d\d)$/;
const CLOCK_CHANGE_GRID = 15 * MINUTE;
const REMEMBERED_OFFSETS = 5000;

const formats = new Map<string, Intl.DateTimeFormat>();
const offsets = new Map<string, number>();

function formatFor(zone: string): Intl.DateTimeFormat {
  const format =
    formats.get(zone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formats.set(zone, format);
  return format;
}

// Hermes can't name an offset, which the date libraries rely on, so it is read off the wall clock.
function lookUpOffset(instant: number, zone: string): number {
  const digits = formatFor(zone).format(instant).match(/\d+/g) ?? [];
  const [day = 0, hour = 0, minute = 0] = digits.map(Number);
  const dayShift = [0, -1, 1].find((shift) => new Date(instant + shift * DAY).getUTCDate() === day);
  const midnight = Math.floor(instant / DAY) * DAY;
  return midnight + (dayShift ?? 0) * DAY + (hour % 24) * HOUR + minute * MINUTE - instant;
}

/** How far a zone's clocks are ahead of UTC. A zone is an IANA name, or a fixed `+05:30`. */
export function offsetAt(instant: number, zone: string): number {
  const fixed = FIXED_ZONE.exec(zone);
  if (fixed) return Number(`${fixed[1]}1`) * (Number(fixed[2]) * HOUR + Number(fixed[3]) * MINUTE);

  const slot = Math.floor(instant / CLOCK_CHANGE_GRID);
  const key = `${zone} ${slot}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    if (offsets.size >= REMEMBERED_OFFSETS) offsets.clear();
    offset = lookUpOffset(slot * CLOCK_CHANGE_GRID, zone);
    offsets.set(key, offset);
  }
  return offset;
}

/** Older phones lack newer zone names, and providers' text is not to be trusted. */
export function isKnownZone(zone: string): boolean {
  try {
    offsetAt(0, zone);
    return true;
  } catch {
    return false;
  }
}

export function fixedZone(offset: number): string {
  return (offset < 0 ? '-' : '+') + localTime(Math.abs(offset), '+00:00');
}

export function deviceZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function wallClock(instant: number, zone: string): Date {
  return new Date(instant + offsetAt(instant, zone));
}

/** `HH:mm`, to store and compare. What people see or hear comes from `formatTime`. */
export function localTime(instant: number, zone: string): string {
  return wallClock(instant, zone).toISOString().slice(11, 16);
}

export function localDate(instant: number, zone: string): string {
  return wallClock(instant, zone).toISOString().slice(0, 10);
}

export function localHour(instant: number, zone: string): number {
  return wallClock(instant, zone).getUTCHours();
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** The first instant of a date. Where clocks skip midnight, that is 01:00. */
export function startOfDate(date: string, zone: string): number {
  const midnight = Date.parse(date);
  const candidates = [-DAY, DAY].map((shift) => midnight - offsetAt(midnight + shift, zone));
  return Math.min(...candidates.filter((instant) => localDate(instant, zone) >= date));
}

/** From a date's first instant to the next date's. */
export function spanOfDate(date: string, zone: string): [start: number, end: number] {
  return [startOfDate(date, zone), startOfDate(addDays(date, 1), zone)];
}

/** `Saturday` */
export function weekdayName(date: string): string {
  return WEEKDAYS[new Date(date).getUTCDay()] ?? '';
}

/** `Sat` */
export function shortWeekday(date: string): string {
  return weekdayName(date).slice(0, 3);
}

/** `27 June` */
export function formatDate(date: string): string {
  const day = new Date(date);
  return `${day.getUTCDate()} ${MONTHS[day.getUTCMonth()]}`;
}

/** `Yesterday`, `Today`, `Tomorrow`, or else the weekday. */
export function dayName(date: string, today: string): string {
  const daysAhead = (Date.parse(date) - Date.parse(today)) / DAY;
  return ['Yesterday', 'Today', 'Tomorrow'][daysAhead + 1] ?? weekdayName(date);
}

export const TIME_FORMATS = ['24h', '12h'] as const;

/** Whose time of day, written how. Every time that reaches a person is told by one. */
export interface Clock {
  zone: string;
  timeFormat: (typeof TIME_FORMATS)[number];
}

/** `14:05` or `2:05 PM`, which never breaks across lines. */
export function formatTime(instant: number, { zone, timeFormat }: Clock): string {
  const time = localTime(instant, zone);
  if (timeFormat !== '12h') return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}

/** For a forecast's hours: `14:00` or `2 PM`, and `2:30 PM` in a half-hour zone. */
export function formatHour(instant: number, clock: Clock): string {
  return formatTime(instant, clock).replace(':00\u00A0', '\u00A0');
}

/** `14:05` today, `Sat 14:05` within six days, and `27 June 14:05` once a weekday would repeat. */
export function formatDayAndTime(instant: number, now: number, clock: Clock): string {
  const date = localDate(instant, clock.zone);
  const daysAway = Math.abs(Date.parse(date) - Date.parse(localDate(now, clock.zone))) / DAY;
  const time = formatTime(instant, clock);
  if (daysAway === 0) return time;
  return `${daysAway < WEEKDAYS.length ? shortWeekday(date) : formatDate(date)} ${time}`;
}

/** `a minute`, `40 minutes` or `15 hours`, rounded up so that the wait is over by then. */
export function formatWait(wait: number): string {
  const minutes = Math.ceil(wait / MINUTE);
  if (minutes <= 1) return 'a minute';
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(wait / HOUR)} hours`;
}
