import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs a TypeScript command on a temporary CSV file that holds `content`. */
export function runFileCommand(scriptPath, content, flags = []) {
  const directory = mkdtempSync(join(tmpdir(), 'cabletally-'));
  const path = join(directory, 'input.csv');
  writeFileSync(path, content);
  const args = ['--import', 'tsx', scriptPath, path, ...flags];
  const result = spawnSync(process.execPath, args, { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return result;
}
