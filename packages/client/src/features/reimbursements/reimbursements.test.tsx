import { anOpenRun, aPaidAdvance, MARK_RUN_PAID } from "@hr/testing/reimbursements";
import { PAST_DAYS } from "@hr/testing/trips";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../test/phone-app.tsx";

test("an employee enters their IBAN from their profile", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, "/profile");

  await press(/Bank account/);
  await fill("IBAN", "nl91abna0417164300");
  await press("Save");

  expect(await screen.findByText("NL91 ABNA 0417 1643 00")).toBeOnTheScreen();
});

test("an employee sees what a payment was for", async () => {
  const company = await server.aCompany();
  await company.hr.send(MARK_RUN_PAID, { id: await anOpenRun(company), date: "2026-11-30" });
  await openApp(company.employee, "/reimbursements");

  await press(/30 Nov 2026.*€18\.40/);

  expect(await screen.findByRole("button", { name: /Meals.*€18\.40/ })).toBeOnTheScreen();
});

test("HR records that part of an advance was paid back", async () => {
  const company = await server.aCompany();
  await aPaidAdvance(company, 100_00, PAST_DAYS);
  await openApp(company.hr, "/payments");

  await press(/Emma Employee/);
  await fill("Paid back (EUR)", "60");
  await press("Record money paid back");

  expect(await screen.findByText("€40.00 to pay back")).toBeOnTheScreen();
});
