import type { Subject } from "@hr/rules/approvals/subjects";
import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import { sql, type NotNull } from "kysely";
import type { MemberContext } from "../../context/context.ts";

const MOST_SHOWN = 5;
const DAYS_SHOWN = 7;

interface Rejection extends Period {
  subject: Subject;
  subjectId: string;
  comment: string;
}

/** Leave and corrections cannot be submitted again, so a new request for the same dates stands for that. */
const IS_FOLLOWED_UP = sql<boolean>`exists (
  select from approval_rounds as later
  where later.requester_id = round.requester_id and later.sequence > round.sequence and later.subject = round.subject
    and case when round.subject in ('leave', 'attendance')
      then later.start_date <= round.end_date and later.end_date >= round.start_date
      else later.subject_id = round.subject_id
    end
)`;

/** The approved weeks that HR has returned to draft, until they are submitted again. */
export function listReturnedWeeks({
  db,
  member,
}: MemberContext): Promise<{ weekStart: CalendarDate; reason: string }[]> {
  return db
    .selectFrom("timesheetWeeks")
    .select(["weekStart", "returnReason as reason"])
    .where("memberId", "=", member.id)
    .where("returnReason", "is not", null)
    .$narrowType<{ reason: NotNull }>()
    .orderBy("weekStart", "desc")
    .limit(MOST_SHOWN)
    .execute();
}

/** The member's latest rejections. A week or a report has to be fixed, but a request may be left at "no". */
export function listRejections({ db, member, now }: MemberContext, subjects: Subject[]): Promise<Rejection[]> {
  const isRecent = sql<boolean>`round.ended_at + make_interval(days => ${DAYS_SHOWN}) > ${now}`;
  const stillMatters = sql<boolean>`case round.subject
    when 'timesheet' then true
    when 'expense' then exists (select from expense_reports where id = round.subject_id and status = 'rejected')
    when 'trip' then ${isRecent} and exists (select from trips where id = round.subject_id and status = 'rejected')
    else ${isRecent}
  end`;

  return db
    .selectFrom("approvalRounds as round")
    .innerJoin("approvalSteps as step", "step.roundId", "round.id")
    .select(["subject", "subjectId", "startDate as start", "endDate as end", "comment"])
    .where("requesterId", "=", member.id)
    .where("subject", "in", subjects)
    .where("round.status", "=", "rejected")
    .where("step.status", "=", "rejected")
    .where(stillMatters)
    .where((eb) => eb.not(IS_FOLLOWED_UP))
    .orderBy("endedAt", "desc")
    .orderBy("sequence", "desc")
    .limit(MOST_SHOWN)
    .execute();
}
