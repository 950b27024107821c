/** The editor and the audit trail name a category's settings alike. */
export const CATEGORY_LABELS = {
  name: { en: "Name", it: "Nome" },
  payCode: { en: "Pay code", it: "Codice paghe" },
  kind: { en: "Kind of leave", it: "Tipo di assenza" },
  unit: { en: "Counted in", it: "Si conta in" },
  byTheHour: { en: "Can be taken by the hour", it: "Si può usare a ore" },
  countsCalendarDays: { en: "Counts calendar days", it: "Conta i giorni di calendario" },
  needsApproval: { en: "Needs approval", it: "Richiede approvazione" },
  needsCertificate: { en: "Needs a certificate number", it: "Richiede il numero del certificato" },
  deducts: { en: "Deducts from a balance", it: "Scala da un saldo" },
  allowance: { en: "Allowance", it: "Spettanza" },
  accrual: { en: "How it is given", it: "Maturazione" },
  carryOverLimit: { en: "Most that carries over", it: "Riporto massimo" },
  expiryMonth: { en: "What was carried over expires", it: "Il residuo riportato scade" },
  active: { en: "Active", it: "In uso" },
};

export const CATEGORY_WORDS = {
  paid: { en: "Paid", it: "Retribuita" },
  unpaid: { en: "Unpaid", it: "Non retribuita" },
  sickness: { en: "Sickness", it: "Malattia" },
  days: { en: "Days", it: "Giorni" },
  hours: { en: "Hours", it: "Ore" },
  grantedYearly: { en: "Granted for the year", it: "Tutta a inizio anno" },
  earnedMonthly: { en: "Earned month by month", it: "Matura ogni mese" },
  lapsesMonthly: { en: "Granted for each month", it: "Mensile, non cumulabile" },
};
