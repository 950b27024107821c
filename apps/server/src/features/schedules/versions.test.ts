import { band } from "@hr/rules/schedules/contract";
import { refusalOf } from "@hr/testing/api-user";
import { dayOf } from "@hr/testing/attendance";
import { auditOf } from "@hr/testing/organisation";
import {
  aContract,
  aSchedule,
  aShift,
  EARLY,
  giveShift,
  NIGHT,
  removeVersionOf,
  SAVE_SHIFT,
  shiftInput,
} from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const FIRST = "1900-01-01";
const APRIL = "2027-04-01";

/** The first shift's versions: from when, and at which hour it starts. */
async function startsOf(hr) {
  const [{ versions }] = await hr.send("{ shifts { versions { validFrom hours { intervals { start } } } } }");
  return versions.map(({ validFrom, hours }) => [validFrom, hours.intervals[0].start / 60]);
}

async function aShiftThatMovesInApril(hr) {
  const id = await aShift(hr, EARLY);
  return aShift(hr, { id, name: "Early", times: "07:00-15:00", validFrom: APRIL });
}

test("a change from a date leaves earlier days as they were", async ({ company: { hr, employee } }) => {
  const { shiftId } = await giveShift(hr, employee, EARLY);

  await aShift(hr, { id: shiftId, name: "Early", times: "06:00-12:00", validFrom: "2027-03-02" });

  const days = [await dayOf(employee, "2027-03-01"), await dayOf(employee, "2027-03-02")];
  expect(days.map(({ dueMinutes }) => dueMinutes)).toEqual([480, 360]);
});

test("a change on a version's own date corrects it", async ({ company: { hr } }) => {
  const id = await aShiftThatMovesInApril(hr);

  await aShift(hr, { id, name: "Early", times: "08:00-16:00", validFrom: APRIL });

  expect(await startsOf(hr)).toEqual([
    [FIRST, 6],
    [APRIL, 8],
  ]);
});

test.for([
  ["with the same hours", {}],
  ["without hours", { hours: null }],
])("a rename %s adds no version", async ([, hours], { company: { hr } }) => {
  const id = await aShift(hr, EARLY);

  await hr.send(SAVE_SHIFT, {
    input: { ...shiftInput({ ...EARLY, id, name: "Morning", validFrom: APRIL }), ...hours },
  });

  expect(await hr.send("{ shifts { name versions { validFrom } } }")).toEqual([
    { name: "Morning", versions: [{ validFrom: FIRST }] },
  ]);
});

test("removing a version brings back the one before", async ({ company: { hr } }) => {
  const id = await aShiftThatMovesInApril(hr);

  await hr.send(removeVersionOf("Shift"), { id, validFrom: APRIL });

  expect(await startsOf(hr)).toEqual([[FIRST, 6]]);
});

test("the first version cannot be removed", async ({ company: { hr } }) => {
  const id = await aContract(hr);

  const refusal = await refusalOf(hr.send(removeVersionOf("Contract"), { id, validFrom: FIRST }));

  expect(refusal).toMatchObject({ code: "FIRST_VERSION_STAYS" });
});

test("a change that is carried forward is not undone by a planned version", async ({ company: { hr } }) => {
  const id = await aContract(hr);
  await aContract(hr, { id, validFrom: "2027-06-01", rules: { countedBy: "week" } });

  await aContract(hr, { id, validFrom: APRIL, carryForward: true, rules: { graceMinutes: 10 } });

  const [{ versions }] = await hr.send("{ contracts { versions { rules { graceMinutes countedBy } } } }");
  expect(versions.at(-1).rules).toEqual({ graceMinutes: 10, countedBy: "week" });
});

test("the audit shows a shift's times before and after", async ({ company: { hr } }) => {
  await aShiftThatMovesInApril(hr);

  expect((await auditOf(hr))[0]).toMatchObject({
    summary: "Changed the shift Early",
    changes: [
      { label: "New version", before: null, after: "1 Apr 2027" },
      { label: "Times", before: "06:00–14:00", after: "07:00–15:00" },
    ],
  });
});

test("the audit shows the days that a removed version of a schedule gives back", async ({ company: { hr } }) => {
  const [early, night] = [await aShift(hr, EARLY), await aShift(hr, NIGHT)];
  const id = await aSchedule(hr, { days: [early, "rest"] });
  await aSchedule(hr, { id, days: [night, "free"], validFrom: APRIL });

  await hr.send(removeVersionOf("Schedule"), { id, validFrom: APRIL });

  expect((await auditOf(hr))[0].changes).toEqual([
    { label: "Version removed", before: null, after: "1 Apr 2027" },
    { label: "Days", before: "Night, Free day", after: "Early, Weekly rest" },
  ]);
});

test("the audit shows a contract's bands in words", async ({ company: { hr } }) => {
  const id = await aContract(hr, { rules: { bands: [] } });
  const tests = { days: ["sunday", "holiday"], clock: { start: 1320, end: 1800 }, afterMinutes: 120 };

  await aContract(hr, { id, rules: { bands: [band("overtime", "restDayOvertime", tests)], dailyRestMinutes: null } });

  expect((await auditOf(hr))[0].changes).toEqual([
    { label: "Version corrected", before: null, after: "The first" },
    {
      label: "Pay bands",
      before: null,
      after: "Overtime on Sundays or on public holidays, 22:00–06:00, after 2 h in the day: Rest-day overtime",
    },
    { label: "Shortest daily rest", before: "11 h", after: "No limit" },
  ]);
});

test("an archived shift cannot be put into a schedule", async ({ company: { hr } }) => {
  const id = await aShift(hr, { ...EARLY, active: false });

  expect(await refusalOf(aSchedule(hr, { days: [id] }))).toMatchObject({ code: "SHIFT_ARCHIVED" });
});

test("the contract that new people get cannot be archived", async ({ company: { hr } }) => {
  const id = await aContract(hr, { isDefault: true });

  const refusal = await refusalOf(aContract(hr, { id, isDefault: true, active: false }));

  expect(refusal).toMatchObject({ code: "DEFAULT_CONTRACT_STAYS" });
});

test("an allowance must name a category of the organisation", async ({ company: { hr } }) => {
  const refusal = await refusalOf(aContract(hr, { rules: { allowances: [{ categoryId: hr.id, allowance: 20 }] } }));

  expect(refusal).toMatchObject({ code: "INVALID_VALUE", field: "rules.allowances" });
});
