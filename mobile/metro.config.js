const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
config.watchFolders.push(path.join(module.path, '../core'));
config.resolver.assetExts.push('bin', 'pbf', 'pmtiles');
// The address is compiled in, so a build for another backend must not reuse this one's cache.
config.cacheVersion = `backend ${process.env.EXPO_PUBLIC_BACKEND_URL ?? ''}`;

module.exports = config;
