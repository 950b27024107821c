import { MANAGING_ROLES } from "@hr/rules/accounts/roles";
import { savedReportInput, type SavedReportInput } from "@hr/rules/reports/query";
import type { MemberContext } from "../../context/context.ts";
import { requireRole } from "../../context/permissions.ts";

export async function listSavedReports({ db, member }: MemberContext): Promise<(SavedReportInput & { id: string })[]> {
  requireRole(member, MANAGING_ROLES);
  const saved = await db
    .selectFrom("savedReports")
    .select(["id", "name", "rolling", "query"])
    .where("memberId", "=", member.id)
    .orderBy("name")
    .execute();
  return saved.map((report) => ({ ...savedReportInput.parse(report), id: report.id }));
}
