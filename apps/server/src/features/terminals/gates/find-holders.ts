import { codeKey, finder, theOnly } from "@hr/rules/imports/finders";
import { badgeKey } from "@hr/rules/people/badge-number";
import type { SentPunch } from "@hr/rules/terminals/sent-punch";
import type { Db } from "../../../database/database.ts";
import { selectListedEmployees } from "../../people/listed-employees.ts";

/** Gives the function that finds the id of the employee whom a punch names. */
export async function loadHolderFinder(db: Db): Promise<(punch: SentPunch) => string | null> {
  const employees = await selectListedEmployees(db)
    .clearSelect()
    .select(["id", "badgeNumber", "payrollNumber"])
    .execute();
  const ids = new Set(employees.map(({ id }) => id));
  const byBadge = new Map(employees.map(({ id, badgeNumber }) => [badgeNumber && badgeKey(badgeNumber), id]));
  const byPayrollNumber = finder(employees, ({ payrollNumber }) => payrollNumber, codeKey);

  return ({ namedBy, code }) => {
    if (namedBy === "memberId") return ids.has(code) ? code : null;
    return (namedBy === "badgeNumber" ? byBadge.get(code) : theOnly(byPayrollNumber(code))?.id) ?? null;
  };
}
