import { formatNumberList } from './number-list';

test.each([
  [[4, 9, 41, 42, 43], '4, 9, 41–43'],
  [[1, 3, 5, 7, 9, 11, 13, 15, 17], '1, 3, 5, 7, 9, 11, 13, 15, …'],
])('the numbers %j are formatted as "%s"', (numbers, expectedText) => {
  expect(formatNumberList(numbers)).toBe(expectedText);
});
