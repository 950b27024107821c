import { expect, test } from "vitest";
import { bankAccountInput, checkBankAccount, holderForBank } from "./bank-account.ts";

const HOLDER = "Anna Rossi";

test("an IBAN may be typed in groups and in lower case", () => {
  expect(bankAccountInput.shape.iban.parse(" it60 x054 2811 1010 0000 0123 456")).toBe("IT60X0542811101000000123456");
});

test("an IBAN with two digits swapped is refused", () => {
  expect(() => checkBankAccount({ holder: HOLDER, iban: "IT60X0542811101000000123465" })).toThrow("INVALID_IBAN");
});

test("a valid IBAN outside the SEPA area is refused", () => {
  expect(() => checkBankAccount({ holder: HOLDER, iban: "AE070331234567890123456" })).toThrow("IBAN_OUTSIDE_SEPA");
});

test("a holder's name needs Latin letters", () => {
  expect(() => checkBankAccount({ holder: "李雷", iban: "DE89370400440532013000" })).toThrow("HOLDER_NOT_LATIN");
});

test.for([
  ["Niccolò D’Angelo", "Niccolo D'Angelo"],
  ["Łukasz Weiß-Sørensen", "Lukasz Weiss-Sorensen"],
  ['Rossi & Figli <"S.r.l.">', "Rossi + Figli S.r.l."],
])("the bank reads %s as %s", ([holder, written]) => {
  expect(holderForBank(holder)).toBe(written);
});

test("a holder's name is cut at 70 characters", () => {
  expect(holderForBank("ß".repeat(60))).toHaveLength(70);
});
