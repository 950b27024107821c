import { parseInput } from "@hr/rules/input/parse-input";
import { correctionReason } from "@hr/rules/money/correction";
import { tripChangeInput } from "@hr/rules/trips/trip-change";
import { tripInput } from "@hr/rules/trips/trip-request";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { cancelTrip } from "./cancel-trip.ts";
import { closeTrip } from "./close-trip.ts";
import { extendTrip } from "./extend-trip.ts";
import { markAdvancePaid } from "./mark-advance-paid.ts";
import { reopenTrip } from "./reopen-trip.ts";
import { requestTripChange } from "./request-trip-change.ts";
import { requestTrip, resubmitTrip } from "./request-trip.ts";
import { undoAdvancePayment } from "./undo-advance-payment.ts";
import { waiveAdvance } from "./waive-advance.ts";

const PrepaidItemInput = builder.inputType("PrepaidItemInput", {
  fields: (t) => ({
    description: t.string(),
    categoryId: t.field({ type: "Id" }),
    amount: t.field({ type: "MinorUnits" }),
  }),
});

const TripInput = builder.inputType("TripInput", {
  description: "Amounts are in the accounting currency.",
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
    prepaidItems: t.field({ type: [PrepaidItemInput], defaultValue: [] }),
  }),
});

const TripChangeInput = builder.inputType("TripChangeInput", {
  description: "The whole trip as it is to be. It keeps all of its days, and at least its budget.",
  fields: (t) => ({
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    budget: t.field({ type: "MinorUnits" }),
    reason: t.string(),
  }),
});

builder.mutationFields((t) => ({
  requestTrip: t.field({
    type: "Id",
    args: { input: t.arg({ type: TripInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => requestTrip(context, parseInput(tripInput, input))),
  }),
  resubmitTrip: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), input: t.arg({ type: TripInput }) },
    resolve: (_, { id, input }, request) =>
      asMember(request, (context) => resubmitTrip(context, id, parseInput(tripInput, input))),
  }),
  requestTripChange: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), input: t.arg({ type: TripChangeInput }) },
    resolve: (_, { id, input }, request) =>
      asMember(request, (context) => requestTripChange(context, id, parseInput(tripChangeInput, input))),
  }),
  cancelTrip: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => cancelTrip(context, id)),
  }),
  extendTrip: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), end: t.arg({ type: "Date" }) },
    resolve: (_, { id, end }, request) => asMember(request, (context) => extendTrip(context, id, end)),
  }),
  closeTrip: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), lastDay: t.arg({ type: "Date" }) },
    resolve: (_, { id, lastDay }, request) => asMember(request, (context) => closeTrip(context, id, lastDay)),
  }),
  reopenTrip: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => reopenTrip(context, id)),
  }),
  markAdvancePaid: t.field({
    type: "Id",
    args: {
      tripId: t.arg({ type: "Id" }),
      date: t.arg({ type: "Date", required: false, description: "By default, today." }),
    },
    resolve: (_, { tripId, date }, request) => asMember(request, (context) => markAdvancePaid(context, tripId, date)),
  }),
  undoAdvancePayment: t.field({
    type: "Id",
    args: { tripId: t.arg({ type: "Id" }), reason: t.arg.string() },
    resolve: (_, { tripId, ...input }, request) =>
      asMember(request, (context) => undoAdvancePayment(context, tripId, parseInput(correctionReason, input).reason)),
  }),
  waiveAdvance: t.field({
    type: "Id",
    description: "For an advance that was never paid, and will not be.",
    args: { tripId: t.arg({ type: "Id" }), reason: t.arg.string() },
    resolve: (_, { tripId, ...input }, request) =>
      asMember(request, (context) => waiveAdvance(context, tripId, parseInput(correctionReason, input).reason)),
  }),
}));
