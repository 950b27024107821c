import { aDelegation, waitingFor, withdraw } from "@hr/testing/approvals";
import { anExpense, aPolicy, aSubmittedReport, readExpense, submitExpense } from "@hr/testing/expenses";
import { aReceipt } from "@hr/testing/receipts";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { screen } from "@testing-library/react-native";
import { fill, gone, openApp, press, server } from "../../../../test/phone-app.tsx";

const MONDAY = "2026-03-02";

test("ten clean expenses are approved in two taps", async () => {
  const { manager, employee } = await server.aCompany();
  const date = new Date().toISOString().slice(0, 10);
  for (let amount = 10; amount < 20; amount++)
    await submitExpense(employee, await anExpense(employee, { date, amount }));
  await openApp(manager, "/inbox");

  await press("Approve 10 without warnings");
  await press("Approve 10 requests");

  await gone("Requests without warnings");
  expect(await waitingFor(manager)).toEqual([]);
});

test("only the clean requests that were shown are approved together", async () => {
  const { hr, manager, employee, colleague } = await server.aCompany();
  await aSubmittedWeek(employee, MONDAY);
  await aSubmittedWeek(colleague, MONDAY);
  await aPolicy(hr, { itemLimit: 10_00 });
  const overLimit = await submitExpense(employee, await anExpense(employee, { date: MONDAY, note: "With a client" }));
  await openApp(manager, "/inbox");

  await press("Approve 2 without warnings");
  const latecomer = await aSubmittedWeek(employee, "2026-03-09");
  await screen.findByText("Approve 3 without warnings");
  await press("Approve 2 requests");

  await gone("Requests without warnings");
  expect(await waitingFor(manager)).toEqual([overLimit, latecomer]);
});

test("a request that cannot be approved does not fail the rest", async () => {
  const { manager, employee, colleague } = await server.aCompany();
  const week = await aSubmittedWeek(employee, MONDAY);
  await aSubmittedWeek(colleague, MONDAY);
  await openApp(manager, "/inbox");
  await press("Approve 2 without warnings");
  await withdraw(employee, week);

  await press("Approve 2 requests");

  expect(await screen.findByText("Approved 1 of 2")).toBeOnTheScreen();
  expect(screen.getByText("This no longer waits for a decision.")).toBeOnTheScreen();
});

test("an approval made offline is refused, and is not sent later", async () => {
  const { manager, employee } = await server.aCompany();
  const week = await aSubmittedWeek(employee, MONDAY);
  const phone = await openApp(manager, `/requests/timesheet/${week}`);
  await screen.findByText("Waiting for Mara Manager");
  phone.setOnline(false);

  await press("Approve");

  expect(await screen.findByRole("alert", { name: "You're offline. Connect and try again." })).toBeOnTheScreen();
  phone.setOnline(true);
  // An approval that was sent on reconnecting would arrive first, and the rejection would be refused.
  await press("Reject");
  await fill("Comment", "Friday is empty.");
  await press("Reject request");
  expect(await screen.findByText("You rejected Emma Employee's request")).toBeOnTheScreen();
});

test("an employee finds the inbox under More once something there is theirs", async () => {
  const { manager, employee, colleague } = await server.aCompany();
  await aSubmittedWeek(employee, MONDAY);
  await openApp(colleague, "/more");
  await screen.findByText("Notices");
  expect(screen.queryByText("Inbox")).not.toBeOnTheScreen();

  await aDelegation(manager, colleague, { start: "2026-01-01", end: "2099-12-31" });
  await press(/^Inbox/);

  expect(await screen.findByText(/On behalf of Mara Manager/)).toBeOnTheScreen();
});

test("a new request shows a toast on any screen, and a tap on it opens the request", async () => {
  const { manager, employee } = await server.aCompany();
  await openApp(manager, "/notices");
  await screen.findByText("No notices yet");

  await aSubmittedWeek(employee, MONDAY);
  await press("Timesheet from Emma Employee is waiting for you", "alert");

  expect(await screen.findByRole("button", { name: "Approve" })).toBeOnTheScreen();
});

test("a manager goes through the receipts, sends one expense back and approves the rest", async () => {
  const { manager, employee } = await server.aCompany();
  const taxi = await anExpense(employee, { date: MONDAY, merchant: "Taxi" });
  const dinner = await anExpense(employee, { date: "2026-03-03", merchant: "Osteria" });
  await aReceipt(employee, taxi);
  await openApp(manager, `/requests/expense/${await aSubmittedReport(employee, [taxi, dinner])}`);

  await press("Check the receipts");
  await screen.findByLabelText("Receipt 1 of 1");
  await press("Next");
  await press("Done");
  await press(/^Send back: Osteria/, "checkbox");
  await press("Send back 1, approve the rest");
  await fill("Comment", "The receipt is missing.");
  await press("Send back and approve");

  await screen.findByText("You sent 1 expense back to Emma Employee");
  expect(await readExpense(employee, taxi, "status")).toEqual({ status: "approved" });
  expect(await readExpense(employee, dinner, "status")).toEqual({ status: "rejected" });
});

test("a week that is opened from Team timesheets is decided there", async () => {
  const { manager, employee } = await server.aCompany();
  await openApp(manager, `/team/timesheets/${await aSubmittedWeek(employee, MONDAY)}`);

  await press("Approve");

  await screen.findByText("You approved Emma Employee's request");
  expect(await waitingFor(manager)).toEqual([]);
});
