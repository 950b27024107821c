import { refusalOf } from "@hr/testing/api-user";
import { DELETE_EXPENSE, submitExpense } from "@hr/testing/expenses";
import {
  anAllowanceRate,
  anApprovedTrip,
  aTripRequest,
  CANCEL_TRIP,
  claimAllowances,
  CLOSE_TRIP,
  readTripExpenses,
} from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const [YESTERDAY, TODAY, TOMORROW] = ["2027-02-28", "2027-03-01", "2027-03-02"];

/** A running trip in a company that pays 46.48 a day at home and 77.47 abroad. */
async function aRunningTrip(company, trip = {}) {
  const rateId = await anAllowanceRate(company.hr);
  const id = await anApprovedTrip(company, { start: YESTERDAY, end: TOMORROW, ...trip });
  const expenses = () => readTripExpenses(company.employee, id, "id amountBase");
  return {
    id,
    rateId,
    expenses,
    claim: (covers) => claimAllowances(company.employee, id, covers),
    amounts: async () => (await expenses()).map(({ amountBase }) => amountBase),
  };
}

test("each claimed day becomes an expense of its own", async ({ company }) => {
  const trip = await aRunningTrip(company, { abroad: true });

  await trip.claim({ [YESTERDAY]: "lodging", [TODAY]: "both" });

  expect(await trip.amounts()).toEqual([51_65, 25_82]);
});

test("claiming again replaces the earlier claim", async ({ company }) => {
  const trip = await aRunningTrip(company);
  await trip.claim({ [YESTERDAY]: "nothing", [TODAY]: "nothing" });

  await trip.claim({ [TODAY]: "meals" });

  expect(await trip.amounts()).toEqual([30_99]);
});

test("a claimed day keeps its amount when HR changes the rate", async ({ company }) => {
  const trip = await aRunningTrip(company);
  await trip.claim({ [YESTERDAY]: "nothing" });

  await anAllowanceRate(company.hr, { id: trip.rateId, home: 50_00 });
  await trip.claim({ [YESTERDAY]: "nothing", [TODAY]: "nothing" });

  expect(await trip.amounts()).toEqual([46_48, 50_00]);
});

test.for([TOMORROW, "2027-02-27"])(
  "%s, which is not a day of the trip so far, is refused",
  async (day, { company }) => {
    const trip = await aRunningTrip(company);

    expect(await refusalOf(trip.claim({ [day]: "nothing" }))).toMatchObject({ code: "NO_ALLOWANCE_THAT_DAY" });
  },
);

test("nothing can be claimed where HR has set no rate", async ({ company }) => {
  const claim = claimAllowances(company.employee, await anApprovedTrip(company), { [TODAY]: "nothing" });

  expect(await refusalOf(claim)).toMatchObject({ code: "NO_ALLOWANCE_THAT_DAY" });
});

test("nothing can be claimed on a trip that is not approved", async ({ company: { hr, employee } }) => {
  await anAllowanceRate(hr);

  const claim = claimAllowances(employee, await aTripRequest(employee), { [TODAY]: "nothing" });

  expect(await refusalOf(claim)).toMatchObject({ code: "TRIP_HAS_MOVED_ON" });
});

test("a day on which two trips meet has one allowance", async ({ company }) => {
  const trip = await aRunningTrip(company, { end: TODAY });
  await claimAllowances(company.employee, await anApprovedTrip(company, { start: TODAY }), { [TODAY]: "nothing" });

  expect(await refusalOf(trip.claim({ [TODAY]: "nothing" }))).toMatchObject({ code: "ALLOWANCE_ON_ANOTHER_TRIP" });
});

test("a submitted day can no longer be changed", async ({ company }) => {
  const trip = await aRunningTrip(company);
  await trip.claim({ [TODAY]: "both" });
  await submitExpense(company.employee, (await trip.expenses())[0]);

  expect(await refusalOf(trip.claim({ [TODAY]: "nothing" }))).toMatchObject({ code: "ALLOWANCE_SUBMITTED" });
});

test("a day whose expense was deleted can be claimed again", async ({ company }) => {
  const trip = await aRunningTrip(company);
  await trip.claim({ [TODAY]: "nothing" });
  const [{ id }] = await trip.expenses();
  await company.employee.send(DELETE_EXPENSE, { write: company.employee.newWrite(), id });

  await trip.claim({ [TODAY]: "nothing" });

  expect(await trip.amounts()).toEqual([46_48]);
});

test("closing a trip early removes the allowances after its last day", async ({ company }) => {
  const trip = await aRunningTrip(company);
  await trip.claim({ [YESTERDAY]: "nothing", [TODAY]: "meals" });

  await company.manager.send(CLOSE_TRIP, { id: trip.id, lastDay: YESTERDAY });

  expect(await trip.amounts()).toEqual([46_48]);
});

test("cancelling a trip removes its allowances", async ({ company }) => {
  const trip = await aRunningTrip(company);
  await trip.claim({ [TODAY]: "nothing" });

  await company.manager.send(CANCEL_TRIP, { id: trip.id });

  expect(await trip.amounts()).toEqual([]);
});

test("two sets of rates cannot start on the same date", async ({ company: { hr } }) => {
  await anAllowanceRate(hr);

  expect(await refusalOf(anAllowanceRate(hr))).toMatchObject({ code: "RATE_EXISTS", field: "validFrom" });
});
