type Identified = { id: string };

export function indexById<Row extends Identified>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** The entries of `rows` whose id is not in `excludedRows`. */
export function subtractRows<Row extends Identified>(
  rows: readonly Row[],
  excludedRows: readonly Row[],
): Row[] {
  const excludedRowsById = indexById(excludedRows);
  return rows.filter((row) => !excludedRowsById.has(row.id));
}

/** The union by id. An id that is in both lists keeps its entry from `preferredRows`. */
export function unionRows<Row extends Identified>(
  preferredRows: readonly Row[],
  otherRows: readonly Row[],
): Row[] {
  return [...preferredRows, ...subtractRows(otherRows, preferredRows)];
}
