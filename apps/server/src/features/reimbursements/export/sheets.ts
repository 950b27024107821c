import { postingsOf, postingsOfLine, type Posting } from "@hr/rules/reimbursements/journal";
import { LINE_KIND_NAMES } from "@hr/rules/reimbursements/payment";
import { moneyCell, type Cell } from "../../../exports/table.ts";
import { COMMON_WORDS, defineWords } from "../../../exports/words.ts";
import type { Sheet } from "../../../exports/workbook.ts";
import type { PaymentLine } from "../expense-lines.ts";
import type { RunFacts } from "./run-facts.ts";

const runWords = defineWords({
  ...COMMON_WORDS,
  journal: { en: "Journal", it: "Prima nota" },
  run: { en: "Payment run", it: "Distinta" },
  reference: { en: "Reference", it: "Riferimento" },
  account: { en: "Account", it: "Conto" },
  accountName: { en: "Account name", it: "Nome del conto" },
  debit: { en: "Debit", it: "Dare" },
  credit: { en: "Credit", it: "Avere" },
  documentDate: { en: "Document date", it: "Data documento" },
  documentKind: { en: "Document type", it: "Tipo documento" },
  receipt: { en: "Receipt", it: "Scontrino o ricevuta" },
  invoice: { en: "Invoice", it: "Fattura" },
  vatRate: { en: "VAT rate", it: "Aliquota IVA" },
  vatCountry: { en: "VAT country", it: "Paese IVA" },
});

type JournalLine = Pick<PaymentLine, "kind" | "date" | "description">;

/** It has no row of totals, which an accounting program would import as a posting. */
export function journalSheet(facts: RunFacts): Sheet {
  const { language, currency, run, settings, payments, lines, companyLines, projectCodes } = facts;
  const t = runWords(language);
  const accounts = new Map(settings.accounts.map((account) => [account.key, account]));
  const linesOf = Map.groupBy(lines, ({ memberId }) => memberId);
  const describe = ({ kind, description }: JournalLine): string =>
    [LINE_KIND_NAMES[kind][language], description].filter(Boolean).join(": ");

  const columns = ["date", "reference", "account", "accountName", "debit", "credit", "currency"] as const;
  const details = [
    "employee",
    "project",
    "description",
    "documentDate",
    "documentKind",
    "vatRate",
    "vatCountry",
  ] as const;
  const rowOf = (
    name: string,
    { account, projectId, amount, line, documentKind, vatRate = null, vatCountry = null }: Posting<JournalLine>,
  ): Cell[] => [
    { date: run.date },
    `${t("run")} ${run.number}`,
    accounts.get(account)?.code ?? null,
    accounts.get(account)?.name ?? null,
    moneyCell(amount > 0 ? amount : null, currency),
    moneyCell(amount < 0 ? -amount : null, currency),
    currency,
    name,
    projectCodes.get(projectId) ?? null,
    ...(line ? [describe(line), { date: line.date }] : [null, null]),
    documentKind ? t(documentKind) : null,
    vatRate === null ? null : { number: vatRate, decimals: 2 },
    vatCountry,
  ];
  const rows = [
    ...payments.flatMap((payment) =>
      postingsOf(payment, linesOf.get(payment.memberId) ?? [], run.route).map((posting) =>
        rowOf(payment.name, posting),
      ),
    ),
    ...companyLines.flatMap((line) => postingsOfLine(line).map((posting) => rowOf(line.name, posting))),
  ];
  return {
    name: t("journal"),
    headings: [...columns, ...details].map(t),
    rows,
  };
}
