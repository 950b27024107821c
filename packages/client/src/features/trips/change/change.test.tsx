import { screen } from "@testing-library/react-native";
import { anApprovedTrip, PAST_DAYS } from "../../../../../../apps/server/test/builders/trips.ts";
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
