import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
// Headless mode hides the Expo Go QR code, so it is set only when no terminal is attached.
const headlessEnvironment = process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };

const { status } = spawnSync(
  process.execPath,
  [expoCliPath, 'start', 'dev', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', ...headlessEnvironment } },
);
process.exitCode = status ?? 1;
