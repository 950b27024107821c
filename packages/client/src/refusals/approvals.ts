import type { ApprovalsRefusal } from "@hr/rules/approvals/refusals";
import type { Translated } from "@hr/rules/language";

export const approvalsRefusals: Record<ApprovalsRefusal, Translated> = {
  ALREADY_DECIDED: { en: "This has already been decided.", it: "La decisione è già stata presa." },
  NO_LONGER_WAITING: {
    en: "This no longer waits for a decision.",
    it: "La richiesta non è più in attesa di una decisione.",
  },
  STEP_NOT_REACHED: {
    en: "An earlier step has to be approved first.",
    it: "Prima va approvato il passaggio precedente.",
  },
  COMMENT_REQUIRED: { en: "Say why, so that it can be corrected.", it: "Indica il motivo, così si potrà correggere." },
  WORKFLOW_EMPTY: {
    en: "A workflow needs at least one step. Add one.",
    it: "Un flusso deve avere almeno un passaggio. Aggiungine uno.",
  },
  SUBJECT_HAS_NO_AMOUNT: {
    en: "Only expense reports and trips have an amount. Leave it empty.",
    it: "Solo note spese e trasferte hanno un importo. Lascialo vuoto.",
  },
  LEAD_STEP_NEEDS_TIMESHEET: {
    en: "Project leads approve only timesheets. Choose another approver.",
    it: "I capi progetto approvano solo i fogli ore. Scegli un altro approvatore.",
  },
  LEAD_STEP_REPEATED: {
    en: "An earlier step already asks the project leads. Remove one of the two.",
    it: "Un passaggio precedente interpella già i capi progetto. Rimuovine uno dei due.",
  },
  CANNOT_APPROVE: {
    en: "This person cannot approve. Choose an active employee who has an e-mail address.",
    it: "Questa persona non può approvare. Scegli un dipendente attivo che abbia un indirizzo e-mail.",
  },
  APPROVER_IS_REQUESTER: {
    en: "Nobody approves their own request. Choose someone else.",
    it: "Nessuno può approvare una propria richiesta. Scegli un'altra persona.",
  },
  APPROVED_EARLIER_STEP: {
    en: "Nobody approves two steps of one request. Someone else must decide this one.",
    it: "Nessuno approva due passaggi della stessa richiesta. Questo spetta a un'altra persona.",
  },
  REQUEST_AFTER_LEAVING: {
    en: "This is for days after the person's leaving date. Reject it, or ask HR to correct that date.",
    it: "La richiesta riguarda giorni successivi alla cessazione. Rifiutala, oppure chiedi alle Risorse umane di correggere la data.",
  },
  DELEGATE_IS_SELF: { en: "Choose someone other than yourself.", it: "Scegli una persona diversa da te." },
  DELEGATION_IN_PAST: {
    en: "This date has passed. Choose today or later.",
    it: "Questa data è passata. Scegli oggi o un giorno successivo.",
  },
  DELEGATION_OVERLAPS: {
    en: "You already have a delegate from {{start, date}} to {{end, date}}. Choose other dates, or end that first.",
    it: "Hai già una delega per il periodo {{start, date}} – {{end, date}}. Scegli altre date, oppure revocala.",
  },
};
