import { refusalOf } from "@hr/testing/api-user";
import { aDelegation, SET_FALLBACK } from "@hr/testing/approvals";
import { DECIDE_EXTRA_TIME, decideExtraTime, extraTimeOn } from "@hr/testing/extra-time";
import { noticesOf } from "@hr/testing/notifications";
import { auditOf } from "@hr/testing/organisation";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay } from "../../../../test/payroll-month.ts";

const DAY = "2027-03-02";
const TWO_HOURS_MORE = ["09:00", "20:00"];
const APRIL = { start: "2027-04-01", end: "2027-04-30" };

test("a part is decided, and the rest still waits", async ({ server, company: { employee, manager } }) => {
  await aWorkDay(server, employee, DAY, TWO_HOURS_MORE);

  await decideExtraTime(manager, employee, DAY, { paidMinutes: 60, bankedMinutes: 30, refusedMinutes: 10 });

  expect(await extraTimeOn(employee, DAY)).toMatchObject({
    extraTime: { paidMinutes: 60, bankedMinutes: 30, refusedMinutes: 10, undecidedMinutes: 20 },
    decision: { decidedByName: "Mara Manager" },
  });
});

test("a decision that is taken back waits again", async ({ server, company: { employee, manager } }) => {
  await aWorkDay(server, employee, DAY, TWO_HOURS_MORE);
  await decideExtraTime(manager, employee, DAY, { paidMinutes: 120 });

  await decideExtraTime(manager, employee, DAY);

  expect(await extraTimeOn(employee, DAY)).toMatchObject({ extraTime: { undecidedMinutes: 120 }, decision: null });
});

test("minutes that are clocked after the form was shown wait", async ({ server, company: { employee, manager } }) => {
  await aWorkDay(server, employee, DAY, [...TWO_HOURS_MORE, "21:00", "21:45"]);

  await decideExtraTime(manager, employee, DAY, { paidMinutes: 120 });

  expect((await extraTimeOn(employee, DAY)).extraTime).toMatchObject({ paidMinutes: 120, undecidedMinutes: 45 });
});

test("one day with too many minutes refuses the whole week", async ({ server, company }) => {
  const { employee, colleague, manager } = company;
  await aWorkDay(server, employee, DAY, TWO_HOURS_MORE);
  await aWorkDay(server, colleague, DAY, ["09:00", "19:00"]);
  const decisions = [employee, colleague].map(({ id }) => ({ memberId: id, date: DAY, paidMinutes: 120 }));

  expect(await refusalOf(manager.send(DECIDE_EXTRA_TIME, { decisions }))).toMatchObject({
    code: "EXTRA_TIME_EXCEEDED",
    values: { name: "Carlo Colleague", duration: "1 h" },
  });
  expect((await extraTimeOn(employee, DAY)).decision).toBeNull();
});

test("of two people who decide at once, the second is told", async ({ server, company: { employee, manager, hr } }) => {
  await aWorkDay(server, employee, DAY, TWO_HOURS_MORE);
  const day = { memberId: employee.id, date: DAY };

  const results = await Promise.allSettled([
    manager.send(DECIDE_EXTRA_TIME, { decisions: [{ ...day, paidMinutes: 120 }] }),
    hr.send(DECIDE_EXTRA_TIME, { decisions: [{ ...day, refusedMinutes: 120 }] }),
  ]);

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["EXTRA_TIME_DECIDED"]);
});

test("a week that is sent twice tells the person once", async ({ server, company: { employee, manager } }) => {
  const decisions = [DAY, "2027-03-04"].map((date) => ({ memberId: employee.id, date, paidMinutes: 120 }));
  for (const { date } of decisions) await aWorkDay(server, employee, date, TWO_HOURS_MORE);

  await manager.send(DECIDE_EXTRA_TIME, { decisions });
  await manager.send(DECIDE_EXTRA_TIME, { decisions });

  expect(await noticesOf(employee)).toMatchObject([
    { text: "Mara Manager decided on your extra time (2 Mar – 4 Mar 2027)", path: "/attendance?month=2027-03" },
  ]);
});

test("a changed decision is audited with before and after", async ({ server, company: { employee, manager, hr } }) => {
  await aWorkDay(server, employee, DAY, TWO_HOURS_MORE);
  await decideExtraTime(manager, employee, DAY, { refusedMinutes: 120 });

  await decideExtraTime(hr, employee, DAY, { paidMinutes: 120 });

  expect((await auditOf(hr))[0]).toEqual({
    actorName: "Hanna Human",
    summary: "Decided the extra time of Emma Employee, 2 Mar 2027",
    changes: [
      { label: "Paid", before: null, after: "2 h" },
      { label: "Not authorised", before: "2 h", after: null },
    ],
  });
});

test("HR does not decide their own, nor does their delegate", async ({ server, company: { hr, colleague } }) => {
  await aDelegation(hr, colleague, APRIL);
  await aWorkDay(server, hr, DAY, TWO_HOURS_MORE);

  for (const decider of [hr, colleague]) {
    const refusal = await refusalOf(decideExtraTime(decider, hr, DAY, { paidMinutes: 120 }));
    expect(refusal).toMatchObject({ code: "NOT_ALLOWED" });
  }
});

test("the fallback approver decides for the only HR member", async ({ server, company: { hr, colleague } }) => {
  await hr.send(SET_FALLBACK, { approverId: colleague.id });
  await aWorkDay(server, hr, DAY, TWO_HOURS_MORE);

  expect(await colleague.send("{ extraTimeCount }")).toBe(1);
  expect(await decideExtraTime(colleague, hr, DAY, { paidMinutes: 120 })).toBe(1);
});

test("a manager's delegate decides for the team", async ({ server, company: { employee, colleague, manager } }) => {
  await aDelegation(manager, colleague, APRIL);
  await aWorkDay(server, employee, DAY, TWO_HOURS_MORE);

  expect(await decideExtraTime(colleague, employee, DAY, { paidMinutes: 120 })).toBe(1);
});

test("a delegate's own extra time waits for HR", async ({ server, company: { colleague, manager } }) => {
  await aDelegation(manager, colleague, APRIL);
  await aWorkDay(server, colleague, DAY, TWO_HOURS_MORE);

  expect((await extraTimeOn(colleague, DAY)).deciderNames).toEqual(["Hanna Human"]);
});
