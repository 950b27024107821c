import { codeOfPart, PAYROLL_PART_NAMES, PAYROLL_PARTS, payrollPartsOf } from "@hr/rules/reimbursements/payroll-parts";
import { sumOf } from "@hr/rules/sum";
import { moneyCell, type Cell } from "../../../exports/table.ts";
import { COMMON_WORDS, defineWords } from "../../../exports/words.ts";
import type { Sheet } from "../../../exports/workbook.ts";
import type { RunFacts } from "../export/run-facts.ts";

const payrollWords = defineWords({
  ...COMMON_WORDS,
  ...PAYROLL_PART_NAMES,
  reimbursements: { en: "Reimbursements", it: "Rimborsi" },
  payrollNumber: { en: "Payroll number", it: "Matricola" },
  payCode: { en: "Pay code", it: "Voce paga" },
});

/** A row for each person and pay code. Its last columns say of which parts the amount is made. */
export function payrollSheet({ language, currency, run, settings, payments, lines }: RunFacts): Sheet {
  const t = payrollWords(language);
  const columns = ["payrollNumber", "employee", "payCode", "amount", "currency", "date", ...PAYROLL_PARTS] as const;
  const linesOf = Map.groupBy(lines, ({ memberId }) => memberId);

  const rows = payments.flatMap(({ memberId, payrollNumber, name, amount: paid }) => {
    const byCode = Map.groupBy(payrollPartsOf(paid, linesOf.get(memberId) ?? []), ({ part }) =>
      codeOfPart(part, settings),
    );
    return Array.from(byCode, ([code, parts]): Cell[] => {
      const total = sumOf(parts, ({ amount }) => amount);
      const amounts = PAYROLL_PARTS.map((each) =>
        moneyCell(parts.find(({ part }) => part === each)?.amount ?? null, currency),
      );
      return [payrollNumber, name, code, moneyCell(total, currency), currency, { date: run.date }, ...amounts];
    });
  });
  return { name: t("reimbursements"), headings: columns.map(t), rows };
}
