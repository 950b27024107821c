import { expect, test } from "vitest";
import { refusalOf } from "../../../test/refusal-of.ts";
import { checkPinTries } from "./wrong-pins.ts";

const at = (time) => new Date(`2027-02-01T${time}Z`);
const FIVE = ["09:00", "09:01", "09:02", "09:03", "09:04"].map((time) => ({ numberHash: "anna", at: at(time) }));

test("five wrong PINs lock a number until the first is 15 minutes old", () => {
  expect(refusalOf(() => checkPinTries(FIVE, "anna", at("09:05")))).toMatchObject({
    code: "TOO_MANY_TRIES",
    values: { minutes: 10 },
  });
  expect(() => checkPinTries(FIVE, "anna", at("09:15"))).not.toThrow();
});

test("one person's wrong PINs lock nobody else out", () => {
  expect(() => checkPinTries(FIVE, "omar", at("09:05"))).not.toThrow();
});
