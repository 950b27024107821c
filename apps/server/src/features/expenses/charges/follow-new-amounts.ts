import { isEditable } from "@hr/rules/expenses/lifecycle";
import { idField } from "@hr/rules/input/fields";
import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../../../context/context.ts";
import { lockMember } from "../../../context/lock-member.ts";
import { anyOf } from "../../../database/sql.ts";
import { defineJob } from "../../../jobs/job.ts";
import { reviseApproval } from "../../approvals/revise-approval.ts";
import { loadHeading } from "../expense-reports/report-queries.ts";
import { reviewReport } from "../expense-reports/review-report.ts";
import { reportTripSpend } from "../trip-spend.ts";

/** Brings the inbox's totals, the warnings and the trips' budgets up to date. A statement can change thousands at once. */
export const followNewAmountsJob = defineJob({
  name: "followNewAmounts",
  payload: z.object({ memberId: idField, expenseIds: z.array(idField) }),
  run: ({ runtime, orgId }, { memberId, expenseIds }) =>
    inOrganisation(runtime, orgId, async (context) => {
      const { db } = context;
      await lockMember(db, memberId);
      const expenses = await db
        .selectFrom("expenses")
        .select(["status", "reportId", "tripId"])
        .where("id", "=", anyOf(expenseIds))
        .execute();

      const submitted = expenses.filter((expense) => !isEditable(expense));
      for (const reportId of new Set(submitted.flatMap((expense) => expense.reportId ?? []))) {
        const { submission } = await reviewReport(context, await loadHeading(db, reportId));
        await reviseApproval(context, submission);
      }
      await reportTripSpend(
        context,
        expenses.map(({ tripId }) => tripId),
      );
    }),
});

export async function followNewAmounts(
  context: OrganisationContext,
  expenses: { id: string; memberId: string }[],
): Promise<void> {
  const byOwner = Map.groupBy(expenses, ({ memberId }) => memberId);
  const payloads = Array.from(byOwner, ([memberId, own]) => ({ memberId, expenseIds: own.map(({ id }) => id) }));
  if (payloads.length > 0) await followNewAmountsJob.enqueueEach(context, payloads);
}
