/** The network runs at a few main leads. Between two of them, its results are blended along the way. */

import { createField, type Field, sample } from './field';
import type { Paths } from './paths';

/** The first is the scan itself. After the last, another follows every `LATER_SPAN_MINUTES`. */
const MAIN_LEADS = [0, 10, 30, 60];
const LATER_SPAN_MINUTES = 30;

/** The main leads on either side of a lead. Both are the lead itself if it is one of them. */
export function mainLeadsAround(lead: number): [before: number, after: number] {
  const after = MAIN_LEADS.find((main) => main >= lead);
  if (after !== undefined) return [MAIN_LEADS.findLast((main) => main <= lead) ?? after, after];
  const spans = lead / LATER_SPAN_MINUTES;
  return [Math.floor(spans) * LATER_SPAN_MINUTES, Math.ceil(spans) * LATER_SPAN_MINUTES];
}

export interface FieldAtLead {
  lead: number;
  field: Field;
}

/** Where the rain is out of the radar's sight at one main lead, the other one decides. */
function sightOf({ width, height, values }: Field, x: number, y: number): number {
  const isInside = x > -0.5 && y > -0.5 && x < width - 0.5 && y < height - 0.5;
  return 1e-3 + (isInside ? values[((y + 0.5) | 0) * width + ((x + 0.5) | 0)]! : 0);
}

/** A new field for the paths' lead, which is `elsewhere` beyond the given nodes. */
export function blendBetween(
  [before, after]: [FieldAtLead, FieldAtLead],
  { lead, velocity }: Paths,
  nodes: Int32Array,
  coverage: Field,
  elsewhere: number,
): Field {
  const result = createField(coverage);
  const { width, values } = result;
  if (before.lead === after.lead) {
    values.set(after.field.values);
    return result;
  }
  const [east, south] = [velocity.east.values, velocity.south.values];
  const [since, until] = [lead - before.lead, after.lead - lead];
  values.fill(elsewhere);
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    const y = (node / width) | 0;
    const x = node - y * width;
    // A velocity counts in cells of level 0, which are half as wide.
    const wasX = x - (since / 2) * east[node]!;
    const wasY = y - (since / 2) * south[node]!;
    const nextX = x + (until / 2) * east[node]!;
    const nextY = y + (until / 2) * south[node]!;
    const ofBefore = until * sightOf(coverage, wasX, wasY);
    const ofAfter = since * sightOf(coverage, nextX, nextY);
    values[node] =
      (ofBefore * sample(before.field, wasX, wasY) + ofAfter * sample(after.field, nextX, nextY)) /
      (ofBefore + ofAfter);
  }
  return result;
}
