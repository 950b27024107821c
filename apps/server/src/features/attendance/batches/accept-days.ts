import type { AcceptDaysInput } from "@hr/rules/attendance/grid/batches";
import { acceptedStateOf, canBeAccepted, type ProblemKind } from "@hr/rules/attendance/grid/problems";
import { namingDay } from "@hr/rules/refusals/naming-day";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { reasonGiven } from "../../organisation/audit/audit.ts";
import { recordBatch, type BatchedDay } from "./batch-records.ts";
import { lockDays, type LockedDay } from "./lock-days.ts";
import { auditDays } from "./report-days.ts";

/** Takes one problem of these days off the lists, or all that can be accepted. No figure changes. Gives the batch's id. */
export async function acceptDays(
  context: MemberContext,
  { days, reason }: AcceptDaysInput,
  only?: ProblemKind | null,
): Promise<string> {
  const accepted = (await lockDays(context, "acceptance", days)).map((day) => ({
    ...day,
    change: { kinds: namingDay(day, () => problemsToAccept(day, only)), state: acceptedStateOf(day.counted) },
  }));

  await auditDays(context, { en: "Accepted the work day", it: "Ha accettato la giornata" }, accepted, () => [
    reasonGiven(reason),
  ]);
  return recordBatch(context, { kind: "acceptance", reason }, accepted);
}

function problemsToAccept({ problems }: LockedDay, only?: ProblemKind | null): ProblemKind[] {
  const kinds = problems.filter((kind) => canBeAccepted(kind) && (!only || kind === only));
  if (kinds.length === 0) throw new Refusal("DAY_DOES_NOT_SUIT");
  return kinds;
}

export async function undoAcceptances(
  context: MemberContext,
  days: BatchedDay<unknown>[],
): Promise<BatchedDay<unknown>[]> {
  await auditDays(context, { en: "Reopened the accepted work day", it: "Ha riaperto la giornata accettata" }, days);
  return days;
}
