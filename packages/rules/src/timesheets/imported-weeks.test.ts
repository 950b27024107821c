import { describe, expect, test } from "vitest";
import { importIntoWeeks } from "./imported-weeks.ts";
import { matchNames } from "./match-names.ts";

const NAMELESS = { personName: "", email: "", projectName: "", projectCode: "", customerName: "" };
const aTime = (time) => ({ ...NAMELESS, date: "2027-03-01", seconds: 3600, billable: false, note: "", ...time });

describe("a week", () => {
  const AN_HOUR = { id: "1", date: "2027-03-01", projectId: "apollo", billable: false, minutes: 60, note: "" };

  function importInto(week, times) {
    const matched = times.map(({ projectId = "apollo", ...time }) => ({
      memberId: "emma",
      projectId,
      time: aTime(time),
    }));
    const stored = { memberId: "emma", weekStart: "2027-03-01", status: "draft", entries: [], ...week };
    return importIntoWeeks(matched, [stored], { by: "file", period: { start: "2027-03-01", end: "2027-03-07" } })[0];
  }

  test("takes three entries of 20 minutes as one hour", () => {
    const { lines } = importInto({}, [
      { seconds: 1200, note: "b" },
      { seconds: 1200, note: "a" },
      { seconds: 1200, note: "b" },
    ]);

    expect(lines).toMatchObject([{ minutes: 60, note: "a; b" }]);
  });

  test("keeps billable hours apart from the rest", () => {
    expect(importInto({}, [{ billable: true }, {}]).lines).toMatchObject([{ billable: true }, { billable: false }]);
  });

  test("takes hours without a project as not billable", () => {
    expect(importInto({}, [{ projectId: null, billable: true }]).lines).toMatchObject([{ billable: false }]);
  });

  test("gets no line for time that rounds to nothing", () => {
    expect(importInto({}, [{}, { date: "2027-03-02", seconds: 449 }]).lines).toHaveLength(1);
  });

  test("lets a negative entry correct its day", () => {
    expect(importInto({}, [{}, { seconds: -1800 }]).lines).toMatchObject([{ minutes: 30 }]);
  });

  test("refuses a negative total", () => {
    expect(importInto({}, [{ seconds: -1800 }]).refusal.code).toBe("IMPORTED_HOURS_NEGATIVE");
  });

  test("counts manual hours towards the day's limit", () => {
    const { refusal } = importInto({ entries: [{ ...AN_HOUR, source: "manual" }] }, [{ seconds: 24 * 3600 }]);

    expect(refusal).toMatchObject({ code: "IMPORTED_DAY_OVER_24_HOURS", values: { date: "2027-03-01" } });
  });

  test("that is locked does not object to the hours that it already has", () => {
    const week = { status: "approved", entries: [{ ...AN_HOUR, source: "import" }] };

    expect(importInto(week, [{}])).toMatchObject({ changes: false, refusal: null });
  });
});

describe("names", () => {
  const BOOK = {
    people: [
      { id: "anna-1", name: "Anna Rossi", email: "anna@example.com" },
      { id: "anna-2", name: "Anna Rossi", email: "rossi@example.com" },
    ],
    projects: [{ id: "web", code: "WEB", name: "Website", customerName: "Acme" }],
    answers: [],
  };

  const match = (time, answers = []) => matchNames([aTime(time)], { ...BOOK, answers }, "importer");

  test("an address matches in any letter case", () => {
    expect(match({ email: "Rossi@Example.com" }).matched).toMatchObject([{ memberId: "anna-2" }]);
  });

  test("a name that two people bear is not guessed", () => {
    expect(match({ personName: "Anna Rossi" }).unknown).toMatchObject([{ kind: "person", name: "Anna Rossi" }]);
  });

  test("another customer's project of the same name is not ours", () => {
    expect(match({ projectName: "Website", customerName: "Beta" }).unknown).toMatchObject([{ name: "Website (Beta)" }]);
  });

  test("HR's answer wins over a name that matches by itself", () => {
    const answer = { kind: "project", key: "website", ignored: false, targetId: "shop" };

    expect(match({ projectName: "Website" }, [answer]).matched).toMatchObject([{ projectId: "shop" }]);
  });
});
