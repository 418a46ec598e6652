import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Locality } from '@/core/places';

import { storageOf } from './storage';

const onPath = process.env
  .PATH!.split(path.delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  );

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROME_PATH ?? onPath.find(existsSync),
  args: ['--enable-unsafe-swiftshader'],
};

export const PHONE = { width: 390, height: 844 };

/** A new install takes its units from the region, and this one is metric. */
export const LOCALE = 'en-IE';

/** Fills storage before the first launch. */
export async function seed(page: Page, places: Locality[], stored?: Record<string, object>) {
  await page.addInitScript(
    (entries) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    storageOf(places, stored),
  );
}

/** As the browser's own text size setting does. */
export async function enlargeText(page: Page, scale = 2) {
  await page.addStyleTag({ content: `html { font-size: ${16 * scale}px }` });
}
