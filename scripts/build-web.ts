import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { expo } from './expo';
import { filesUnder, write } from './files';

const OUT = 'dist/web';

/** What Home needs to open offline. The map is left out: it loads only with Radar. */
const SHELL =
  /\/(entry|index|__common|__expo-metro-runtime)-\w+\.js$|\/Figtree_[^/]+\.ttf$|\/boot\.js$/;
const COMPRESSIBLE = /\.(m?js|css|html|geojson|txt|ttf|pbf)$/;

expo(['export', '--platform', 'web', '--output-dir', path.resolve(OUT)]);

const shell = filesUnder(OUT).filter((file) => SHELL.test(file));
const paths = ['/', ...shell.map((file) => file.slice(OUT.length))];
write(`${OUT}/shell-files.js`, `self.SHELL_FILES = ${JSON.stringify(paths)};`);

for (const file of filesUnder(OUT).filter((each) => COMPRESSIBLE.test(each))) {
  write(`${file}.gz`, gzipSync(readFileSync(file)));
}
