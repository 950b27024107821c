import { aCharge, readCharge } from "@hr/testing/cards";
import { anExpense, readExpense } from "@hr/testing/expenses";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../../test/phone-app.tsx";

test("a holder submits the draft of a card's charge", async () => {
  const company = await server.aCompany();
  const id = await aCharge(company);
  await openApp(company.employee, "/expenses");

  await press(/DA GINO MILANO.*Add the receipt/);
  await press("Meals", "radio");
  await press("Submit");

  await screen.findByText("Sent for approval");
  expect(await readCharge(company.employee, id, "state")).toEqual({ state: "submitted" });
});

test("the draft of a card's charge offers no deleting", async () => {
  const company = await server.aCompany();
  const { expense } = await readCharge(company.employee, await aCharge(company), "expense { id }");

  await openApp(company.employee, `/expense/${expense.id}`);

  await screen.findByRole("button", { name: "Save draft" });
  expect(screen.queryByRole("button", { name: "Delete expense" })).toBeNull();
});

test("a refund is entered with two rates of VAT and a split", async () => {
  const { employee } = await server.aCompany();
  const expense = await anExpense(employee);
  await openApp(employee, `/expense/${expense.id}`);

  await fill("Amount", "-33.30");
  await press(/More details/);
  await fill("VAT included", "1.40");
  await fill("Rate, %", "7");
  await press("Add a VAT rate");
  await fill("VAT 2", "1.90");
  await fill("Rate 2, %", "19");
  await press("Split off a part");
  await fill("Amount of part 1", "10");
  await press("Submit");

  await screen.findByText("Sent for approval");
  expect(await readExpense(employee, expense, "amount vat vatLines { rate } splits { amount }")).toEqual({
    amount: -33_30,
    vat: -3_30,
    vatLines: [{ rate: 7 }, { rate: 19 }],
    splits: [{ amount: -10_00 }],
  });
});
