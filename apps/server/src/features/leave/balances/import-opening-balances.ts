import { periodOfYear, yearOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { Language } from "@hr/rules/language";
import { firstYearOf } from "@hr/rules/leave/account";
import { balanceOn } from "@hr/rules/leave/balance";
import { policyIn, type AbsenceCategory } from "@hr/rules/leave/category";
import { CATEGORY_BALANCE_COLUMNS, meansEarlierYears, OPENING_BALANCES_LAYOUT } from "@hr/rules/leave/import-layout";
import type { BalanceAnswers } from "@hr/rules/leave/inputs";
import { openingBalanceOf, type OpeningBalance } from "@hr/rules/leave/opening-balance";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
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
import { loadAccounts, type MemberAccount } from "./accounts.ts";
import { auditedAmount } from "./audited-amount.ts";
import {
  balanceQuestions,
  readBalanceRows,
  type BalanceColumn,
  type BalanceRow,
  type FileRow,
} from "./balance-rows.ts";
import { openHoursBank, selectHoursBank } from "./hours-bank.ts";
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
      plan(context, { rows, balanceColumn: balanceColumnOf(columnOf), answers }, refuse),
  });
}

/** A category's own column never says what it holds, even if it was matched by hand. */
function balanceColumnOf(columnOf: (key: BalanceColumn) => MatchedColumn): MatchedColumn {
  const ofCategory = CATEGORY_BALANCE_COLUMNS.map(columnOf).find(({ heading }) => heading !== "");
  return ofCategory ? { ...ofCategory, byHand: false } : columnOf("balance");
}

async function plan(context: MemberContext, file: BalanceFile, refuse: RefuseRow<FileRow>): Promise<ImportPlan> {
  const { db, member, now, organisation } = context;
  const today = dateInZone(now, organisation.timeZone);
  const date = file.answers.date ?? periodOfYear(yearOf(today)).start;
  const answered = meansEarlierYears(file.balanceColumn.heading) ? null : file.answers.meaning;
  const meaning = answered ?? "earlierYears";
  if (date > today) throw new Refusal("BALANCE_DATE_IN_FUTURE", { field: "date" });

  const distinct = refuseRepeats(
    await readBalanceRows(context, file, refuse),
    { field: "person", identityOf: accountKey },
    ({ row }, refusal) => refuse(row, refusal),
  );
  const rows = await withAccounts(context, distinct);
  const records = rows.map(({ row, account, memberId, memberName, category, figures }) => {
    if (account && !policyIn(category.policies, yearOf(date)).deducts) {
      refuse(row, new Refusal("BEFORE_LEDGER_START", { field: "category", values: { year: firstYearOf(account) } }));
    }
    const opening = openingBalanceOf(figures, { date, meaning }, category);
    const before = account?.opening ?? null;
    const changes = changesOf(LABELS, before && audited(before, category), audited(opening, category));
    return { name: `${memberName} · ${category.name}`, memberId, category, account, opening, isNew: !before, changes };
  });

  return {
    questions: balanceQuestions(rows, { ...file, date, meaning, today }),
    items: records.map((record) => ({
      title: record.name,
      outcome: previewItem(record, member.language).outcome,
      // Only those that a preview shows are worked out.
      get detail() {
        return resultOf(record, today, member.language);
      },
    })),
    async apply() {
      const touched = records.filter(isTouched);
      if (touched.some(({ account }) => !account)) await openHoursBank(context);
      const bank = await selectHoursBank(db).executeTakeFirst();
      const openings = touched.flatMap(({ memberId, account, opening }) => {
        const category = account?.category ?? bank;
        return category ? { memberId, categoryId: category.id, ...opening } : [];
      });
      await saveOpeningBalances(db, openings);
      await auditImport(context, { topic: "corrections", noun: NOUN }, touched);
    },
  };
}

/** Only a row for an hours bank that is not open yet has no account. */
async function withAccounts(
  context: MemberContext,
  rows: BalanceRow[],
): Promise<(BalanceRow & { account: MemberAccount | undefined })[]> {
  const memberIds = new Set(rows.map(({ memberId }) => memberId));
  const categories = new Set(rows.map(({ category }) => category));
  const accounts = await loadAccounts(context, [...memberIds], [...categories]);
  const byKey = new Map(accounts.map((account) => [accountKey(account), account]));
  return rows.map((row) => ({ ...row, account: byKey.get(accountKey(row)) }));
}

function accountKey({ memberId, category }: Pick<BalanceRow, "memberId" | "category">): string {
  return `${memberId} ${category.id}`;
}

function audited(opening: OpeningBalance, { unit }: AbsenceCategory): Record<keyof typeof LABELS, AuditValue> {
  return { ...opening, amount: auditedAmount(opening.amount, unit), taken: auditedAmount(opening.taken, unit) };
}

function resultOf(
  { account, category, opening }: { account?: MemberAccount; category: AbsenceCategory; opening: OpeningBalance },
  today: CalendarDate,
  language: Language,
): string {
  const opened = opening.amount - opening.taken;
  const balance = account ? balanceOn({ ...account, opening }, today) : { left: opened, forecast: opened };
  const written = (figure: keyof typeof RESULT_LABELS): string =>
    `${RESULT_LABELS[figure][language]}: ${auditText(auditedAmount(balance[figure], category.unit), language)}`;
  return balance.forecast === balance.left ? written("left") : `${written("left")} · ${written("forecast")}`;
}
