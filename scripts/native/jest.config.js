const path = require('node:path');

const [ios] = require('../../jest.config').projects;

// These are JavaScript files, so the ordinary test run, which takes TypeScript, leaves them out.
module.exports = {
  ...ios,
  displayName: 'native',
  rootDir: path.join(__dirname, '../..'),
  testMatch: ['<rootDir>/scripts/native/*.test.js'],
  // As for a phone, so that the widget's source text is the one that ships.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' } },
    ],
  },
  testTimeout: 15 * 60_000,
};
