import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { aCorrection, aPunch, dayOf, PUNCH, somePunches } from "@hr/testing/attendance";
import { expect } from "vitest";
import { START, test } from "../../../test/fixtures.ts";

const onFriday = (time) => `2027-02-26T${time}:00+01:00`;
const AN_HOUR_SLOW = "2027-03-01T08:00:00+01:00";

async function approveDay({ employee, manager }, date) {
  const { requests } = await dayOf(employee, date);
  await approve(manager, requests[0].id);
}

test("of two devices that clock in at the same moment, one is refused", async ({ company: { employee } }) => {
  const results = await Promise.allSettled([
    aPunch(employee, "in", START, START),
    aPunch(employee, "in", START, START),
  ]);

  expect(results.map(({ reason }) => reason?.code ?? "recorded").toSorted()).toEqual(["IN_AFTER_IN", "recorded"]);
});

test("a punch that synced late is recorded, and marked for the manager", async ({ company: { employee, manager } }) => {
  await somePunches(employee, ["2027-03-01T07:00:00+01:00", START], START);

  expect((await dayOf(manager, "2027-03-01", employee)).punches).toMatchObject([
    { state: "recorded", syncedLate: true },
    { state: "recorded", syncedLate: false },
  ]);
});

test("a punch from a wrong clock becomes a request, with the true time and the device's", async ({
  company: { employee },
}) => {
  await aPunch(employee, "in", AN_HOUR_SLOW, AN_HOUR_SLOW);

  expect(await dayOf(employee, "2027-03-01")).toMatchObject({
    requests: [{ cause: "wrongClock", status: "submitted" }],
    punches: [{ state: "requested", at: "2027-03-01T08:00:00.000Z", deviceAt: "2027-03-01T07:00:00.000Z" }],
  });
});

test("the person is told once that a punch became a request, though it was sent twice", async ({
  server,
  company: { employee },
}) => {
  const punch = { write: employee.newWrite(), kind: "in", at: AN_HOUR_SLOW, sentAt: AN_HOUR_SLOW };

  await employee.send(PUNCH, punch);
  await employee.send(PUNCH, punch);
  await server.runJobs();

  const told = server.mailer.sent.filter(({ text }) => text.includes("Your device's clock is wrong"));
  expect(told.map(({ to }) => to)).toEqual([employee.email]);
});

test("an Out after 16 hours counts once it is approved", async ({ company }) => {
  await somePunches(company.employee, [onFriday("09:00"), "2027-02-27T02:00:00+01:00"], START);
  expect((await dayOf(company.employee, "2027-02-26")).workedMinutes).toBe(0);

  await approveDay(company, "2027-02-26");

  expect((await dayOf(company.employee, "2027-02-26")).workedMinutes).toBe(1020);
});

test("a late In is offered in place of the In that was punched meanwhile", async ({ company }) => {
  await somePunches(company.employee, [onFriday("09:30"), onFriday("17:00")], START);
  await aPunch(company.employee, "in", onFriday("09:00"), START);

  await approveDay(company, "2027-02-26");

  expect(await dayOf(company.employee, "2027-02-26")).toMatchObject({ completeness: "complete", workedMinutes: 480 });
});

test("a break that syncs after the day's Out becomes one request, and displaces nothing", async ({ company }) => {
  await somePunches(company.employee, [onFriday("09:00"), onFriday("18:00")], START);
  await aPunch(company.employee, "out", onFriday("13:00"), START);
  await aPunch(company.employee, "in", onFriday("14:00"), START);

  await approveDay(company, "2027-02-26");

  expect(await dayOf(company.employee, "2027-02-26")).toMatchObject({
    workedMinutes: 480,
    requests: [{ status: "approved" }],
  });
});

test("a held Out without an In cannot be approved", async ({ company }) => {
  await aPunch(company.employee, "out", onFriday("17:00"), START);

  expect((await refusalOf(approveDay(company, "2027-02-26"))).code).toBe("REQUESTED_DAY_IS_BROKEN");
});

test("a held Out is approved together with the In that its owner adds", async ({ company }) => {
  await aPunch(company.employee, "out", onFriday("17:00"), START);
  await aCorrection(company.employee, { times: ["09:00"] });

  await approveDay(company, "2027-02-26");

  expect((await dayOf(company.employee, "2027-02-26")).punches).toMatchObject([
    { kind: "in", source: "correction", state: "recorded" },
    { kind: "out", source: "mobile", state: "recorded" },
  ]);
});
