const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const parentConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = parentConfig.resolver.blockList;

module.exports = config;
