import type { CalendarDate } from "@hr/rules/calendar/dates";
import { findHourFraction } from "@hr/rules/imports/hours-cells";
import type { TableRow } from "@hr/rules/imports/table-row";
import { parseInput } from "@hr/rules/input/parse-input";
import type { LeaveAccount } from "@hr/rules/leave/account";
import { allowanceOn } from "@hr/rules/leave/allowance";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import { meansEarlierYears, type OPENING_BALANCES_LAYOUT } from "@hr/rules/leave/import-layout";
import { readHours } from "@hr/rules/leave/imported-hours";
import { openingBalanceRow, type BalanceAnswers } from "@hr/rules/leave/inputs";
import { isEarnedTooSoon, isNewYear, type BalanceMeaning, type ImportedFigures } from "@hr/rules/leave/opening-balance";
import type { ImportQuestion, MatchedColumn } from "../../../imports/define-import.ts";

export type BalanceColumn = (typeof OPENING_BALANCES_LAYOUT.columns)[number]["key"];
export type FileRow = TableRow<BalanceColumn>;

export interface BalanceRow {
  row: FileRow;
  memberId: string;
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

const FIGURES = ["balance", "earned", "taken"] as const;

export function readFigures(
  row: FileRow,
  { unit }: AbsenceCategory,
  { hourFraction }: BalanceAnswers,
): Pick<BalanceRow, "figures" | "hourCells"> {
  function read(key: BalanceColumn): number | null {
    if (!row.has(key)) return null;
    return unit === "hours" ? readHours(row, key, hourFraction ?? "decimals") : row.number(key);
  }

  return {
    figures: parseInput(openingBalanceRow, {
      balance: read("balance"),
      earned: read("earned"),
      taken: read("taken") ?? 0,
    }),
    hourCells: unit === "hours" ? FIGURES.map((key) => row.text(key)) : [],
  };
}

/** What the file leaves in doubt. Each is asked once, however many rows raise it. */
export function balanceQuestions(
  rows: (BalanceRow & { account: LeaveAccount })[],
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

  const lastYears = rows.find(({ account, figures }) =>
    isEarnedTooSoon(figures.earned ?? 0, allowanceOn(account, today), today),
  );
  if (lastYears && meaning === "earlierYears" && isNewYear(date)) {
    questions.push({ name: "date", example: lastYears.row.text("earned"), isOpen: true });
  }
  return questions;
}
