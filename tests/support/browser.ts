import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Locality } from '@/core/places';

const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
);

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROME_PATH ?? onPath.find(existsSync),
  args: ['--enable-unsafe-swiftshader'],
};

export const PHONE = { width: 390, height: 844 };

/** Fills storage before the first launch, as earlier use would have. Ids are `p0`, `p1` and so on. */
export async function seed(page: Page, places: Locality[], stored: Record<string, object> = {}) {
  const saved = places.map((place, order) => [
    `place:p${order}`,
    { ...place, id: `p${order}`, order, isCurrent: false, alertsEnabled: true, createdAt: '' },
  ]);
  const entries = { session: { onboarded: true }, ...Object.fromEntries(saved), ...stored };
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, data] of Object.entries(entries)) {
      localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }
  }, entries);
}

/** As the browser's own text size setting does. */
export async function enlargeText(page: Page, scale = 2) {
  await page.addStyleTag({ content: `html { font-size: ${16 * scale}px }` });
}
