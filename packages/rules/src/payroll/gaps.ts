import type { Translated } from "../language.ts";
import { makesUpTheDay } from "./pay-codes.ts";
import { payTotalsOf } from "./pay-lines.ts";
import type { MonthHeader, Payee, PayrollMonth, PayrollPerson } from "./payroll-month.ts";
import { PAYROLL_WORDS } from "./words.ts";

export const GAP_KINDS = ["companyCode", "payrollNumber", "payCode"] as const;

/** A number or a code that payroll software needs, and that HR has not set. */
export interface Gap {
  kind: (typeof GAP_KINDS)[number];
  /** Null for the company code. The name is then the organisation's. */
  personId: string | null;
  name: string;
  what: Translated;
}

export function gapsOf({ header, people }: PayrollMonth): Gap[] {
  const gaps = people.flatMap((person) => gapsOfPerson(person, header));
  if (header.companyCode !== "") return gaps;
  return [
    { kind: "companyCode", personId: null, name: header.organisationName, what: PAYROLL_WORDS.companyCode },
    ...gaps,
  ];
}

/** Whether there may be a gap is known without counting the person's month. */
export function mayHaveGaps({ payrollNumber }: Payee, { codes }: MonthHeader): boolean {
  return payrollNumber === null || codes.some(({ item, code }) => makesUpTheDay(item) && code === "");
}

/** Someone with no time in the month is not sent to payroll software, and so needs nothing. */
function gapsOfPerson({ id, name, payrollNumber, lines }: PayrollPerson, { codes }: MonthHeader): Gap[] {
  const { payCode } = PAYROLL_WORDS;
  const sent = payTotalsOf(lines, codes).filter(({ item }) => makesUpTheDay(item));
  const gaps: Gap[] = [];

  if (sent.length > 0 && payrollNumber === null) {
    gaps.push({ kind: "payrollNumber", personId: id, name, what: PAYROLL_WORDS.payrollNumber });
  }
  for (const total of sent.filter(({ code }) => code === "")) {
    const what = { en: `${payCode.en}: ${total.name.en}`, it: `${payCode.it}: ${total.name.it}` };
    gaps.push({ kind: "payCode", personId: id, name, what });
  }
  return gaps;
}
