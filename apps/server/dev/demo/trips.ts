import { addDays } from "@hr/rules/calendar/dates";
import { requestTrip } from "../../src/features/trips/request-trip.ts";
import { decideRequest } from "./decide-request.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

interface DemoTrip {
  traveller: string;
  destination: string;
  abroad?: boolean;
  purpose: string;
  projectCode: string;
  /** Counted in days from today. */
  from: number;
  to: number;
  budget: number;
  advance?: number;
  waiting?: boolean;
}

const TRIPS: DemoTrip[] = [
  {
    traveller: "Giulia Rossi",
    destination: "Roma",
    purpose: "Kick-off with the ticketing team",
    projectCode: "TEV-01",
    from: -23,
    to: -22,
    budget: 600_00,
  },
  {
    traveller: "Giulia Rossi",
    destination: "Bolzano",
    purpose: "Commissioning of the new conveyor line",
    projectCode: "ALP-01",
    from: -3,
    to: -1,
    budget: 900_00,
    advance: 200_00,
  },
  {
    traveller: "Luca Ferrari",
    destination: "München",
    abroad: true,
    purpose: "Factory acceptance test of the shuttles",
    projectCode: "ALP-01",
    from: -2,
    to: 1,
    budget: 1000_00,
  },
  {
    traveller: "Tommaso Riva",
    destination: "Zürich",
    abroad: true,
    purpose: "Training on the safety controllers",
    projectCode: "INT-01",
    from: 11,
    to: 13,
    budget: 1400_00,
    advance: 300_00,
  },
  {
    traveller: "Sara Colombo",
    destination: "Lyon",
    abroad: true,
    purpose: "Supplier audit for the test benches",
    projectCode: "MOL-01",
    from: 18,
    to: 20,
    budget: 850_00,
    waiting: true,
  },
];

export async function seedTrips(demo: Demo): Promise<void> {
  for (const trip of TRIPS) await seedTrip(demo, trip);
}

async function seedTrip(
  demo: Demo,
  { traveller, projectCode, from, to, waiting, ...details }: DemoTrip,
): Promise<void> {
  const today = demo.period.end;
  const askedOn = addDays(today, Math.min(from - 4, -1));
  const id = await act(demo, personNamed(demo, traveller), localTime(askedOn, "09:40"), async (context) => {
    const project = await context.db
      .selectFrom("projects")
      .select("id")
      .where("code", "=", projectCode)
      .executeTakeFirstOrThrow();
    return requestTrip(context, {
      abroad: false,
      advance: 0,
      ...details,
      start: addDays(today, from),
      end: addDays(today, to),
      projectId: project.id,
      customerId: null,
    });
  });
  if (!waiting) await decideRequest(demo, id, localTime(askedOn, "15:10"));
}
