import { expect, test } from "vitest";
import { historyOf, marginOf, percentSpent, spanOfHistory, spendOf, thresholdToTell } from "./project-spend.ts";

const minutes = (spent, budget) => ({ unit: "minutes", spent, budget });
const told = (percent, spent) => ({ unit: "minutes", percent, spent });

test.for([
  [79, null],
  [80, 80],
  [99, 80],
  [100, 100],
])("at %i of 100, the threshold to tell is %s", ([spent, threshold]) => {
  expect(thresholdToTell(minutes(spent, 100), [])).toBe(threshold);
});

test("80% is not told after 100%, when hours are taken back", () => {
  expect(thresholdToTell(minutes(90, 100), [told(100, 101)])).toBeNull();
});

test("an increase that leaves the project above 80% does not tell 80% again", () => {
  expect(thresholdToTell(minutes(101, 120), [told(80, 80), told(100, 101)])).toBeNull();
});

test("an increased budget has a 100% of its own", () => {
  expect(thresholdToTell(minutes(120, 120), [told(80, 80), told(100, 101)])).toBe(100);
});

test("a budget that is lowered below the spend tells 100%", () => {
  expect(thresholdToTell(minutes(85, 80), [told(80, 85)])).toBe(100);
});

test("a notice about hours says nothing of a budget in money", () => {
  expect(thresholdToTell({ unit: "money", spent: 80, budget: 100 }, [told(100, 6000)])).toBe(80);
});

test("a budget that is nearly spent does not read 100%", () => {
  expect(percentSpent(minutes(999, 1000))).toBe(99);
});

test("hours without a rate do not read as nothing spent of a budget in money", () => {
  const project = { budgetMinutes: null, budgetAmount: 1000_00, loggedMinutes: 600 };

  expect(spendOf(project, { hoursAmount: null, unpricedMinutes: 600, recharged: 0 })).toEqual(minutes(600, null));
});

test("there is no margin while a billable hour lacks a rate", () => {
  const charges = { hoursAmount: 95_00, unpricedMinutes: 60, recharged: 0 };

  expect(marginOf(charges, { hoursCost: 80_00, uncostedMinutes: 0, expenses: 0 })).toBeNull();
});

test("the history runs on through a week without hours", () => {
  const days = [
    { date: "2027-03-17", spent: 30 },
    { date: "2027-03-02", spent: 60 },
  ];

  expect(historyOf(days, "week").totals).toEqual([
    { start: "2027-03-01", spent: 60 },
    { start: "2027-03-08", spent: 60 },
    { start: "2027-03-15", spent: 90 },
  ]);
});

test.for([
  ["2027-07-04", "week"],
  ["2027-07-05", "month"],
])("the history from 4 January to %s goes by %s", ([end, span]) => {
  expect(spanOfHistory(["2027-01-04", end].map((date) => ({ date, spent: 60 })))).toBe(span);
});
