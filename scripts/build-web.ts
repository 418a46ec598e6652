import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { expo } from './expo';
import { filesUnder, write } from './files';

const OUT = 'dist/web';

/** What Home needs to open offline. The map is left out: it loads only with Radar. */
const SHELL = [
  '{index.html,boot.js,manifest.webmanifest}',
  '**/{entry,index,__common,__expo-metro-runtime}-*.js',
  '**/Figtree_*.ttf',
];

/** Not the map's archive: its tiles are compressed already, and are asked for by byte range. */
const COMPRESSIBLE = /\.(m?js|css|html|ttf|pbf)$/;

expo(['export', '--platform', 'web', '--output-dir', path.resolve(OUT)]);

const { manifestEntries, warnings } = await getManifest({
  globDirectory: OUT,
  globPatterns: SHELL,
  // The fonts lie under a folder named node_modules, which is ignored by default.
  globIgnores: [],
  // Files there carry a hash in their names, so the browser's own copy will do.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 10_000_000,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
await build({
  entryPoints: ['mobile/public/service-worker.js'],
  outdir: OUT,
  bundle: true,
  minify: true,
  define: { 'self.SHELL_FILES': JSON.stringify(manifestEntries) },
});

for (const file of filesUnder(OUT).filter((each) => COMPRESSIBLE.test(each))) {
  write(`${file}.gz`, gzipSync(readFileSync(file)));
}
