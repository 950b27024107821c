import { aLeaverOfLongAgo } from "@hr/testing/erasure";
import { deactivate } from "@hr/testing/people";
import { approvedExpenses } from "@hr/testing/reimbursements";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../test/phone-app.tsx";

test("HR erases a leaver whose retention period is over", async () => {
  const { hr } = await server.aCompany();
  await aLeaverOfLongAgo(hr);
  await openApp(hr, "/settings/retention");

  await press(/Lucio Leaver/);
  await press("Erase this data");
  await fill("To confirm, type Lucio Leaver", "lucio leaver");
  await press("Erase for good");

  expect(await screen.findByText("Their hours and amounts stay under “Former employee 1”.")).toBeOnTheScreen();
});

test("money that is still owed is shown, and blocks the button", async () => {
  const company = await server.aCompany();
  await approvedExpenses(company, {});
  await deactivate(company.hr, company.employee);
  await openApp(company.hr, `/person/${company.employee.id}`);

  await press("Erase personal data");

  expect(await screen.findByText("The company owes them money")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Erase this data" })).toBeDisabled();
});
