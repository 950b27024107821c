import { anExpense, categoryNamed, SAVE_CATEGORY } from "@hr/testing/expenses";
import { anApprovedTrip, PAST_DAYS } from "@hr/testing/trips";
import { screen, waitFor } from "@testing-library/react-native";
import { addExpense, aimAt } from "../../../test/expense-steps.ts";
import { fill, openApp, press, restart, server, untilSaved } from "../../../test/phone-app.tsx";

const onServer = (employee) => employee.send("{ recentExpenses { amount receipts { mediaType } } }");

async function openListThenGoOffline(employee) {
  const phone = await openApp(employee, "/expenses");
  await screen.findByRole("button", { name: "Add expense" });
  await screen.findAllByText(/^€/);
  await untilSaved(phone, employee, ["ExpenseOptions"]);
  phone.setOnline(false);
  return phone;
}

test("an expense with a photo that was entered offline arrives after a restart", async () => {
  const { employee } = await server.aCompany();
  const phone = await openListThenGoOffline(employee);
  aimAt(phone);
  await press("Scan");
  await fill("Amount", "18,40");
  await press("Save draft");
  await screen.findByRole("button", { name: /€18\.40.*Pending sync/ });

  await restart(phone);
  phone.setOnline(true);

  await waitFor(async () =>
    expect(await onServer(employee)).toEqual([{ amount: 18_40, receipts: [{ mediaType: "image/jpeg" }] }]),
  );
});

test("an expense that is started from a trip joins it, though the saved options are older than the trip", async () => {
  const company = await server.aCompany();
  const phone = await openListThenGoOffline(company.employee);
  const tripId = await anApprovedTrip(company, { ...PAST_DAYS, destination: "Bologna" });
  await restart(phone, `/expense?tripId=${tripId}`);
  await fill("Amount", "38.50");

  phone.setOnline(true);

  expect(await screen.findByRole("button", { name: /More details.*Bologna/ })).toBeOnTheScreen();
});

test("a refused expense holds back no other, and can be fixed", async () => {
  const { hr, employee } = await server.aCompany();
  const phone = await openListThenGoOffline(employee);
  await addExpense("Taxi", "20");
  await addExpense("Meals", "30");
  await hr.send(SAVE_CATEGORY, { input: { id: await categoryNamed(hr, "Taxi"), name: "Taxi", active: false } });

  phone.setOnline(true);
  await screen.findByRole("button", { name: /€30\.00.*Draft/ });
  await press(/€20\.00.*Refused/);
  await screen.findByText("Taxi has been archived. Choose another.");
  await press("Other", "radio");
  await press("Save draft");

  expect(await screen.findByRole("button", { name: /Other.*€20\.00.*Draft/ })).toBeOnTheScreen();
});

test("an offline edit that meets a newer one shows the difference before it replaces it", async () => {
  const { employee } = await server.aCompany();
  const expense = await anExpense(employee);
  const phone = await openListThenGoOffline(employee);
  await press(/€18\.40.*Draft/);
  await fill("Amount", "20");
  await press("Save draft");
  await anExpense(employee, { ...expense, amount: 25_00 });

  phone.setOnline(true);
  await press(/€20\.00.*Refused/);

  expect(await screen.findByText("€25.00 → €20.00")).toBeOnTheScreen();
  await press("Save draft");
  await waitFor(async () => expect(await onServer(employee)).toEqual([{ amount: 20_00, receipts: [] }]));
});

test("a search finds the drafts offline", async () => {
  const { employee } = await server.aCompany();
  await anExpense(employee, { merchant: "Bar Centrale", date: "2026-10-12" });
  await anExpense(employee, { merchant: "Trattoria Rossi", date: "2026-10-12" });
  await openListThenGoOffline(employee);

  await fill("Search", "rossi");

  await screen.findByText(/only drafts and the last three months/);
  expect(screen.getByText("Trattoria Rossi")).toBeOnTheScreen();
  expect(screen.queryByText("Bar Centrale")).toBeNull();
});
