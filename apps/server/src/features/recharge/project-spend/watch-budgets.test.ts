import { noticesOf } from "@hr/testing/notifications";
import { changeProject } from "@hr/testing/projects";
import { aBillingRate, apolloForGlobex } from "@hr/testing/rates";
import { aTimeEntry } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test as base } from "../../../../test/fixtures.ts";
import { watchProjectBudgetsJob } from "./watch-budgets.ts";

const AT_80 = "The project Apollo has reached 80% of its budget";
const AT_100 = "The project Apollo has reached 100% of its budget";

const test = base.extend({
  /** Carlo leads it, with a budget of five hours. */
  async apollo({ server, company }, provide) {
    const { projectId } = await apolloForGlobex(company.hr);
    const change = (changes) => changeProject(company.hr, projectId, changes);
    await change({ leadId: company.colleague.id, budgetMinutes: 300 });
    await provide({
      projectId,
      change,
      log: (minutes) => aTimeEntry(company.employee, { projectId, minutes, billable: true }),
      sweep: () => watchProjectBudgetsJob.run({ runtime: server.runtime, orgId: company.id }, null),
    });
  },
});

async function logAndSweep({ log, sweep }, ...entries) {
  for (const minutes of entries) {
    await log(minutes);
    await sweep();
  }
}

/** The clock stands still, so they are in the order of the alphabet. */
async function toldTo(person) {
  return (await noticesOf(person)).map(({ text }) => text).toSorted();
}

test("the lead is told once at 80% and once at 100%", async ({ company, apollo }) => {
  await logAndSweep(apollo, 225, 15, 30, 30, 60);

  expect(await toldTo(company.colleague)).toEqual([AT_100, AT_80]);
});

test("a project that passes both thresholds at once gives one notice", async ({ company, apollo }) => {
  await logAndSweep(apollo, 360, 15);

  expect(await noticesOf(company.colleague)).toMatchObject([{ text: AT_100, path: `/projects/${apollo.projectId}` }]);
});

test("the lead is told again as an increased budget is spent", async ({ company, apollo }) => {
  await logAndSweep(apollo, 300);

  await apollo.change({ budgetMinutes: 600 });
  await logAndSweep(apollo, 60, 120, 120);

  expect(await toldTo(company.colleague)).toEqual([AT_100, AT_100, AT_80]);
});

test("a new rate can take a budget in money to 80%", async ({ company, apollo }) => {
  await apollo.change({ budgetMinutes: null, budgetAmount: 1000_00 });
  await logAndSweep(apollo, 480);

  await aBillingRate(company.hr, { projectId: apollo.projectId, perHour: 100_00 });
  await apollo.sweep();

  expect(await toldTo(company.colleague)).toEqual([AT_80]);
});

test("a new lead is told where the project stands", async ({ company, apollo }) => {
  await logAndSweep(apollo, 240);

  await apollo.change({ leadId: company.otherManager.id });
  await apollo.sweep();

  expect(await toldTo(company.otherManager)).toEqual([AT_80]);
});

test("two sweeps at once give one notice", async ({ company, apollo }) => {
  await apollo.log(240);

  await Promise.all([apollo.sweep(), apollo.sweep()]);

  expect(await toldTo(company.colleague)).toEqual([AT_80]);
});
