import { differencesBetween, type Difference } from "./differences.ts";
import type { MonthHeader, MonthOutline, MonthPayee } from "./payroll-month.ts";

interface CurrentCodes extends Pick<MonthHeader, "companyCode" | "codes"> {
  people: Pick<MonthPayee, "id" | "payrollNumber" | "codiceFiscale">[];
}

/** The header of a closed month under today's numbers and codes, and what they change. Its figures stay. */
export function recode(closed: MonthOutline, now: CurrentCodes): { header: MonthHeader; differences: Difference[] } {
  const codes = closed.header.codes.map((item) => ({
    ...item,
    code: now.codes.find(({ key }) => key === item.key)?.code ?? item.code,
  }));
  const header = { ...closed.header, companyCode: now.companyCode, codes };

  const numbers = new Map(now.people.map((person) => [person.id, person]));
  const before = closed.people.map((person) => ({ ...person, lines: [] }));
  const after = before.map((person) => ({ ...person, ...numbers.get(person.id) }));
  return { header, differences: differencesBetween({ ...closed, people: before }, { header, people: after }) };
}
