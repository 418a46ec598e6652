export const FONTS = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  heavy: 'Figtree_800ExtraBold',
};

export type Weight = keyof typeof FONTS;

export interface TypeSpec {
  size: number;
  weight: Weight;
  /** Headings and values are darker than running text, and labels lighter. */
  color: 'heading' | 'body' | 'muted';
  /** Tracking, as a share of the size. Tracked roles are set in capitals. */
  tracking?: number;
  /** Text that is large already grows less with the system's text size. */
  maxScale?: number;
}

export const TYPE = {
  hero: { size: 64, weight: 'heavy', color: 'heading', maxScale: 1.25 },
  display: { size: 34, weight: 'bold', color: 'heading', maxScale: 1.5 },
  title: { size: 28, weight: 'bold', color: 'heading', maxScale: 1.4 },
  subtitle: { size: 23, weight: 'bold', color: 'heading', maxScale: 1.5 },
  value: { size: 21, weight: 'bold', color: 'heading' },
  figure: { size: 17, weight: 'bold', color: 'heading' },
  body: { size: 16, weight: 'regular', color: 'body' },
  row: { size: 15, weight: 'semibold', color: 'heading' },
  label: { size: 14, weight: 'semibold', color: 'body' },
  section: { size: 13, weight: 'bold', color: 'muted', tracking: 0.12 },
  caption: { size: 12.5, weight: 'medium', color: 'muted' },
  overline: { size: 11, weight: 'bold', color: 'muted', tracking: 0.05 },
  micro: { size: 11.5, weight: 'semibold', color: 'muted' },
} satisfies Record<string, TypeSpec>;

export type TextVariant = keyof typeof TYPE;

export const LINE_HEIGHT = 1.25;
