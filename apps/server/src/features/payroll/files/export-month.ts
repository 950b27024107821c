import { monthSelection, PAYROLL_FORMATS, type MonthSelection } from "@hr/rules/payroll/inputs";
import type { MonthHeader } from "@hr/rules/payroll/payroll-month";
import { Refusal } from "@hr/rules/refusals/refusal";
import { z } from "zod";
import type { MemberContext, WritingTask } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { defineExport } from "../../../exports/define-export.ts";
import { announceChange } from "../../../live/announce.ts";
import { auditDownload } from "../audit-download.ts";
import { loadGaps } from "../month/gaps.ts";
import { loadMonthSource } from "../month/source.ts";
import { findVersion } from "../month/versions.ts";
import { renderMonthFile } from "./month-file.ts";

const exportRequest = z.object({ selection: monthSelection, format: z.enum(PAYROLL_FORMATS) });

export const monthExport = defineExport({
  name: "exportAttendance",
  request: exportRequest,
  async produce({ runtime, inTransaction, reportProgress }, { selection, format }) {
    const { source, language } = await inTransaction(async (context) => ({
      source: await loadMonthSource(context, selection),
      language: context.member.language,
    }));
    await reportProgress(0.5);

    const file = await renderMonthFile(runtime, { source, siteId: selection.siteId, format, language });
    await inTransaction(async (context) => {
      await auditDownload(context, file.fileName);
      if (format !== "vouchers") await markDownloaded(context, source.header);
    });
    return file;
  },
});

export async function exportMonth(task: WritingTask, request: z.output<typeof exportRequest>): Promise<string> {
  const { selection, format } = request;
  await task.inTransaction((context) => checkSelection(context, selection));
  if (format === "zucchetti" && (await loadGaps(task, selection)).length > 0) {
    throw new Refusal("PAYROLL_DETAILS_MISSING");
  }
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

async function markDownloaded({ db, member }: MemberContext, { month, version }: MonthHeader): Promise<void> {
  if (version === null) return;
  await db
    .insertInto("monthDownloads")
    .values({ memberId: member.id, month, version })
    .onConflict((conflict) =>
      conflict.columns(["memberId", "month"]).doUpdateSet({ version }).where("monthDownloads.version", "<", version),
    )
    .execute();
  await announceChange(db, [member.id]);
}
