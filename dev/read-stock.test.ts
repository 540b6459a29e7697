import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'read-stock-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runReadStock(content) {
  const path = join(directory, 'stock.csv');
  writeFileSync(path, content);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/read-stock.ts', path], {
    encoding: 'utf8',
  });
}

test('prints the reels as JSON', () => {
  expect(JSON.parse(runReadStock('Name,Ref,Length (m)\nRiser,007,12.5').stdout)).toEqual([
    { name: 'Riser', reference: '007', cableType: null, location: null, lengthMm: 12_500 },
  ]);
});

test('prints a bad row and exits with status 1', () => {
  expect(runReadStock('Name,Length (m)\nRiser,lots')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Line 2: Length: “lots”'),
  });
});
