import { aBilledTaxi, hoursForGlobex, rechargedToGlobex, TAXI } from "@hr/testing/recharge";
import { amend } from "@hr/testing/reimbursements";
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

test("a total that changes while Mark as billed is open is not billed", async () => {
  const company = await server.aCompany();
  const { expenses, scope } = await rechargedToGlobex(company, TAXI);
  await openApp(company.hr, `/recharge/${scope.customerId}/${scope.start}/${scope.end}`);
  await press("Mark as billed");
  await fill("Invoice reference", "77");

  await amend(company.hr, expenses[0], { amount: 30_00 });
  await screen.findByText("The statement has changed since you opened this.");
  await press("Confirm");

  expect(await screen.findByText(/The total or the hours have changed/)).toBeOnTheScreen();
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
