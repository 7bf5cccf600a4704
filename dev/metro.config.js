const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = appConfig.resolver.assetExts;
config.watchFolders = [appConfig.projectRoot];

module.exports = config;
