import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { checkDelegation } from "./delegation.ts";

const MARA = { id: "mara", today: "2027-08-01", delegations: [{ start: "2027-08-02", end: "2027-08-20" }] };

function naming(delegation) {
  return () => checkDelegation({ delegateId: "otto", start: "2027-08-21", end: "2027-08-31", ...delegation }, MARA);
}

test("one delegation may start the day after another ends", () => {
  expect(naming({ start: "2027-08-21" })).not.toThrow();
});

test("a delegation that shares a day with another is refused with the other's dates", () => {
  expect(refusalOf(naming({ start: "2027-08-20" }))).toMatchObject({
    code: "DELEGATION_OVERLAPS",
    values: { start: "2027-08-02", end: "2027-08-20" },
  });
});

test("nobody is their own delegate", () => {
  expect(refusalOf(naming({ delegateId: "mara" })).code).toBe("DELEGATE_IS_SELF");
});

test("a delegation that is already over is refused", () => {
  expect(refusalOf(naming({ start: "2027-07-01", end: "2027-07-31" })).code).toBe("DELEGATION_IN_PAST");
});

test("a delegation cannot end before it starts", () => {
  expect(refusalOf(naming({ start: "2027-09-01" })).code).toBe("END_BEFORE_START");
});
