import type { Translated } from "../language.ts";

/** The parts of the product that an organisation can switch off. Leave, people and payroll are always there. */
export const AREAS = [
  "clocking",
  "shifts",
  "terminals",
  "timesheets",
  "expenses",
  "cards",
  "trips",
  "payslips",
] as const;
export type Area = (typeof AREAS)[number];

export const AREA_WORDS: Record<Area, { name: Translated; hint: Translated }> = {
  clocking: {
    name: { en: "Clocking", it: "Timbrature" },
    hint: { en: "People clock in and out.", it: "Le persone timbrano entrata e uscita." },
  },
  shifts: {
    name: { en: "Shifts", it: "Turni" },
    hint: { en: "Rotating schedules and a roster.", it: "Orari a rotazione e piano dei turni." },
  },
  terminals: {
    name: { en: "Kiosks and terminals", it: "Totem e terminali" },
    hint: {
      en: "People clock with a badge or a PIN, or punches come from a file.",
      it: "Si timbra con un badge o un PIN, oppure le timbrature arrivano da un file.",
    },
  },
  timesheets: {
    name: { en: "Timesheets", it: "Fogli ore" },
    hint: { en: "Hours by project and customer.", it: "Ore per progetto e cliente." },
  },
  expenses: {
    name: { en: "Expenses", it: "Spese" },
    hint: { en: "Receipts, mileage and reimbursements.", it: "Ricevute, chilometri e rimborsi." },
  },
  cards: {
    name: { en: "Company cards", it: "Carte aziendali" },
    hint: { en: "Statements are matched with expenses.", it: "Gli estratti conto vengono abbinati alle spese." },
  },
  trips: {
    name: { en: "Trips", it: "Trasferte" },
    hint: { en: "Requests, advances and daily allowances.", it: "Richieste, anticipi e diarie." },
  },
  payslips: {
    name: { en: "Payslips", it: "Cedolini" },
    hint: { en: "People get their payslips in the app.", it: "Le persone ricevono i cedolini nell'app." },
  },
};
