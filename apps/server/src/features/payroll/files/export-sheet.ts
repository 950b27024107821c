import { can } from "@hr/rules/accounts/access";
import { idField } from "@hr/rules/input/fields";
import { monthSelection } from "@hr/rules/payroll/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { z } from "zod";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermissionFor } from "../../../context/permissions.ts";
import { defineExport } from "../../../exports/define-export.ts";
import { fileNameOf } from "../../../exports/file-name.ts";
import { auditDownload } from "../audit-download.ts";
import { payrollMonthOf, type MonthSource } from "../month/count-month.ts";
import { loadPersonSource } from "../month/source.ts";
import { versionMark } from "./cells.ts";
import { renderMonthFile } from "./month-file.ts";

const sheetRequest = z.object({ selection: monthSelection, memberId: idField });
type SheetRequest = z.output<typeof sheetRequest>;

export const sheetExport = defineExport({
  name: "exportAttendanceSheet",
  request: sheetRequest,
  async produce({ runtime, inTransaction }, request) {
    const { source, name, member } = await inTransaction(async (context) => ({
      ...(await loadSheet(context, request)),
      member: context.member,
    }));
    const { header } = source;
    const { language } = member;

    const file = { format: "sheets", layout: null } as const;
    const { bytes } = await renderMonthFile(runtime, { source, siteId: request.selection.siteId, file, language });
    const fileName = fileNameOf([name, header.month, versionMark(header, language)], "pdf");
    if (request.memberId !== member.id) await inTransaction((context) => auditDownload(context, fileName));
    return { fileName, bytes };
  },
});

export async function exportSheet(context: MemberContext, request: SheetRequest): Promise<string> {
  await loadSheet(context, request);
  return sheetExport.start(context, request);
}

/** A sheet is for payroll, and for whoever may see the person's attendance. */
async function loadSheet(
  context: MemberContext,
  { selection, memberId }: SheetRequest,
): Promise<{ source: MonthSource; name: string }> {
  await requirePermissionFor(
    context,
    can(context.member, "payroll.view") ? "payroll.view" : "attendance.view",
    memberId,
  );

  const source = await loadPersonSource(context, selection, memberId);
  const [person] = payrollMonthOf(source, selection.siteId).people;
  if (!person) throw new Refusal("NOT_IN_MONTH");
  return { source, name: person.name };
}
