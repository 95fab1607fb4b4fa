const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares this mode for every app, and the courier's task needs only `location`. */
function removeBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults: infoPlist } = plistConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

/** Adds to app.json what depends on a deployment's keys. */
module.exports = function extendConfig({ config }) {
  const mapKeys = {
    iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  };
  const plugins = [...config.plugins, ['react-native-maps', mapKeys]];

  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  if (iosUrlScheme) plugins.push(['react-native-nitro-google-signin', { iosUrlScheme }]);

  const android = { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE };
  return removeBackgroundFetch({ ...config, android, plugins });
};
