import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aTimeEntry } from "@hr/testing/timesheets";
import { screen, waitFor } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../../test/phone-app.tsx";

const WEEK = "/timesheet?weekStart=2026-03-02";

async function switchTo(person, path) {
  await screen.unmount();
  await openApp(person, path);
}

test("a submitted week reaches the manager's inbox and e-mail, and is locked after approval", async () => {
  const { employee, manager } = await server.aCompany();
  await aTimeEntry(employee, { date: "2026-03-02" });
  await openApp(employee, WEEK);
  await press("Submit week");
  await screen.findByText("Waiting for Mara Manager");

  await switchTo(manager, "/inbox");
  await press(/Emma Employee/);
  await press("Approve");
  await screen.findByText("Nothing is waiting for you");

  await switchTo(employee, WEEK);
  expect(await screen.findByText("Approved by Mara Manager")).toBeOnTheScreen();
  expect(screen.getByText("This week is locked.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add hours" })).not.toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.mailTo(manager.email)).toContainEqual(
      expect.objectContaining({ subject: "Timesheet from Emma Employee is waiting for you" }),
    ),
  );
});

test("a rejection's comment reaches the requester", async () => {
  const { employee, manager } = await server.aCompany();
  await submitExpense(employee, await anExpense(employee, { date: "2026-03-02" }));
  await openApp(manager, "/inbox");

  await press(/Emma Employee.*Expense report/);
  await press("Reject");
  await fill("Comment", "This was a private lunch.");
  await press("Reject request");
  await screen.findByText("You rejected Emma Employee's request");

  await switchTo(employee, "/notices");
  await press(/Expense report: Mara Manager rejected it/);
  expect(await screen.findByText("This was a private lunch.")).toBeOnTheScreen();
});
