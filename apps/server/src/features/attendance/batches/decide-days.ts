import { NO_DECISION, type ExtraTimeDecision } from "@hr/rules/attendance/extra-time";
import { isSameDecision, withRestAs } from "@hr/rules/attendance/extra-time-decision";
import type { ExtraTimeOnDaysInput } from "@hr/rules/attendance/grid/batches";
import { periodOfDays } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../../context/context.ts";
import { decideExtraTime } from "../extra-time/decide-extra-time.ts";
import { dayKey, loadDecisions } from "../extra-time/decisions.ts";
import { memberIdsOf, type MemberDay } from "../punches.ts";
import { recordBatch, type BatchedDay } from "./batch-records.ts";
import { lockDays } from "./lock-days.ts";

type DecisionChange = Record<"before" | "after", ExtraTimeDecision>;

/** Gives the extra time that waits on these days one outcome. Gives the batch's id. */
export async function decideDays(context: MemberContext, { days, outcome }: ExtraTimeOnDaysInput): Promise<string> {
  const locked = await lockDays(context, "extraTime", days);
  const stored = await loadDecisions(context.db, memberIdsOf(days), periodOfDays(days));
  const decided = locked.map((day): BatchedDay<DecisionChange> => {
    const { paidMinutes, bankedMinutes, refusedMinutes } = stored.get(dayKey(day)) ?? NO_DECISION;
    const before = { paidMinutes, bankedMinutes, refusedMinutes };
    return { ...day, change: { before, after: withRestAs(outcome, day.counted.extraTime) } };
  });

  await decideExtraTime(
    context,
    decided.map((day) => ({ ...day, ...day.change.after, replacesId: stored.get(dayKey(day))?.id ?? null })),
  );
  return recordBatch(context, { kind: "extraTime" }, decided);
}

export async function undoDecisions(context: MemberContext, days: BatchedDay<DecisionChange>[]): Promise<MemberDay[]> {
  const stored = await loadDecisions(context.db, memberIdsOf(days), periodOfDays(days));
  const earlier = days.flatMap((day) => {
    const now = stored.get(dayKey(day));
    return now && isSameDecision(now, day.change.after) ? { ...day, ...day.change.before, replacesId: now.id } : [];
  });
  await decideExtraTime(context, earlier);
  return earlier;
}
