import { badgeKey } from "@hr/rules/people/badge-number";
import { checkLatestEmployment } from "@hr/rules/people/employment";
import { findManagerCycles } from "@hr/rules/people/manager-cycles";
import type { PersonRow } from "@hr/rules/people/person-row";
import { checkEmailForRole } from "@hr/rules/people/without-email";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { RefuseRow } from "../../../imports/define-import.ts";
import type { Merged } from "./merge-rows.ts";

/** Refuses the rows that would leave the company in a state that the editors do not allow. */
export function checkCompany(everyone: Merged[], refuse: RefuseRow<PersonRow>): void {
  const inCycle = findManagerCycles(new Map(everyone.map(({ after }) => [after.id, after.managerId])));
  const byPayrollNumber = Map.groupBy(everyone, ({ after }) => after.payrollNumber);
  const byBadge = Map.groupBy(everyone, ({ after }) => after.badgeNumber && badgeKey(after.badgeNumber));
  const byCodiceFiscale = Map.groupBy(everyone, ({ after }) => after.codiceFiscale);

  for (const { row, after } of everyone) {
    if (!row) continue;
    if (row.manager && inCycle.has(after.id)) refuse(row, new Refusal("MANAGER_CYCLE", { field: "manager" }));
    const dates = orRefusal(() => checkLatestEmployment(after, after.employments));
    if (dates instanceof Refusal) refuse(row, dates);
    const role = orRefusal(() => checkEmailForRole(after));
    if (role instanceof Refusal) refuse(row, role);
    if (row.badgeNumber && byBadge.get(badgeKey(row.badgeNumber))?.length !== 1) {
      refuse(row, new Refusal("BADGE_NUMBER_TAKEN", { field: "badgeNumber" }));
    }
    if (row.payrollNumber && byPayrollNumber.get(after.payrollNumber)?.length !== 1) {
      refuse(row, new Refusal("PAYROLL_NUMBER_TAKEN", { field: "payrollNumber" }));
    }
    if (row.codiceFiscale && byCodiceFiscale.get(after.codiceFiscale)?.length !== 1) {
      refuse(row, new Refusal("CODICE_FISCALE_TAKEN", { field: "codiceFiscale" }));
    }
  }
}
