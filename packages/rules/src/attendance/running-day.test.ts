import { expect, test } from "vitest";
import { aDay, presentAt, punchesAt } from "../../test/punches.ts";
import { OFFICE } from "../../test/working-time.ts";
import { runningDay } from "./running-day.ts";

function seenAt(time, punches, clocksPerDay = 4) {
  return runningDay(aDay({ punches, rules: { clocksPerDay } }), presentAt(`2027-02-01T${time}`));
}

test("the running time includes the open In", () => {
  expect(seenAt("14:30", punchesAt("09:00", "13:00", "14:00"))).toMatchObject({ phase: "atWork", countedMinutes: 270 });
});

test("at work, the voucher is due when the running time will reach the threshold", () => {
  const { voucher } = seenAt("14:30", punchesAt("09:00", "13:00", "14:00"));

  expect(voucher).toEqual({ state: "dueAt", at: new Date("2027-02-01T16:00+01:00") });
});

test("an unpaid break that lies ahead puts the voucher off", () => {
  const { voucher } = runningDay(aDay({ shift: OFFICE, punches: punchesAt("09:00") }), presentAt("2027-02-01T10:00"));

  expect(voucher).toEqual({ state: "dueAt", at: new Date("2027-02-01T16:00+01:00") });
});

test("the voucher is earned before the Out", () => {
  expect(seenAt("15:00", punchesAt("09:00")).voucher).toEqual({ state: "earned" });
});

test("on a break, the voucher needs the time that is left", () => {
  expect(seenAt("13:30", punchesAt("09:00", "13:00"))).toMatchObject({
    phase: "onBreak",
    voucher: { state: "needsMore", minutes: 120 },
  });
});

test("a smart-working day has no voucher to wait for", () => {
  const day = aDay({ smartWorking: true, punches: punchesAt("09:00") });

  expect(runningDay(day, presentAt("2027-02-01T10:00")).voucher).toEqual({ state: "smartWorking" });
});

test("no time runs on top of the credit of someone exempt who has clocked in", () => {
  const day = aDay({ exemptFromClocking: true, punches: punchesAt("09:00") });

  expect(runningDay(day, presentAt("2027-02-01T11:00"))).toMatchObject({ phase: "atWork", countedMinutes: 480 });
});

test("with two punches a day, an Out ends the day", () => {
  expect(seenAt("17:05", punchesAt("09:00", "17:00"), 2)).toMatchObject({ phase: "complete", countedMinutes: 480 });
});

test("with one clock-in a day, no time runs on top of the credit", () => {
  expect(seenAt("11:00", punchesAt("09:00"), 1)).toMatchObject({ phase: "complete", countedMinutes: 480 });
});
