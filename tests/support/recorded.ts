import { existsSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.resolve('../shared');

/** Recorded provider data belongs to others and is not part of the project: skip without it. */
export const hasRecordedData = existsSync(path.join(FOLDER, 'open-meteo'));

export const recorded = (...parts: string[]) => path.join(FOLDER, ...parts);
