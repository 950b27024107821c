import { defineLayout } from "../imports/layout.ts";

export const OPENING_BALANCES_LAYOUT = defineLayout({
  name: { en: "opening-balances", it: "saldi-iniziali" },
  columns: [
    {
      key: "person",
      heading: { en: "E-mail or payroll number", it: "E-mail o matricola" },
      aliases: ["E-mail", "Work e-mail", "E-mail address", "Payroll number", "Employee number", "Matricola"],
      required: true,
    },
    {
      key: "category",
      heading: { en: "Category", it: "Causale" },
      aliases: ["Absence category", "Leave type", "Time off type", "Pay code", "Giustificativo", "Tipo"],
      required: true,
      hint: { en: "Its name or its pay code", it: "Il nome o il codice paghe" },
    },
    {
      key: "balance",
      heading: { en: "Opening balance", it: "Saldo iniziale" },
      aliases: ["Carried over", "Residuo anno precedente", "Residuo AP", "Balance", "Saldo", "Residuo"],
      required: true,
      kind: "number",
      hint: { en: "Days or hours left from earlier years", it: "Giorni o ore residui degli anni precedenti" },
    },
    {
      key: "taken",
      heading: { en: "Already taken", it: "Già goduto" },
      aliases: ["Taken", "Used", "Goduto", "Godute"],
      kind: "number",
      hint: { en: "This year, and not entered in the app", it: "Quest'anno, e non inserito nell'app" },
    },
  ],
});
