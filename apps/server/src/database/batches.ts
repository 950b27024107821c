/** PostgreSQL takes at most 65,535 values in one statement. */
const ROWS_PER_STATEMENT = 1000;

export function batchesOf<Row>(rows: Row[], size = ROWS_PER_STATEMENT): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );
}
