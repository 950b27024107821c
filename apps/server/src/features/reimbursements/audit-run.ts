import type { Translated } from "@hr/rules/language";
import type { MemberContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { translatedAmount } from "../../translated.ts";
import { recordAudit, type AuditChange } from "../organisation/audit/audit.ts";
import { loadRun } from "./run-queries.ts";

type RunAction = "started" | "paid" | "cancelled" | "reopened" | "redated";

export const PAID_ON: Translated = { en: "Paid on", it: "Data di pagamento" };

/** Records what was done to the run, and refreshes the open screens of HR and Finance. */
export async function auditRun(
  context: MemberContext,
  id: string,
  action: RunAction,
  changes: AuditChange[] = [],
): Promise<void> {
  const { db, organisation } = context;
  const { number, total } = await loadRun(context, id);
  const summaries: Record<RunAction, Translated> = {
    started: { en: `Started payment run ${number}`, it: `Ha creato la distinta ${number}` },
    paid: { en: `Marked payment run ${number} as paid`, it: `Ha segnato come pagata la distinta ${number}` },
    cancelled: { en: `Cancelled payment run ${number}`, it: `Ha annullato la distinta ${number}` },
    reopened: {
      en: `Marked payment run ${number} as not paid`,
      it: `Ha segnato come non pagata la distinta ${number}`,
    },
    redated: { en: `Corrected the date of payment run ${number}`, it: `Ha corretto la data della distinta ${number}` },
  };

  await recordAudit(context, {
    topic: "payments",
    summary: summaries[action],
    changes: [
      { label: { en: "Total", it: "Totale" }, before: null, after: translatedAmount(total, organisation.currency) },
      ...changes,
    ],
  });
  await announceChange(db, [organisation.id]);
}
