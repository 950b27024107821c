import type { ExpensesRefusal } from "@hr/rules/expenses/refusals";
import type { Translated } from "@hr/rules/language";

export const expensesRefusals: Record<ExpensesRefusal, Translated> = {
  EXPENSE_INCOMPLETE: {
    en: "Fill in what the expense is missing to submit it.",
    it: "Completa i dati mancanti della spesa per inviarla.",
  },
  RATE_MISSING: {
    en: "Rate missing. Ask HR to add one, or enter the rate that you paid.",
    it: "Cambio mancante. Chiedi alle Risorse umane di aggiungerlo, o inserisci quello che hai pagato.",
  },
  MILEAGE_RATE_MISSING: {
    en: "Rate missing. Ask HR to add a mileage rate for this vehicle and date.",
    it: "Tariffa mancante. Chiedi alle Risorse umane una tariffa chilometrica per questo veicolo e questa data.",
  },
  MUST_BE_ABOVE_ZERO: { en: "Enter more than zero.", it: "Inserisci un valore maggiore di zero." },
  KM_OUT_OF_RANGE: {
    en: "Enter more than 0 and at most {{limit, number}} km, one way.",
    it: "Inserisci più di 0 e al massimo {{limit, number}} km, di sola andata.",
  },
  VAT_ABOVE_AMOUNT: { en: "VAT cannot be more than the amount.", it: "L'IVA non può superare l'importo." },
  VAT_ABOVE_RATE: {
    en: "The amount cannot hold this much VAT at {{rate, number}}%. Check the receipt.",
    it: "L'importo non può contenere tanta IVA con aliquota {{rate, number}}%. Controlla la ricevuta.",
  },
  SPLITS_ABOVE_AMOUNT: {
    en: "The parts must add up to less than the amount. The rest stays with the expense's own category.",
    it: "La somma delle parti deve essere inferiore all'importo. Il resto rimane nella categoria della spesa.",
  },
  RECEIPT_REQUIRED: {
    en: "A receipt is required above {{amount, money}}. Add one to submit.",
    it: "Oltre {{amount, money}} serve una ricevuta. Aggiungila per inviare.",
  },
  POLICY_NOTE_REQUIRED: {
    en: "This is over a policy limit. Say why in the note to submit.",
    it: "La spesa supera un limite aziendale. Spiega il motivo nella nota per inviarla.",
  },
  RECHARGE_NEEDS_CUSTOMER: {
    en: "Choose the customer to recharge this to.",
    it: "Scegli il cliente a cui riaddebitare la spesa.",
  },
  CHOICE_ARCHIVED: {
    en: "{{name}} has been archived. Choose another.",
    it: "La voce {{name}} è stata archiviata. Scegline un'altra.",
  },
  EXPENSE_LOCKED: {
    en: "This has already been submitted. Withdraw its report, or ask HR to amend it.",
    it: "È già stata inviata. Ritira la nota spese, o chiedi una rettifica alle Risorse umane.",
  },
  EXPENSE_KEPT_BY_TRIP: {
    en: "The company prepaid this for a trip, so it cannot be deleted. If it is wrong, submit it and ask HR to amend it.",
    it: "È una voce prepagata di una trasferta e non si può eliminare. Se è sbagliata, inviala e chiedi una rettifica alle Risorse umane.",
  },
  EXPENSE_NOT_SUBMITTED: {
    en: "This expense is back with its owner, who can change it.",
    it: "La spesa è tornata a chi l'ha inserita, che può modificarla.",
  },
  EXPENSE_IN_OTHER_REPORT: {
    en: "One of these expenses is in another report. Take it out there first.",
    it: "Una di queste spese è in un'altra nota spese. Toglila prima da lì.",
  },
  REPORT_EMPTY: { en: "Choose at least one expense.", it: "Scegli almeno una spesa." },
  NOTHING_AMENDED: { en: "You have not changed anything.", it: "Non hai modificato nulla." },
  INCREASE_NOT_IN_PARTS: {
    en: "These expenses are already approved. Approve or reject their increase as a whole.",
    it: "Queste spese sono già approvate. Approva o rifiuta l'aumento per intero.",
  },
  RAISE_WAITING: {
    en: "An increase of this expense is waiting for approval. Amend it once that is decided.",
    it: "Un aumento di questa spesa è in attesa di approvazione. Rettificala dopo la decisione.",
  },
  POLICY_EXISTS: {
    en: "There is already a policy for this profile and category. Edit that one.",
    it: "Esiste già una regola per questo profilo e questa categoria. Modifica quella.",
  },
  RATE_EXISTS: {
    en: "There is already a rate from this date. Edit that one.",
    it: "Esiste già un valore da questa data. Modifica quello.",
  },
  RATE_FOR_OWN_CURRENCY: {
    en: "The accounting currency needs no rate.",
    it: "La valuta contabile non ha bisogno di un cambio.",
  },
  RATE_IMPOSSIBLE: {
    en: "This rate cannot be right. Is it the wrong way round? Enter what 1 {{currency}} is worth.",
    it: "Questo cambio non può essere giusto: è forse invertito? Inserisci quanto vale 1 {{currency}}.",
  },
  EXPENSE_TOO_FAR_AHEAD: {
    en: "This date is more than a year from now. Check the year.",
    it: "Questa data è tra più di un anno. Controlla l'anno.",
  },
  EXPENSE_NOT_APPROVED: {
    en: "This expense is not approved yet. Reject its report instead.",
    it: "Questa spesa non è ancora approvata. Rifiuta invece la sua nota spese.",
  },
  REFUND_NOT_VOIDABLE: {
    en: "Voiding a refund would pay the employee more. Ask them to claim the amount, so that it is approved.",
    it: "Stornare un reso aumenterebbe il rimborso. Chiedi al dipendente di inserire l'importo come spesa, così viene approvato.",
  },
  REFUND_NOT_SENT_BACK: {
    en: "Sending back a refund would increase the report. Reject the whole report instead.",
    it: "Rimandare indietro un reso aumenterebbe la nota spese. Rifiutala invece per intero.",
  },
  EXPENSE_HAS_CHARGE: {
    en: "A company card was charged for this. Open the charge to mark it as private, or to undo the match.",
    it: "Questa spesa è addebitata su una carta aziendale. Apri il movimento per segnarlo come privato o annullare l'abbinamento.",
  },
  EXPENSE_VOIDED: {
    en: "This expense has been voided. Its owner can claim it anew.",
    it: "Questa spesa è stata stornata. Chi l'ha sostenuta può inserirla di nuovo.",
  },
};
