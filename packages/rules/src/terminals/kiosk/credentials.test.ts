import { expect, test } from "vitest";
import { findByBadge, findByPin, findByReader, hashesOf, keypadNumberOf } from "./credentials.ts";

const BADGE = "0F3A9C41D27B4E6680A5C3D1E2F49B07";

function aKiosk(...others) {
  const anna = { badgeCode: BADGE, badgeNumber: "04a521", payrollNumber: "00017", pin: "482913" };
  const people = [{ name: "Anna" }, ...others].map((own) => ({ ...own, ...hashesOf("gate", { ...anna, ...own }) }));
  return { id: "gate", people };
}

test.for(["04a521", "00004A521", BADGE])("a reader that types %s finds the person", (typed) => {
  expect(findByReader(aKiosk(), typed)).toMatchObject({ name: "Anna" });
});

test("the camera takes no card number", () => {
  expect(findByBadge(aKiosk(), "04a521")).toBeUndefined();
});

test("a payroll number is no card", () => {
  expect(findByReader(aKiosk(), "00017")).toBeUndefined();
});

test("a card that fits two people punches for neither", () => {
  expect(findByReader(aKiosk({ name: "Omar", badgeNumber: "4A521" }), "4A521")).toBeUndefined();
});

test("a PIN that is one digit off finds nobody", () => {
  expect(findByPin(aKiosk(), "17", "482914")).toBeUndefined();
});

test("a kiosk's hash fits many PINs, and the wrong ones fail at another kiosk", () => {
  const stolen = aKiosk();
  const credentials = { badgeCode: null, badgeNumber: null, payrollNumber: "17", pin: "482913" };
  const other = { id: "canteen", people: [hashesOf("canteen", credentials)] };
  const somePins = Array.from({ length: 20_000 }, (_, index) => String(480_000 + index));

  const fitting = somePins.filter((pin) => findByPin(stolen, "17", pin));

  expect(fitting.length).toBeGreaterThan(2);
  expect(fitting.filter((pin) => findByPin(other, "17", pin))).toEqual(["482913"]);
});

test("the badge number stands in for a payroll number with letters", () => {
  expect(keypadNumberOf({ payrollNumber: "A17", badgeNumber: "4521" })).toBe("4521");
});
