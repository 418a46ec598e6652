import { expect, test } from 'vitest';

import { LARGE, PLATFORMS, SMALL } from './host/device';
import { PATIENCE } from './host/screen';
import { textOf } from './host/view';
import { withDemo } from './support';

const READINGS = 'temperature feels-like humidity wind uv visibility dew-point pressure'.split(' ');

const PHONES = PLATFORMS.flatMap((platform) =>
  [
    { ...SMALL, fontScale: 1, scheme: 'dark' as const },
    { ...LARGE, fontScale: 1, scheme: 'light' as const },
    { ...SMALL, fontScale: 2, scheme: 'light' as const },
    { ...LARGE, fontScale: 2, scheme: 'dark' as const },
  ].map((device) => ({ platform, ...device })),
);

const launch = withDemo();

test.each(PHONES)(
  'every screen on $platform, at $width × $height with text × $fontScale',
  async (device) => {
    const phone = launch(device);

    await phone.text('Know when the rain arrives');
    await phone.inspect('onboarding');
    await phone.tap('Search a city');
    await phone.type('Utrecht');
    await phone.control(/^Utrecht .*Netherlands/);
    await phone.inspect('search');
    await phone.tap(/^Utrecht .*Netherlands/);

    for (const id of READINGS) expect(textOf(await phone.byId(`reading-${id}`))).toMatch(/\d/);
    await phone.byId('rain-card');
    await phone.inspect('home');
    phone.scrollIntoView(await phone.byId('reading-wind'));
    await phone.inspect('readings');

    await phone.tapId('reading-wind');
    await phone.control('Close');
    await phone.inspect('reading-sheet');
    await phone.tap('Close');
    await phone.tap('Edit readings');
    await phone.control('Position of Wind');
    await phone.inspect('editor-sheet');
    await phone.tap('Done');

    for (const detail of ['hour', 'day']) {
      await phone.tapId(detail);
      await phone.byId('hour-row');
      await phone.inspect(`${detail}-detail`);
      await phone.tap('Back');
    }

    await phone.tap('Radar');
    await expect.poll(() => phone.map.shown().picture, PATIENCE).toBeDefined();
    const scan = phone.map.shown().address;
    await phone.tap('Play');
    await expect
      .poll(async () => textOf(await phone.byId('radar-time')), PATIENCE)
      .toMatch(/^\d.*forecast/);
    await phone.tap('Pause');
    expect(phone.map.shown().address).not.toBe(scan);
    await phone.inspect('radar');

    await phone.tap('Places');
    await phone.tap('Edit');
    await phone.control('Delete Utrecht');
    await phone.inspect('places');
    await phone.tap('Settings');
    await phone.control(/^Clear cache/);
    await phone.inspect('settings');
    await phone.tap('Alerts');
    await phone.text('Heavy rain');
    await phone.inspect('alerts');

    phone.openLink('nowhere');
    await phone.text('Nothing to show here');
    await phone.inspect('not-found');
    await phone.tap('Go to Home');
    await phone.byId('reading-wind');
  },
);
