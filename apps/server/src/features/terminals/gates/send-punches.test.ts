import { anApiKey, SEND_PUNCHES } from "@hr/testing/api-keys";
import { refusalOf } from "@hr/testing/api-user";
import { dayOf } from "@hr/testing/attendance";
import { aSite, auditOf } from "@hr/testing/organisation";
import { aWorker, changeTerms } from "@hr/testing/people";
import { MATCH_BADGE, UNDO_PUNCH_IMPORT } from "@hr/testing/punch-files";
import { expect } from "vitest";
import { aCompany, test as base } from "../../../../test/fixtures.ts";

const IMPORTS = "{ punchImports { items { id fileName added } } }";

const IN = { badgeNumber: "101", at: "2027-03-01T08:00:00+01:00", kind: "in" };
const OUT = { badgeNumber: "101", at: "2027-03-01T17:00:00+01:00", kind: "out" };
const WHOLE_DAY = ["in 07:00", "out 16:00"];

const test = base.extend({
  async gate({ server, company }, provide) {
    const worker = await aWorker(company, { badgeNumber: "101", payrollNumber: "0077" });
    const key = await anApiKey(server.url, company.hr, { days: 365 });
    server.setTime("2027-03-01T18:00:00+01:00");
    const send = (...punches) => key.send(SEND_PUNCHES, { punches });
    await provide({
      worker,
      send,
      statuses: async (...punches) => (await send(...punches)).map(({ status }) => status),
      /** The punches of a day, with their times in UTC. */
      async day(date = "2027-03-01", person = worker) {
        return (await dayOf(company.hr, date, person)).punches.map(({ kind, at }) => `${kind} ${at.slice(11, 16)}`);
      },
    });
  },
});

test("one call takes punches by badge, by payroll number and by id", async ({ gate, company: { employee } }) => {
  const statuses = await gate.statuses(
    { ...IN, badgeNumber: "000101" },
    { payrollNumber: "77", at: OUT.at, kind: "out" },
    { memberId: employee.id, at: IN.at, kind: "in" },
  );

  expect(statuses).toEqual(["recorded", "recorded", "recorded"]);
  expect([await gate.day(), await gate.day("2027-03-01", employee)]).toEqual([WHOLE_DAY, ["in 07:00"]]);
});

test("a punch that is sent again changes nothing, however its time is written", async ({ gate }) => {
  await gate.send(IN);

  expect(await gate.statuses({ ...IN, at: "2027-03-01T07:00:00.000Z" }, OUT, OUT)).toEqual([
    "repeated",
    "recorded",
    "repeated",
  ]);
  expect(await gate.day()).toEqual(WHOLE_DAY);
});

test("two calls at once with the same punches record them once", async ({ gate }) => {
  const answers = await Promise.all([gate.statuses(IN, OUT), gate.statuses(IN, OUT)]);

  expect(answers.flat().toSorted()).toEqual(["recorded", "recorded", "repeated", "repeated"]);
});

test("each bad punch is told its fault, and the others are recorded", async ({ gate }) => {
  const results = await gate.send(
    IN,
    { ...IN, at: "2027-03-01 08:00" },
    { ...IN, at: null },
    { ...IN, kind: "entry" },
    { at: IN.at },
    { ...IN, payrollNumber: "77" },
    OUT,
  );

  expect(results.slice(1, -1)).toEqual([
    { status: "refused", reason: "INVALID_VALUE", field: "at" },
    { status: "refused", reason: "REQUIRED", field: "at" },
    { status: "refused", reason: "INVALID_VALUE", field: "kind" },
    { status: "refused", reason: "PUNCH_NEEDS_ONE_PERSON", field: null },
    { status: "refused", reason: "PUNCH_NEEDS_ONE_PERSON", field: null },
  ]);
  expect(await gate.day()).toEqual(WHOLE_DAY);
});

test("the id of another company's employee is unknown", async ({ server, gate }) => {
  const { employee } = await aCompany(server);

  expect(await gate.send({ memberId: employee.id, at: IN.at })).toMatchObject([{ reason: "UNKNOWN_MEMBER_ID" }]);
});

test("punches may arrive in any order", async ({ gate }) => {
  await gate.send(OUT);
  await gate.send(IN);

  expect(await gate.day()).toEqual(WHOLE_DAY);
});

test("a gate that sends each punch as it happens, with no direction, makes a whole day", async ({ server, gate }) => {
  for (const time of ["08:00", "12:00", "13:00", "17:00"]) {
    const at = `2027-03-02T${time}:00+01:00`;
    server.setTime(at);
    await gate.send({ badgeNumber: "101", at });
  }

  expect(await gate.day("2027-03-02")).toEqual(["in 07:00", "out 11:00", "in 12:00", "out 16:00"]);
});

test("a punch in the hour that the clocks show twice keeps its instant", async ({ server, gate }) => {
  server.setTime("2027-10-31T12:00:00Z");

  await gate.send({ ...IN, at: "2027-10-30T22:00:00+02:00" }, { ...OUT, at: "2027-10-31T02:30:00+01:00" });

  expect(await gate.day("2027-10-30")).toEqual(["in 20:00", "out 01:30"]);
});

test("a punch from the future waits for HR", async ({ gate }) => {
  const results = await gate.send({ ...IN, at: "2027-03-02T08:00:00+01:00" });

  expect(results).toMatchObject([{ status: "waiting", reason: "future" }]);
});

test("an unknown badge waits, and keeps its instant for a person in another zone", async ({
  server,
  company,
  gate,
}) => {
  const { hr, employee } = company;
  const siteId = await aSite(hr, { name: "London", city: "London", country: "GB", timeZone: "Europe/London" });
  await changeTerms(hr, employee, { siteId });

  expect(await gate.send({ ...IN, badgeNumber: "555" })).toMatchObject([{ status: "waiting", reason: "unknownCode" }]);
  await hr.send(MATCH_BADGE, { code: "555", memberId: employee.id });
  await server.runJobs();

  expect(await gate.day("2027-03-01", employee)).toEqual(["in 07:00"]);
});

test("a day's calls are one import and one audit entry", async ({ company: { hr }, gate }) => {
  await gate.send(IN);
  await gate.send(OUT);

  expect((await hr.send(IMPORTS)).items).toMatchObject([{ fileName: "Gate (API)", added: 2 }]);
  expect(await auditOf(hr, "day's punches")).toHaveLength(1);
});

test("HR can undo what a key sent, and the key can send it again", async ({ server, company: { hr }, gate }) => {
  await gate.send(IN, OUT);

  await hr.send(UNDO_PUNCH_IMPORT, (await hr.send(IMPORTS)).items[0]);
  await server.runJobs();

  expect(await gate.day()).toEqual([]);
  expect(await gate.statuses(IN)).toEqual(["recorded"]);
});

test("a gate's calls make no form of HR's stale", async ({ company: { hr, employee }, gate }) => {
  const revision = await hr.send("{ revision }");

  await gate.send(IN, { memberId: employee.id, at: IN.at });

  expect(await hr.send("{ revision }")).toBe(revision);
});

test("more than 500 punches are refused together", async ({ gate }) => {
  const refusal = await refusalOf(gate.send(...Array.from({ length: 501 }, () => IN)));

  expect(refusal).toEqual({ code: "TOO_MANY_ITEMS", field: "punches", values: { limit: 500 } });
});
