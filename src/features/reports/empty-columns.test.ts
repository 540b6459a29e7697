import { removeEmptyColumns } from './empty-columns';

test('only a column without any value is removed', () => {
  const columns = [{ label: 'Reference' }, { label: 'Mark' }, { label: 'Used' }];
  const rows = [{ cells: [null, null, '5 m'] }, { cells: [null, '400', '7 m'] }];
  expect(removeEmptyColumns({ columns, rows })).toEqual({
    columns: [{ label: 'Mark' }, { label: 'Used' }],
    rows: [{ cells: [null, '5 m'] }, { cells: ['400', '7 m'] }],
  });
});
