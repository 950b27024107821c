import type { Translated } from "../language.ts";

/** The parts of the product that an organisation can switch off. Leave, people and payroll are always there. */
export const AREAS = ["clocking", "shifts", "timesheets", "expenses", "trips"] as const;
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
  timesheets: {
    name: { en: "Timesheets", it: "Fogli ore" },
    hint: { en: "Hours by project and customer.", it: "Ore per progetto e cliente." },
  },
  expenses: {
    name: { en: "Expenses", it: "Spese" },
    hint: { en: "Receipts, mileage and reimbursements.", it: "Ricevute, chilometri e rimborsi." },
  },
  trips: {
    name: { en: "Trips", it: "Trasferte" },
    hint: { en: "Requests, advances and daily allowances.", it: "Richieste, anticipi e diarie." },
  },
};
