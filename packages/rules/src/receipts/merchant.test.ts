import { expect, test } from "vitest";
import { isSameMerchant } from "./merchant.ts";

test("a name with a misread letter is the same merchant", () => {
  expect(isSameMerchant("Trattoria del Ponte", "TRATTORTA DEL PONTE SRL")).toBe(true);
});

test("short names that differ in a letter are two merchants", () => {
  expect(isSameMerchant("Bar Roma", "Bar Rosa")).toBe(false);
});
