const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  '@shopify',
  'standard-navigation',
  'lucide-react-native',
  'arktype',
  'arkregex',
  '@ark',
  'dinero\\.js',
  'unicode-segmenter',
  'supercluster',
  'kdbush',
];

function project(platform) {
  const babel = [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.[jt]sx?$': babel,
      '\\.mjs$': babel,
      '\\.bin$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
  };
}

module.exports = {
  globalSetup: '<rootDir>/src/testing/start-server.js',
  globalTeardown: '<rootDir>/src/testing/stop-server.js',
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
};
