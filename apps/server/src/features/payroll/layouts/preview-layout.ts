import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { Layout } from "@hr/rules/payroll/layout";
import type { Task } from "../../../context/context.ts";
import { loadPage } from "../../../graphql/paging.ts";
import { layoutLinesOf } from "../files/own-layout.ts";
import { payrollMonthOf } from "../month/count-month.ts";
import { loadSourceOfRows } from "../month/people-queries.ts";

const FIRST_PEOPLE = { offset: 0, limit: 10 };
const LINES_SHOWN = 8;

/** How the month's file would begin. */
export async function previewLayout(task: Task, month: CalendarMonth, layout: Layout): Promise<string[]> {
  const request = { selection: { month }, search: "", page: FIRST_PEOPLE };
  const { source } = await loadSourceOfRows(task, request, (people) => loadPage(people, FIRST_PEOPLE));
  const language = await task.inTransaction(async ({ member }) => member.language);
  return layoutLinesOf(payrollMonthOf(source), layout, language).slice(0, LINES_SHOWN);
}
