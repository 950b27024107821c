import { addDays, datesOf, type Period } from "@hr/rules/calendar/dates";
import { daysSoFar } from "@hr/rules/trips/trip-actions";
import type { MemberContext } from "../../src/context/context.ts";
import { saveAllowanceRate } from "../../src/features/trips/allowance-rates.ts";
import { claimAllowances } from "../../src/features/trips/claim-allowances.ts";
import { closeTrip } from "../../src/features/trips/close-trip.ts";
import { markAdvancePaid } from "../../src/features/trips/mark-advance-paid.ts";
import { requestTripChange } from "../../src/features/trips/request-trip-change.ts";
import { requestTrip } from "../../src/features/trips/request-trip.ts";
import { FOUNDER } from "./cast.ts";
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
  /** A hotel that the company pays for. */
  hotel?: { description: string; amount: number };
  claimsAllowances?: boolean;
  /** One more day and this budget, still to be approved. */
  change?: { budget: number; reason: string };
  stage?: "waiting" | "closed";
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
    hotel: { description: "Hotel Testaccio, one night", amount: 128_00 },
    claimsAllowances: true,
    stage: "closed",
  },
  {
    traveller: "Giulia Rossi",
    destination: "Bolzano",
    purpose: "Commissioning of the new conveyor line",
    projectCode: "ALP-01",
    from: -3,
    to: -1,
    budget: 900_00,
    hotel: { description: "Hotel Talvera, two nights", amount: 236_00 },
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
    hotel: { description: "Hotel am Ostbahnhof, three nights", amount: 447_00 },
    change: { budget: 1250_00, reason: "The second shuttle failed its test, which is repeated a day later." },
    claimsAllowances: true,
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
    hotel: { description: "Hôtel de la Soie, two nights", amount: 264_00 },
    stage: "waiting",
  },
];

export async function seedTrips(demo: Demo): Promise<void> {
  const rate = { validFrom: demo.period.start, home: 46_48, abroad: 77_47 };
  await act(demo, personNamed(demo, FOUNDER.name), localTime(rate.validFrom, "07:00"), (context) =>
    saveAllowanceRate(context, rate),
  );
  for (const trip of TRIPS) await seedTrip(demo, trip);
}

async function seedTrip(demo: Demo, trip: DemoTrip): Promise<void> {
  const today = demo.period.end;
  const period = { start: addDays(today, trip.from), end: addDays(today, trip.to) };
  const traveller = personNamed(demo, trip.traveller);
  const askedOn = addDays(today, Math.min(trip.from - 4, -1));

  const id = await act(demo, traveller, localTime(askedOn, "09:40"), (context) => request(context, trip, period));
  if (trip.stage === "waiting") return;
  await decideRequest(demo, id, localTime(askedOn, "15:10"));
  if (period.start > today) return;

  if (trip.advance) {
    await act(demo, personNamed(demo, FOUNDER.name), localTime(askedOn, "16:30"), (context) =>
      markAdvancePaid(context, id),
    );
  }
  if (trip.change) {
    const change = { ...trip.change, start: period.start, end: addDays(period.end, 1) };
    await act(demo, traveller, localTime(addDays(today, -1), "17:20"), (context) =>
      requestTripChange(context, id, change),
    );
  }
  if (trip.claimsAllowances) {
    const days = datesOf(daysSoFar(period, today)).map((date) => ({ date, cover: "lodging" as const }));
    await act(demo, traveller, localTime(period.end, "19:00"), (context) =>
      claimAllowances(context, { tripId: id, days }),
    );
  }
}

async function request(context: MemberContext, trip: DemoTrip, period: Period): Promise<string> {
  const { db } = context;
  const { destination, abroad = false, purpose, projectCode, budget, advance = 0, hotel } = trip;
  const project = await db
    .selectFrom("projects")
    .select("id")
    .where("code", "=", projectCode)
    .executeTakeFirstOrThrow();
  const lodging = await db
    .selectFrom("expenseCategories")
    .select("id")
    .where("name", "=", "Lodging")
    .executeTakeFirstOrThrow();
  return requestTrip(context, {
    ...period,
    destination,
    abroad,
    purpose,
    budget,
    advance,
    projectId: project.id,
    customerId: null,
    prepaidItems: hotel ? [{ ...hotel, categoryId: lodging.id }] : [],
  });
}

/** Runs after the other seeds, because a closed trip takes neither hours nor expenses. */
export async function closeOldTrips(demo: Demo): Promise<void> {
  const today = demo.period.end;
  for (const { traveller, destination, to } of TRIPS.filter(({ stage }) => stage === "closed")) {
    await act(demo, personNamed(demo, traveller), localTime(addDays(today, to + 3), "10:00"), async (context) => {
      const { id } = await context.db
        .selectFrom("trips")
        .select("id")
        .where("destination", "=", destination)
        .executeTakeFirstOrThrow();
      await closeTrip(context, id, addDays(today, to));
    });
  }
}
