import { CONTRACT_PRESETS, rulesOfPreset } from "@hr/rules/schedules/presets";
import { anApprovedLeave } from "@hr/testing/leave";
import { auditOf } from "@hr/testing/organisation";
import {
  aContract,
  aSchedule,
  aShift,
  changeStandardRules,
  contractInput,
  EARLY,
  giveShift,
  NIGHT,
  previewOf,
  scheduleInput,
  shiftInput,
} from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay, employOnly, FIRST_OF_APRIL } from "../../../../test/payroll-month.ts";

const MONDAY = "2027-03-01";
const APRIL = "2027-04-01";

/** Each move as its two codes and its amount. */
async function movesOf(hr, kind: string, input) {
  const { moves } = await hr.send(previewOf(kind), { input: { ...input, validFrom: APRIL } });
  return moves.map(({ from, to, amount }) => [from?.code ?? null, to?.code ?? null, amount]);
}

async function standardContract(hr, rules) {
  const [{ id }] = await hr.send("{ contracts { id } }");
  return contractInput({ id, rules, validFrom: APRIL });
}

test("a contract's preview adds up last month's people and hours", async ({ server, company }) => {
  const { hr, employee, colleague } = company;
  await changeStandardRules(hr, { extraTime: "pay" });
  await aWorkDay(server, employee, MONDAY, ["09:00", "19:00"]);
  await aWorkDay(server, colleague, MONDAY, ["09:00", "21:00"]);

  const input = await standardContract(hr, { ...rulesOfPreset(CONTRACT_PRESETS.metal, []), extraTime: "pay" });

  expect(await hr.send(previewOf("Contract"), { input })).toEqual({
    month: "2027-03",
    people: 2,
    moves: [
      { from: { code: "ST" }, to: { code: "S25" }, amount: 180, people: 2 },
      { from: { code: "ST" }, to: { code: "SN50" }, amount: 60, people: 1 },
    ],
  });
});

test("a preview writes nothing", async ({ server, company: { hr, employee } }) => {
  await aWorkDay(server, employee, MONDAY, ["09:00", "19:00"]);
  const stored = () =>
    Promise.all([hr.send("{ contracts { versions { validFrom } } }"), hr.send("{ payItems { key } }"), auditOf(hr)]);
  const before = await stored();

  await movesOf(hr, "Contract", await standardContract(hr, rulesOfPreset(CONTRACT_PRESETS.metal, [])));

  expect(await stored()).toEqual(before);
});

test("unchanged rules move nothing", async ({ server, company: { hr, employee } }) => {
  await aWorkDay(server, employee, MONDAY, ["09:00", "19:00"]);

  expect(await movesOf(hr, "Contract", await standardContract(hr, {}))).toEqual([]);
});

test("a break in a shift shows the hours and the voucher that it would have cost", async ({ server, company }) => {
  const { hr, employee } = company;
  await employOnly(company, MONDAY);
  const { shiftId } = await giveShift(hr, employee, { name: "Short", times: "08:00-14:00" });
  await aWorkDay(server, employee, MONDAY, ["08:00", "14:00"]);

  const moves = await movesOf(
    hr,
    "Shift",
    shiftInput({ id: shiftId, name: "Short", times: "08:00-11:00 11:30-14:00" }),
  );

  expect(moves).toEqual([
    ["01", null, 30],
    ["BP", null, 1],
  ]);
});

test("leave is counted again under a schedule's new days", async ({ server, company }) => {
  const { hr, employee } = company;
  await employOnly(company, "2027-03-05", "2027-03-08");
  const { shiftId, scheduleId } = await giveShift(hr, employee, EARLY);
  await anApprovedLeave(employee, company.manager, { category: "Unpaid", start: "2027-03-05", end: "2027-03-08" });
  server.setTime(FIRST_OF_APRIL);

  const withSaturdays = scheduleInput({ id: scheduleId, days: [...Array(6).fill(shiftId), "rest"] });

  expect(await movesOf(hr, "Schedule", withSaturdays)).toEqual([[null, "PNR", 480]]);
});

test("punches are assigned again under an assignment's shifts", async ({ server, company }) => {
  const { hr, employee } = company;
  await employOnly(company, MONDAY, "2027-03-02");
  await aWorkDay(server, employee, "2027-03-02", ["01:00", "06:00"]);
  const scheduleId = await aSchedule(hr, { days: [await aShift(hr, NIGHT), ...Array(6).fill("free")] });

  const moves = await movesOf(hr, "Assignment", { scheduleId, groups: [{ memberIds: [employee.id] }] });

  // The five hours now belong to Monday's night, so Monday is no longer unexplained and none of them is extra.
  expect(moves).toEqual([["AI", null, 480]]);
});

test("one person's terms are previewed with their new contract", async ({ server, company }) => {
  const { hr, employee, siteIds } = company;
  const contractId = await aContract(hr, { rules: { extraTime: "bank" } });
  await aWorkDay(server, employee, MONDAY, ["09:00", "19:00"]);

  const moves = await movesOf(hr, "Terms", { memberId: employee.id, siteId: siteIds.Milan, contractId });

  expect(moves).toEqual([["", "BO", 60]]);
});
