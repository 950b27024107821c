import { somePunches } from "@hr/testing/attendance";
import { EXPORT_ATTENDANCE } from "@hr/testing/payroll";
import { aPattern, changePerson, changeTerms } from "@hr/testing/people";
// What the server's payroll tests share. Their company is founded on 1 March 2027, and March is the month they pay.
import Papa from "papaparse";
import { downloadExport } from "./download-export.ts";

export const MARCH = "2027-03";
export const ORDINARY = "01";
export const FIRST_OF_APRIL = "2027-04-01T09:00:00+02:00";

/** In and Out at these times of a day in Italian winter time. The server's clock moves on to 1 April. */
export function aWorkDay(server, user, date: string, times = ["09:00", "17:00"]) {
  server.setTime(FIRST_OF_APRIL);
  const instants = times.map((time) => `${date}T${time}:00+01:00`);
  return somePunches(user, instants, FIRST_OF_APRIL);
}

/** Only the employee is expected at work, and only on these dates, so that no other day counts as an absence. */
export async function employOnly(company, start: string, end = start) {
  const { hr, manager, otherManager, colleague, employee } = company;
  for (const person of [hr, manager, otherManager, colleague]) await changeTerms(hr, person, { pattern: aPattern() });
  await changePerson(hr, employee, { hireDate: start, leavingDate: end });
}

/** By default March, as CSV. */
export async function monthFile(server, user, request = {}) {
  return downloadExport(server, user, await user.send(EXPORT_ATTENDANCE, { month: MARCH, ...request }));
}

/** The rows of an international CSV file, or of one pay code in it, by heading: those of days, and those of totals. */
export function readCsv({ bytes }, payCode?: string) {
  const { data } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });
  const rows = data.filter((row) => !payCode || row["Pay code"] === payCode);
  return { days: rows.filter((row) => row.Date !== ""), totals: rows.filter((row) => row.Date === "") };
}

export async function boardLines(hr, kind: string) {
  const { items } = await hr.send(
    `query ($month: Month!, $kind: MonthLineKind) {
      monthBoard(month: $month, kind: $kind, page: { limit: 200 }) {
        items {
          name date owners request { subject id } gap { what } change { what before after }
          days { date minutes } findings { kind minutes }
        }
      }
    }`,
    { month: MARCH, kind },
  );
  return items;
}
