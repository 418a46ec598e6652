/** The colours of the readings' scales. They fill shapes, beside a word that says the same. */
export const TONES = {
  neutral: '#9FB3C6',
  blue: '#2E9BD0',
  teal: '#35B9A6',
  green: '#5CB85C',
  yellow: '#EBC52E',
  orange: '#EE9526',
  red: '#E0483F',
  violet: '#9B59B6',
};
