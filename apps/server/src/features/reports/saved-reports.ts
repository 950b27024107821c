import { savedReportInput, type SavedReportInput } from "@hr/rules/reports/query";
import { reportTypesOf } from "@hr/rules/reports/report-types";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";

export async function listSavedReports({ db, member }: MemberContext): Promise<(SavedReportInput & { id: string })[]> {
  requirePermission(member, "reports.run");
  const saved = await db
    .selectFrom("savedReports")
    .select(["id", "name", "rolling", "query"])
    .where("memberId", "=", member.id)
    .orderBy("name")
    .execute();
  return saved
    .map((report) => ({ ...savedReportInput.parse(report), id: report.id }))
    .filter(({ query }) => reportTypesOf(member).includes(query.type));
}
