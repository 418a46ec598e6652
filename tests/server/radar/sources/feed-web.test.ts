import { describe, expect, it } from 'vitest';

import { startBackend } from '../support/backend';
import { at, collectorAt, every, operaFile, operaFiles } from '../support/feeds';
import { stampOf } from '../support/files';
import { startProvider } from '../support/provider';

const under = (folder: string, files: [string, Buffer][]) =>
  Object.fromEntries(files.map(([name, content]) => [folder + name, content]));

/** OPERA's three products, from 21:00 to 00:15. */
async function startBucket() {
  const files: Record<string, Buffer> = {};
  for (const quantity of ['ACRR', 'DBZH', 'RATE']) {
    for (const minutes of every(15, 540, 735)) {
      const folder = `/radar/2027/01/0${minutes < 720 ? 6 : 7}/OPERA/COMP/`;
      Object.assign(files, under(folder, [await operaFile(quantity, minutes)]));
    }
  }
  return startProvider(files);
}

describe('an S3 bucket', () => {
  it.each([
    ['/radar/?prefix={YYYY}/{MM}/{DD}/OPERA/COMP/*RATE.h5', 9],
    ['/radar?list-type=2&prefix=%7BYYYY%7D%2F{MM}%2F{DD}%2FOPERA/COMP/OPERA@*@RATE.h5', 9],
    // Two files of each other product show that it is worse.
    ['/radar/?prefix={YYYY}/{MM}/{DD}/OPERA/COMP', 13],
    ['/radar/{YYYY}/{MM}/{DD}/OPERA/COMP/*@RATE.h5', 9],
  ])('gives two hours across midnight at %s', async (address, downloads) => {
    const provider = await startBucket();
    const feed = collectorAt(provider.url + address, { now: at(735) });
    expect(await feed.collect()).toEqual(every(15, 615, 735));
    expect(await feed.collect()).toEqual(every(15, 615, 735));
    expect(feed.products()[0].product.quantity).toBe('rate');
    expect([provider.downloads.length, feed.warnings]).toEqual([downloads, []]);
  });

  it('is listed from its recent keys on, and still shows a backfill', async () => {
    const provider = await startProvider(
      under('/b/', await operaFiles('RATE', [-600, -195, -180, 0])),
    );
    const starts = [];
    provider.intercept = ({ url }) =>
      void starts.push(new URL(url, provider.url).searchParams.get('start-after'));
    const feed = collectorAt(`${provider.url}/b?prefix=`);
    await feed.collect();
    const [name, content] = await operaFile('RATE', -120);
    provider.files.set(`/b/${name}`, content);
    expect(await feed.collect()).toEqual([-120, 0]);
    expect(starts.filter(Boolean)).toEqual(['OPERA@20270106T0845@0@RATE.h5']);
  });

  it.each([
    ['not an S3 listing', '<html>Welcome</html>'],
    ['breaks off', '<ListBucketResult><IsTruncated>true</IsTruncated></ListBucketResult>'],
  ])('is refused when its reply is %s', async (reason, reply) => {
    const provider = await startProvider({});
    provider.intercept = (_, response) => response.end(reply);
    await expect(collectorAt(`${provider.url}/?prefix=a`).poll()).rejects.toThrow(reason);
  });
});

describe('an index page', () => {
  it('costs two hours of downloads when it lists two days with two-digit years', async () => {
    const files = {};
    for (const minutes of every(5, -2880, 0)) {
      const name = `raa01-ry_10000-${stampOf(at(minutes)).slice(2, 12)}-dwd---bin`;
      files[`/ry/${name}.bz2`] = Buffer.from('the older format');
      files[`/ry/${name}.hdf5`] = minutes < -120 ? 'old' : (await operaFile('RATE', minutes))[1];
    }
    files['/ry/raa01-ry_10000-latest-dwd---bin.hdf5'] = 'a copy';
    const provider = await startProvider(files);
    const feed = collectorAt(`${provider.url}/ry/`);
    expect(await feed.collect()).toEqual(every(5, -120, 0));
    expect([provider.downloads.length, feed.warnings]).toEqual([25, []]);
  });

  it("is read by the day, while the new day's is still missing", async () => {
    const provider = await startProvider(under('/zmax/20270106/', await operaFiles('DBZH', [715])));
    const feed = collectorAt(`${provider.url}/zmax/{YYYY}{MM}{DD}`, { now: at(722) });
    expect(await feed.collect()).toEqual([715]);
    feed.clock.now = at(900);
    await expect(feed.poll()).rejects.toThrow('the server answered 404');
  });

  it('has a file that failed tried ever more rarely, until it arrives', async () => {
    const [name, content] = await operaFile('RATE', 0);
    const provider = await startProvider({ [`/${name}`]: content.subarray(0, 99) });
    const feed = collectorAt(provider.url);
    for (let poll = 0; poll < 15; poll++) await feed.poll();
    expect([provider.downloads.length, feed.warnings.length]).toEqual([4, 1]);
    provider.files.set(`/${name}`, content);
    expect(await feed.collect()).toEqual([0]);
  });

  it('is fetched with its login, which no line repeats, and no link or redirect leads out', async () => {
    const files = under('/rv/', await operaFiles('RATE', [-120, -15, 0]));
    const provider = await startProvider({ ...files, '/other': Buffer.from('outside') });
    const links = [...Object.keys(files), '../other', '?C=M', 'older/', 'moved', 'huge'];
    provider.intercept = ({ url, headers }, response) => {
      if (headers.authorization !== `Basic ${btoa('me:p@ss')}`)
        return response.writeHead(401).end();
      if (url === '/rv/') return response.end(links.map((to) => `<A HREF=${to}>x</A>`).join(''));
      if (url === '/rv/moved') return response.writeHead(302, { location: '/other' }).end();
      if (url !== '/rv/huge') return false;
      response.writeHead(200, { 'content-length': 2e9 }).write('x');
      return true;
    };
    const address = (password: string) => `${provider.url.replace('//', `//me:${password}@`)}/rv`;
    const RADAR_FEEDS = `${address('p%40ss')},${address('wrong')}`;
    const { frames, logs, announced } = await startBackend({ RADAR_FEEDS });

    await expect.poll(() => announced, { timeout: 30_000 }).toHaveLength(2);
    expect((await frames()).past).toHaveLength(3);
    expect(provider.downloads.toSorted()).toEqual(Object.keys(files));
    expect(logs.toSorted()).toEqual([
      'Radar feed 1: skipped huge: it is over 128 MB',
      'Radar feed 1: skipped moved: the server answered 302, and redirects are not followed',
      'Radar feed 2: no scans: the server answered 401',
    ]);
    expect(announced.join()).not.toMatch(/me:|wrong|127/);
  });
});
