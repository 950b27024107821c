// The caller has checked that the member manages these people's leave, and has locked them.
import { randomUUID } from "node:crypto";
import { datesOf, withNeighbours, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { datesAt } from "@hr/rules/calendar/zones";
import { withRequested } from "@hr/rules/leave/account";
import { checkCertificate, checkSpan } from "@hr/rules/leave/check-request";
import type { LeaveInput } from "@hr/rules/leave/inputs";
import { nextLeaveStatus } from "@hr/rules/leave/lifecycle";
import { periodsOfDates } from "@hr/rules/leave/periods-of-dates";
import { periodAround, wholeDays } from "@hr/rules/leave/span";
import { termsAt } from "@hr/rules/people/terms";
import { namingDay } from "@hr/rules/refusals/naming-day";
import { Refusal } from "@hr/rules/refusals/refusal";
import { expectedMinutes, plannedDay } from "@hr/rules/schedules/planned-day";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { calendarOf, loadWorkCalendars } from "../schedules/work-calendars.ts";
import { loadAccounts } from "./balances/accounts.ts";
import { loadCategory } from "./categories/category-queries.ts";
import { insertLeave, loadBookedLeave, selectLeave, type NewLeave } from "./leave-records.ts";
import { reportLeaveChanges } from "./notices.ts";
import { countRequest, type LeaveFacts } from "./plan-leave.ts";
import { recountDates } from "./recount-leave.ts";

export interface EnteredLeave extends Period {
  id: string;
}

export type NamedLeave = NewLeave & { memberName: string };

/** Enters approved leave for whole days. Each person's dates are in order. */
export async function enterLeaveOnDates(
  context: MemberContext,
  days: { memberId: string; date: CalendarDate }[],
  { categoryId, certificate }: Pick<LeaveInput, "categoryId" | "certificate">,
): Promise<NewLeave[]> {
  const { db, now } = context;
  const byPerson = Map.groupBy(days, ({ memberId }) => memberId);
  const memberIds = [...byPerson.keys()];
  const category = await loadCategory(db, categoryId);
  const isCertified = category.needsCertificate || certificate !== "";
  if (isCertified && memberIds.length > 1) throw new Refusal("CERTIFICATE_FOR_MANY", { field: "certificate" });
  checkCertificate(certificate, category);

  const period = withNeighbours(periodAround(days.map(({ date }) => ({ start: date, end: date }))));
  const calendars = await loadWorkCalendars(db, memberIds, period);
  const booked = Map.groupBy(await loadBookedLeave(db, memberIds, period), ({ memberId }) => memberId);
  const todayIn = datesAt(now);
  const entered = (await loadAccounts(context, memberIds, [category])).flatMap((account) => {
    const calendar = calendarOf(calendars, account.memberId);
    const today = todayIn(termsAt(calendar.terms, todayIn).timeZone);
    const dates = byPerson.get(account.memberId)?.map(({ date }) => date) ?? [];
    return planDates(dates, certificate, { account, today, calendar, booked: booked.get(account.memberId) ?? [] });
  });

  await saveEnteredLeave(context, entered);
  return entered;
}

export async function saveEnteredLeave(context: MemberContext, entered: NamedLeave[]): Promise<void> {
  const sickness = entered.filter(({ yieldsToWork }) => yieldsToWork);
  await insertLeave(context.db, entered);
  await recountAroundEach(context.db, sickness);
  await reportLeaveChanges(context, entered, "entered");
}

/** Leave that counts calendar days also takes the days off between two of the dates. */
function planDates(dates: CalendarDate[], certificate: string, facts: LeaveFacts): NamedLeave[] {
  const { memberId, memberName, category } = facts.account;
  const maySpan = (date: CalendarDate): boolean =>
    category.countsCalendarDays && expectedMinutes(plannedDay(facts.calendar, date)) === 0;

  const planned: NamedLeave[] = [];
  for (const span of periodsOfDates(dates, maySpan).map(wholeDays)) {
    // Each period has only what the earlier ones leave of the balance.
    const account = {
      ...facts.account,
      ...withRequested(
        facts.account,
        planned.flatMap(({ days }) => days),
      ),
    };
    const { days } = namingDay({ memberId, date: span.start }, () => {
      checkSpan(span, category, facts.today);
      return countRequest(span, { ...facts, account });
    });
    planned.push({
      ...span,
      id: randomUUID(),
      memberId,
      memberName,
      categoryId: category.id,
      status: "approved",
      note: "",
      certificate,
      shutdownId: null,
      yieldsToWork: category.kind === "sickness",
      days,
    });
  }
  return planned;
}

/** Cancels the leave that still stands as it was entered, and gives its ids. */
export async function cancelEnteredLeave(context: MemberContext, entered: EnteredLeave[]): Promise<string[]> {
  const { db } = context;
  const stored = await selectLeave(db)
    .where("leaveRequests.id", "=", anyOf(entered.map(({ id }) => id)))
    .where("leaveRequests.status", "=", "approved")
    .where("halfStart", "=", false)
    .where("halfEnd", "=", false)
    .execute();
  const unchanged = stored.filter((leave) =>
    entered.some(({ id, start, end }) => id === leave.id && start === leave.start && end === leave.end),
  );
  const ids = unchanged.map(({ id }) => id);

  await db
    .updateTable("leaveRequests")
    .set({ status: nextLeaveStatus("approved", "cancel") })
    .where("id", "=", anyOf(ids))
    .execute();
  await recountAroundEach(db, unchanged);
  await reportLeaveChanges(context, unchanged, "cancelled");
  return ids;
}

/** Those whose leave has the same dates are recounted together. */
async function recountAroundEach(db: Db, leave: NewLeave[]): Promise<void> {
  for (const alike of Map.groupBy(leave, ({ start, end }) => start + end).values()) {
    await recountDates(
      db,
      alike.map(({ memberId }) => memberId),
      datesOf(periodAround(alike)),
    );
  }
}
