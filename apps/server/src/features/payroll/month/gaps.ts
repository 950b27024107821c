import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import { mayHaveGaps, type Gap } from "@hr/rules/payroll/gaps";
import type { FileChoice, MonthSelection } from "@hr/rules/payroll/inputs";
import { needsCodes, type PayrollFile } from "@hr/rules/payroll/payroll-file";
import type { MemberContext, Task } from "../../../context/context.ts";
import { findGapsInThread } from "../counting.ts";
import { loadChosenFile } from "../files/usual-file.ts";
import type { MonthFacts } from "./count-month.ts";
import { loadParticulars } from "./month-payees.ts";
import { loadFactsOf, loadOpenHeader, selectPayees } from "./open-month.ts";
import { loadClosedMonth } from "./versions.ts";
import { inLanguage, type InLanguage } from "./worded.ts";

export async function loadGaps(task: Task, selection: MonthSelection, choice: FileChoice): Promise<InLanguage<Gap>[]> {
  const file = await task.inTransaction((context) => loadChosenFile(context, choice));
  if (!needsCodes(file)) return [];

  const { source, language } = await task.inTransaction(async (context) => {
    const closed = await loadClosedMonth(context.db, selection);
    return {
      source: closed ?? (await loadFactsWithPossibleGaps(context, selection.month, file)),
      language: context.member.language,
    };
  });
  const gaps = await findGapsInThread(task.runtime, { source, selection, file });
  return gaps.map((gap) => inLanguage(gap, language));
}

async function loadFactsWithPossibleGaps(
  context: MemberContext,
  month: CalendarMonth,
  file: PayrollFile,
): Promise<MonthFacts> {
  const { db } = context;
  const header = await loadOpenHeader(context, month);
  const payees = await loadParticulars(db, await selectPayees(db, month).execute(), periodOfMonth(month));
  const inDoubt = payees.filter((payee) => mayHaveGaps(payee, header, file));
  return loadFactsOf(context, month, inDoubt);
}
