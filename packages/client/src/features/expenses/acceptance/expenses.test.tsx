import { aCurrencyRate, aMileageRate, aPolicy } from "@hr/testing/expenses";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server, switchOn } from "../../../../test/phone-app.tsx";

test("120 km there and back at 0.40 come to 96.00", async () => {
  const { hr, employee } = await server.aCompany();
  await aMileageRate(hr, { perKm: "0.40" });
  await openApp(employee, "/expenses");

  await press("Add expense");
  await press("Mileage", "radio");
  await fill("Km, one way", "120");
  await switchOn("Round trip");

  expect(screen.getByText("€96.00")).toBeOnTheScreen();
  await press("Save draft");
  expect(await screen.findByRole("button", { name: /Mileage.*€96\.00.*Draft/ })).toBeOnTheScreen();
});

test("50 dollars at 0.92 come to 46.00", async () => {
  const { hr, employee } = await server.aCompany();
  await aCurrencyRate(hr, { rate: "0.92", date: "2026-06-01" });
  await openApp(employee, "/expenses");

  await press("Add expense");
  await fill("Date", "2026-06-02");
  await fill("Amount", "50");
  await press("Currency: EUR");
  await fill("Search", "USD");
  await press(/USD/, "radio");

  expect(await screen.findByText("€46.00")).toBeOnTheScreen();
  await press("Save draft");
  expect(await screen.findByRole("button", { name: /Meals.*€46\.00.*Draft/ })).toBeOnTheScreen();
});

test("30.00 cannot be submitted without a receipt where one is required above 25.00", async () => {
  const { hr, employee } = await server.aCompany();
  await aPolicy(hr, { receiptRequiredAbove: 25_00 });
  await openApp(employee, "/expense");

  await fill("Amount", "30");
  await press("Submit");

  expect(await screen.findByText("A receipt is required above €25.00. Add one to submit.")).toBeOnTheScreen();
  expect(await employee.send("{ recentExpenses { amount status } }")).toEqual([{ amount: 30_00, status: "draft" }]);
});
