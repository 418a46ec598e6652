import type { Page } from '@playwright/test';

interface Render {
  at: number;
  /** Red, green and blue at each watched spot. */
  colors: number[][];
  /** Names the textures that it drew from, which change with the frame of rain. */
  textures: string;
}

declare global {
  interface Window {
    renders: Render[];
  }
}

/** As shares of the map's width and height. */
export type Spot = [x: number, y: number];

const SHARES = [0.08, 0.36, 0.64, 0.92];

/** Points spread over the map, clear of its middle. */
const SPOTS = SHARES.flatMap((x) => SHARES.map((y): Spot => [x, y]));

/** Records what the map has drawn after each of its renders, in `window.renders`. */
export async function watchCanvas(page: Page, spots = SPOTS): Promise<void> {
  await page.addInitScript((spots) => {
    window.renders = [];
    const gl = WebGL2RenderingContext.prototype;
    const { clear, bindTexture } = gl;
    const numbers = new WeakMap<WebGLTexture, number>();
    let count = 0;
    /** Undefined between renders. */
    let bound: Set<number> | undefined;

    gl.bindTexture = function (target, texture) {
      bindTexture.call(this, target, texture);
      if (!texture) return;
      if (!numbers.has(texture)) numbers.set(texture, count++);
      bound?.add(numbers.get(texture)!);
    };
    gl.clear = function (mask) {
      clear.call(this, mask);
      if (bound) return;
      const used = (bound = new Set<number>());
      // A microtask runs after the whole render, while the drawing buffer still holds it.
      queueMicrotask(() => {
        bound = undefined;
        const { width, height } = this.canvas;
        const pixel = new Uint8Array(4);
        const colors = spots.map(([x, y]) => {
          this.readPixels(x * width, y * height, 1, 1, this.RGBA, this.UNSIGNED_BYTE, pixel);
          return [...pixel.subarray(0, 3)];
        });
        window.renders.push({ at: performance.now(), colors, textures: [...used].sort().join() });
      });
    };
  }, spots);
}
