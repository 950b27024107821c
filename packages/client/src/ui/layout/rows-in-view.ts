interface RowsInView {
  first: number;
  /** One past the last. */
  end: number;
  /** The height of the rows above them, and of those below. */
  before: number;
  after: number;
}

/** Which rows of these heights lie between two offsets, wholly or in part. */
export function rowsInView(heights: number[], { top, bottom }: { top: number; bottom: number }): RowsInView {
  const rows = { first: 0, end: heights.length, before: 0, after: 0 };
  let offset = 0;
  for (const height of heights) {
    if (offset + height <= top) {
      rows.first++;
      rows.before += height;
    } else if (offset >= bottom) {
      rows.end--;
      rows.after += height;
    }
    offset += height;
  }
  return rows;
}
