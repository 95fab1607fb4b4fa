const { expo: appConfig } = require('../app.json');

// Native projects are built from the parent, so this root needs only what Metro and the web export read.
module.exports = {
  ...appConfig,
  icon: undefined,
  android: { package: appConfig.android.package },
  web: { ...appConfig.web, favicon: `../${appConfig.web.favicon}` },
  plugins: appConfig.plugins.filter((plugin) => plugin.includes('expo-router')),
  experiments: { ...appConfig.experiments, typedRoutes: false },
};
