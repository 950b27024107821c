import type { Translated } from "@hr/rules/language";
import type { RunStatus } from "@hr/rules/reimbursements/run";
import type { MemberContext } from "../../context/context.ts";
import { translatedAmount } from "../../translated.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadRun } from "./run-queries.ts";

/** Records that the run has reached its present status. */
export async function auditRun(context: MemberContext, id: string): Promise<void> {
  const { number, status, total } = await loadRun(context, id);
  const summaries: Record<RunStatus, Translated> = {
    open: { en: `Started payment run ${number}`, it: `Ha creato la distinta ${number}` },
    paid: { en: `Marked payment run ${number} as paid`, it: `Ha segnato come pagata la distinta ${number}` },
    cancelled: { en: `Cancelled payment run ${number}`, it: `Ha annullato la distinta ${number}` },
  };
  await recordAudit(context, {
    topic: "payments",
    summary: summaries[status],
    changes: [
      {
        label: { en: "Total", it: "Totale" },
        before: null,
        after: translatedAmount(total, context.organisation.currency),
      },
    ],
  });
}
