/** Makes the icons and lists of towns from npm packages, so that none has to be committed. */

import { buildIcons } from './build-icons';
import { readPackageFile, write } from './files';
import { readTowns } from './geonames';

const SMALLEST_TOWN = 4000;
const SMALLEST_WITH_ALIASES = 100_000;

const towns = readTowns().filter((town) => !town.isDistrict && town.population >= SMALLEST_TOWN);
const table = (row: (town: (typeof towns)[number]) => unknown[]): string =>
  towns.map((town) => row(town).join('\t')).join('\n');

write(
  'mobile/assets/generated/towns.txt',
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
    town.countryCode,
    town.regionCode,
    town.population >= SMALLEST_WITH_ALIASES ? town.aliases : '',
  ]),
);
write(
  'mobile/public/generated/maplibre-gl-worker.mjs',
  readPackageFile('maplibre-gl/dist/maplibre-gl-worker.mjs'),
);
buildIcons();
