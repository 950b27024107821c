import { datesNeededFor } from "@hr/rules/attendance/attendance-days";
import { addMonths, monthOf, periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { PayMove } from "@hr/rules/payroll/pay-moves";
import type { MemberContext, Task } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { loadFactsOf, selectPayees } from "../month/open-month.ts";
import { countTwiceInThread } from "./count-twice.ts";
import type { Trial } from "./trials.ts";

interface RulePreview {
  month: CalendarMonth;
  people: number;
  moves: PayMove[];
}

/** What a change would have done to last month, had it been in force. Nothing is written. */
export async function previewChange(
  task: Task,
  tryChange: (context: MemberContext) => Promise<Trial>,
): Promise<RulePreview> {
  const loaded = await task.inTransaction(async (context) => {
    const { db, now, organisation } = context;
    const { memberIds, swap, items = [] } = await tryChange(context);

    const month = addMonths(monthOf(dateInZone(now, organisation.timeZone)), -1);
    const payees = await selectPayees(db, month).where("members.id", "=", anyOf(memberIds)).execute();
    const facts = await loadFactsOf(context, month, payees);
    const { codes } = facts.header;
    codes.push(...items.filter(({ key }) => !codes.some((code) => code.key === key)));

    const calendars = new Map(facts.attendance.people.entries().map(([id, { calendar }]) => [id, swap(calendar, id)]));
    return { facts, calendars, corrected: await loadCorrectedTimes(db, memberIds, month) };
  });
  return { month: loaded.facts.header.month, ...(await countTwiceInThread(task.runtime, loaded)) };
}

async function loadCorrectedTimes(db: Db, memberIds: string[], month: CalendarMonth): Promise<Map<string, number[]>> {
  const { start, end } = datesNeededFor(periodOfMonth(month));
  const punches = await db
    .selectFrom("punches")
    .select(["memberId", "at"])
    .where("memberId", "=", anyOf(memberIds))
    .where("workDate", ">=", start)
    .where("workDate", "<=", end)
    .where("source", "=", "correction")
    .execute();
  const byPerson = Map.groupBy(punches, ({ memberId }) => memberId);
  return new Map(byPerson.entries().map(([id, own]) => [id, own.map(({ at }) => at.getTime())]));
}
