import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { aCurrencyRate, aMileageRate, anExpense, JOURNEY, readExpense, submitExpense } from "@hr/testing/expenses";
import { expect, onTestFinished, vi } from "vitest";
import { countWaiting } from "../../../../test/count-waiting.ts";
import { aCompany, test } from "../../../../test/fixtures.ts";
import { inOrganisation } from "../../../context/context.ts";

const FIFTY_DOLLARS = { amount: 50_00, currency: "USD" };

/** Runs the fetch that a new organisation has waiting. */
async function fetchFromBank(server, quotes) {
  const feed = vi.spyOn(server.runtime.rateFeed, "recentQuotes").mockResolvedValue(quotes);
  onTestFinished(() => feed.mockRestore());
  await server.runJobs();
}

const amountBaseOf = async (user, expense) => (await readExpense(user, expense, "amountBase")).amountBase;

test("a Sunday takes the bank's last rate", async ({ server, company: { employee } }) => {
  await fetchFromBank(server, [{ date: "2026-12-24", currency: "USD", perEuro: "1.0695" }]);

  const expense = await anExpense(employee, { ...FIFTY_DOLLARS, date: "2026-12-27" });

  expect(await amountBaseOf(employee, expense)).toBe(46_75);
});

test("a currency last quoted years ago is saved, but its rate is missing", async ({
  server,
  company: { employee },
}) => {
  await fetchFromBank(server, [{ date: "2022-03-01", currency: "RUB", perEuro: "117.201" }]);

  const expense = await anExpense(employee, { amount: 1000_00, currency: "RUB" });

  expect((await refusalOf(submitExpense(employee, expense))).code).toBe("RATE_MISSING");
});

test("accounts in pounds get cross rates, for the euro too", async ({ server }) => {
  const { employee } = await aCompany(server, { currency: "GBP" });
  await fetchFromBank(server, [
    { date: "2027-03-01", currency: "USD", perEuro: "1.1790" },
    { date: "2027-03-01", currency: "GBP", perEuro: "0.88180" },
  ]);

  expect(await amountBaseOf(employee, await anExpense(employee, FIFTY_DOLLARS))).toBe(37_40);
  expect(await amountBaseOf(employee, await anExpense(employee, { amount: 100_00, currency: "EUR" }))).toBe(88_18);
});

test("the bank's rates repair the drafts that waited for them", async ({ server, company: { employee } }) => {
  const expense = await anExpense(employee, FIFTY_DOLLARS);

  await fetchFromBank(server, [{ date: "2027-03-01", currency: "USD", perEuro: "1.25" }]);

  expect(await amountBaseOf(employee, expense)).toBe(40_00);
});

test("with the feed switched off, the bank's rates no longer apply", async ({ server, company: { hr, employee } }) => {
  await fetchFromBank(server, [{ date: "2027-03-01", currency: "USD", perEuro: "1.25" }]);
  const expense = await anExpense(employee, FIFTY_DOLLARS);

  await hr.send("mutation { switchRateFeed(enabled: false) }");

  expect(await amountBaseOf(employee, expense)).toBeNull();
});

test("adding a missing rate repairs the drafts that waited for it", async ({ company: { hr, employee } }) => {
  const meal = await anExpense(employee, FIFTY_DOLLARS);
  const drive = await anExpense(employee, { category: "Mileage", journey: JOURNEY });

  await aCurrencyRate(hr, { rate: "0.92" });
  await aMileageRate(hr, { perKm: "0.40" });

  expect([await amountBaseOf(employee, meal), await amountBaseOf(employee, drive)]).toEqual([46_00, 96_00]);
});

test("a new rate does not blank an amount that a receipt fills in at that moment", async ({ server, company }) => {
  const { hr, employee } = company;
  const scan = await anExpense(employee, { amount: null, currency: "USD" });
  let newRate;

  await inOrganisation(server.runtime, company.id, async ({ db }) => {
    await db.updateTable("expenses").set({ amount: 50_00 }).where("id", "=", scan.id).execute();
    newRate = aCurrencyRate(hr);
    await expect.poll(() => countWaiting(server.runtime), { timeout: 30_000 }).toBe(1);
  });
  await expect(newRate).resolves.toBeTypeOf("string");

  expect(await readExpense(employee, scan, "amount")).toEqual({ amount: 50_00 });
});

test("approved mileage keeps its amount when HR changes the rate", async ({ company: { hr, employee, manager } }) => {
  const id = await aMileageRate(hr, { perKm: "0.40" });
  const expense = await anExpense(employee, { category: "Mileage", journey: JOURNEY });
  await approve(manager, await submitExpense(employee, expense));

  await aMileageRate(hr, { id, perKm: "0.42" });

  expect(await amountBaseOf(employee, expense)).toBe(96_00);
});

test("a device keeps today's rate, also when HR has entered next month's", async ({ company: { hr, employee } }) => {
  for (const date of ["2027-02-01", "2027-03-01", "2027-04-01"]) await aCurrencyRate(hr, { date });

  const { currencyRates } = await employee.send("{ expenseOptions { currencyRates { date } } }");

  expect(currencyRates).toEqual([{ date: "2027-03-01" }, { date: "2027-04-01" }]);
});

test("a later rate for “car” replaces that for “Car”", async ({ company: { hr, employee } }) => {
  await aMileageRate(hr, { vehicle: "Car", perKm: "0.40" });
  await aMileageRate(hr, { vehicle: "car", perKm: "0.50", validFrom: "2027-01-01" });

  const drive = await anExpense(employee, { category: "Mileage", journey: { ...JOURNEY, vehicle: "CAR" } });

  expect(await readExpense(employee, drive, "amountBase")).toEqual({ amountBase: 120_00 });
  expect((await hr.send("{ mileageRates { items { vehicle } } }")).items).toEqual([
    { vehicle: "Car" },
    { vehicle: "Car" },
  ]);
});
