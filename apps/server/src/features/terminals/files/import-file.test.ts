import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { aCorrection, changeAttendanceSettings, dayOf } from "@hr/testing/attendance";
import { CORRECT_DAYS, correctedDay, UNDO_BATCH } from "@hr/testing/month-grid";
import { changePerson, detailsOf } from "@hr/testing/people";
import {
  attlog,
  LEAVE_OUT_PUNCHES,
  MATCH_BADGE,
  previewPunches,
  SAVE_PUNCH_LAYOUT,
  SIDE_BY_SIDE,
  startPunchImport,
  UNDO_PUNCH_IMPORT,
  waitingPunchesOf,
} from "@hr/testing/punch-files";
import { expect } from "vitest";
import { test as base } from "../../../../test/fixtures.ts";

const DAY = "2027-02-22";
const IN = `101 ${DAY} 09:00:00 in`;
const OUT = `101 ${DAY} 17:00:00 out`;
const STRANGER = [`999 ${DAY} 09:00:00 in`, `999 ${DAY} 13:00:00 out`];

/** The employee has badge 101. */
const test = base.extend({
  async importPunches({ server, company: { hr, employee } }, provide) {
    await changePerson(hr, employee, { badgeNumber: "00101" });
    await provide(async (...punches) => {
      const id = await startPunchImport(hr, attlog(...punches));
      await server.runJobs();
      return id;
    });
  },
});

async function minutesOf(person) {
  return (await dayOf(person, DAY)).workedMinutes;
}

async function correctDay(server, { employee, manager }, times) {
  server.setTime("2027-03-01T09:30:00+01:00");
  const replacesIds = (await dayOf(employee, DAY)).punches.map(({ id }) => id);
  await approve(manager, await aCorrection(employee, { date: DAY, times, replacesIds }));
}

test("a preview counts what is new, and stores nothing", async ({ company, importPunches }) => {
  await importPunches(IN);

  const preview = await previewPunches(company.hr, attlog(IN, OUT, ...STRANGER));

  expect(preview).toMatchObject({ layoutId: "zkteco", newCount: 3, knownCount: 1, unknownCodes: ["999"] });
  expect(await minutesOf(company.employee)).toBe(0);
});

test("an overlapping file doubles nothing", async ({ company, importPunches }) => {
  await importPunches(IN);

  await importPunches(OUT, IN);

  expect((await dayOf(company.employee, DAY)).punches).toMatchObject([
    { kind: "in", at: `${DAY}T08:00:00.000Z`, source: "import" },
    { kind: "out", at: `${DAY}T16:00:00.000Z`, source: "import" },
  ]);
});

test("an Out that waits counts once another terminal's file brings its In", async ({ company, importPunches }) => {
  await importPunches(OUT);

  await importPunches(IN);

  expect(await minutesOf(company.employee)).toBe(480);
});

test("the same file does not bring back a punch that was corrected", async ({ server, company, importPunches }) => {
  await importPunches(IN, OUT);
  await correctDay(server, company, ["09:00", "15:00"]);

  await importPunches(IN, OUT, "101 2027-02-23 09:00:00 in");

  expect(await minutesOf(company.employee)).toBe(360);
  expect(await waitingPunchesOf(company.hr)).toEqual([]);
});

test("a badge's old punches do not pass to its next holder", async ({ company, importPunches }) => {
  await importPunches(IN, OUT);
  await changePerson(company.hr, company.employee, { badgeNumber: null });
  await changePerson(company.hr, company.colleague, { badgeNumber: "101" });

  await importPunches(IN, OUT);

  expect(await minutesOf(company.colleague)).toBe(0);
});

test("a day shows its double tap and its wrong key", async ({ company: { employee }, importPunches }) => {
  await importPunches(IN, `101 ${DAY} 09:00:04 in`, `101 ${DAY} 17:00:00 in`);

  const changed = await employee.send(
    `{ changedFilePunches(memberId: "${employee.id}", date: "${DAY}") { time outcome } }`,
  );

  expect(changed).toEqual([
    { time: "09:00", outcome: "doubleTap" },
    { time: "17:00", outcome: "reversed" },
  ]);
});

test("an unknown badge waits in Month close, and holds up nobody", async ({ company, importPunches }) => {
  await importPunches(...STRANGER, IN, OUT);

  const board = await company.hr.send(`{ monthBoard(month: "2027-02", kind: filePunch) { items { name date } } }`);

  expect(board.items).toEqual([{ name: "999", date: DAY }]);
  expect(await minutesOf(company.employee)).toBe(480);
});

test("matching a badge gives the person its punches and its number", async ({
  server,
  company: { hr, colleague },
  importPunches,
}) => {
  await importPunches(...STRANGER);

  await hr.send(MATCH_BADGE, { code: "999", memberId: colleague.id });
  await server.runJobs();

  expect(await minutesOf(colleague)).toBe(240);
  expect(await detailsOf(hr, colleague, "badgeNumber")).toEqual({ badgeNumber: "999" });
});

