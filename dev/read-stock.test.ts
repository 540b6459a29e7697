import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'read-stock-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runReadStock(content, ...flags) {
  const path = join(directory, 'stock.csv');
  writeFileSync(path, content);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/read-stock.ts', path, ...flags], {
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

describe('with two plausible length columns', () => {
  const CONTENT = 'Name,Colour,Length (m),Stock\nRiser,Red,100,2';

  test('prints the question and exits with status 1', () => {
    expect(runReadStock(CONTENT)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('1. Stock × Length (m): 2 × 100\n  2. Stock: 2'),
    });
  });

  test('prints one entry for each reel once it is answered', () => {
    const entry = { name: 'Riser', color: 'red', lengthMm: 100_000 };
    const { stdout } = runReadStock(CONTENT, '--length-column', '1');
    expect(JSON.parse(stdout)).toMatchObject([entry, entry]);
  });
});
