import { runFileCommand } from '@test/file-command';

const runReadStock = (content, ...flags) => runFileCommand('dev/read-stock.ts', content, flags);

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
