import { idField } from "@hr/rules/input/fields";
import { Refusal } from "@hr/rules/refusals/refusal";
import { filesOf, isJournal, RUN_FILES } from "@hr/rules/reimbursements/run";
import { checkCbiDetails, checkRoute } from "@hr/rules/reimbursements/settings";
import { z } from "zod";
import type { MemberContext } from "../../../context/context.ts";
import { defineExport } from "../../../exports/define-export.ts";
import { checkNoPayeeIsErased } from "../erased-payees.ts";
import { loadRun } from "../run-queries.ts";
import { loadPaymentSettings } from "../settings.ts";
import { loadRunFacts } from "./run-facts.ts";
import { renderRunFile } from "./run-file.ts";

const exportRequest = z.object({ id: idField, file: z.enum(RUN_FILES) });

export const paymentRunExport = defineExport({
  name: "exportPaymentRun",
  request: exportRequest,
  async produce(task, { id, file }) {
    const facts = await task.inTransaction((context) => loadRunFacts(context, id));
    await task.reportProgress(0.5);
    return renderRunFile(task.runtime, { file, facts });
  },
});

export async function exportRun(context: MemberContext, { id, file }: z.output<typeof exportRequest>): Promise<string> {
  const run = await loadRun(context, id);
  if (!filesOf(run).includes(file)) throw new Refusal("RUN_HAS_NO_SUCH_FILE");
  if (run.route === "bank" && !isJournal(file)) await checkNoPayeeIsErased(context.db, id);

  // The settings may have been emptied since the run began.
  const settings = await loadPaymentSettings(context);
  if (!isJournal(file)) checkRoute(run.route, settings, context.organisation.currency);
  if (file === "cbi") checkCbiDetails(settings);
  return paymentRunExport.start(context, { id, file });
}
