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
    en: "No confirmed IBAN for: {{names}}. Add or confirm it, or start without them.",
    it: "Manca un IBAN confermato per: {{names}}. Aggiungilo o confermalo, o procedi senza queste persone.",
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

  MORE_THAN_OWED: {
    en: "They owe {{owed, money}}. Enter no more than that.",
    it: "La somma da restituire è {{owed, money}}. Inserisci un importo non superiore.",
  },
  PAYMENT_DATE_TOO_EARLY: {
    en: "The money cannot have been paid before {{day, date}}. Check the month and the year.",
    it: "Il pagamento non può essere precedente al giorno {{day, date}}. Controlla il mese e l'anno.",
  },
  RUN_NOT_PAID: {
    en: "This run is not marked as paid. Check where it stands now.",
    it: "Questa distinta non risulta pagata. Controlla il suo stato.",
  },
  RUN_HAS_ERASED_PERSON: {
    en: "The data of someone in this run has been erased, so it cannot be paid again. Its journal is still available.",
    it: "I dati di una persona di questa distinta sono stati cancellati, quindi non si può pagarla di nuovo. La prima nota resta disponibile.",
  },
  RUN_FOLLOWED: {
    en: "Payment run {{number}} builds on this one. Cancel that first, or correct only the date.",
    it: "La distinta {{number}} si basa su questa. Annulla prima quella, o correggi solo la data.",
  },
  RUN_PAYS_ITS_REOPENER: {
    en: "This run pays you too, and you marked it as not paid. Someone else in HR or Finance has to cancel it.",
    it: "Questa distinta paga anche te, e l'hai segnata tu come non pagata. Deve annullarla un'altra persona delle Risorse umane o della Contabilità.",
  },
  PERSON_BEING_PAID: {
    en: "This person is in payment run {{number}}. Mark that as paid, or cancel it, first.",
    it: "Questa persona è nella distinta {{number}}. Prima segnala come pagata, o annullala.",
  },
  REPAYMENT_UNDONE: { en: "This repayment has already been undone.", it: "Questa restituzione è già stata annullata." },
  OWN_MONEY: {
    en: "This is your own money, so someone else in HR or Finance has to record it.",
    it: "Riguarda te, quindi deve registrarlo un'altra persona delle Risorse umane o della Contabilità.",
  },
  ACCOUNT_ENTERED_BY_YOU: {
    en: "You entered this account. Its owner, or someone else in HR or Finance, has to confirm it.",
    it: "Hai inserito tu questo conto. Deve confermarlo il titolare, o un'altra persona delle Risorse umane o della Contabilità.",
  },
  ACCOUNT_CHANGED: {
    en: "The account has changed meanwhile. Open it again and check it.",
    it: "Nel frattempo il conto è cambiato. Riaprilo e controllalo.",
  },
};
