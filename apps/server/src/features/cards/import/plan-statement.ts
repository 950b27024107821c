import type { CalendarDate } from "@hr/rules/calendar/dates";
import { formatDate } from "@hr/rules/calendar/format-dates";
import { chooseCard } from "@hr/rules/cards/card";
import { findKnownCharges } from "@hr/rules/cards/overlap";
import {
  STATEMENT_LAYOUT,
  type PurchaseSign,
  type StatementColumn,
  type StatementFileFormat,
} from "@hr/rules/cards/statement-layout";
import { moneyOfRow, readStatementRow, type ChargeMoney, type StatementRow } from "@hr/rules/cards/statement-row";
import { foldWord } from "@hr/rules/imports/cells";
import { DEFAULT_LOCALES, type Language, type Translated } from "@hr/rules/language";
import { convert } from "@hr/rules/money/convert";
import { formatMoney, type MinorUnits } from "@hr/rules/money/currency";
import { rateOn, type CurrencyRate } from "@hr/rules/money/rates";
import { checkAmount } from "@hr/rules/money/typed-money";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { lockOrganisation } from "../../../context/lock-organisation.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import type {
  ImportItem,
  ImportPlan,
  ImportQuestion,
  MatchedColumn,
  RefuseRow,
  TableImport,
} from "../../../imports/define-import.ts";
import { noteNaming } from "../../../imports/note-naming.ts";
import { loadCurrencyRates } from "../../expenses/rates/rate-tables.ts";
import { isCurrency } from "../../organisation/regions.ts";
import { selectCards } from "../cards.ts";
import type { StatementFile } from "./read-statement.ts";
import { storeStatement, type StatementLine } from "./store-statement.ts";

export interface StatementAnswers {
  /** For the rows that name no card. */
  cardId?: string | null;
  purchaseSign?: PurchaseSign | null;
  apply: boolean;
}

type ColumnOf = (key: StatementColumn) => MatchedColumn;

const LEFT_OUT: Translated = {
  en: "These rows are pending, declined or not of a card, and are left out",
  it: "Sono escluse queste righe in sospeso, rifiutate o non di una carta",
};

function isCharge(row: StatementRow, format: StatementFileFormat, columnOf: ColumnOf): boolean {
  const isPending = columnOf("completedOn").heading !== "" && !row.hasCompletionDate;
  const isOtherMovement = (format === "revolut" || format === "wise") && !row.isOfCard;
  return row.isCompleted && !isPending && !isOtherMovement && (row.amount !== 0 || row.credit !== 0);
}

function questionsOf(
  file: StatementFile,
  answers: StatementAnswers,
  rows: StatementRow[],
  needsCard: boolean,
): ImportQuestion[] {
  const { purchaseSign } = file.mapping;
  const examples = rows.filter(({ amount }) => amount !== 0).slice(0, 3);
  const example = examples.map(({ merchant, amount }) => `${merchant}: ${amount}`).join("\n");
  return [
    ...(file.hasSavedMapping ? [{ name: "savedMapping", example: "", isOpen: false }] : []),
    ...(answers.purchaseSign || !purchaseSign ? [{ name: "purchaseSign", example, isOpen: !purchaseSign }] : []),
    ...(needsCard ? [{ name: "card", example: "", isOpen: !answers.cardId }] : []),
  ];
}

function inAccountingCurrency(
  { amount, currency }: ChargeMoney,
  date: CalendarDate,
  rates: CurrencyRate[],
  to: string,
): MinorUnits {
  if (currency === to) return amount;

  const rate = rateOn(rates, currency, date);
  if (rate === null) throw new Refusal("CHARGE_RATE_MISSING", { field: "currency", values: { day: date } });
  const converted = convert(amount, { from: currency, to, rate });
  checkAmount(Math.abs(converted), to, "amount");
  return converted;
}

