import { refusalOf } from "@hr/testing/api-user";
import { approve, reject, waitingFor } from "@hr/testing/approvals";
import { aCorrection, changeAttendanceSettings, dayOf, PUNCH } from "@hr/testing/attendance";
import { anApprovedLeave } from "@hr/testing/leave";
import { changeOrganisation } from "@hr/testing/organisation";
import { changePerson, changeTerms } from "@hr/testing/people";
import { EARLY, giveShift, NIGHT } from "@hr/testing/schedules";
import { describe, expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const TUESDAY = "2027-03-02";
const WEDNESDAY = "2027-03-03";

/** Moves the clock to that time, and taps. */
function tap(server, user, kind, date, time, more = {}) {
  const at = `${date}T${time}:00+01:00`;
  server.setTime(at);
  return user.send(PUNCH, { write: user.newWrite(), kind, at, sentAt: at, ...more });
}

async function hoursOn(user, ...dates) {
  const days = await Promise.all(dates.map((date) => dayOf(user, date)));
  return days.map(({ countedMinutes }) => countedMinutes / 60);
}

describe("after an In on Tuesday at 17:00 with no Out", () => {
  test.beforeEach(({ server, company }) => tap(server, company.employee, "in", TUESDAY, "17:00"));

  test.for([
    ["approved", approve, [4, 8]],
    ["rejected", reject, [0, 8]],
  ])("Wednesday's In stands when the forgotten Out is %s", async ([, decide, hours], { server, company }) => {
    const { employee, manager } = company;
    await tap(server, employee, "in", WEDNESDAY, "08:30", { forgottenOutAt: `${TUESDAY}T21:00:00+01:00` });
    await tap(server, employee, "out", WEDNESDAY, "16:30");

    await decide(manager, (await waitingFor(manager))[0]);

    expect(await hoursOn(employee, TUESDAY, WEDNESDAY)).toEqual(hours);
  });

  test("a forgotten Out before its In is refused", async ({ server, company: { employee } }) => {
    const tapped = tap(server, employee, "in", WEDNESDAY, "08:30", { forgottenOutAt: `${TUESDAY}T16:00:00+01:00` });

    expect(await refusalOf(tapped)).toMatchObject({ code: "FORGOTTEN_OUT_MISPLACED", values: { time: "17:00" } });
  });

  test("a queued In is kept when its forgotten Out no longer fits", async ({ server, company: { employee } }) => {
    await tap(server, employee, "in", WEDNESDAY, "09:05");

    const queued = { at: `${WEDNESDAY}T09:10:00+01:00`, forgottenOutAt: `${TUESDAY}T21:00:00+01:00` };
    await tap(server, employee, "in", WEDNESDAY, "12:00", queued);

    expect((await dayOf(employee, WEDNESDAY)).requests).toMatchObject([{ cause: "outOfTurn" }]);
  });

  test("the manager does not see them as in on Wednesday morning", async ({ server, company: { manager } }) => {
    server.setTime(`${WEDNESDAY}T08:30:00+01:00`);

    expect(await manager.send("{ teamPresence(presence: in) { items { name } } }")).toEqual({ items: [] });
  });

  test("correcting an Out that was made on Wednesday gives Wednesday its punches back", async ({ server, company }) => {
    const { employee, manager } = company;
    await tap(server, employee, "out", WEDNESDAY, "08:30");
    await tap(server, employee, "in", WEDNESDAY, "08:30");
    await tap(server, employee, "out", WEDNESDAY, "16:30");
    const replacesIds = (await dayOf(employee, TUESDAY)).punches.map(({ id }) => id);

    const times = ["17:00", "21:00", "08:30", "16:30"];
    await approve(manager, await aCorrection(employee, { date: TUESDAY, times, replacesIds }));

    expect(await hoursOn(employee, TUESDAY, WEDNESDAY)).toEqual([4, 8]);
  });

  test.for([
    ["approved", approve],
    ["rejected", reject],
  ])("the In after a late Out is a new day when that Out is %s", async ([, decide], { server, company }) => {
    const { employee, manager } = company;
    await tap(server, employee, "out", WEDNESDAY, "09:00");
    await tap(server, employee, "in", WEDNESDAY, "09:01");
    await tap(server, employee, "out", WEDNESDAY, "17:01");

    await decide(manager, (await waitingFor(manager))[0]);

    expect(await hoursOn(employee, WEDNESDAY)).toEqual([8]);
  });
});

test("punches follow a change of the plan, and follow it back", async ({ server, company: { hr, employee } }) => {
  await tap(server, employee, "in", WEDNESDAY, "01:00");
  await tap(server, employee, "out", WEDNESDAY, "06:00");

  await giveShift(hr, employee, NIGHT);
  const onNights = await hoursOn(employee, TUESDAY, WEDNESDAY);
  await changeTerms(hr, employee, { scheduleId: null });

  expect([onNights, await hoursOn(employee, TUESDAY, WEDNESDAY)]).toEqual([
    [5, 0],
    [0, 5],
  ]);
});

test("leave across midnight comes off the night shift", async ({ company: { hr, employee, manager } }) => {
  await giveShift(hr, employee, NIGHT);

  await anApprovedLeave(employee, manager, { category: "ROL", start: TUESDAY, startTime: "23:00", endTime: "01:00" });

  expect(await dayOf(employee, TUESDAY)).toMatchObject({ dueMinutes: 360, leave: [{ minutes: 120 }] });
});

test("HR can take away punches that a later hire date has left outside employment", async ({ server, company }) => {
  const { hr, employee, manager } = company;
  await tap(server, employee, "in", TUESDAY, "09:00");
  await tap(server, employee, "out", TUESDAY, "17:00");
  await changePerson(hr, employee, { hireDate: WEDNESDAY });
  const replacesIds = (await dayOf(employee, TUESDAY)).punches.map(({ id }) => id);

  await approve(manager, await aCorrection(hr, { memberId: employee.id, date: TUESDAY, times: [], replacesIds }));

  expect(await dayOf(employee, TUESDAY)).toMatchObject({ workedMinutes: 0, voucher: false });
});

test("a day that began with one clock-in keeps its credit when the setting changes", async ({ server, company }) => {
  const { hr, employee } = company;
  await changeOrganisation(hr, { clocksPerDay: 1 });
  await tap(server, employee, "in", TUESDAY, "09:00");

  await changeOrganisation(hr, { clocksPerDay: 2 });

  expect(await hoursOn(employee, TUESDAY)).toEqual([8]);
});

test("a month expects nothing before the day from which HR tracks attendance", async ({
  company: { hr, employee },
}) => {
  await changeAttendanceSettings(hr, { trackedFrom: "2027-03-30" });

  const { totals } = await employee.send(`{ attendanceMonth(month: "2027-03") { totals { dueMinutes } } }`);

  expect(totals.dueMinutes).toBe(960);
});

test("a day explains its counted time by the site's clock", async ({ server, company: { hr, employee } }) => {
  await giveShift(hr, employee, EARLY);
  await tap(server, employee, "in", TUESDAY, "05:48");
  await tap(server, employee, "out", TUESDAY, "14:00");

  const { day } = await employee.send(
    `{ attendanceDay(date: "${TUESDAY}") { day { explanation { kind minutes from to } } } }`,
  );

  expect(day.explanation).toEqual([{ kind: "edgeIn", minutes: -12, from: "05:48", to: "06:00" }]);
});
