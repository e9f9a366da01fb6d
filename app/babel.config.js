const EXPO = 'babel-preset-expo';

module.exports = {
  presets: [EXPO],
  overrides: [
    {
      // Expo Router imports this index, which would otherwise start all sixty components before the first screen.
      test: (file) => /react-native-web[/\\]dist[/\\]index\.js$/.test(file),
      presets: [[EXPO, { disableImportExportTransform: false, lazyImports: () => true }]],
    },
  ],
};
