import type { FilePunchOutcome } from "@hr/rules/terminals/file-punch";
import type { OrganisationContext } from "../../../context/context.ts";
import { saveFilePunches, type FilePunchRow } from "./file-punches.ts";
import { settleDays } from "./settle-days.ts";

/** Adds new punches to an import, and gives them with their outcomes. Their people must be locked. */
export async function storePunches(
  context: OrganisationContext,
  importId: string,
  rows: FilePunchRow[],
): Promise<FilePunchRow[]> {
  const byHolder = Map.groupBy(rows, ({ memberId }) => memberId);
  const unknown = byHolder.get(null) ?? [];
  const people = [...byHolder].flatMap(([memberId, added]) =>
    memberId ? { memberId, added, dates: added.map(({ workDate }) => workDate) } : [],
  );

  await saveFilePunches(context, unknown);
  const newIds = new Set(rows.map(({ id }) => id));
  const settled = (await settleDays(context, people)).filter(({ id }) => newIds.has(id));
  const countOf = (wanted: FilePunchOutcome): number => settled.filter(({ outcome }) => outcome === wanted).length;
  await context.db
    .updateTable("punchImports")
    .set((eb) => ({
      added: eb("added", "+", rows.length),
      doubleTaps: eb("doubleTaps", "+", countOf("doubleTap")),
      reversed: eb("reversed", "+", countOf("reversed")),
    }))
    .where("id", "=", importId)
    .execute();
  return [...unknown, ...settled];
}
