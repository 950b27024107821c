import { periodOfYear, yearOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { CellChoice } from "@hr/rules/imports/cells";
import { findPerson, indexPeople } from "@hr/rules/imports/find-person";
import type { Language } from "@hr/rules/language";
import { firstYearOf } from "@hr/rules/leave/account";
import { balanceOn } from "@hr/rules/leave/balance";
import { policyIn, type AbsenceCategory } from "@hr/rules/leave/category";
import { meansEarlierYears, OPENING_BALANCES_LAYOUT } from "@hr/rules/leave/import-layout";
import type { BalanceAnswers } from "@hr/rules/leave/inputs";
import { openingBalanceOf, type OpeningBalance } from "@hr/rules/leave/opening-balance";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import {
  defineImport,
  type ImportPlan,
  type MatchedColumn,
  type RefuseRow,
  type TableImport,
} from "../../../imports/define-import.ts";
import { refuseRepeats } from "../../../imports/refuse-repeats.ts";
import { auditText } from "../../organisation/audit/audit-text.ts";
import { changesOf, type AuditValue } from "../../organisation/audit/audit.ts";
import { auditImport, isTouched, previewItem } from "../../organisation/audit/imported-record.ts";
import { selectListedEmployees } from "../../people/listed-employees.ts";
import { loadBalanceCategories } from "../categories/category-queries.ts";
import { loadAccounts, type MemberAccount } from "./accounts.ts";
import { auditedAmount } from "./audited-amount.ts";
import { balanceQuestions, readFigures, type BalanceColumn, type BalanceRow, type FileRow } from "./balance-rows.ts";
import { saveOpeningBalances } from "./opening-balances.ts";

const LABELS = {
  amount: { en: "Opening balance", it: "Saldo iniziale" },
  taken: { en: "Already taken", it: "Già goduto" },
  date: { en: "Date", it: "Data" },
  earnsFrom: { en: "Allowance added from", it: "Spettanza aggiunta dal" },
};
const RESULT_LABELS = {
  left: { en: "Balance today", it: "Saldo a oggi" },
  forecast: { en: "At the year's end", it: "A fine anno" },
};
const NOUN = { en: "the opening balance of", it: "il saldo iniziale di" };

interface BalanceFile {
  rows: FileRow[];
  balanceColumn: MatchedColumn;
  answers: BalanceAnswers;
}

export function openingBalancesImport(answers: BalanceAnswers): TableImport<BalanceColumn, FileRow> {
  return defineImport({
    permission: "people.import",
    layout: OPENING_BALANCES_LAYOUT,
    // People and categories are stored records, so a row is read as part of the plan.
    readRow: (row) => row,
    plan: (context, rows, refuse, columnOf) =>
      plan(context, { rows, balanceColumn: columnOf("balance"), answers }, refuse),
  });
}

async function readRows(db: Db, { rows, answers }: BalanceFile, refuse: RefuseRow<FileRow>): Promise<BalanceRow[]> {
  const people = indexPeople(await selectListedEmployees(db).execute());
  const categories = asChoices(await loadBalanceCategories(db));

  function read(row: FileRow): BalanceRow {
    const person = findPerson(people, row.text("person"));
    if (person === "unknown") throw new Refusal("OPENING_BALANCE_PERSON_UNKNOWN", { field: "person" });
    if (person === "ambiguous") throw new Refusal("OPENING_BALANCE_PERSON_AMBIGUOUS", { field: "person" });
    const category = row.choice("category", categories);
    return { row, memberId: person.id, category, ...readFigures(row, category, answers) };
  }

  return rows.flatMap((row) => {
    const result = orRefusal(() => read(row));
    if (!(result instanceof Refusal)) return result;
    refuse(row, result);
    return [];
  });
}

async function plan(context: MemberContext, file: BalanceFile, refuse: RefuseRow<FileRow>): Promise<ImportPlan> {
  const { db, member, now, organisation } = context;
  const today = dateInZone(now, organisation.timeZone);
  const date = file.answers.date ?? periodOfYear(yearOf(today)).start;
  const answered = meansEarlierYears(file.balanceColumn.heading) ? null : file.answers.meaning;
  const meaning = answered ?? "earlierYears";
  if (date > today) throw new Refusal("BALANCE_DATE_IN_FUTURE", { field: "date" });

  const distinct = refuseRepeats(
    await readRows(db, file, refuse),
    { field: "person", identityOf: accountKey },
    ({ row }, refusal) => refuse(row, refusal),
  );
  const rows = await withAccounts(context, distinct);
  const records = rows.map(({ row, account, figures }) => {
    const { memberId, memberName, category } = account;
    if (!policyIn(category.policies, yearOf(date)).deducts) {
      refuse(row, new Refusal("BEFORE_LEDGER_START", { field: "category", values: { year: firstYearOf(account) } }));
    }
    const opening = openingBalanceOf(figures, { date, meaning }, category);
    const changes = changesOf(
      LABELS,
      account.opening && audited(account.opening, category),
      audited(opening, category),
    );
    return { name: `${memberName} · ${category.name}`, memberId, account, opening, isNew: !account.opening, changes };
  });

  return {
    questions: balanceQuestions(rows, { ...file, date, meaning, today }),
    items: records.map((record) => ({
      title: record.name,
      outcome: previewItem(record, member.language).outcome,
      // Only those that a preview shows are worked out.
      get detail() {
        return resultOf({ ...record.account, opening: record.opening }, today, member.language);
      },
    })),
    async apply() {
      const touched = records.filter(isTouched);
      const openings = touched.map(({ memberId, account, opening }) => ({
        memberId,
        categoryId: account.category.id,
        ...opening,
      }));
      await saveOpeningBalances(db, openings);
      await auditImport(context, { topic: "corrections", noun: NOUN }, touched);
    },
  };
}

async function withAccounts(
  context: MemberContext,
  rows: BalanceRow[],
): Promise<(BalanceRow & { account: MemberAccount })[]> {
  const memberIds = new Set(rows.map(({ memberId }) => memberId));
  const categories = new Set(rows.map(({ category }) => category));
  const accounts = await loadAccounts(context, [...memberIds], [...categories]);
  const byKey = new Map(accounts.map((account) => [accountKey(account), account]));
  return rows.flatMap((row) => {
    const account = byKey.get(accountKey(row));
    return account ? { ...row, account } : [];
  });
}

function accountKey({ memberId, category }: Pick<BalanceRow, "memberId" | "category">): string {
  return `${memberId} ${category.id}`;
}

function audited(opening: OpeningBalance, { unit }: AbsenceCategory): Record<keyof typeof LABELS, AuditValue> {
  return { ...opening, amount: auditedAmount(opening.amount, unit), taken: auditedAmount(opening.taken, unit) };
}

function resultOf(account: MemberAccount, today: CalendarDate, language: Language): string {
  const balance = balanceOn(account, today);
  const written = (figure: keyof typeof RESULT_LABELS): string =>
    `${RESULT_LABELS[figure][language]}: ${auditText(auditedAmount(balance[figure], account.category.unit), language)}`;
  return balance.forecast === balance.left ? written("left") : `${written("left")} · ${written("forecast")}`;
}

/** A pay code names a category only if no other has it. */
function asChoices(categories: AbsenceCategory[]): CellChoice<AbsenceCategory>[] {
  const byPayCode = Map.groupBy(categories, ({ payCode }) => payCode);
  return categories.map((category) => ({
    value: category,
    name: category.names,
    aliases: category.payCode && byPayCode.get(category.payCode)?.length === 1 ? [category.payCode] : [],
  }));
}
