import { amend, paidExpenses } from "@hr/testing/reimbursements";
import { screen } from "@testing-library/react-native";
import { openApp, server } from "../../../../test/phone-app.tsx";

test("the approver of an increase sees the paid amount beside the new one", async () => {
  const company = await server.aCompany();
  const [expense] = await paidExpenses(company, { amount: 50_00 });
  const reportId = await amend(company.hr, expense, { amount: 60_00 });

  await openApp(company.manager, `/requests/expense/${reportId}`);

  expect(await screen.findByText("Hanna Human asks to increase this approved expense")).toBeOnTheScreen();
  expect(screen.getByText("€50.00 → €60.00")).toBeOnTheScreen();
});
