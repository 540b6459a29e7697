import { runFileCommand } from '@test/file-command';

const runReadRuns = (content) => runFileCommand('dev/read-runs.ts', content);

test('prints the runs as JSON, and a skipped row on standard error', () => {
  const { status, stdout, stderr } = runReadRuns('Tag,Type,Length (m)\nA,Cat6,12.5\nB,Cat6,tba');
  expect([status, JSON.parse(stdout), stderr]).toEqual([
    0,
    [{ label: 'A', cableType: 'Cat6', lengthMm: 12_500, quantity: 1 }],
    expect.stringContaining('Line 3 · B: Length: “tba”'),
  ]);
});

test('prints an open question and exits with status 1', () => {
  expect(runReadRuns('Tag,Design length,Cut length\nA,12,14')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('1. Design length: 12\n  2. Cut length: 14'),
  });
});
