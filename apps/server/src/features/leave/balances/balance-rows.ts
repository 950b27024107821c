import type { CalendarDate } from "@hr/rules/calendar/dates";
import { indexPeople } from "@hr/rules/imports/find-person";
import { findHourFraction } from "@hr/rules/imports/hours-cells";
import type { TableRow } from "@hr/rules/imports/table-row";
import { parseInput } from "@hr/rules/input/parse-input";
import type { LeaveAccount } from "@hr/rules/leave/account";
import { allowanceOn } from "@hr/rules/leave/allowance";
import { findAnnualLeave, findHoursOff, type AbsenceCategory } from "@hr/rules/leave/category";
import {
  CATEGORY_BALANCE_COLUMNS,
  meansEarlierYears,
  type CategoryBalanceColumn,
  type OPENING_BALANCES_LAYOUT,
} from "@hr/rules/leave/import-layout";
import { readHours } from "@hr/rules/leave/imported-hours";
import { openingBalanceRow, type BalanceAnswers } from "@hr/rules/leave/inputs";
import { isEarnedTooSoon, isNewYear, type BalanceMeaning, type ImportedFigures } from "@hr/rules/leave/opening-balance";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import type { ImportQuestion, MatchedColumn, RefuseRow } from "../../../imports/define-import.ts";
import { selectListedEmployees } from "../../people/listed-employees.ts";
import { loadBalanceCategories } from "../categories/category-queries.ts";
import { categoryChoices, requirePerson } from "../imported-cells.ts";
import { selectHoursBank, unopenedHoursBank } from "./hours-bank.ts";

export type BalanceColumn = (typeof OPENING_BALANCES_LAYOUT.columns)[number]["key"];
export type FileRow = TableRow<BalanceColumn>;

export interface BalanceRow {
  row: FileRow;
  memberId: string;
  memberName: string;
  category: AbsenceCategory;
  figures: ImportedFigures;
  /** Those of its figures that are hours, as the file has them. */
  hourCells: string[];
}

interface Reading {
  balanceColumn: MatchedColumn;
  answers: BalanceAnswers;
  date: CalendarDate;
  meaning: BalanceMeaning;
  today: CalendarDate;
}

type Figures = Pick<BalanceRow, "category" | "figures" | "hourCells">;

const FIGURES = ["balance", "earned", "taken"] as const;

/** One for each balance in the file. The hours bank can be named before the organisation has one. */
export async function readBalanceRows(
  { db, member }: MemberContext,
  { rows, answers }: { rows: FileRow[]; answers: BalanceAnswers },
  refuse: RefuseRow<FileRow>,
): Promise<BalanceRow[]> {
  const people = indexPeople(await selectListedEmployees(db).execute());
  const stored = await loadBalanceCategories(db);
  const bank = (await selectHoursBank(db).executeTakeFirst()) ?? unopenedHoursBank(member.language);
  const choices = categoryChoices([...stored.filter(({ id }) => id !== bank.id), bank].filter(({ active }) => active));
  const categoryIn = {
    annualLeave: findAnnualLeave(stored),
    hoursOff: findHoursOff(stored),
    hoursBank: bank.active ? bank : undefined,
  };

  function read(row: FileRow): BalanceRow[] {
    const { id: memberId, name: memberName } = requirePerson(people, row.text("person"));
    const balances = row.has("category")
      ? [readFigures(row, row.choice("category", choices), answers)]
      : CATEGORY_BALANCE_COLUMNS.filter(row.has).map((key) => readCategoryColumn(row, key, categoryIn[key], answers));
    return balances.map((balance) => ({ row, memberId, memberName, ...balance }));
  }

  return rows.flatMap((row) => {
    const result = orRefusal(() => read(row));
    if (!(result instanceof Refusal)) return result;
    refuse(row, result);
    return [];
  });
}

function readFigures(row: FileRow, category: AbsenceCategory, answers: BalanceAnswers): Figures {
  const read = (key: BalanceColumn): number | null => readAmount(row, key, category, answers);
  return {
    category,
    figures: parseInput(openingBalanceRow, {
      balance: read("balance"),
      earned: read("earned"),
      taken: read("taken") ?? 0,
    }),
    hourCells: category.unit === "hours" ? FIGURES.map((key) => row.text(key)) : [],
  };
}

function readCategoryColumn(
  row: FileRow,
  key: CategoryBalanceColumn,
  category: AbsenceCategory | undefined,
  answers: BalanceAnswers,
): Figures {
  if (!category) throw new Refusal("OPENING_BALANCE_CATEGORY_UNKNOWN", { field: key });
  const balance = readAmount(row, key, category, answers);
  return {
    category,
    figures: parseInput(openingBalanceRow, { balance, earned: null, taken: 0 }),
    hourCells: category.unit === "hours" ? [row.text(key)] : [],
  };
}

function readAmount(
  row: FileRow,
  key: BalanceColumn,
  { unit }: AbsenceCategory,
  { hourFraction }: BalanceAnswers,
): number | null {
  if (!row.has(key)) return null;
  return unit === "hours" ? readHours(row, key, hourFraction ?? "decimals") : row.number(key);
}

/** What the file leaves in doubt. Each is asked once, however many rows raise it. */
export function balanceQuestions(
  rows: (BalanceRow & { account: LeaveAccount | undefined })[],
  { balanceColumn, answers, date, meaning, today }: Reading,
): ImportQuestion[] {
  const questions: (ImportQuestion & { name: keyof BalanceAnswers })[] = [];
  if (!meansEarlierYears(balanceColumn.heading)) {
    // Whoever matches a column to "Opening balance" by hand has said what it holds, but may still say otherwise.
    questions.push({
      name: "meaning",
      example: balanceColumn.heading,
      isOpen: !answers.meaning && !balanceColumn.byHand,
    });
  }

  const { doubt } = findHourFraction(
    rows.flatMap(({ hourCells }) => hourCells),
    [],
  );
  if (doubt) questions.push({ name: "hourFraction", example: doubt, isOpen: !answers.hourFraction });

  const lastYears = rows.find(
    ({ account, figures }) => account && isEarnedTooSoon(figures.earned ?? 0, allowanceOn(account, today), today),
  );
  if (lastYears && meaning === "earlierYears" && isNewYear(date)) {
    questions.push({ name: "date", example: lastYears.row.text("earned"), isOpen: true });
  }
  return questions;
}
