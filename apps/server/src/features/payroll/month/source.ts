import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { MemberContext, OrganisationContext, Task } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { MonthAndVersion } from "../counting.ts";
import type { MonthSource } from "./count-month.ts";
import { loadFactsOf, loadMonthFacts, loadOpenMonth, selectPayees } from "./open-month.ts";
import { findVersion, loadClosedMonth, selectVersionPeople } from "./versions.ts";

/** A closed month is read from its version alone, so no later edit can reach its files. */
export async function loadMonthSource(
  task: Task,
  selection: MonthSelection,
  { withDays }: { withDays: boolean },
): Promise<MonthSource> {
  const { month } = selection;
  const closed = await task.inTransaction(({ db, member }) => {
    requirePermission(member, "payroll.view");
    return loadClosedMonth(db, selection, { withDays });
  });
  if (closed) return closed;
  // The cache holds no punches.
  if (withDays) return task.inTransaction((context) => loadMonthFacts(context, month));
  return loadOpenMonth(task, month, await task.inTransaction(({ db }) => selectPayees(db, month).execute()));
}

/** The same for one person, with their days. The caller checks permission. */
export async function loadPersonSource(
  context: MemberContext,
  selection: MonthSelection,
  id: string,
): Promise<MonthSource> {
  const { db } = context;
  const { month } = selection;
  const version = await findVersion(db, selection);
  if (!version) return loadFactsOf(context, month, await selectPayees(db, month).where("id", "=", id).execute());

  const people = await selectVersionPeople(db, version.id, { withDays: true }).where("memberId", "=", id).execute();
  return { header: version.header, people };
}

export async function loadMonthAndVersion(
  context: OrganisationContext,
  month: CalendarMonth,
): Promise<MonthAndVersion> {
  return { closed: await loadClosedMonth(context.db, { month }), facts: await loadMonthFacts(context, month) };
}
