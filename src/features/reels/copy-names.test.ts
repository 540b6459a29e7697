import { buildCopyName } from './copy-names';

test.each([
  ['Reel A', 'Reel A (copy)'],
  ['x'.repeat(60), `${'x'.repeat(53)} (copy)`],
  [`${'x'.repeat(52)}🔌🔌`, `${'x'.repeat(52)} (copy)`],
])('the copy of "%s" is named "%s"', (name, expectedName) => {
  expect(buildCopyName(name, '(copy)')).toBe(expectedName);
});
