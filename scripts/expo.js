// Runs the Expo CLI without its telemetry, account and version-check services.
const { spawnSync } = require('node:child_process');

require('./ensure-installed');

const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...process.env },
});
process.exit(status ?? 1);
