// Screen tests run on the real clock. These dates are in the current year and never an Italian public holiday.
import { addDays, monthOf, weekOf, yearOf } from "@hr/rules/calendar/dates";
import { formatDate } from "@hr/rules/calendar/format-dates";

function today() {
  return new Date().toLocaleDateString("sv", { timeZone: "Europe/Rome" });
}

export function aWeekInFebruary(yearsAhead = 0) {
  const monday = weekOf(`${yearOf(today()) + yearsAhead}-02-14`).start;
  return { monday, wednesday: addDays(monday, 2), friday: addDays(monday, 4) };
}

/** They fall between the 16th and the 24th. */
export function threeDaysThisMonth() {
  const monday = weekOf(`${monthOf(today())}-21`).start;
  return { tuesday: addDays(monday, 1), thursday: addDays(monday, 3) };
}

/** Matches a day's button in a calendar, whatever is marked on it. */
export function dayName(date) {
  return new RegExp(`^${formatDate(date, "en-GB", "longDay").replace(/,? /, ",? ")}`);
}
