import { datesOf, weekdayOf } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { TrackedTime } from "@hr/rules/timesheets/tracked-time";
import { httpTrackers } from "../src/features/timesheets/connectors/http-trackers.ts";
import type { Trackers } from "../src/features/timesheets/connectors/trackers.ts";
import { emailOf } from "./demo/cast.ts";

const WITHOUT_ADDRESS = "Sara Colombo";

/** HR has something to match: a name without an address, and a person and a project that the demo company lacks. */
const DAILY_WORK = [
  { personName: WITHOUT_ADDRESS, projectName: "Alpina maintenance", minutes: 460, note: "Spare parts" },
  { personName: "Giulia Rossi", projectName: "Alpina warehouse automation", minutes: 200, note: "PLC logic" },
  { personName: "Giulia Rossi", projectName: "Alpina warehouse automation", minutes: 155, note: "Line tests" },
  { personName: "Giulia Rossi", projectName: "Alpina maintenance", minutes: 110, note: "Support calls" },
  { personName: "Marco Bianchi", projectName: "Alpina warehouse automation", minutes: 450, note: "Planning" },
  { personName: "Elena Conti", projectName: "Training and internal work", minutes: 465, note: "Interviews" },
  { personName: "Oscar Contractor", projectName: "Mole test benches", minutes: 240, note: "Wiring" },
  { personName: "Davide Esposito", projectName: "Ticketing v2", minutes: 470, note: "Gate firmware" },
];

/** Whichever service is connected answers with sample hours. Only a server on 127.0.0.1 is really called. */
export function sampleTracker(): Trackers {
  const real = httpTrackers({ allowPrivateNetworks: true, publicUrl: "http://localhost" });
  return {
    async *read(connection, query) {
      if (URL.parse(connection.address)?.hostname === "127.0.0.1") return yield* real.read(connection, query);
      const today = dateInZone(new Date(), query.timeZone);
      yield datesOf(query.period)
        .filter((date) => weekdayOf(date) < 5 && date <= today)
        .flatMap(workOn);
    },
  };
}

function workOn(date: string): TrackedTime[] {
  return DAILY_WORK.map(({ minutes, ...work }) => ({
    ...work,
    date,
    seconds: minutes * 60,
    email: work.personName === WITHOUT_ADDRESS ? "" : emailOf(work.personName),
    projectCode: "",
    customerName: "",
    billable: !work.projectName.includes("internal"),
  }));
}
