const esmPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  '@maplibre',
  '@rapideditor',
  '@turf',
  'flatbush',
  'flatqueue',
  'standard-navigation',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dist/'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: { '\\.svg$': '<rootDir>/testing/glyph.tsx', '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${esmPackages.join('|')})`],
});

// Components run under both presets; plain modules need only one.
module.exports = {
  // The first test of a file also pays for compiling what it loads.
  testTimeout: 60_000,
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.test.tsx'])],
};
