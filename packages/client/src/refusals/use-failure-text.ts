import type { Translated } from "@hr/rules/language";
import type { RefusalCode } from "@hr/rules/refusals/codes";
import { Refusal } from "@hr/rules/refusals/refusal";
import { Outage } from "../api/outage.ts";
import { defineText } from "../text/define-text.ts";
import { accountsRefusals } from "./accounts.ts";
import { apiKeysRefusals } from "./api-keys.ts";
import { approvalsRefusals } from "./approvals.ts";
import { attendanceRefusals } from "./attendance.ts";
import { cardsRefusals } from "./cards.ts";
import { erasureRefusals } from "./erasure.ts";
import { expensesRefusals } from "./expenses.ts";
import { generalRefusals } from "./general.ts";
import { holidaysRefusals } from "./holidays.ts";
import { importsRefusals } from "./imports.ts";
import { kioskRefusals } from "./kiosk.ts";
import { leaveRefusals } from "./leave.ts";
import { organisationRefusals } from "./organisation.ts";
import { payrollRefusals } from "./payroll.ts";
import { payslipsRefusals } from "./payslips.ts";
import { peopleRefusals } from "./people.ts";
import { projectsRefusals } from "./projects.ts";
import { punchFilesRefusals } from "./punch-files.ts";
import { receiptsRefusals } from "./receipts.ts";
import { rechargeRefusals } from "./recharge.ts";
import { reimbursementsRefusals } from "./reimbursements.ts";
import { reportsRefusals } from "./reports.ts";
import { rosterRefusals } from "./roster.ts";
import { schedulesRefusals } from "./schedules.ts";
import { timesheetsRefusals } from "./timesheets.ts";
import { tripsRefusals } from "./trips.ts";

const refusals: Record<RefusalCode, Translated> = {
  ...generalRefusals,
  ...importsRefusals,
  ...accountsRefusals,
  ...organisationRefusals,
  ...peopleRefusals,
  ...apiKeysRefusals,
  ...approvalsRefusals,
  ...holidaysRefusals,
  ...schedulesRefusals,
  ...rosterRefusals,
  ...leaveRefusals,
  ...projectsRefusals,
  ...receiptsRefusals,
  ...expensesRefusals,
  ...tripsRefusals,
  ...cardsRefusals,
  ...attendanceRefusals,
  ...kioskRefusals,
  ...timesheetsRefusals,
  ...punchFilesRefusals,
  ...reimbursementsRefusals,
  ...rechargeRefusals,
  ...payrollRefusals,
  ...payslipsRefusals,
  ...erasureRefusals,
  ...reportsRefusals,
};

const useText = defineText("failures", {
  ...refusals,
  offline: { en: "You're offline. Connect and try again.", it: "Sei offline. Connettiti e riprova." },
  unreachable: {
    en: "The server can't be reached. Try again in a moment.",
    it: "Il server non risponde. Riprova tra poco.",
  },
  fault: {
    en: "The server could not finish this. Try again in a moment.",
    it: "Il server non ha completato l'operazione. Riprova tra poco.",
  },
  unexpected: { en: "That did not work: {{reason}}", it: "L'operazione non è riuscita: {{reason}}" },
  reference: { en: "Reference: {{requestId}}", it: "Riferimento: {{requestId}}" },
});

/** Ends a message with the id by which an operator finds the fault in the server's log, if there is one. */
export function useWithRequestId(): (message: string, requestId?: string | number) => string {
  const t = useText();
  return (message, requestId) => (requestId ? `${message} ${t("reference", { requestId })}` : message);
}

/** Turns whatever was thrown into a sentence for the person. */
export function useFailureText(): (failure: unknown) => string {
  const t = useText();
  const withRequestId = useWithRequestId();
  return (failure) => {
    // A newer server may refuse with a code that this release does not know.
    if (failure instanceof Refusal && failure.code in refusals) {
      return withRequestId(t(failure.code, failure.values), failure.values?.requestId);
    }
    if (failure instanceof Outage) return withRequestId(t(failure.reason), failure.requestId);
    return t("unexpected", { reason: failure instanceof Error ? failure.message : String(failure) });
  };
}
