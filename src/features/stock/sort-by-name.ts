import { createSortKey } from '@/utils/text';

/** Returns `records` in natural order, with a null name last. */
export function sortByName<Named extends { name: string | null }>(records: Named[]): Named[] {
  return records
    .map((record) => ({
      record,
      sortKey: record.name === null ? '\uffff' : createSortKey(record.name),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ record }) => record);
}
