import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { mayHaveGaps, type Gap } from "@hr/rules/payroll/gaps";
import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { MemberContext, Task } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { findGapsInThread } from "../counting.ts";
import type { MonthFacts } from "./count-month.ts";
import { loadFactsOf, loadOpenHeader, selectPayees } from "./open-month.ts";
import { loadClosedMonth } from "./versions.ts";
import { inLanguage, type InLanguage } from "./worded.ts";

export async function loadGaps(task: Task, selection: MonthSelection): Promise<InLanguage<Gap>[]> {
  const { source, language } = await task.inTransaction(async (context) => {
    requirePermission(context.member, "payroll.view");
    const closed = await loadClosedMonth(context.db, selection);
    return {
      source: closed ?? (await loadFactsWithPossibleGaps(context, selection.month)),
      language: context.member.language,
    };
  });
  const gaps = await findGapsInThread(task.runtime, { source, selection });
  return gaps.map((gap) => inLanguage(gap, language));
}

async function loadFactsWithPossibleGaps(context: MemberContext, month: CalendarMonth): Promise<MonthFacts> {
  const header = await loadOpenHeader(context, month);
  const payees = await selectPayees(context.db, month).execute();
  const inDoubt = payees.filter((payee) => mayHaveGaps(payee, header));
  return loadFactsOf(context, month, inDoubt);
}
