import { sumOf } from "@hr/rules/sum";
import { DECIDE_EXTRA_TIME, teamWeekOf } from "@hr/testing/extra-time";
import { closeMonth } from "@hr/testing/payroll";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { MARCH, monthFile, readCsv } from "../../../test/payroll-month.ts";
import { aPlantMonth } from "../../../test/plant-month.ts";

async function payAllThatWaits(manager) {
  for (const { weekStart } of await manager.send("{ extraTimeInbox { weekStart } }")) {
    const decisions = (await teamWeekOf(manager, weekStart)).map(({ memberId, date, extraTime }) => ({
      memberId,
      date,
      paidMinutes: extraTime.undecidedMinutes,
    }));
    await manager.send(DECIDE_EXTRA_TIME, { decisions });
  }
}

test("140 people who badge a few minutes off and never punch lunch get exactly the overtime that they worked", async ({
  server,
  company,
}) => {
  const worked = await aPlantMonth(server, company, { workers: 90, officeStaff: 50 });
  server.setTime("2027-04-02T09:00:00+02:00");
  await payAllThatWaits(company.manager);
  await closeMonth(company.hr, MARCH);

  const { days } = readCsv(await monthFile(server, company.consultant));

  const rowsOf = (...codes) =>
    days.filter((row) => /^(Worker|Clerk)/.test(row.Name) && codes.includes(row["Pay code"]));
  const exported = rowsOf("ST", "SF").map((row) => `${row.Name} ${row.Date} ${row.Minutes}`);
  const putIn = worked.filter((day) => day.overtime > 0).map((day) => `${day.name} ${day.date} ${day.overtime}`);
  expect(putIn.length).toBeGreaterThan(200);
  expect(exported.toSorted()).toEqual(putIn.toSorted());
  expect(sumOf(rowsOf("01"), (row) => Number(row.Minutes))).toBe(140 * 22 * 480);
  expect(rowsOf("", "OM", "AI")).toEqual([]);
});
