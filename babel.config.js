module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest has no import(); Metro provides it in the app.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
