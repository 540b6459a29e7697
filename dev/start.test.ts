import { execFileSync } from 'node:child_process';

/** Ends the Expo CLI's process before it starts a server. */
const PRELOAD_SCRIPT = `if (process.argv.includes('start')) {
  process.stdout.write(process.env.EXPO_OFFLINE);
  process.exit();
}`;
const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(PRELOAD_SCRIPT)}`;

test.each([
  [undefined, '1'],
  ['0', '0'],
])('EXPO_OFFLINE=%s reaches the Expo CLI as %s', (value, expected) => {
  const env = { ...process.env, NODE_OPTIONS, EXPO_OFFLINE: value };
  expect(execFileSync(process.execPath, ['dev/start.mjs'], { env }).toString()).toBe(expected);
});
