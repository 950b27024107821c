import { anExpense } from "@hr/testing/expenses";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../../test/phone-app.tsx";

test("an own rate does not outlast its currency", async () => {
  const { employee } = await server.aCompany();
  const { id } = await anExpense(employee, { currency: "USD", rateOverride: "0.93" });
  await openApp(employee, `/expense/${id}`);

  await press("Currency: USD");
  await fill("Search", "GBP");
  await press(/GBP/, "radio");

  expect(screen.getByLabelText("Exchange rate")).toHaveDisplayValue("");
});
