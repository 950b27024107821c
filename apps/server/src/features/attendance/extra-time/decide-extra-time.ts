import { extraTimeOf, NO_DECISION } from "@hr/rules/attendance/extra-time";
import { checkWithinExtraTime, isSameDecision, type DayDecision } from "@hr/rules/attendance/extra-time-decision";
import { weekOf, type Period } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import { contractOn } from "@hr/rules/schedules/work-calendar";
import type { MemberContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { announceChange } from "../../../live/announce.ts";
import { openHoursBank } from "../../leave/balances/hours-bank.ts";
import { memberIdsOf } from "../punches.ts";
import { checkBankCoversLeave } from "./banked-time.ts";
import { countInBatches } from "./count-in-batches.ts";
import { deciderIdsOf, loadWorkers, mayDecide, type Worker } from "./deciders.ts";
import { dayKey, loadDecisions, replaceDecisions, type DecisionChange } from "./decisions.ts";
import { auditDecisions, tellOfDecisions } from "./report-decisions.ts";

/** Decides all of these days, or none. Gives how many changed. */
export async function decideExtraTime(context: MemberContext, decisions: DayDecision[]): Promise<number> {
  const { db, member, organisation } = context;
  requirePermission(member, "approvals.takePart");

  const memberIds = memberIdsOf(decisions);
  const workers = await loadWorkers(context, memberIds);
  if (workers.filter((worker) => mayDecide(member, worker)).length < memberIds.length) throw notAllowed();
  await lockMembers(db, memberIds);

  const changes: DecisionChange[] = [];
  for (const [monday, ofWeek] of Map.groupBy(decisions, ({ date }) => weekOf(date).start)) {
    changes.push(...(await planWeek(context, weekOf(monday), ofWeek, workers)));
  }
  if (changes.length === 0) return 0;

  await replaceDecisions(context, changes);
  if (changes.some(({ bankedMinutes }) => bankedMinutes > 0)) await openHoursBank(context);
  await checkBankCoversLeave(context, changes);

  await auditDecisions(context, changes);
  await tellOfDecisions(context, changes);
  await announceChange(db, [organisation.id, ...new Set(workers.flatMap(deciderIdsOf))]);
  return changes.length;
}

/** Leaves out a decision that is already stored, and refuses one that was made on other facts than today's. */
async function planWeek(
  context: MemberContext,
  week: Period,
  decisions: DayDecision[],
  workers: Worker[],
): Promise<DecisionChange[]> {
  const people = await Array.fromAsync(countInBatches(context, memberIdsOf(decisions), week));
  const storedDecisions = await loadDecisions(context.db, memberIdsOf(decisions), week);

  return decisions.flatMap((decision) => {
    const { memberId, date, replacesId } = decision;
    const name = workers.find(({ id }) => id === memberId)?.name;
    const person = people.find(({ id }) => id === memberId);
    const before = person?.days.find((day) => day.date === date)?.extraTime;
    if (!name || !person || !before) throw notAllowed();

    const stored = storedDecisions.get(dayKey(decision));
    if (isSameDecision(stored ?? NO_DECISION, decision)) return [];
    if (replacesId !== (stored?.id ?? null)) throw new Refusal("EXTRA_TIME_DECIDED", { values: { name, day: date } });
    checkWithinExtraTime(decision, before, name);

    const after = extraTimeOf(before.minutes, decision, contractOn(person.facts.calendar, date));
    return { ...decision, name, before, after };
  });
}
