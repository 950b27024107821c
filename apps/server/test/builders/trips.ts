import { approve } from "./approvals.ts";

export const REQUEST_TRIP = "mutation ($input: TripInput!) { requestTrip(input: $input) }";

export const NEW_TRIP = {
  destination: "Bologna",
  purpose: "Site survey",
  start: "2027-03-01",
  end: "2027-03-03",
  budget: 600_00,
};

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
