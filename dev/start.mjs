import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
// Headless mode hides the Expo Go QR code, so it is set only when no terminal is attached.
const headlessEnvironment = process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };

// EXPO_OFFLINE=0 lets the CLI send its signed-in user, which Expo Go on an iPhone requires.
const { status } = spawnSync(
  process.execPath,
  [expoCliPath, 'start', 'dev', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { EXPO_OFFLINE: '1', ...headlessEnvironment, ...process.env } },
);
process.exitCode = status ?? 1;
