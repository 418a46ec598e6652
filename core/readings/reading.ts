import type { Scale } from '../numbers';
import type { Measure, Measures } from '../units';
import type { Episode, EpisodeKind } from '../weather/episodes';
import type { HourField, Snapshot, StateField } from '../weather/snapshot';

import type { Line } from './lines';
import type { Moment, Span, Stretch } from './moment';
import type { Extremes, Point } from './series';
import type { Fallen } from './totals';

/** A colour by its meaning. The theme says what each looks like. */
export type Tone = 'neutral' | 'blue' | 'teal' | 'green' | 'yellow' | 'orange' | 'red' | 'violet';

export interface Band {
  /** In the stored unit. */
  from: number;
  word: string;
  tone: Tone;
}

/** The shaded part of a chart, beyond a limit. */
export interface Zone {
  limit: number;
  side: 'below' | 'above';
  name: string;
  tone: Tone;
}

/** How a reading is drawn over time, on its tile and in its sheet. */
export interface ChartStyle {
  /** One colour, or a colour for each value: that of its temperature, or of its band. */
  paint: Tone | 'warmth' | 'bands';
  /** The axis spans at least this, so that noise doesn't look like weather. */
  leastSpan: number;
  /** Where the axis starts, for a reading with a true zero. */
  floor?: number;
  /** Below 1, gives small values more of the axis. */
  exponent?: number;
  bands?: Scale<Band>;
  zones?: readonly Zone[];
  /** A bar for each hour, coloured by what falls, in place of a line. */
  bars?: boolean;
  /** A second, dashed line. */
  companion?: { field: StateField; label: string };
  /** Arrows along the top, which show where the wind goes. */
  bearing?: (values: Moment['values']) => number | null;
}

/** A tile's small picture. Positions run from 0 to 1. */
export type Drawing =
  | { kind: 'curve' }
  | { kind: 'bars' }
  | { kind: 'compass'; towards: number | null; notes: string[] }
  | { kind: 'scale'; tones: Tone[]; now: number; coming: number | null };

/** How a reading moves over a day or the next 24 hours, its episodes aside. */
export interface Course {
  sentences: string[];
  /** Its most telling hour. */
  focus: Point;
}

/** A quantity, and the unit in which it is shown. */
export interface Quantity {
  field: HourField;
  measure: (measures: Measures) => Measure;
}

/** All there is to know about one reading. Tile, sheet, comparison and speech follow from it. */
export interface Reading extends Quantity {
  id: string;
  title: string;
  /** A sentence or two on what the number means. */
  explanation: string;
  chart: ChartStyle;
  /** The kinds that its tile and sheet tell of. Each kind belongs to one reading. */
  episodes: readonly EpisodeKind[];

  /** For a reading that adds up. Its tile is a row wide, and places compare by their totals. */
  totalOver?: (snapshot: Snapshot, span: Span) => Fallen | null;
  /** Another quantity to show for these samples, where that says more than its own. */
  axisFor?: (samples: Stretch) => Quantity | null;

  /** Null drops the word out. */
  word: (value: number, at: Moment) => string | null;
  /** What else there is to say of the value, in lower case. */
  details?: (value: number, at: Moment) => string[];
  /**
   * The lines that are true of the coming hours, given its own episodes. A danger or caution gets
   * its line without this. Asked even without a present value.
   */
  candidates: (at: Moment, ahead: Stretch, episodes: readonly Episode[]) => (Line | null)[];
  drawing: (value: number, at: Moment, line: Line | null) => Drawing;
  /** Asked only for a span that has values. `at` gives the units and the voice. */
  course: (at: Moment, samples: Stretch, extremes: Extremes, span: Span) => Course;
}
