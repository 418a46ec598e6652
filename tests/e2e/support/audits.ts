import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
}

/** No text inside the matching elements sticks out of them, breaks mid-word or overlaps. */
export async function expectNothingClipped(page: Page, selector: string) {
  const faults = await page.locator(selector).evaluateAll((boxes) =>
    boxes.flatMap((box) => {
      const frame = box.getBoundingClientRect();
      const walker = document.createTreeWalker(box, NodeFilter.SHOW_TEXT);
      const words = [];
      while (walker.nextNode()) {
        for (const match of walker.currentNode.textContent.matchAll(/[\w°%]+/g)) {
          const range = new Range();
          range.setStart(walker.currentNode, match.index);
          range.setEnd(walker.currentNode, match.index + match[0].length);
          words.push({ text: match[0], rects: [...range.getClientRects()] });
        }
      }
      const overlap = (a, b) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > 2 &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 4;
      const shown = words.filter(({ rects }) => rects.length > 0);
      return shown
        .filter(
          ({ rects: [rect, ...more] }, index) =>
            more.length > 0 ||
            rect.left < frame.left - 1 ||
            rect.right > Math.min(frame.right, innerWidth) + 1 ||
            rect.bottom > frame.bottom + 1 ||
            shown.slice(0, index).some((other) => overlap(rect, other.rects[0])),
        )
        .map(({ text }) => `"${text}" in ${box.textContent.slice(0, 40)}`);
    }),
  );
  expect(faults).toEqual([]);
}
