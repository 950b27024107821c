import { defineText } from "../../../text/define-text.ts";

export const useSettingsText = defineText("expenseSettings", {
  name: { en: "Name", it: "Nome" },
  addCategory: { en: "Add category", it: "Aggiungi categoria" },
  noCategories: { en: "No categories", it: "Nessuna categoria" },
  mileage: { en: "Paid by the kilometre", it: "Rimborso chilometrico" },
  mileageHint: { en: "Asks for a route in place of an amount.", it: "Chiede un percorso al posto di un importo." },
  allowance: { en: "Filled in by trips", it: "Compilata dalle trasferte" },
  traceable: { en: "Warn of cash payments", it: "Avvisa se pagata in contanti" },
  traceableHint: {
    en: "In Italy, cash for meals, lodging and taxis within the country makes the reimbursement taxable.",
    it: "In Italia il rimborso di vitto, alloggio e taxi pagati in contanti è imponibile.",
  },

  policy: { en: "Policy", it: "Regola" },
  addPolicy: { en: "Add policy", it: "Aggiungi regola" },
  noPolicies: { en: "No limits are set", it: "Nessun limite impostato" },
  policiesHint: {
    en: "An expense over a limit or cap needs a note. A profile's limit wins over everyone's, and a category's over a general one.",
    it: "Una spesa oltre un limite o un tetto richiede una nota. Il limite di un profilo prevale su quello per tutti, e quello di una categoria sul generale.",
  },
  profile: { en: "Profile", it: "Profilo" },
  everyone: { en: "Everyone", it: "Tutti" },
  allCategories: { en: "All categories", it: "Tutte le categorie" },
  itemLimit: { en: "Limit per expense", it: "Limite per spesa" },
  monthlyCap: { en: "Monthly cap", it: "Tetto mensile" },
  receiptRequiredAbove: { en: "Receipt required above", it: "Ricevuta obbligatoria oltre" },
  noLimit: { en: "No limit", it: "Nessun limite" },
  amountsIn: {
    en: "Amounts are in {{currency}}. Enter 0 to require every receipt.",
    it: "Gli importi sono in {{currency}}. Con 0 la ricevuta serve sempre.",
  },

  addRate: { en: "Add rate", it: "Aggiungi" },
  validFrom: { en: "Valid from", it: "In vigore dal" },
  since: { en: "From {{date, date}}", it: "Dal {{date, date}}" },
  mileageRate: { en: "Mileage rate", it: "Tariffa chilometrica" },
  noMileageRates: { en: "No mileage rates yet", it: "Ancora nessuna tariffa" },
  mileageRatesHint: {
    en: "To change a rate, add one with the same vehicle and a later date. Submitted expenses keep theirs.",
    it: "Per cambiare una tariffa, aggiungine una con lo stesso veicolo e una data successiva. Le spese inviate non cambiano.",
  },
  car: { en: "Car", it: "Auto" },
  perKm: { en: "{{currency}} per km", it: "{{currency}} al km" },

  currencyRate: { en: "Exchange rate", it: "Cambio" },
  valueOfOne: { en: "Value of one unit, in {{currency}}", it: "Valore di un'unità, in {{currency}}" },
  noCurrencyRates: { en: "No rates of your own", it: "Nessun cambio aziendale" },
  currencyRatesHint: {
    en: "A rate of your own wins over the bank's for 31 days. Add one for any currency that the bank does not quote.",
    it: "Un cambio aziendale prevale su quello della banca per 31 giorni. Aggiungine uno per le valute che la banca non quota.",
  },
  feed: { en: "European Central Bank rates", it: "Cambi della Banca centrale europea" },
  feedHint: { en: "Fetched each day, and valid for seven.", it: "Scaricati ogni giorno e validi per sette." },
  lastQuotes: { en: "Rates of {{date, date}}", it: "Cambi del {{date, date}}" },
  noQuotes: { en: "No rates have arrived from the bank yet.", it: "Dalla banca non è ancora arrivato alcun cambio." },
  isRateRight: { en: "Is 1 {{foreign}} worth {{rate}} {{currency}}?", it: "1 {{foreign}} vale {{rate}} {{currency}}?" },
  rateIsRight: { en: "Yes, save it", it: "Sì, salva" },
});
