import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import { mayHaveGaps, type Gap } from "@hr/rules/payroll/gaps";
import type { FileChoice, MonthSelection } from "@hr/rules/payroll/inputs";
import { needsCodes, type PayrollFile } from "@hr/rules/payroll/payroll-file";
import type { Task } from "../../../context/context.ts";
import { findGapsInThread } from "../counting.ts";
import { loadChosenFile } from "../files/usual-file.ts";
import type { StoredMonth } from "./count-month.ts";
import { loadParticulars } from "./month-payees.ts";
import { loadOpenHeader, loadOpenMonth, selectPayees } from "./open-month.ts";
import { loadClosedMonth } from "./versions.ts";
import { inLanguage, type InLanguage } from "./worded.ts";

export async function loadGaps(task: Task, selection: MonthSelection, choice: FileChoice): Promise<InLanguage<Gap>[]> {
  const file = await task.inTransaction((context) => loadChosenFile(context, choice));
  if (!needsCodes(file)) return [];

  const { closed, language } = await task.inTransaction(async ({ db, member }) => ({
    closed: await loadClosedMonth(db, selection),
    language: member.language,
  }));
  const source = closed ?? (await loadPeopleWithPossibleGaps(task, selection.month, file));
  const gaps = await findGapsInThread(task.runtime, { source, selection, file });
  return gaps.map((gap) => inLanguage(gap, language));
}

async function loadPeopleWithPossibleGaps(task: Task, month: CalendarMonth, file: PayrollFile): Promise<StoredMonth> {
  const inDoubt = await task.inTransaction(async (context) => {
    const { db } = context;
    const header = await loadOpenHeader(context, month);
    const payees = await loadParticulars(db, await selectPayees(db, month).execute(), periodOfMonth(month));
    return payees.filter((payee) => mayHaveGaps(payee, header, file));
  });
  return loadOpenMonth(task, month, inDoubt);
}
