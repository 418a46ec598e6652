/** What a file's name tells before it is opened. Only its content is believed in the end. */

import { SECOND } from '@/core/time';

/** Hidden files, unfinished downloads, and the notes and pictures that lie beside radar files. */
const NOT_RADAR =
  /^\.|\.(part|tmp|crdownload|idx|json|md|txt|html?|xml|md5|sha\d*|png|gif|jpe?g|bz2)$/i;

const GAP = '[-_T:. ]?';
const MONTH = '(0[1-9]|1[0-2])';
const DAY = String.raw`(0[1-9]|[12]\d|3[01])`;
const CLOCK = String.raw`([01]\d|2[0-4])${GAP}([0-5]\d)`;
const pattern = (...parts: string[]): RegExp => new RegExp(String.raw`(?<!\d)${parts.join(GAP)}`);

/** The ways in which providers write a time. The first that fits is taken. */
const STAMPS: [stamp: RegExp, timeOf: (...parts: number[]) => number][] = [
  [
    pattern(String.raw`((?:19|20)\d\d)`, MONTH, DAY, String.raw`${CLOCK}(?:${GAP}[0-5]\d(?!\d))?`),
    (year, month, ...rest) => Date.UTC(year, month - 1, ...rest),
  ],
  // MeteoSwiss counts the days of the year: RZC240580950.
  [
    new RegExp(String.raw`(?<=^[a-z]{3})(\d\d)([0-3]\d\d)${CLOCK}`, 'i'),
    (year, ...rest) => Date.UTC(2000 + year, 0, ...rest),
  ],
  [/(?<!\d)(1[7-9]\d{8})(?:\d{3})?(?!\d)/, (seconds) => seconds * SECOND],
  [
    pattern(String.raw`(\d\d)${MONTH}${DAY}`, String.raw`${CLOCK}(?:[0-5]\d)?(?!\d)`),
    (year, month, ...rest) => Date.UTC(2000 + year, month - 1, ...rest),
  ],
];

export interface Stamp {
  time: number;
  /** The name without its time, which the files of one product share. */
  series: string;
}

export function stampOf(name: string): Stamp | undefined {
  for (const [stamp, timeOf] of STAMPS) {
    const found = stamp.exec(name);
    if (found) {
      return { time: timeOf(...found.slice(1).map(Number)), series: name.replace(found[0], '') };
    }
  }
  return undefined;
}

export function mayBeRadar(name: string): boolean {
  return !NOT_RADAR.test(name);
}
