import { parseInput } from "@hr/rules/input/parse-input";
import { tripInput } from "@hr/rules/trips/trip-request";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { requestTrip } from "./request-trip.ts";

const TripInput = builder.inputType("TripInput", {
  fields: (t) => ({
    destination: t.string(),
    abroad: t.boolean({ defaultValue: false }),
    purpose: t.string(),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    projectId: t.field({ type: "Id", required: false }),
    customerId: t.field({ type: "Id", required: false }),
    budget: t.field({ type: "MinorUnits" }),
    advance: t.field({ type: "MinorUnits", defaultValue: 0 }),
  }),
});

builder.mutationField("requestTrip", (t) =>
  t.field({
    type: "Id",
    args: { input: t.arg({ type: TripInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => requestTrip(context, parseInput(tripInput, input))),
  }),
);
