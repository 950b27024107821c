import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { Layout } from "@hr/rules/payroll/layout";
import type { MemberContext } from "../../../context/context.ts";
import { loadPage } from "../../../graphql/paging.ts";
import { layoutLinesOf } from "../files/own-layout.ts";
import { payrollMonthOf } from "../month/count-month.ts";
import { loadSourceOfRows } from "../month/people-queries.ts";

const FIRST_PEOPLE = { offset: 0, limit: 10 };
const LINES_SHOWN = 8;

/** How the month's file would begin. */
export async function previewLayout(context: MemberContext, month: CalendarMonth, layout: Layout): Promise<string[]> {
  const request = { selection: { month }, search: "", page: FIRST_PEOPLE };
  const { source } = await loadSourceOfRows(context, request, (people) => loadPage(people, FIRST_PEOPLE));
  return layoutLinesOf(payrollMonthOf(source), layout, context.member.language).slice(0, LINES_SHOWN);
}
