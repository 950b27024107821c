import { anApprovedTrip, PAST_DAYS, REQUEST_TRIP_CHANGE, TRIP_CHANGE } from "@hr/testing/trips";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../../test/phone-app.tsx";

test("a traveller asks for a larger budget", async () => {
  const company = await server.aCompany();
  await openApp(company.employee, `/trips/${await anApprovedTrip(company, PAST_DAYS)}`);

  await press("Ask for more days or budget");
  await fill("Whole budget (EUR)", "750");
  await fill("Reason", "The trains are on strike.");
  await press("Send for approval");

  expect(await screen.findByText("€600.00 → €750.00")).toBeOnTheScreen();
});

test("closing is not offered while a change waits", async () => {
  const company = await server.aCompany();
  const id = await anApprovedTrip(company, PAST_DAYS);
  await company.employee.send(REQUEST_TRIP_CHANGE, { id, input: { ...TRIP_CHANGE, ...PAST_DAYS } });

  await openApp(company.employee, `/trips/${id}`);

  await screen.findByText("Change waiting for approval");
  expect(screen.queryByRole("button", { name: "Close trip" })).toBeNull();
});
