const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper loads this 1.3 MB icon font if it can, and the app draws only Ionicons.
config.resolver.blockList = [...config.resolver.blockList, /vector-icons[\\/]MaterialCommunityIcons/];

module.exports = config;
