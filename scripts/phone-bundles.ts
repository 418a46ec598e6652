/** Where the phone checks find the release bundles. */

import path from 'node:path';

import { filesUnder } from './files';

export const PHONE_EXPORT = 'dist/phones';

/** The backend's address in these bundles. The checks send its requests to a demo of their own. */
export const BUILT_IN_BACKEND = 'http://backend.test';

export function bundleFile(platform: 'ios' | 'android'): string {
  const [file] = filesUnder(path.posix.join(PHONE_EXPORT, '_expo/static/js', platform));
  if (!file) throw new Error(`There is no ${platform} bundle in ${PHONE_EXPORT}.`);
  return file;
}
