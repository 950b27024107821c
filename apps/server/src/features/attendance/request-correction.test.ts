import { refusalOf } from "@hr/testing/api-user";
import { approve, reject } from "@hr/testing/approvals";
import { aCorrection, aPunch, dayOf, somePunches } from "@hr/testing/attendance";
import { expect } from "vitest";
import { START, test } from "../../../test/fixtures.ts";

const REQUEST = "query ($id: Id!) { attendanceRequest(id: $id) { status raisedByName before { at } after { at } } }";

/** Friday was punched from 09:00 to 16:00. */
async function askToMoveOut(employee, time) {
  const replacesIds = await somePunches(employee, ["2027-02-26T09:00:00+01:00", "2027-02-26T16:00:00+01:00"], START);
  return aCorrection(employee, { times: ["09:00", time], replacesIds });
}

async function askAgain(employee, times) {
  const { punches } = await dayOf(employee, "2027-02-26");
  return aCorrection(employee, { times, replacesIds: punches.map(({ id }) => id) });
}

test("a waiting request changes no figure", async ({ company: { employee } }) => {
  await askToMoveOut(employee, "17:00");

  expect((await dayOf(employee, "2027-02-26")).workedMinutes).toBe(420);
});

test("an approved request keeps the original punch, as corrected", async ({ company: { employee, manager } }) => {
  await approve(manager, await askToMoveOut(employee, "17:00"));

  expect(await dayOf(employee, "2027-02-26")).toMatchObject({
    workedMinutes: 480,
    punches: [
      { kind: "in", source: "mobile", state: "recorded" },
      { kind: "out", source: "mobile", state: "corrected" },
      { kind: "out", source: "correction", state: "recorded" },
    ],
  });
});

test("a rejected request leaves nothing behind for the next one", async ({ company: { employee, manager } }) => {
  await reject(manager, await askToMoveOut(employee, "17:00"));

  await approve(manager, await aCorrection(employee, { times: ["20:00", "20:30"] }));

  expect((await dayOf(employee, "2027-02-26")).workedMinutes).toBe(450);
});

test("a second request for a day takes the place of the first in the inbox", async ({
  company: { employee, manager },
}) => {
  const first = await askToMoveOut(employee, "17:00");

  const second = await askAgain(employee, ["09:00", "18:00"]);

  expect((await manager.send(REQUEST, { id: first })).status).toBe("replaced");
  expect(await manager.send("{ inbox { items { subjectId } } }")).toEqual({ items: [{ subjectId: second }] });
});

test("a decided request still shows the day as it was decided", async ({ company: { employee, manager } }) => {
  const id = await askToMoveOut(employee, "17:00");
  await approve(manager, id);

  await approve(manager, await askAgain(employee, ["10:00", "18:00"]));

  expect(await manager.send(REQUEST, { id })).toMatchObject({
    before: [{ at: "2027-02-26T08:00:00.000Z" }, { at: "2027-02-26T15:00:00.000Z" }],
    after: [{ at: "2027-02-26T08:00:00.000Z" }, { at: "2027-02-26T16:00:00.000Z" }],
  });
});

test("an Out made while the request for its In waits joins the approved day", async ({
  company: { employee, manager },
}) => {
  const id = await aCorrection(employee, { date: "2027-03-01", times: ["06:00"] });
  await aPunch(employee, "out", START, START);

  await approve(manager, id);

  expect(await dayOf(employee, "2027-03-01")).toMatchObject({ completeness: "complete", workedMinutes: 180 });
});

test("a correction that HR raises names HR, and the person is told", async ({ server, company: { hr, employee } }) => {
  const id = await aCorrection(hr, { memberId: employee.id });
  await server.runJobs();

  const told = server.mailer.sent.filter(({ text }) => text.includes("Hanna Human asked for a correction"));
  expect(told.map(({ to }) => to)).toEqual([employee.email]);
  expect((await employee.send(REQUEST, { id })).raisedByName).toBe("Hanna Human");
});

test("naming a colleague's punches does not void them", async ({ company: { employee, colleague, manager } }) => {
  const replacesIds = await somePunches(colleague, ["2027-02-26T09:00:00+01:00", "2027-02-26T16:00:00+01:00"], START);

  await approve(manager, await aCorrection(employee, { replacesIds }));

  expect((await dayOf(colleague, "2027-02-26")).workedMinutes).toBe(420);
});

test("a day before the hire date cannot be corrected", async ({ company: { employee } }) => {
  expect((await refusalOf(aCorrection(employee, { date: "2019-12-31" }))).code).toBe("DAY_OUTSIDE_EMPLOYMENT");
});

test("a time that is no time is refused beside its field", async ({ company: { employee } }) => {
  const refusal = await refusalOf(aCorrection(employee, { times: ["09:00", "25:00"] }));

  expect(refusal).toMatchObject({ code: "INVALID_VALUE", field: "punches[1].time" });
});
