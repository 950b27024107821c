import { defineText } from "../../../text/define-text.ts";

export const useRatesText = defineText("hourlyRates", {
  add: { en: "Add rate", it: "Aggiungi tariffa" },
  addCost: { en: "Add cost rate", it: "Aggiungi costo orario" },
  billingRate: { en: "Billing rate", it: "Tariffa oraria" },
  costRate: { en: "Cost rate", it: "Costo orario" },
  noBillingRates: { en: "No billing rates yet", it: "Ancora nessuna tariffa" },
  noBillingRatesHint: {
    en: "With a rate, billable hours get an amount on statements, on projects and in reports.",
    it: "Con una tariffa, le ore fatturabili hanno un importo nei prospetti, nei progetti e nei report.",
  },
  billingRatesHint: {
    en: "A person's rate on a project comes first, then the project's, then the customer's. Billed statements keep their rates.",
    it: "Vale prima la tariffa della persona sul progetto, poi quella del progetto, poi quella del cliente. I prospetti fatturati conservano le loro tariffe.",
  },
  noCostRates: { en: "No cost rates yet", it: "Ancora nessun costo orario" },
  costRatesHint: {
    en: "A cost rate is what a person's hour costs the company. Only HR and Finance see these rates and the margins of projects.",
    it: "È quanto costa all'azienda un'ora di una persona. Solo Risorse umane e Contabilità vedono questi costi e i margini dei progetti.",
  },
  ratesOf: { en: "Rates for {{name}}", it: "Tariffe di {{name}}" },

  appliesTo: { en: "Applies to", it: "Si applica a" },
  forCustomer: { en: "A customer", it: "Un cliente" },
  forProject: { en: "A project", it: "Un progetto" },
  forPerson: { en: "A person on a project", it: "Una persona su un progetto" },
  customer: { en: "Customer", it: "Cliente" },
  customers: { en: "Customers", it: "Clienti" },
  project: { en: "Project", it: "Progetto" },
  person: { en: "Person", it: "Persona" },
  wholeProject: { en: "Whole project", it: "Tutto il progetto" },
  perHour: { en: "Per hour", it: "All'ora" },
  anHour: { en: "{{amount}}/h", it: "{{amount}}/h" },
  validFrom: { en: "Valid from", it: "In vigore dal" },
  since: { en: "From {{date, date}}", it: "Dal {{date, date}}" },

  change: { en: "Kind of change", it: "Tipo di modifica" },
  correct: { en: "Correct it", it: "Correggi" },
  correctHint: { en: "The correction holds for past days too.", it: "La correzione vale anche per i giorni passati." },
  follow: { en: "Change from a date", it: "Cambia da una data" },
  followHint: {
    en: "Earlier days keep the amount that they have.",
    it: "I giorni precedenti conservano il loro importo.",
  },
});
