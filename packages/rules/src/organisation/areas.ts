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
  "recharge",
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
  recharge: {
    name: { en: "Recharge", it: "Riaddebiti" },
    hint: { en: "Expenses and hours are billed to customers.", it: "Spese e ore vengono fatturate ai clienti." },
  },
  payslips: {
    name: { en: "Payslips", it: "Cedolini" },
    hint: { en: "People get their payslips in the app.", it: "Le persone ricevono i cedolini nell'app." },
  },
};

/** A trip's allowances and prepaid items are expenses, and its advance is settled with them. */
const NEEDS: Partial<Record<Area, Area>> = { terminals: "clocking", cards: "expenses", trips: "expenses" };

/** What an organisation has switched on. */
export interface Flags {
  areas: Area[];
  mealVouchersEnabled: boolean;
  smartWorkingEnabled: boolean;
}

/** Those of the chosen areas that have what they need. */
export function workingAreas(chosen: readonly string[]): Area[] {
  return AREAS.filter((area) => chosen.includes(area) && chosen.includes(NEEDS[area] ?? area));
}

/** An area comes on together with the one that it needs, and goes off together with those that need it. */
export function toggleArea(areas: Area[], area: Area): Area[] {
  if (areas.includes(area)) return workingAreas(areas.filter((other) => other !== area));
  return workingAreas([...areas, area, NEEDS[area] ?? area]);
}

/** Whether anything is booked to projects and customers. */
export function usesProjects({ areas }: Flags): boolean {
  return areas.includes("timesheets") || areas.includes("recharge");
}

/** Whether a work day holds more than its plan and its leave. */
export function usesAttendance({ areas, mealVouchersEnabled, smartWorkingEnabled }: Flags): boolean {
  return areas.includes("clocking") || mealVouchersEnabled || smartWorkingEnabled;
}

/** Leaves out the project, customer and trip where the organisation has no use for them. */
export function groupingsInUse<Grouping extends string>(groupings: readonly Grouping[], flags: Flags): Grouping[] {
  return groupings.filter((grouping) => {
    if (grouping === "project" || grouping === "customer") return usesProjects(flags);
    return grouping !== "trip" || flags.areas.includes("trips");
  });
}
