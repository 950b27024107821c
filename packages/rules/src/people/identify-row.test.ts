import { expect, test } from "vitest";
import { orRefusal } from "../refusals/or-refusal.ts";
import { rowIdentifier } from "./identify-row.ts";

const NOTHING = { email: "", payrollNumber: null, codiceFiscale: null };

/** What a row about Anna Rossi is taken for, when one Anna Rossi is stored. */
function identify(stored, row) {
  const people = [{ ...NOTHING, legalName: "Anna Rossi", pendingEmail: null, ...stored }];
  const found = orRefusal(() => rowIdentifier(people)({ ...NOTHING, name: "ROSSI ANNA", ...row }));
  return found ? (found.code ?? "same") : "newcomer";
}

test("a payroll number finds its person without its zeros", () => {
  expect(identify({ payrollNumber: "0042" }, { payrollNumber: "42" })).toBe("same");
});

test("a row with an address finds the person who had none", () => {
  expect(identify({ payrollNumber: "42" }, { payrollNumber: "42", email: "a@x.it" })).toBe("same");
});

test("a row without an address finds the person who has one", () => {
  expect(identify({ payrollNumber: "42", email: "a@x.it" }, { payrollNumber: "42" })).toBe("same");
});

test("a codice fiscale finds its person under a new name and number", () => {
  const row = { codiceFiscale: "A", payrollNumber: "2", name: "Anna Bianchi" };

  expect(identify({ codiceFiscale: "A", payrollNumber: "1" }, row)).toBe("same");
});

test("a payroll number does not give one person's history to another name", () => {
  expect(identify({ payrollNumber: "42" }, { payrollNumber: "42", name: "Ugo Neri" })).toBe("NUMBER_HAS_OTHER_NAME");
});

test("a namesake with another payroll number is a newcomer", () => {
  expect(identify({ payrollNumber: "1" }, { payrollNumber: "2" })).toBe("newcomer");
});

test("a namesake whom nothing tells apart is not added a second time", () => {
  expect(identify({ email: "a@x.it" }, { payrollNumber: "2" })).toBe("MAY_BE_SAME_PERSON");
});
