import { PAYROLL_ROLES } from "@hr/rules/accounts/roles";
import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { mayHaveGaps, type Gap } from "@hr/rules/payroll/gaps";
import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { MonthFacts } from "@hr/rules/payroll/payroll-month";
import type { MemberContext } from "../../../context/context.ts";
import { requireRole } from "../../../context/permissions.ts";
import { pageOf, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { findGapsInThread } from "../counting.ts";
import { loadFactsOf, loadOpenHeader, selectPayees } from "./open-month.ts";
import { loadClosedMonth } from "./versions.ts";
import { worded, type Worded } from "./worded.ts";

export async function loadGaps(context: MemberContext, selection: MonthSelection): Promise<Gap[]> {
  const source = (await loadClosedMonth(context.db, selection)) ?? (await loadFactsInDoubt(context, selection.month));
  return findGapsInThread(context.runtime, { source, selection });
}

async function loadFactsInDoubt(context: MemberContext, month: CalendarMonth): Promise<MonthFacts> {
  const header = await loadOpenHeader(context, month);
  const payees = await selectPayees(context.db, month).execute();
  const inDoubt = payees.filter((payee) => mayHaveGaps(payee, header));
  return loadFactsOf(context, month, inDoubt);
}

export async function listGaps(
  context: MemberContext,
  selection: MonthSelection,
  page: PageRequest,
): Promise<Page<Worded<Gap>>> {
  const { member } = context;
  requireRole(member, PAYROLL_ROLES);

  const { items, nextOffset } = pageOf(await loadGaps(context, selection), page);
  return { items: items.map((gap) => worded(gap, member.language)), nextOffset };
}
