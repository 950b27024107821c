import { Refusal } from "@hr/rules/refusals/refusal";
import { refuseBreachOf } from "../../database/sql.ts";

/** Awaits a write to `members`, and refuses an address, payroll number, badge or codice fiscale that is someone else's. */
export function unlessTaken<Result>(write: Promise<Result>): Promise<Result> {
  return write
    .catch(refuseBreachOf("members_stay_erased", new Refusal("PERSON_ERASED")))
    .catch(refuseBreachOf("members_email_org_id_key", new Refusal("EMAIL_TAKEN", { field: "email" })))
    .catch(refuseBreachOf("members_badge_number", new Refusal("BADGE_NUMBER_TAKEN", { field: "badgeNumber" })))
    .catch(refuseBreachOf("members_codice_fiscale", new Refusal("CODICE_FISCALE_TAKEN", { field: "codiceFiscale" })))
    .catch(refuseBreachOf("members_payroll_number", new Refusal("PAYROLL_NUMBER_TAKEN", { field: "payrollNumber" })));
}