async function withKnownIds(db: Db, layout: string, lines: StatementLine[]): Promise<StatementLine[]> {
  const stored = await db
    .selectFrom("cardCharges as charge")
    .innerJoin("companyCards as card", "card.id", "charge.cardId")
    .select(["charge.id", "lastFour", "date", "merchant", "amount", "currency", "reference", "layout"])
    .where("date", "=", anyOf([...new Set(lines.map(({ date }) => date))]))
    .execute();
  const read = lines.map((line) => ({ ...line, line, layout, lastFour: line.card.lastFour }));
  const known = findKnownCharges(read, stored);
  return read.map((each) => ({ ...each.line, knownId: known.get(each)?.id ?? null }));
}

function itemOf({ card, date, merchant, amount, currency, knownId }: StatementLine, language: Language): ImportItem {
  const locale = DEFAULT_LOCALES[language];
  const kind = amount < 0 ? { en: "Refund", it: "Accredito" } : { en: "Purchase", it: "Acquisto" };
  const money = `${kind[language]} ${formatMoney(Math.abs(amount), currency, locale)}`;
  return {
    title: merchant,
    detail: [money, formatDate(date, locale), card.holderName].join(" · "),
    outcome: knownId ? "unchanged" : "added",
  };
}

export function statementImport(
  file: StatementFile,
  answers: StatementAnswers,
): TableImport<StatementColumn, StatementRow> {
  const { format, mapping } = file;

  async function plan(
    context: MemberContext,
    allRows: StatementRow[],
    refuse: RefuseRow<StatementRow>,
    columnOf: ColumnOf,
  ): Promise<ImportPlan> {
    const { db, member, organisation } = context;
    // Of two imports of one file at once, the second finds the charges of the first.
    if (answers.apply) await lockOrganisation(db);

    const { rows = [], others = [] } = Object.groupBy(allRows, (row) =>
      isCharge(row, format, columnOf) ? "rows" : "others",
    );
    const cards = await selectCards(db).execute();
    const cardsByDigits = Map.groupBy(cards, ({ lastFour }) => lastFour);
    // An OFX file may name the card's account, whose number is not the card's.
    const isOneAccount = format === "ofx" && rows.every(({ lastFour }) => lastFour === rows[0]?.lastFour);
    const namesNoCard = ({ lastFour }: StatementRow): boolean =>
      lastFour === "" || (isOneAccount && !cardsByDigits.has(lastFour));

    const questions = questionsOf(file, answers, rows, rows.some(namesNoCard));
    if (!mapping.purchaseSign || questions.some(({ isOpen }) => isOpen))
      return { items: [], questions, apply: async () => {} };

    const chosen = cards.filter(({ id }) => id === answers.cardId);
    const reading = {
      purchaseSign: mapping.purchaseSign,
      addsFee: columnOf("fee").byHand || (format === "revolut" && foldWord(columnOf("amount").heading) === "amount"),
      accountingCurrency: organisation.currency,
      isCurrency,
    };
    const rates = await loadCurrencyRates(context, rows);

    function lineOf(row: StatementRow): StatementLine {
      const { date, merchant, reference } = row;
      const card = chooseCard(namesNoCard(row) ? chosen : (cardsByDigits.get(row.lastFour) ?? []), row.holder);
      const money = moneyOfRow(row, reading);
      const amountBase = inAccountingCurrency(money, date, rates, organisation.currency);
      return { ...money, amountBase, date, merchant, reference, card, knownId: null };
    }

    const read = rows.flatMap((row) => {
      const line = orRefusal(() => lineOf(row));
      if (!(line instanceof Refusal)) return line;
      refuse(row, line);
      return [];
    });
    const lines = await withKnownIds(db, file.layout, read);
    return {
      items: lines.map((line) => itemOf(line, member.language)),
      questions,
      notes: noteNaming(
        LEFT_OUT,
        others.map(({ merchant }) => merchant),
      ),
      apply: () => storeStatement(context, file, lines),
    };
  }

  return { permission: "payments.manage", layout: STATEMENT_LAYOUT, readRow: readStatementRow, plan };
}
