import { expect, test } from "vitest";
import { findCodiciFiscali, parseCodiceFiscale } from "./codice-fiscale.ts";

test.for(["PRVTST80A01Z999U", "PRVTST80A41Z999Y", "PRVTST80A01Z99VJ", "PRVTSTULALMZVVVV"])("%s is valid", (code) => {
  expect(parseCodiceFiscale(code)).toBe(code);
});

test("small letters and spaces are read", () => {
  expect(parseCodiceFiscale("prv tst 80a01 z999u")).toBe("PRVTST80A01Z999U");
});

test.for([
  ["a wrong check letter", "PRVTST80A01Z999A"],
  ["two swapped digits", "PRVTST08A01Z999U"],
  ["a VAT number", "12345678903"],
])("%s is refused", ([, code]) => {
  expect(() => parseCodiceFiscale(code)).toThrow("INVALID_CODICE_FISCALE");
});

test.for([
  "Codice fiscale: PRVTST80A01Z999U.",
  "prv tst 80a01 z999u",
  "P R V T S T 8 0 A 0 1 Z 9 9 9 U",
  "MARIOPRVTST80A01Z999U01/01/1980",
  "PRVTST80A01Z999U and again PRVTST80A01Z999U",
])("the code is found in %j", (text) => {
  expect(findCodiciFiscali(text)).toEqual(["PRVTST80A01Z999U"]);
});

test("codes that differ by a replaced digit are found as two", () => {
  expect(findCodiciFiscali("PRVTST80A01Z99VJ PRVTSTULALMZVVVV")).toEqual(["PRVTST80A01Z99VJ", "PRVTSTULALMZVVVV"]);
});

test.for(["PRVTST80A01Z999A", "PRV TSTU LAL MZV VVV"])("no code is found in %j", (text) => {
  expect(findCodiciFiscali(text)).toEqual([]);
});