test("a matched punch waits if its day was entered by hand in the meantime", async ({
  server,
  company,
  importPunches,
}) => {
  await importPunches(...STRANGER);
  await correctDay(server, company, ["09:00", "17:00"]);

  await company.hr.send(MATCH_BADGE, { code: "999", memberId: company.employee.id, keepsBadge: false });
  await server.runJobs();

  expect(await waitingPunchesOf(company.hr)).toMatchObject([{ reason: "dayCorrected", count: 1 }]);
});

test("punches from before the hire date count once that date is corrected", async ({
  server,
  company: { hr, employee },
  importPunches,
}) => {
  await changePerson(hr, employee, { hireDate: "2027-03-01" });
  await importPunches(IN, OUT);
  await changePerson(hr, employee, { hireDate: "2027-02-01" });

  await hr.send("mutation { checkWaitingPunches }");
  await server.runJobs();

  expect(await minutesOf(employee)).toBe(480);
});

test("correcting a day resolves its waiting punch", async ({ server, company, importPunches }) => {
  await importPunches(OUT);

  await correctDay(server, company, ["09:00", "17:00"]);

  expect(await waitingPunchesOf(company.hr)).toEqual([]);
});

test("a punch that was left out stays out", async ({ company, importPunches }) => {
  await importPunches(OUT);
  await company.hr.send(LEAVE_OUT_PUNCHES, { input: (await waitingPunchesOf(company.hr))[0] });

  await importPunches(IN, OUT);

  expect(await minutesOf(company.employee)).toBe(0);
  expect(await waitingPunchesOf(company.hr)).toEqual([]);
});

test("nobody leaves out a punch that they have not seen", async ({ company: { hr }, importPunches }) => {
  await importPunches(STRANGER[0]);
  const [input] = await waitingPunchesOf(hr);

  await importPunches(STRANGER[1]);

  expect(await refusalOf(hr.send(LEAVE_OUT_PUNCHES, { input }))).toMatchObject({ code: "WAITING_PUNCHES_CHANGED" });
});

test("undoing an import takes out only what it added", async ({ server, company, importPunches }) => {
  await importPunches(IN);
  const id = await importPunches(IN, OUT, ...STRANGER);

  await company.hr.send(UNDO_PUNCH_IMPORT, { id });
  await server.runJobs();

  expect((await dayOf(company.employee, DAY)).punches).toMatchObject([{ kind: "in" }]);
  expect(await waitingPunchesOf(company.hr)).toEqual([]);
});

test("undoing an import leaves a corrected day as it is", async ({ server, company, importPunches }) => {
  const id = await importPunches(IN, OUT);
  await correctDay(server, company, ["09:00", "15:00"]);

  await company.hr.send(UNDO_PUNCH_IMPORT, { id });
  await server.runJobs();

  expect(await minutesOf(company.employee)).toBe(360);
});

test("undoing an import takes out what waits on a corrected day", async ({ server, company, importPunches }) => {
  await correctDay(server, company, ["06:00", "14:00"]);
  const id = await importPunches(IN, OUT);

  await company.hr.send(UNDO_PUNCH_IMPORT, { id });
  await server.runJobs();

  expect(await waitingPunchesOf(company.hr)).toEqual([]);
});

test("a file completes a day whose correction HR has undone", async ({ company: { hr, employee }, importPunches }) => {
  await importPunches(IN);
  const id = await hr.send(CORRECT_DAYS, { days: [await correctedDay(employee, DAY, ["09:00", "18:00"])] });
  await hr.send(UNDO_BATCH, { id });

  await importPunches(OUT);

  expect(await minutesOf(employee)).toBe(480);
});

test("a double tap of a correction counts once that is undone", async ({
  company: { hr, employee },
  importPunches,
}) => {
  const id = await hr.send(CORRECT_DAYS, { days: [await correctedDay(employee, DAY, ["09:00", "17:00"])] });
  await importPunches(IN, OUT);

  await hr.send(UNDO_BATCH, { id });

  expect(await minutesOf(employee)).toBe(480);
});

test("a saved layout is found by itself, and reads an earlier system's names", async ({
  server,
  company: { hr, employee },
}) => {
  const file = "Nome;Data;Entrata;Uscita\nEMPLOYEE EMMA;22/02/2027;9:00;12:30";
  await hr.send(SAVE_PUNCH_LAYOUT, { input: SIDE_BY_SIDE });

  await startPunchImport(hr, file, { layoutId: (await previewPunches(hr, file)).layoutId });
  await server.runJobs();

  expect(await minutesOf(employee)).toBe(210);
});

test.for([
  { trackedFrom: "2027-02-22", waiting: 1 },
  { trackedFrom: "2027-02-23", waiting: 0 },
])(
  "with attendance tracked from $trackedFrom, $waiting lone Outs of 22 February wait",
  async ({ trackedFrom, waiting }, { importPunches, company: { hr } }) => {
    await changeAttendanceSettings(hr, { trackedFrom });

    await importPunches(OUT);

    expect(await waitingPunchesOf(hr)).toHaveLength(waiting);
  },
);
