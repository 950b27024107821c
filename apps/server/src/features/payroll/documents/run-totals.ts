import { Refusal } from "@hr/rules/refusals/refusal";
import { filesOf } from "@hr/rules/reimbursements/run";
import type { MemberContext } from "../../../context/context.ts";
import { lockOrganisation } from "../../../context/lock-organisation.ts";
import { requireHr } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { notifyRole } from "../../notifications/notify-role.ts";
import { loadRunFacts } from "../../reimbursements/export/run-facts.ts";
import { renderRunFile } from "../../reimbursements/export/run-file.ts";
import { loadRun } from "../../reimbursements/run-queries.ts";
import { storeDocument } from "./add-document.ts";
import { deleteDocument } from "./delete-document.ts";
import { saveDocument } from "./save-document.ts";

function findTotals(db: Db, runId: string): Promise<{ id: string; title: string } | undefined> {
  return db.selectFrom("documents").select(["id", "title"]).where("paymentRunId", "=", runId).executeTakeFirst();
}

/** Consultants see no expenses, so what to add to each payslip reaches them as a document. A run has only one. */
export async function shareRunTotals(context: MemberContext, runId: string): Promise<string> {
  const { db, member, runtime } = context;
  requireHr(member);
  const facts = await loadRunFacts(context, runId);
  const file = await renderRunFile(runtime, { file: "payrollXlsx", facts });

  // Cancelling takes the same lock.
  await lockOrganisation(db);
  const run = await loadRun(context, runId);
  if (!filesOf(run).includes("payrollXlsx")) throw new Refusal("RUN_HAS_NO_SUCH_FILE");

  const stored = await findTotals(db, runId);
  if (stored) {
    await saveDocument(context, stored.id, { title: stored.title, sharedWithPayroll: true });
    return stored.id;
  }

  const titles = { en: `Reimbursements, payment run ${run.number}`, it: `Rimborsi, distinta ${run.number}` };
  const id = await storeDocument(context, file, { title: titles[member.language], sharedWithPayroll: true });
  await db.updateTable("documents").set({ paymentRunId: runId }).where("id", "=", id).execute();
  return id;
}

/** A cancelled run's lines are due again, so payroll must not pay them too. */
export async function withdrawRunTotals(context: MemberContext, runId: string): Promise<void> {
  const stored = await findTotals(context.db, runId);
  if (!stored) return;

  const { name } = context.organisation;
  const { number } = await loadRun(context, runId);
  await notifyRole(context, "payroll", {
    topic: "changes",
    text: {
      en: `${name} has cancelled payment run ${number}. Leave its totals out of the payslips.`,
      it: `${name} ha annullato la distinta ${number}. Non inserire i suoi totali nelle buste paga.`,
    },
    path: "/documents",
  });
  await deleteDocument(context, stored.id);
}
