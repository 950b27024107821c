import type { ExtraTime, ExtraTimeDecision } from "@hr/rules/attendance/extra-time";
import { decidedMinutes, type DayDecision } from "@hr/rules/attendance/extra-time-decision";
import type { Period } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import type { MemberDay } from "../punches.ts";

export interface StoredDecision extends ExtraTimeDecision {
  id: string;
  decidedByName: string;
  decidedBy: string;
  decidedAt: Date;
}

/** A new decision on a day, and what it does to the day's extra time. */
export interface DecisionChange extends DayDecision {
  name: string;
  before: ExtraTime;
  after: ExtraTime;
}

export function dayKey({ memberId, date }: MemberDay): string {
  return `${memberId} ${date}`;
}

/** By `dayKey`. */
export async function loadDecisions(
  db: Db,
  memberIds: string[],
  { start, end }: Period,
): Promise<Map<string, StoredDecision>> {
  const decisions = await db
    .selectFrom("extraTimeDecisions as decision")
    .innerJoin("members as decider", "decider.id", "decision.decidedBy")
    .select(["decision.id", "memberId", "date", "paidMinutes", "bankedMinutes", "refusedMinutes"])
    .select(["decidedBy", "decidedAt", "decider.name as decidedByName"])
    .where("memberId", "=", anyOf(memberIds))
    .where("date", ">=", start)
    .where("date", "<=", end)
    .execute();
  return new Map(decisions.map((decision) => [dayKey(decision), decision]));
}

export async function replaceDecisions({ db, member, now }: MemberContext, decisions: DayDecision[]): Promise<void> {
  await db
    .deleteFrom("extraTimeDecisions")
    .where((eb) => eb.or(decisions.map(({ memberId, date }) => eb.and({ memberId, date }))))
    .execute();

  const rows = decisions
    .filter((decision) => decidedMinutes(decision) > 0)
    .map(({ memberId, date, paidMinutes, bankedMinutes, refusedMinutes }) => ({
      memberId,
      date,
      paidMinutes,
      bankedMinutes,
      refusedMinutes,
      decidedBy: member.id,
      decidedAt: now,
    }));
  if (rows.length > 0) await db.insertInto("extraTimeDecisions").values(rows).execute();
}
