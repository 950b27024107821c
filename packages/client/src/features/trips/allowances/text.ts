import { defineText } from "../../../text/define-text.ts";

export const useAllowancesText = defineText("dailyAllowances", {
  total: { en: "Allowances for this trip", it: "Diarie di questa trasferta" },
  rule: {
    en: "A third less when meals or lodging are paid or reimbursed by the company, and two thirds less for both.",
    it: "Un terzo in meno se l'azienda paga o rimborsa il vitto o l'alloggio, due terzi in meno se entrambi.",
  },
  proposed: {
    en: "Proposed from your expenses and meal vouchers on these days. Save to claim it.",
    it: "Proposta in base a spese e buoni pasto di questi giorni. Salva per richiederla.",
  },
  asProvided: { en: "As your expenses and meal vouchers show", it: "Come risulta da spese e buoni pasto" },
  tooHigh: { en: "Too high?", it: "Troppo alta?" },
  tooHighHint: {
    en: "Some days leave out a meal, a voucher or lodging that the company pays for. Your approver will be warned.",
    it: "Alcuni giorni non tengono conto di un pasto, un buono o un alloggio pagato dall'azienda. Chi approva vedrà un avviso.",
  },
  allDays: { en: "All days", it: "Tutti i giorni" },
  unclaimed: { en: "No allowance", it: "Nessuna diaria" },
  nothing: { en: "Full allowance", it: "Diaria intera" },
  meals: { en: "Meals covered", it: "Vitto pagato" },
  lodging: { en: "Lodging covered", it: "Alloggio pagato" },
  both: { en: "Meals and lodging covered", it: "Vitto e alloggio pagati" },
  submitted: { en: "Submitted", it: "Inviata" },
  saved: {
    en: "Saved among your expenses, ready to submit",
    it: "Salvate tra le tue spese, pronte da inviare",
  },
  savedNone: { en: "You have no allowance to submit", it: "Non hai diarie da inviare" },
  nothingToClaim: { en: "Nothing to claim yet", it: "Ancora nulla da richiedere" },
  nothingToClaimHint: {
    en: "A day can be claimed once it has begun, if HR has set a rate for it.",
    it: "La diaria si può richiedere dal giorno stesso, se le Risorse umane ne hanno fissato l'importo.",
  },

  addRates: { en: "Add rates", it: "Aggiungi importi" },
  rates: { en: "Daily rates", it: "Importi giornalieri" },
  noRates: { en: "No daily allowances are paid", it: "Non sono previste diarie" },
  noRatesHint: {
    en: "Add rates, and people can claim a flat amount for each day of a trip.",
    it: "Aggiungi gli importi e si potrà richiedere un forfait per ogni giorno di trasferta.",
  },
  validFrom: { en: "Valid from", it: "In vigore dal" },
  from: { en: "From {{day, date}}", it: "Dal {{day, date}}" },
  home: { en: "Domestic", it: "Nazionale" },
  abroad: { en: "Abroad", it: "Estero" },
  zeroHint: { en: "Enter 0 to pay none.", it: "Inserisci 0 per non prevederla." },
  claimedHint: {
    en: "Days that are already claimed keep their amounts.",
    it: "I giorni già richiesti mantengono il loro importo.",
  },
});
