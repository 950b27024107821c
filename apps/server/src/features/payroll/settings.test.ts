import { randomUUID } from "node:crypto";
import { band } from "@hr/rules/schedules/contract";
import { isBuiltIn } from "@hr/rules/schedules/pay-items";
import { refusalOf } from "@hr/testing/api-user";
import { changePayCodes, closeMonth } from "@hr/testing/payroll";
import { aContract, changeStandardRules, SAVE_PAY_ITEMS } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { aWorkDay, MARCH, monthFile, readCsv } from "../../../test/payroll-month.ts";

const PREMIUM = {
  key: randomUUID(),
  item: "premium",
  code: "007",
  name: { en: "Shift premium", it: "Indennità di turno" },
};
const ITS_BAND = band("ordinary", PREMIUM.key);

function saveItems(hr, input) {
  return hr.send(SAVE_PAY_ITEMS, { input });
}

async function codesOf(hr) {
  return Object.fromEntries((await hr.send("{ payItems { key code } }")).map(({ key, code }) => [key, code]));
}

test("an item that HR adds reaches payroll through a band", async ({ server, company: { hr, employee } }) => {
  await saveItems(hr, { items: [PREMIUM] });
  await changeStandardRules(hr, { bands: [ITS_BAND] });

  await aWorkDay(server, employee, "2027-03-01");

  expect(readCsv(await monthFile(server, hr), "007").days).toMatchObject([
    { Description: "Shift premium", Minutes: "480" },
  ]);
});

test("a preset brings the items that its bands name, and keeps a code that HR changed", async ({ company: { hr } }) => {
  const rules = { bands: [band("overtime", "overtime25")] };
  await aContract(hr, { rules });
  await saveItems(hr, { items: [{ ...PREMIUM, key: "overtime25" }] });

  await aContract(hr, { name: "Second", rules });

  const items = await hr.send("{ payItems { key item code } }");
  expect(items.filter(({ key }) => !isBuiltIn(key))).toEqual([{ key: "overtime25", item: "overtime", code: "007" }]);
});

test("only overtime and premiums can be added", async ({ company: { hr } }) => {
  const refusal = await refusalOf(saveItems(hr, { items: [{ ...PREMIUM, item: "voucher" }] }));

  expect(refusal).toMatchObject({ code: "INVALID_VALUE", field: "items[0].item" });
});

test("an unused item can be deleted", async ({ company: { hr } }) => {
  await saveItems(hr, { items: [PREMIUM] });

  await saveItems(hr, { deletedKeys: [PREMIUM.key] });

  expect(await codesOf(hr)).not.toHaveProperty(PREMIUM.key);
});

test("an item stays while a contract names it", async ({ company: { hr } }) => {
  await saveItems(hr, { items: [PREMIUM] });
  await aContract(hr, { rules: { bands: [ITS_BAND] } });

  expect(await refusalOf(saveItems(hr, { deletedKeys: [PREMIUM.key] }))).toMatchObject({ code: "PAY_ITEM_IN_USE" });
});

test("an item stays once a closed month has used it", async ({ server, company: { hr, employee } }) => {
  await saveItems(hr, { items: [PREMIUM] });
  await changeStandardRules(hr, { bands: [ITS_BAND] });
  await aWorkDay(server, employee, "2027-03-01");
  await closeMonth(hr, MARCH);

  await changeStandardRules(hr, { bands: [] });

  expect(await refusalOf(saveItems(hr, { deletedKeys: [PREMIUM.key] }))).toMatchObject({ code: "PAY_ITEM_IN_USE" });
});

test("the settings show a code that was saved as an item", async ({ company: { hr } }) => {
  await saveItems(hr, { companyCode: "000145", items: [{ ...PREMIUM, key: "night" }] });

  expect(await hr.send("{ payrollSettings { companyCode night } }")).toEqual({ companyCode: "000145", night: "007" });
});

test("a code of the settings also goes to an item that shared it", async ({ company: { hr } }) => {
  await saveItems(hr, { items: [{ ...PREMIUM, key: "holidayNight" }] });

  await changePayCodes(hr, { overtime: "STR", night: "NOT" });

  expect(await codesOf(hr)).toMatchObject({ overtime: "STR", supplementary: "STR", night: "NOT", holidayNight: "007" });
});
