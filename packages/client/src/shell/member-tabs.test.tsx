import { anExpense } from "@hr/testing/expenses";
import { screen, waitFor } from "@testing-library/react-native";
import { fill, gone, openApp, openTab, press, server } from "../../test/phone-app.tsx";
import { aPhone } from "../../test/test-phone.tsx";

async function addHours(hours) {
  await press("Add hours");
  await fill("Hours", hours);
  await press("Save");
  await screen.findByRole("button", { name: /No project/ });
}

test("a write does not load the tabs behind the chosen one again", async () => {
  const { employee } = await server.aCompany();
  await anExpense(employee, { merchant: "Bar Centrale", date: "2026-10-12" });
  const phone = aPhone();
  const requests = jest.spyOn(phone.device.network, "fetch");
  await openApp(employee, "/expenses", phone);
  await screen.findByText("Bar Centrale");
  await openTab("Timesheet");
  requests.mockClear();

  await addHours("8");
  await gone("Pending sync");

  const operations = requests.mock.calls.map(([, { body }]) => JSON.parse(body).operationName);
  expect(operations).toContain("SaveTimeEntry");
  expect(operations).not.toContain("Expenses");
});

test("a tab loads again when it is chosen again", async () => {
  const { employee } = await server.aCompany();
  await anExpense(employee, { merchant: "Bar Centrale", date: "2026-10-12" });
  await openApp(employee, "/expenses");
  await screen.findByText("Bar Centrale");
  await openTab("Timesheet");
  await anExpense(employee, { merchant: "Trattoria Rossi", date: "2026-10-12" });

  await openTab("Expenses");

  expect(await screen.findByText("Trattoria Rossi")).toBeOnTheScreen();
});

test("hours that were sent from behind another tab can still be read offline", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee, "/timesheet");
  await screen.findByText(/^of \d+ h$/);
  phone.setOnline(false);
  await addHours("8");
  await openTab("Expenses");
  phone.setOnline(true);
  await waitFor(() => expect(screen.queryByText("Pending sync", { includeHiddenElements: true })).toBeNull());
  phone.setOnline(false);

  await openTab("Timesheet");

  expect(await screen.findByRole("button", { name: /No project.*8 h/ })).toBeOnTheScreen();
});
