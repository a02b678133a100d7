export function getNextSortOrder(rows: readonly { sortOrder: number }[]): number {
  return rows.reduce((nextSortOrder, row) => Math.max(nextSortOrder, row.sortOrder + 1), 0);
}
