import type { RainMapProps } from './plan';

/** A failed frame is loaded anew at once, so without a pause an outage would flood the server. */
const REPORT_AFTER_MS = 1000;

export type Watched = Pick<RainMapProps, 'layers' | 'onEvent'>;

export function logBaseMapFailure(cause: unknown): void {
  console.warn(`The base map failed to load: ${String(cause)}`);
}

/** The rain layers that lost a tile. Both maps call such a layer loaded, as if it were dry there. */
export class Failures {
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  has(id: string): boolean {
    return this.timers.has(id);
  }

  note(id: string, { layers, onEvent }: Watched): void {
    const layer = layers.find((each) => each.id === id);
    if (!layer || this.has(id)) return;
    const report = (): void => onEvent({ type: 'failed', tiles: [layer.tiles] });
    this.timers.set(id, setTimeout(report, REPORT_AFTER_MS));
  }

  /** Forgets the layers that are gone, since one may come back under the same id. */
  keep(layers: Watched['layers']): void {
    for (const [id, timer] of this.timers) {
      if (layers.some((layer) => layer.id === id)) continue;
      clearTimeout(timer);
      this.timers.delete(id);
    }
  }
}
