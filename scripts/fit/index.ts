/** Fits the nowcast to a folder of recorded events, and writes its weights. */

import { writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { eventFolders, loadEvent } from './events';
import { drawExamples, type Examples } from './examples';
import { seededRandom } from './random';
import { train } from './train';

const WEIGHTS_FILE = 'server/radar/nowcast/weights.json';

const [folder = '../shared/radar/events'] = process.argv.slice(2);
const folders = eventFolders(folder);
if (folders.length === 0) {
  console.error(`${folder} holds no event folders. Usage: npm run fit -- FOLDER`);
  process.exit(1);
}

const credits = new Set<string>();
const examples: Examples[] = [];
for (const [order, each] of folders.entries()) {
  console.log(`Drawing examples from ${each}`);
  const event = await loadEvent(each);
  credits.add(event.credit);
  examples.push(drawExamples(event, seededRandom(order)));
}

console.log('Fitting');
const weights = JSON.stringify({ fittedTo: [...credits], ...train(examples, seededRandom(0)) });
const style = await resolveConfig(WEIGHTS_FILE);
writeFileSync(WEIGHTS_FILE, await format(weights, { ...style, filepath: WEIGHTS_FILE }));
console.log(`Wrote ${WEIGHTS_FILE}`);
