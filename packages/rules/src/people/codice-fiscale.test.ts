import { expect, test } from "vitest";
import { parseCodiceFiscale } from "./codice-fiscale.ts";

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
