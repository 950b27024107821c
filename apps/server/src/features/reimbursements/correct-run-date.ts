import type { CalendarDate } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { reasonGiven } from "../organisation/audit/audit.ts";
import { auditRun, PAID_ON } from "./audit-run.ts";
import { lockRun } from "./move-run.ts";
import { checkRunDate } from "./run-date.ts";

export async function correctRunDate(
  context: MemberContext,
  id: string,
  date: CalendarDate,
  reason: string,
): Promise<string> {
  const run = await lockRun(context, id);
  if (run.status !== "paid") throw new Refusal("RUN_NOT_PAID");
  if (run.date === date) throw new Refusal("NOTHING_AMENDED", { field: "date" });
  await checkRunDate(context, run, date);

  await context.db.updateTable("paymentRuns").set({ date }).where("id", "=", id).execute();
  await auditRun(context, id, "redated", [{ label: PAID_ON, before: run.date, after: date }, reasonGiven(reason)]);
  return id;
}
