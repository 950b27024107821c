import { parseMinutesCell, type HourFraction } from "../imports/hours-cells.ts";
import type { TableRow } from "../imports/table-row.ts";
import { parseDuration } from "../input/typed-duration.ts";

const NAMES_ITS_MINUTES = /[:hm]/i;
// Excel writes a duration as `6:30:00`.
const WITH_SECONDS = /(:\d\d):\d\d$/;

export function readHours<Key extends string>(row: TableRow<Key>, key: Key, fraction: HourFraction): number {
  const text = row.text(key);
  if (NAMES_ITS_MINUTES.test(text)) return parseDuration(text.replace(WITH_SECONDS, "$1"), key) / 60;
  const minutes = fraction === "minutes" ? parseMinutesCell(text, key) : null;
  return minutes === null ? row.number(key) : minutes / 60;
}
