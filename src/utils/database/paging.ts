/** The number of rows in one page of a keyset query. */
export const PAGE_SIZE = 30;
