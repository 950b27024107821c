import { dayOf, somePunches } from "@hr/testing/attendance";
import { importFile } from "@hr/testing/imports";
import { aSite } from "@hr/testing/organisation";
import { aSchedule, aShift, contractInput, NIGHT, SAVE_CONTRACT } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const TERMS = "query ($id: Id!) { terms(memberId: $id) { validFrom scheduleName cycleStart contractName } }";

function importRow(hr, { name, email }, cells) {
  const row = { Name: name, "E-mail": email, ...cells };
  return importFile(hr, "importPeople", `${Object.keys(row).join(";")}\n${Object.values(row).join(";")}`);
}

const latestTerms = async (hr, { id }) => (await hr.send(TERMS, { id })).at(-1);

test.beforeEach(async ({ company: { hr } }) => {
  const night = await aShift(hr, NIGHT);
  await aSchedule(hr, { name: "Rotation", days: [night, night, night, "free", "rest"] });
  await hr.send(SAVE_CONTRACT, { input: contractInput({ name: "Plant" }) });
});

test("a newcomer is on their day of the cycle when they are hired", async ({ company: { hr } }) => {
  const cells = { Orario: "ROTATION", "Giorno del ciclo": 3, Contratto: "plant", Assunzione: "2027-04-05" };

  await importRow(hr, { name: "Anna", email: "a@x.it" }, cells);

  const [anna] = (await hr.send("{ people(statuses: notInvited) { items { id } } }")).items;
  expect(await hr.send(TERMS, anna)).toEqual([
    { validFrom: "1900-01-01", scheduleName: "Rotation", cycleStart: "2027-04-03", contractName: "Plant" },
  ]);
});

test("someone who is already here starts the schedule and the contract today", async ({
  company: { hr, employee },
}) => {
  await importRow(hr, employee, { Schedule: "Rotation", "Day of the cycle": 2, Contract: "Plant" });

  expect(await latestTerms(hr, employee)).toEqual({
    validFrom: "2027-03-01",
    scheduleName: "Rotation",
    cycleStart: "2027-02-28",
    contractName: "Plant",
  });
});

test.for([{}, { "Changes from": "2027-04-05" }])(
  "the same list changes nothing on another day: %j",
  async (date, { server, company: { hr, employee } }) => {
    const cells = { Schedule: "Rotation", "Day of the cycle": 2, ...date };
    await importRow(hr, employee, cells);
    server.setTime("2027-03-03T09:00:00+01:00");

    expect(await importRow(hr, employee, cells)).toMatchObject({ changed: 0, unchanged: 1 });
  },
);

test("with a date, a list moves someone within their cycle", async ({ company: { hr, employee } }) => {
  await importRow(hr, employee, { Schedule: "Rotation", "Day of the cycle": 1 });

  await importRow(hr, employee, { "Day of the cycle": 4, "Changes from": "2027-04-05" });

  expect(await latestTerms(hr, employee)).toMatchObject({ validFrom: "2027-04-05", cycleStart: "2027-04-02" });
});

test("punches follow an imported schedule", async ({ server, company: { hr, employee } }) => {
  const now = "2027-03-03T06:00:00+01:00";
  server.setTime(now);
  await somePunches(employee, ["2027-03-03T01:00:00+01:00", now], now);

  await importRow(hr, employee, { Schedule: "Rotation", "Day of the cycle": 1, "Changes from": "2027-03-02" });

  expect((await dayOf(employee, "2027-03-02")).punches).toHaveLength(2);
});

test.for([
  ["UNKNOWN_SCHEDULE", { Schedule: "Nights" }],
  ["UNKNOWN_CONTRACT", { Contract: "Terziario" }],
  ["CYCLE_DAY_NEEDED", { Schedule: "Rotation" }],
  ["CYCLE_DAY_NEEDED", { Schedule: "Rotation", "Day of the cycle": 6 }],
])("%s refuses the row %j", async ([code, cells], { company: { hr, employee } }) => {
  expect((await importRow(hr, employee, cells)).problems).toMatchObject([{ code }]);
});

test("nobody is moved to an archived site", async ({ company: { hr, employee } }) => {
  await aSite(hr, { name: "Rome", active: false });

  const { problems } = await importRow(hr, employee, { Site: "Rome" });

  expect(problems).toMatchObject([{ column: "site", code: "NAME_ARCHIVED" }]);
});
