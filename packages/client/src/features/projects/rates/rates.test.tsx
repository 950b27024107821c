import { aBillingRate, apolloForGlobex, approvedHours } from "@hr/testing/rates";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../../test/phone-app.tsx";

test("HR gives a rate to a project whose hours lack one", async () => {
  const company = await server.aCompany();
  const { customerId, projectId } = await apolloForGlobex(company.hr);
  await aBillingRate(company.hr, { customerId, validFrom: "2026-12-01" });
  await approvedHours(company, projectId, { "2026-11-03": 150 });
  await openApp(company.hr, `/projects/${projectId}`);

  await press("Set rates");
  await screen.findByText("Globex");
  await press("Add rate");
  await fill("Per hour (EUR)", "72.50");
  await press("Save");

  expect(await screen.findByRole("button", { name: /Whole project.*€72\.50/ })).toBeOnTheScreen();
});

test("a change from a date keeps the earlier rate", async () => {
  const { hr } = await server.aCompany();
  await aBillingRate(hr, { customerId: (await apolloForGlobex(hr)).customerId });
  await openApp(hr, "/settings/billing-rates");

  await press(/Globex/);
  await press("Change from a date", "radio");
  await fill("Per hour (EUR)", "100");
  await press("Save");

  expect(await screen.findByText("€100.00/h")).toBeOnTheScreen();
  expect(screen.getByText("€95.00/h")).toBeOnTheScreen();
});
