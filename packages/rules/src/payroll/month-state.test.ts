import { expect, test } from "vitest";
import { downloadedBefore, monthsToDownload, stateOf } from "./month-state.ts";

const whole = (version) => ({ version, isWhole: true });
const oneSite = (version) => ({ version, isWhole: false });

test("a month has changed for someone who took one site of an older version", () => {
  expect(stateOf({ newestVersion: 2, downloads: [oneSite(1)] })).toBe("changed");
});

test("changes are counted from the last version that was downloaded whole", () => {
  expect(downloadedBefore(4, [whole(1), whole(2), oneSite(3), whole(4)])).toBe(2);
});

test("an old month that changed is downloaded along with the one that is being paid", () => {
  const closed = [
    { month: "2026-12", newestVersion: 1, downloads: [] },
    { month: "2027-01", newestVersion: 2, downloads: [whole(1)] },
    { month: "2027-02", newestVersion: 1, downloads: [whole(1)] },
    { month: "2027-03", newestVersion: 1, downloads: [] },
  ];

  expect(monthsToDownload(closed, { thisMonth: "2027-04", firstMonth: "2026-12" })).toEqual(["2027-01", "2027-03"]);
});
