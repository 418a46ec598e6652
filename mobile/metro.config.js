const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
config.watchFolders.push(path.join(module.path, '../core'));
config.resolver.assetExts.push('bin', 'pbf', 'pmtiles');

module.exports = config;
