import { daysBetween, type CalendarDate } from "@hr/rules/calendar/dates";
import type { ExpenseFacts, Journey } from "@hr/rules/expenses/expense";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { NO_FIGURES } from "./values.ts";

/** After this, someone who was abroad is likely home. */
const CURRENCY_REMEMBERED_DAYS = 3;
const ROUTES_OFFERED = 3;

/** A new expense with the member's last choices. For a trip it takes the trip's project and customer instead. */
export function newExpense(options: ExpenseOptions, today: CalendarDate, tripId?: string): ExpenseFacts {
  const last = options.expenses.find(({ setByTrip, category }) => !setByTrip && category?.kind === "purchase");
  const categories = options.categories.filter(({ active, kind }) => active && kind === "purchase");
  const isStillAway = last && daysBetween(last.date, today) <= CURRENCY_REMEMBERED_DAYS;
  const isProjectActive = options.projects.some(({ id }) => id === last?.project?.id);
  const expense: ExpenseFacts = {
    ...NO_FIGURES,
    date: today,
    category: categories.find(({ id }) => id === last?.category?.id) ?? categories[0] ?? null,
    currency: isStillAway ? last.currency : options.accountingCurrency,
    paymentMethod: last?.paymentMethod ?? "card",
    project: last && !last.trip && isProjectActive ? last.project : null,
    customer: null,
    trip: null,
    merchant: "",
    note: "",
    rechargeable: false,
    paidBy: options.hasCompanyCard && last?.paidBy === "companyCard" ? "companyCard" : "employee",
    vatCountry: null,
    documentKind: null,
    charge: null,
    tableRate: null,
    perKm: null,
    amountBase: null,
  };

  const trip = options.trips.find(({ id }) => id === tripId);
  if (!trip) return expense;
  return {
    ...expense,
    trip,
    project: trip.project,
    customer: trip.customer,
    date: trip.end < today ? trip.end : today,
  };
}

export function vehiclesOf({ mileageRates }: ExpenseOptions): string[] {
  return [...new Set(mileageRates.map(({ vehicle }) => vehicle))];
}

export function recentRoutes({ expenses }: ExpenseOptions): Journey[] {
  const journeys = expenses.flatMap(({ journey }) => (journey?.from && journey.to ? journey : []));
  return journeys
    .filter((journey) => journey === journeys.find(({ from, to }) => from === journey.from && to === journey.to))
    .slice(0, ROUTES_OFFERED);
}

export function lastVehicle(options: ExpenseOptions): string {
  const vehicles = vehiclesOf(options);
  const [lastRoute] = recentRoutes(options);
  return vehicles.find((vehicle) => vehicle === lastRoute?.vehicle) ?? vehicles[0] ?? "";
}
