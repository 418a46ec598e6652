const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
config.resolver.assetExts.push('geojson', 'pbf', 'txt');

module.exports = config;
