import { spawn } from 'node:child_process';
import { startDevServer } from './server/devServer';

function startExpo(apiPort: number): void {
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
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
      },
    },
  );
  expo.on('exit', exitCode => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => expo.kill(signal));
  }
}

startDevServer().then(startExpo);
