import { PAYROLL_ROLES } from "@hr/rules/accounts/roles";
import type { Gap } from "@hr/rules/payroll/gaps";
import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { MemberContext } from "../../../context/context.ts";
import { requireRole } from "../../../context/permissions.ts";
import { pageOf, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { findGapsInThread } from "../counting.ts";
import { loadMonthSource } from "./source.ts";
import { worded, type Worded } from "./worded.ts";

export async function loadGaps(context: MemberContext, selection: MonthSelection): Promise<Gap[]> {
  return findGapsInThread(context.runtime, { source: await loadMonthSource(context, selection), selection });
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
