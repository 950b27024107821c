import { foldWord } from "./cells.ts";
import type { TableRow } from "./table-row.ts";

// The two ways in which other programs mark a record that is out of use.
export const STATUS_COLUMN = { key: "status", heading: { en: "Status", it: "Stato" }, unlisted: true } as const;
export const ARCHIVED_COLUMN = {
  key: "archived",
  heading: { en: "Archived or blocked", it: "Archiviato o bloccato" },
  aliases: ["Archived", "Archiviato", "Suspended", "Block credential", "Block sign in (Yes/No)"],
  unlisted: true,
} as const;

const INACTIVE =
  /^(no|false|falso|0|inactive|archived|suspended|disabled|deactivated|deprovisioned|terminated|closed|completed|(inattiv|nonattiv|archiviat|sospes|disattivat|cessat|chius|completat)[oa])$/;

export function isInactive(row: TableRow<"status" | "archived">): boolean {
  if (row.has("archived")) return row.yesNo("archived");
  return INACTIVE.test(foldWord(row.text("status")));
}
