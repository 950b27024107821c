import type { Translated } from "@hr/rules/language";
import type { ReimbursementsRefusal } from "@hr/rules/reimbursements/refusals";

export const reimbursementsRefusals: Record<ReimbursementsRefusal, Translated> = {
  INVALID_IBAN: {
    en: "This is not a valid IBAN. Check it against the bank's papers or app.",
    it: "Questo IBAN non è valido. Confrontalo con i documenti o l'app della banca.",
  },
  IBAN_OUTSIDE_SEPA: {
    en: "SEPA transfers do not reach this country. Enter an account in the SEPA area.",
    it: "I bonifici SEPA non raggiungono questo Paese. Inserisci un conto dell'area SEPA.",
  },
  INVALID_BIC: {
    en: "A BIC has 8 or 11 characters. Check it, or leave it empty.",
    it: "Il BIC ha 8 o 11 caratteri. Controllalo, o lascialo vuoto.",
  },
  INVALID_CUC: {
    en: "A CUC has 8 letters and digits. Ask your bank for it.",
    it: "Il CUC ha 8 caratteri, tra lettere e cifre. Chiedilo alla banca.",
  },
  HOLDER_NOT_LATIN: {
    en: "Write the name in Latin letters, as the bank has it.",
    it: "Scrivi il nome in caratteri latini, come risulta alla banca.",
  },
  NOTHING_TO_PAY: {
    en: "Nobody is ready to be paid. Add the missing details, or look for a run that has just been started.",
    it: "Non c'è nessuno da pagare. Aggiungi i dati mancanti, o controlla se è appena stata creata una distinta.",
  },
  BANK_NEEDS_EURO: {
    en: "SEPA transfers are in euros, and your accounts are not. Pay through payroll.",
    it: "I bonifici SEPA sono in euro, ma la contabilità è in un'altra valuta. Paga in busta paga.",
  },
  COMPANY_IBAN_MISSING: {
    en: "Enter the company's IBAN under Settings, Bank and accounting.",
    it: "Inserisci l'IBAN dell'azienda in Impostazioni, Banca e contabilità.",
  },
  CBI_DETAILS_MISSING: {
    en: "A CBI file needs an Italian company IBAN and a CUC. Enter them under Settings, Bank and accounting.",
    it: "Per il file CBI servono un IBAN aziendale italiano e il CUC. Inseriscili in Impostazioni, Banca e contabilità.",
  },
  REIMBURSEMENT_CODE_MISSING: {
    en: "Enter the pay code for reimbursements under Settings, Bank and accounting.",
    it: "Inserisci la voce paga dei rimborsi in Impostazioni, Banca e contabilità.",
  },
  PAYEES_WITHOUT_IBAN: {
    en: "No IBAN for: {{names}}. Add it, or start without them.",
    it: "Manca l'IBAN di: {{names}}. Aggiungilo, o procedi senza queste persone.",
  },
  PAYEES_WITHOUT_PAYROLL_NUMBER: {
    en: "No payroll number for: {{names}}. Add it, or start without them.",
    it: "Manca la matricola di: {{names}}. Aggiungila, o procedi senza queste persone.",
  },
  PAYMENT_DATE_PASSED: { en: "Choose today or a later day.", it: "Scegli oggi o un giorno successivo." },
  PAYMENT_DATE_AHEAD: { en: "Choose today or an earlier day.", it: "Scegli oggi o un giorno precedente." },
  RUN_HAS_ENDED: {
    en: "This run has already been paid or cancelled. Check where it stands now.",
    it: "Questa distinta è già stata pagata o annullata. Controlla il suo stato.",
  },
  RUN_HAS_NO_SUCH_FILE: {
    en: "This run has no such file. Choose one of those that it offers.",
    it: "Questa distinta non prevede questo file. Scegline uno tra quelli proposti.",
  },
  REPORT_BEING_PAID: {
    en: "This report is in payment run {{number}}. Mark that as paid, or cancel it, before increasing an amount.",
    it: "Questa nota spese è nella distinta {{number}}. Segnala come pagata, o annullala, prima di aumentare un importo.",
  },
  MORE_THAN_OWED: {
    en: "They owe {{owed, money}}. Enter no more than that.",
    it: "La somma da restituire è {{owed, money}}. Inserisci un importo non superiore.",
  },
};
