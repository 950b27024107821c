import { refusalOf } from "@hr/testing/api-user";
import { waitingFor } from "@hr/testing/approvals";
import { aPunch, dayOf } from "@hr/testing/attendance";
import { aKiosk, aPin, PUNCH_AT_KIOSK, SYNC_KIOSK } from "@hr/testing/kiosks";
import { changeRole, changeTerms } from "@hr/testing/people";
import { expect } from "vitest";
import { aCompany, START, test as base } from "../../../../test/fixtures.ts";

const test = base.extend("kiosk", ({ server, company }) => aKiosk(server.url, company));

const FRIDAY = "2027-02-26";
const onFriday = (time) => `${FRIDAY}T${time}+01:00`;

function punch(kiosk, person, kind, time, write = person.newWrite()) {
  return kiosk.send(PUNCH_AT_KIOSK, { write, kind, at: onFriday(time), sentAt: START });
}

async function punchesOf(person) {
  return (await dayOf(person, FRIDAY)).punches.map(({ kind, source, state }) => `${kind} ${source} ${state}`);
}

test("a punch that is sent twice is stored once", async ({ company: { employee }, kiosk }) => {
  const write = employee.newWrite();

  await punch(kiosk, employee, "in", "09:00:00", write);
  await punch(kiosk, employee, "in", "09:00:00", write);

  expect(await punchesOf(employee)).toEqual(["in kiosk recorded"]);
});

test("a badge just after a tap on the phone is the same punch", async ({ company: { employee }, kiosk }) => {
  await aPunch(employee, "in", onFriday("09:00:00"), START);

  await punch(kiosk, employee, "in", "09:00:40");

  expect(await punchesOf(employee)).toEqual(["in mobile recorded"]);
});

test("a tap on the phone just after a badge is the same punch", async ({ company: { employee }, kiosk }) => {
  await punch(kiosk, employee, "in", "09:00:00");

  await aPunch(employee, "in", onFriday("09:00:40"), START);

  expect(await punchesOf(employee)).toEqual(["in kiosk recorded"]);
});

test("a kiosk learns of a punch on a phone", async ({ company: { hr, employee }, kiosk }) => {
  await aPin(hr, employee);
  await aPunch(employee, "in", START, START);

  const { people } = await kiosk.send(SYNC_KIOSK);

  expect(people).toMatchObject([{ lastPunch: { kind: "in", at: "2027-03-01T08:00:00.000Z" } }]);
});

test("an Out with no In goes to the manager", async ({ company: { employee, manager }, kiosk }) => {
  await punch(kiosk, employee, "out", "17:00:00");

  expect(await punchesOf(employee)).toEqual(["out kiosk requested"]);
  expect(await waitingFor(manager)).toHaveLength(1);
});

test("a held Out needs no approval once its In arrives", async ({ company: { employee, manager }, kiosk }) => {
  await punch(kiosk, employee, "out", "17:00:00");

  await punch(kiosk, employee, "in", "09:00:00");

  expect(await punchesOf(employee)).toEqual(["in kiosk recorded", "out kiosk recorded"]);
  expect(await waitingFor(manager)).toEqual([]);
});

test("an Out from a wrong clock still needs approval once its In arrives", async ({ company: { employee }, kiosk }) => {
  const anHourFast = { at: onFriday("18:00:00"), sentAt: "2027-03-01T10:00:00+01:00" };
  await kiosk.send(PUNCH_AT_KIOSK, { write: employee.newWrite(), kind: "out", ...anHourFast });

  await punch(kiosk, employee, "in", "09:00:00");

  expect(await punchesOf(employee)).toEqual(["in kiosk recorded", "out kiosk requested"]);
});

test("punches whose times a reset clock has lost are all kept", async ({ company: { employee }, kiosk }) => {
  for (const at of ["2000-01-01T01:00:00Z", "2000-01-02T01:00:00Z"]) {
    await kiosk.send(PUNCH_AT_KIOSK, { write: employee.newWrite(), kind: "in", at, sentAt: START });
  }

  expect((await dayOf(employee, "2027-03-01")).punches).toMatchObject([{ state: "requested" }, { state: "requested" }]);
});

test("the punch of someone of another site waits for approval", async ({ company, kiosk }) => {
  await changeTerms(company.hr, company.employee, { validFrom: "2027-01-01", siteId: company.siteIds.Turin });

  await punch(kiosk, company.employee, "in", "09:00:00");

  expect(await dayOf(company.employee, FRIDAY)).toMatchObject({
    punches: [{ state: "requested" }],
    requests: [{ cause: "otherSite" }],
  });
});

test("an In at another site does not free a held Out", async ({ company, kiosk }) => {
  await punch(kiosk, company.employee, "out", "17:00:00");
  await changeTerms(company.hr, company.employee, { validFrom: "2027-01-01", siteId: company.siteIds.Turin });

  await punch(kiosk, company.employee, "in", "09:00:00");

  expect(await punchesOf(company.employee)).toEqual(["in kiosk requested", "out kiosk requested"]);
});

test("a punch from before someone became a consultant still arrives", async ({ company: { hr, employee }, kiosk }) => {
  await changeRole(hr, employee, "payroll");

  await punch(kiosk, employee, "in", "09:00:00");

  await changeRole(hr, employee, "employee");
  expect(await punchesOf(employee)).toEqual(["in kiosk recorded"]);
});

test("a punch from before a move to another site still arrives", async ({ company, kiosk }) => {
  await changeTerms(company.hr, company.employee, { validFrom: "2027-03-01", siteId: company.siteIds.Turin });

  await punch(kiosk, company.employee, "in", "09:00:00");

  expect(await punchesOf(company.employee)).toEqual(["in kiosk recorded"]);
});

test("a kiosk cannot punch for someone of another organisation", async ({ server, kiosk }) => {
  const { employee } = await aCompany(server);

  expect(await refusalOf(punch(kiosk, employee, "in", "09:00:00"))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a kiosk cannot punch for someone who was never employed", async ({ company: { consultant }, kiosk }) => {
  expect(await refusalOf(punch(kiosk, consultant, "in", "09:00:00"))).toMatchObject({ code: "NOT_ALLOWED" });
});
