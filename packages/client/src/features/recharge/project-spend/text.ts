import { defineText } from "../../../text/define-text.ts";

export const useSpendText = defineText("projectSpend", {
  empty: { en: "No projects to follow", it: "Nessun progetto da seguire" },
  emptyHint: {
    en: "HR and Finance see every project here, and a project's lead sees their own.",
    it: "Qui Risorse umane e Contabilità vedono tutti i progetti, e ogni capo progetto vede i suoi.",
  },
  lead: { en: "Lead", it: "Capo progetto" },
  ledBy: { en: "Lead: {{name}}", it: "Capo progetto: {{name}}" },
  edit: { en: "Edit project", it: "Modifica progetto" },
  billingRates: { en: "Billing rates", it: "Tariffe orarie" },

  spent: { en: "Spent", it: "Consumato" },
  used: { en: "Budget used", it: "Budget consumato" },
  percentOf: { en: "{{percent, number}}% of {{whole}}", it: "{{percent, number}}% di {{whole}}" },
  left: { en: "{{figure}} left", it: "Residuo: {{figure}}" },
  over: { en: "{{figure}} over budget", it: "{{figure}} oltre il budget" },
  noBudget: { en: "This project has no budget.", it: "Questo progetto non ha un budget." },
  budgetNeedsRate: {
    en: "The budget is in money, so it can be measured once the hours have a billing rate.",
    it: "Il budget è un importo: per misurarlo le ore devono avere una tariffa.",
  },
  minutesCounted: { en: "Hours logged, drafts included", it: "Ore registrate, bozze incluse" },
  moneyCounted: {
    en: "Billable hours, drafts included, and rechargeable expenses",
    it: "Ore fatturabili, bozze incluse, e spese da riaddebitare",
  },
  byWeek: { en: "Running total by week.", it: "Totale progressivo per settimana." },
  byMonth: { en: "Running total by month.", it: "Totale progressivo per mese." },
  dashedLine: { en: "The dashed line is the budget.", it: "La linea tratteggiata è il budget." },
  unpriced: { en: "These hours are not in the amounts below.", it: "Queste ore non sono negli importi qui sotto." },

  billableHours: { en: "Billable hours", it: "Ore fatturabili" },
  billed: { en: "Billed", it: "Fatturate" },
  toBill: { en: "Approved, to bill", it: "Approvate, da fatturare" },
  approved: { en: "Approved", it: "Approvate" },
  unapproved: { en: "Not yet approved", it: "Non ancora approvate" },
  needsCustomer: {
    en: "The project has no customer, so its hours go on no statement.",
    it: "Il progetto non ha un cliente, quindi le sue ore non vanno in nessun prospetto.",
  },
  rechargeable: { en: "Rechargeable expenses", it: "Spese da riaddebitare" },

  margin: { en: "Margin", it: "Margine" },
  costsAndMargin: { en: "Costs and margin", it: "Costi e margine" },
  costs: { en: "Costs", it: "Costi" },
  hoursCost: { en: "Cost of all hours", it: "Costo di tutte le ore" },
  expenses: { en: "Cost of all expenses", it: "Costo di tutte le spese" },
  uncosted: { en: "No cost rate: {{names}}", it: "Senza costo orario: {{names}}" },
  marginUnknown: {
    en: "It is known only if every hour has its rates.",
    it: "Si conosce solo se ogni ora ha tariffa e costo.",
  },
  costsHint: { en: "Only HR and Finance see this.", it: "Visibile solo a Risorse umane e Contabilità." },
});
