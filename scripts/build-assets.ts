/** Makes the icons and the demo's list of towns from npm packages, so that none has to be committed. */

import { buildIcons } from './build-icons';
import { readPackageFile, write } from './files';
import { readTowns } from './geonames';

const SMALLEST_TOWN = 4000;
const SMALLEST_WITH_ALIASES = 100_000;

const cities = readTowns()
  .filter((town) => !town.isDistrict && town.population >= SMALLEST_TOWN)
  .map((town) => [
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
    town.county,
    town.population,
  ]);

write('dist/demo-cities.tsv', cities.map((cells) => cells.join('\t')).join('\n'));
write(
  'mobile/public/generated/maplibre-gl-worker.mjs',
  readPackageFile('maplibre-gl/dist/maplibre-gl-worker.mjs'),
);
buildIcons();
