import { fileChoice, monthSelection, type MonthSelection } from "@hr/rules/payroll/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { z } from "zod";
import type { MemberContext, WritingTask } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { defineExport } from "../../../exports/define-export.ts";
import { recordDownload } from "../month/downloads.ts";
import { loadGaps } from "../month/gaps.ts";
import { selectPayees, workedAt } from "../month/open-month.ts";
import { findVersion } from "../month/versions.ts";
import { makeMonthFile } from "./make-month-file.ts";
import { loadChosenFile } from "./usual-file.ts";

const MAX_SHEETS = 1000;

const exportRequest = fileChoice.extend({ selection: monthSelection });

export const monthExport = defineExport({
  name: "exportAttendance",
  request: exportRequest,
  async produce(task, { selection, ...choice }) {
    const file = await task.inTransaction((context) => loadChosenFile(context, choice));
    await task.reportProgress(0.5);

    const made = await makeMonthFile(task, selection, file);
    await task.inTransaction((context) => recordDownload(context, made));
    return made;
  },
});

export async function exportMonth(task: WritingTask, request: z.output<typeof exportRequest>): Promise<string> {
  const { selection, ...choice } = request;
  await task.inTransaction(async (context) => {
    await checkSelection(context, selection);
    if (choice.format === "sheets") await checkSheetCount(context, selection);
  });
  if ((await loadGaps(task, selection, choice)).length > 0) throw new Refusal("PAYROLL_DETAILS_MISSING");
  return task.commit((context) => monthExport.start(context, request));
}

async function checkSelection({ db, member }: MemberContext, selection: MonthSelection): Promise<void> {
  requirePermission(member, "payroll.view");

  // A version or a site that does not exist is refused now, and not by a job that fails.
  await findVersion(db, selection);
  if (selection.siteId) {
    await db.selectFrom("sites").select("id").where("id", "=", selection.siteId).executeTakeFirstOrThrow(notAllowed);
  }
}

async function checkSheetCount({ db }: MemberContext, { month, siteId }: MonthSelection): Promise<void> {
  const everyone = selectPayees(db, month);
  const people = await (siteId ? everyone.where(workedAt(siteId, month)) : everyone).execute();
  if (people.length > MAX_SHEETS) throw new Refusal("TOO_MANY_SHEETS", { values: { limit: MAX_SHEETS } });
}
