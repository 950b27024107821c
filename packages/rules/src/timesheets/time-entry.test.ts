import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { checkTimeEntry } from "./time-entry.ts";

function anEntry(entry = {}) {
  return { id: "new", date: "2027-03-01", minutes: 480, billable: false, projectId: null, source: "manual", ...entry };
}

function codeFor(entry, week = {}) {
  return refusalOf(() => checkTimeEntry(anEntry(entry), { status: "draft", entries: [], ...week })).code;
}

test("hours below zero are refused", () => {
  expect(codeFor({ minutes: -60 })).toBe("HOURS_UNREADABLE");
});

test("the limit of 24 hours is for the day's total", () => {
  expect(codeFor({ minutes: 255 }, { entries: [anEntry({ id: "other", minutes: 1200 })] })).toBe("DAY_OVER_24_HOURS");
});

test("an entry's own earlier hours do not count against it", () => {
  const week = { status: "draft", entries: [anEntry({ minutes: 1200 })] };

  expect(() => checkTimeEntry(anEntry({ minutes: 1440 }), week)).not.toThrow();
});

test("hours go in quarters", () => {
  expect(codeFor({ minutes: 20 })).toBe("NOT_QUARTER_HOURS");
});

test("billable hours need a project", () => {
  expect(codeFor({ billable: true })).toBe("BILLABLE_NEEDS_PROJECT");
});

test.for(["submitted", "approved"])("a week that is %s takes no hours", (status) => {
  expect(codeFor({}, { status })).toBe("WEEK_LOCKED");
});

test("an imported line cannot be edited", () => {
  expect(codeFor({}, { entries: [anEntry({ source: "import" })] })).toBe("ENTRY_IMPORTED");
});
