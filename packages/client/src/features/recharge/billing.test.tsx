import { aBilledTaxi, hoursForGlobex } from "@hr/testing/recharge";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../test/phone-app.tsx";

test("HR bills a customer who has only hours", async () => {
  const company = await server.aCompany();
  await hoursForGlobex(company, 150);
  await openApp(company.hr, "/recharge");

  await press(/Globex.*Hours only/);
  await press("Mark as billed");
  await fill("Invoice reference", "77");
  await press("Confirm");

  expect(await screen.findByText("Invoice 77")).toBeOnTheScreen();
});

test("HR undoes a statement, with a reason", async () => {
  const company = await server.aCompany();
  const { id } = await aBilledTaxi(company);
  await openApp(company.hr, `/recharge/${id}`);

  await press("Undo billing");
  await fill("Reason", "Wrong month.");
  await press("Confirm");

  expect(await screen.findByText(/Undone by Hanna Human/)).toBeOnTheScreen();
});
