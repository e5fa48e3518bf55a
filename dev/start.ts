import { spawn } from 'node:child_process';

// Expo prints its QR code only if it inherits the terminal.
const expo = spawn(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'start',
    __dirname,
    ...process.argv.slice(2),
  ],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  },
);
expo.on('exit', exitCode => process.exit(exitCode));
