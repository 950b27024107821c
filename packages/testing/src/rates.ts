import { approve } from "./approvals.ts";
import { aCustomer, aProject } from "./organisation.ts";
import { aTimeEntry, SUBMIT_WEEK } from "./timesheets.ts";

export const SAVE_BILLING_RATE = "mutation ($input: BillingRateInput!) { saveBillingRate(input: $input) }";
export const DELETE_BILLING_RATE = "mutation ($id: Id!) { deleteBillingRate(id: $id) }";
export const SAVE_COST_RATE = "mutation ($input: CostRateInput!) { saveCostRate(input: $input) }";
export const DELETE_COST_RATE = "mutation ($id: Id!) { deleteCostRate(id: $id) }";

/** By default 95.00 an hour, from 2020. */
export function aBillingRate(user, rate) {
  return user.send(SAVE_BILLING_RATE, { input: { perHour: 95_00, validFrom: "2020-01-01", ...rate } });
}

/** By default 41.37 an hour, from 2020. */
export function aCostRate(user, rate) {
  return user.send(SAVE_COST_RATE, { input: { perHour: 41_37, validFrom: "2020-01-01", ...rate } });
}

/** The project Apollo of the customer Globex. `scope` is that of Globex's November 2026. */
export async function apolloForGlobex(hr) {
  const customerId = await aCustomer(hr);
  const projectId = await aProject(hr, { customerId });
  return { customerId, projectId, scope: { customerId, start: "2026-11-01", end: "2026-11-30" } };
}

/** The employee's approved, billable minutes, by date. The dates are of one week. */
export async function approvedHours({ employee, manager }, projectId: string, minutesByDate) {
  const entries = [];
  for (const [date, minutes] of Object.entries(minutesByDate)) {
    entries.push(await aTimeEntry(employee, { date, minutes, projectId, billable: true }));
  }
  const weekId = await employee.send(SUBMIT_WEEK, { weekStart: entries[0].date });
  await approve(manager, weekId);
  return { weekId, entries };
}

export function projectSpend(user, id: string, fields: string) {
  return user.send(`query ($id: Id!) { projectSpend(id: $id) { ${fields} } }`, { id });
}
