import { PREPAID_HOTEL, rechargedToGlobex, TAXI } from "@hr/testing/recharge";
import { screen } from "@testing-library/react-native";
import { openApp, press, server } from "../../../../test/phone-app.tsx";

test("of two rechargeable expenses, only the one that is not prepaid is recharged", async () => {
  const company = await server.aCompany();
  await rechargedToGlobex(company, TAXI, PREPAID_HOTEL);
  await openApp(company.hr, "/recharge");

  await press(/Globex.*€38\.50/);

  expect(await screen.findByRole("button", { name: /Radio Taxi.*€38\.50/ })).toBeOnTheScreen();
  expect(screen.queryByText("Hotel Due Torri")).not.toBeOnTheScreen();
});

test("a manager reviews their team's rechargeable lines", async () => {
  const company = await server.aCompany();
  await rechargedToGlobex(company, TAXI);
  await openApp(company.manager, "/recharge");

  await press(/Globex/);
  await press("Mark 1 line as reviewed");

  expect(await screen.findByText("Reviewed")).toBeOnTheScreen();
});
