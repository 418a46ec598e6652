import type { Page } from '@playwright/test';

/** Points spread over the map, clear of its middle, as shares of its width and height. */
const SPOTS = [0.08, 0.36, 0.64, 0.92].flatMap((x) => [0.08, 0.36, 0.64, 0.92].map((y) => [x, y]));

/** Records what the map has drawn after each of its renders, in `window.renders`. */
export function watchCanvas(page: Page, spots = SPOTS) {
  return page.addInitScript((spots) => {
    window.renders = [];
    const { clear } = WebGL2RenderingContext.prototype;
    let reading = false;
    WebGL2RenderingContext.prototype.clear = function (mask) {
      clear.call(this, mask);
      if (reading) return;
      reading = true;
      // A microtask runs after the whole render, while the drawing buffer still holds it.
      queueMicrotask(() => {
        reading = false;
        const pixel = new Uint8Array(4);
        const colors = spots.map(([x, y]) => {
          this.readPixels(
            x * this.canvas.width,
            y * this.canvas.height,
            1,
            1,
            this.RGBA,
            this.UNSIGNED_BYTE,
            pixel,
          );
          return [...pixel.subarray(0, 3)];
        });
        window.renders.push({ at: performance.now(), colors });
      });
    };
  }, spots);
}
