import { buildBasemap } from './build-basemap';
import { buildIcons } from './build-icons';
import { readPackageFile, write } from './files';
import { readTowns } from './geonames';

const SMALLEST_TOWN = 4000;

/** Makes every asset from npm packages, so that none has to be committed. */
export async function buildAssets(): Promise<void> {
  const towns = readTowns().filter((town) => town.population >= SMALLEST_TOWN);
  const table = (row: (town: (typeof towns)[number]) => unknown[]): string =>
    towns.map((town) => row(town).join('\t')).join('\n');

  write(
    'assets/generated/towns.txt',
    table(({ name, lat, lon }) => [name, lat.toFixed(2), lon.toFixed(2)]),
  );
  write(
    'dist/demo-cities.tsv',
    table((town) => [
      town.name,
      town.ascii,
      town.region,
      town.country,
      town.lat,
      town.lon,
      town.zone,
    ]),
  );
  write(
    'public/generated/maplibre-gl-worker.mjs',
    readPackageFile('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  );
  buildIcons();
  await buildBasemap(towns);
}
