import { expect, test } from "vitest";
import { punchesAt } from "../../test/punches.ts";
import { isSecondRead, repeatsKioskPunch } from "./second-read.ts";

const [entry] = punchesAt("09:00");
const after = (seconds, kind) => ({ kind, at: new Date(entry.at.getTime() + seconds * 1000) });

test.for([
  [59, true],
  [60, false],
])("whether a read %i seconds after a punch is that punch, whatever its direction", ([seconds, expected]) => {
  expect(isSecondRead([entry], after(seconds, "out"))).toBe(expected);
});

test("a read that puts a held punch's direction right is kept", () => {
  expect(isSecondRead([{ ...entry, state: "requested" }], after(30, "out"))).toBe(false);
});

test("an Out on the phone is kept, however soon after a kiosk's In", () => {
  expect(repeatsKioskPunch([{ ...entry, source: "kiosk" }], after(30, "out"))).toBe(false);
});
