import { expect, test } from 'vitest';

import { UTRECHT } from '../support/weather';

import { LARGE, PLATFORMS, SMALL } from './host/device';
import { PATIENCE } from './host/screen';
import { isMap, textOf } from './host/view';
import { stored, withDemo } from './support';

const PHONES = PLATFORMS.flatMap((platform) => [
  { platform, ...LARGE, fontScale: 1, scheme: 'light' as const },
  { platform, ...SMALL, width: 320, fontScale: 2, scheme: 'dark' as const },
]);

const launch = withDemo();

test.each(PHONES)(
  'the radar on $platform, at $width points with text × $fontScale, open and folded',
  async (device) => {
    const phone = launch({ ...device, system: { storage: stored([UTRECHT]) } });
    const { width, height, insets } = device;
    await phone.tap('Radar');
    await expect.poll(() => phone.map.shown().picture, PATIENCE).toBeDefined();
    expect(phone.frameOf(phone.views().find(isMap))).toEqual({ x: 0, y: 0, width, height });

    /** From the top down, each part ends before the next begins. Gives the panel's height. */
    async function inspect(name: string) {
      await phone.inspect(name);
      const parts = [
        phone.byId('answer-card'),
        phone.control('Legend and credits'),
        phone.text(/OpenStreetMap/),
        phone.byId('timeline'),
        phone.control('Places'),
      ];
      const frames = (await Promise.all(parts)).map((view) => phone.frameOf(view));
      const edges = [
        insets.top,
        ...frames.flatMap(({ y, height }) => [y, y + height]),
        height - insets.bottom,
      ];
      expect(edges, name).toEqual(edges.toSorted((a, b) => a - b));
      for (const control of ['Play', 'Pause']) await phone.tap(control);
      return frames[3].height;
    }

    const isOpen = () => phone.views().some(({ props }) => props.testID === 'rain-graph');
    if (!isOpen()) await phone.tap('Show graph');
    const handle = phone.frameOf(await phone.control('Hide graph'));
    expect(handle.x + handle.width / 2).toBeCloseTo(width / 2, 0);
    const open = await inspect('radar-open');
    await phone.tap('Hide graph');
    await phone.control('Show graph');
    expect(open - (await inspect('radar-folded'))).toBeGreaterThan(90);

    await phone.tap('24 h');
    await phone.text('Model estimate');
    await expect.poll(() => phone.views().map(textOf).join(), PATIENCE).not.toMatch('Loading');
    await expect
      .poll(async () => textOf(await phone.byId('radar-time')), PATIENCE)
      .toMatch(/^Now.*:00/);
    await inspect('radar-day');
    await phone.tap('Legend and credits');
    await phone.text('Legend');
    await phone.inspect('radar-legend');
  },
);
