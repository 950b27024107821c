import { reject } from "@hr/testing/approvals";
import { aPunch, daysAgo } from "@hr/testing/attendance";
import { chooseWidgets } from "@hr/testing/dashboard";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { screen, waitFor } from "@testing-library/react-native";
import { aimAt, failSevenUploads, pressRetryUntilItGoes } from "../../../test/expense-steps.ts";
import { fill, gone, launch, openApp, press, restart, server, untilSaved } from "../../../test/phone-app.tsx";
import { aPhone } from "../../../test/test-phone.tsx";
import { readStoredSession, storeSession } from "../../session/stored-session.ts";

const widgetTitles = () => screen.getAllByRole("link");

async function openHomeThenGoOffline(person) {
  const phone = await openApp(person);
  await untilSaved(phone, person, ["ExpenseOptions", "TimesheetHints", "Regions"]);
  phone.setOnline(false);
  return phone;
}

test("a phone that has loaded nothing clocks in offline with one tap", async () => {
  const { employee } = await server.aCompany();
  const session = await readStoredSession((await openApp(employee, "/more")).device);
  const phone = aPhone();
  phone.setOnline(false);
  await storeSession(phone.device, session);
  await restart(phone);

  await press("Clock in");

  expect(await screen.findByText("Pending sync")).toBeOnTheScreen();
  expect(screen.getByText(/Your figures will load once you are online/)).toBeOnTheScreen();
});

test("one visit to Home lets the Clock and the timesheet open offline", async () => {
  const { employee } = await server.aCompany();
  await aPunch(employee, "in", new Date().toISOString());
  const phone = await openHomeThenGoOffline(employee);

  await restart(phone, "/clock");
  expect(await screen.findByText("Recorded")).toBeOnTheScreen();

  await restart(phone, "/timesheet");
  expect(await screen.findByText(/^of \d+ h$/)).toBeOnTheScreen();
});

test("an expense entered offline from Home counts in the month's total", async () => {
  const { employee } = await server.aCompany();
  await openHomeThenGoOffline(employee);

  await press("Log your first expense");
  await press("Meals", "radio");
  await fill("Amount", "18.40");
  await press("Save draft");

  expect(await screen.findByText("1 still to submit")).toBeOnTheScreen();
  expect(screen.getAllByText("€18.40")).toHaveLength(2);
});

test("a receipt that failed to upload is retried from Home", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee);
  aimAt(phone);
  failSevenUploads(phone);
  await press("Log your first expense");
  await press("Take photo");
  await screen.findByText("Receipt 1");
  await press("Save draft");
  await screen.findByText("A receipt was not uploaded");

  await pressRetryUntilItGoes();

  await gone("A receipt was not uploaded");
  expect(await employee.send("{ recentExpenses { receipts { mediaType } } }")).toEqual([
    { receipts: [{ mediaType: "image/jpeg" }] },
  ]);
});

test("a missing punch leads to its correction", async () => {
  const { employee } = await server.aCompany();
  await aPunch(employee, "in", `${daysAgo(3)}T08:00:00Z`);
  await openApp(employee);

  await press(/missing/);

  expect(await screen.findByLabelText("Reason")).toBeOnTheScreen();
});

test("a rejected week leads to its timesheet", async () => {
  const { employee, manager } = await server.aCompany();
  await reject(manager, await aSubmittedWeek(employee, "2026-10-12"), "Friday is empty.");
  await openApp(employee);

  await press(/Timesheet rejected.*Friday is empty/);

  expect(await screen.findByRole("button", { name: /Reopen/ })).toBeOnTheScreen();
});

test("edit mode adds, removes and reorders widgets", async () => {
  const { employee } = await server.aCompany();
  await chooseWidgets(employee, ["week", "leave"]);
  await openApp(employee, "/widgets");

  await press("Add Open trips");
  await press("Remove Hours this week");
  await press("Move Open trips up");
  await press("Save");

  await waitFor(() => expect(widgetTitles()[0]).toHaveAccessibleName("Open trips"));
  expect(widgetTitles()).toHaveLength(2);
  expect(widgetTitles()[1]).toHaveAccessibleName("Leave balances");
});

test("HR of a new organisation finds the set-up checklist on Home", async () => {
  const { hr } = await server.aCompany();

  await openApp(hr);

  expect(await screen.findByRole("button", { name: /Add a project/ })).toBeOnTheScreen();
});

test("a morning's start and punch take five requests", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee);
  await untilSaved(phone, employee, ['["preloaded","timesheet"]', '["preloaded","expenses"]']);
  await screen.unmount();
  phone.operations.length = 0;

  await launch(phone);
  await waitFor(() => expect(phone.operations).toHaveLength(3));
  await press("Clock in");
  await waitFor(() => expect(phone.operations).toContain("Clock"));
  await gone("Pending sync");

  expect(phone.operations.toSorted()).toEqual(["Badges", "Clock", "Dashboard", "LoadViewer", "Punch"]);
});
