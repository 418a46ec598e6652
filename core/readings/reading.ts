import type { Scale } from '../numbers';
import type { Measure, Measures } from '../units';
import type { StateField, Value } from '../weather/snapshot';

import type { Moment } from './moment';

/** A colour by its meaning. The theme says what each looks like. */
export type Tone = 'neutral' | 'blue' | 'teal' | 'green' | 'yellow' | 'orange' | 'red' | 'violet';

export interface Band {
  /** In the stored unit. */
  from: number;
  word: string;
  tone: Tone;
}

export interface Point {
  time: number;
  value: Value;
}

/** A tile's small picture. Positions and shares run from 0 to 1. */
export type Drawing =
  | { kind: 'curve'; points: Point[]; now: Point; leastSpan: number; tone: Tone }
  | { kind: 'gap'; from: number; to: number }
  | { kind: 'compass'; towards: number | null }
  | { kind: 'bands'; tones: Tone[]; position: number }
  | { kind: 'fill'; share: number }
  | { kind: 'steps'; count: number; lit: number };

/** All there is to know about one reading. Tile, sheet, comparison and speech follow from it. */
export interface Reading {
  id: string;
  title: string;
  field: StateField;
  measure: (measures: Measures) => Measure;
  /** Shown in the colour of its temperature. */
  tinted?: boolean;
  /** A sentence or two on what the number means. */
  explanation: string;
  chart: {
    tone: Tone;
    /** The axis spans at least this, so that noise doesn't look like weather. */
    leastSpan: number;
    /** Where the axis starts, for a reading with a true zero. */
    floor?: number;
    bands?: Scale<Band>;
    /** A second, dashed line. */
    companion?: { field: StateField; label: string };
  };

  /** These three are asked only where there is a value. Null drops the words out. */
  word: (value: number, at: Moment) => string | null;
  line: (value: number, at: Moment) => string | null;
  drawing: (value: number, at: Moment) => Drawing | null;
}
