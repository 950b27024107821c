import { approve } from "./approvals.ts";
import { categoryNamed } from "./expenses.ts";

export const REQUEST_TRIP = "mutation ($input: TripInput!) { requestTrip(input: $input) }";
export const RESUBMIT_TRIP = "mutation ($id: Id!, $input: TripInput!) { resubmitTrip(id: $id, input: $input) }";
export const REQUEST_TRIP_CHANGE =
  "mutation ($id: Id!, $input: TripChangeInput!) { requestTripChange(id: $id, input: $input) }";
export const CANCEL_TRIP = "mutation ($id: Id!) { cancelTrip(id: $id) }";
export const CLOSE_TRIP = `mutation ($id: Id!, $lastDay: Date! = "2027-03-01") { closeTrip(id: $id, lastDay: $lastDay) }`;
export const EXTEND_TRIP = `mutation ($id: Id!, $end: Date! = "2027-03-05") { extendTrip(id: $id, end: $end) }`;
export const REOPEN_TRIP = "mutation ($id: Id!) { reopenTrip(id: $id) }";
export const MARK_ADVANCE_PAID = "mutation ($id: Id!, $date: Date) { markAdvancePaid(tripId: $id, date: $date) }";
export const UNDO_ADVANCE_PAYMENT = `mutation ($id: Id!) { undoAdvancePayment(tripId: $id, reason: "Wrong trip.") }`;
export const WAIVE_ADVANCE = `mutation ($id: Id!) { waiveAdvance(tripId: $id, reason: "Not needed.") }`;
export const CLAIM_ALLOWANCES =
  "mutation ($id: Id!, $days: [AllowanceDayInput!]! = []) { claimAllowances(tripId: $id, days: $days) }";
export const SAVE_ALLOWANCE_RATE = "mutation ($input: AllowanceRateInput!) { saveAllowanceRate(input: $input) }";

export const NEW_TRIP = {
  destination: "Bologna",
  purpose: "Site survey",
  start: "2027-03-01",
  end: "2027-03-03",
  budget: 600_00,
};

export const TRIP_CHANGE = { start: NEW_TRIP.start, end: "2027-03-05", budget: 900_00, reason: "A second site." };

/** For tests on the real clock: a trip on these two days is in progress until it is closed. */
export const PAST_DAYS = { start: "2026-11-02", end: "2026-11-03" };

/** Gives the trip's id. */
export function aTripRequest(traveller, trip = {}) {
  return traveller.send(REQUEST_TRIP, { input: { ...NEW_TRIP, ...trip } });
}

/** The employee's trip, approved by their manager. Gives its id. */
export async function anApprovedTrip({ employee, manager }, trip = {}) {
  const id = await aTripRequest(employee, trip);
  await approve(manager, id);
  return id;
}

/** Gives the trip's id. */
export function aTripChange(traveller, id: string) {
  return traveller.send(REQUEST_TRIP_CHANGE, { id, input: TRIP_CHANGE });
}

/** The employee's trip, closed on its first day. Gives its id. */
export async function aClosedTrip(company, trip = {}) {
  return company.employee.send(CLOSE_TRIP, { id: await anApprovedTrip(company, trip), lastDay: trip.start });
}

/** For a request's `prepaidItems`. */
export async function aPrepaidHotel(traveller, amount = 420_00) {
  return { description: "Hotel Due Torri", categoryId: await categoryNamed(traveller, "Lodging"), amount };
}

/** Gives the fields named, as in `readTrip(user, id, "status end")`. */
export function readTrip(user, id: string, fields: string) {
  return user.send(`query ($id: Id!) { trip(id: $id) { ${fields} } }`, { id });
}

export function readStatement(user, id: string, fields: string) {
  return user.send(`query ($id: Id!) { tripStatement(tripId: $id) { ${fields} } }`, { id });
}

export async function readTripExpenses(user, id: string, fields: string) {
  return (await user.send(`query ($id: Id!) { tripExpenses(tripId: $id) { items { ${fields} } } }`, { id })).items;
}

export function anAllowanceRate(hr, rate = {}) {
  return hr.send(SAVE_ALLOWANCE_RATE, { input: { validFrom: "2020-01-01", home: 46_48, abroad: 77_47, ...rate } });
}

/** Takes what was covered by date, as in `{ "2027-03-01": "meals" }`. */
export function claimAllowances(traveller, id: string, covers) {
  return traveller.send(CLAIM_ALLOWANCES, {
    id,
    days: Object.entries(covers).map(([date, cover]) => ({ date, cover })),
  });
}
