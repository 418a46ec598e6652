/** What the map's bundled glyphs can write. */

/** Each range of characters that is bundled, named as the map asks for it. */
export const GLYPH_RANGES = ['0-255', '256-511'] as const;

/** The Latin letters in those ranges, less the ones that the typeface lacks. */
const WRITABLE = /^(?:(?![\u00adĔĕĨĩĬĭĸĿŀŉŎŏŢţŦŧŨũ])[ -~\u00a1-\u017e])*$/;
const APOSTROPHES = /[\u02bb\u02bc\u2018-\u201d]/g;
const DASHES = /[\u2010-\u2015]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** Letters beyond the glyphs that have a near twin, or no plain form beneath their accents. */
const TWINS: Record<string, string> = {
  ș: 'ş',
  Ș: 'Ş',
  ŧ: 't',
  Ŧ: 'T',
  ĸ: 'q',
  ŀ: 'l',
  ə: 'ä',
  Ə: 'Ä',
};

/**
 * The name with as many of its accents as the glyphs have, or null in another script. A phone's
 * map that misses a range never finishes drawing.
 */
export function toMapAlphabet(name: string): string | null {
  if (WRITABLE.test(name)) return name;
  const plain = name.normalize('NFC').replace(APOSTROPHES, "'").replace(DASHES, '-');
  const written = Array.from(plain.replace(/\s/g, ' '), (sign) =>
    WRITABLE.test(sign) ? sign : (TWINS[sign] ?? sign.normalize('NFD').replace(ACCENTS, '')),
  ).join('');
  return WRITABLE.test(written) ? written : null;
}
