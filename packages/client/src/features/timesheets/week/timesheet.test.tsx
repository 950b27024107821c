import { reject } from "@hr/testing/approvals";
import { somePunches } from "@hr/testing/attendance";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { aSubmittedWeek, aTimeEntry, timesheetOf } from "@hr/testing/timesheets";
import { anApprovedTrip } from "@hr/testing/trips";
import { screen, waitFor } from "@testing-library/react-native";
import { choose, fill, gone, isSwitchedOn, openApp, press, server } from "../../../../test/phone-app.tsx";

const MONDAY = "2026-10-12";

async function openWeek(user, weekStart = MONDAY) {
  const phone = await openApp(user, `/timesheet?weekStart=${weekStart}`);
  await screen.findByText(/^of \d+ h$/);
  return phone;
}

async function saveHours(row, hours) {
  await press(row);
  await fill("Hours", hours);
  await press("Save");
}

const storedMinutes = async (user) => (await timesheetOf(user, MONDAY)).entries.map(({ minutes }) => minutes);

test("a week is filled from punches, without lunch, and submitted in three taps", async () => {
  const { hr, employee } = await server.aCompany();
  await aProject(hr, { name: "Apollo" });
  await somePunches(employee, [`${MONDAY}T09:00:00+02:00`, `${MONDAY}T18:00:00+02:00`]);
  await openWeek(employee);

  await press("Fill from punches");
  await press(/Apollo.*Billable/, "radio");
  await screen.findByText("Counted 8 h, allocated 8 h");
  await press("Submit week");

  expect(await screen.findByText("This week is locked.")).toBeOnTheScreen();
});

test("hours entered and edited offline reach the server later", async () => {
  const { employee } = await server.aCompany();
  const phone = await openWeek(employee);
  phone.setOnline(false);

  await saveHours("Add hours", "7:30");
  await saveHours(/No project/, "6,25");
  await screen.findByRole("button", { name: /6 h 15 min.*Pending sync/ });
  phone.setOnline(true);

  await gone("Pending sync");
  expect(await storedMinutes(employee)).toEqual([375]);
});

test("25 hours in a day are refused without a connection, and stay in the field", async () => {
  const { employee } = await server.aCompany();
  await aTimeEntry(employee, { date: MONDAY, minutes: 480 });
  const phone = await openWeek(employee);
  phone.setOnline(false);

  await saveHours("Add hours", "17");

  expect(await screen.findByText("A day holds at most 24 hours.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Hours")).toHaveDisplayValue("17");
});

test("hours that the server refuses can be fixed", async () => {
  const { employee } = await server.aCompany();
  const phone = await openWeek(employee);
  phone.setOnline(false);
  await saveHours("Add hours", "8");
  await aTimeEntry(employee, { date: MONDAY, minutes: 1200 });
  phone.setOnline(true);

  await saveHours(/8 h.*Refused/, "4");

  await screen.findByText("24 h");
  await gone("Pending sync");
  expect(await storedMinutes(employee)).toEqual([1200, 240]);
});

test("a rejected week shows the comment and can be reopened", async () => {
  const { employee, manager } = await server.aCompany();
  await reject(manager, await aSubmittedWeek(employee, MONDAY), "Tuesday is missing.");
  await openWeek(employee);

  await screen.findByText(/Tuesday is missing/);
  await press("Reopen week");

  expect(await screen.findByRole("button", { name: "Add hours" })).toBeOnTheScreen();
});

test("new hours do not start on an archived project", async () => {
  const { hr, employee } = await server.aCompany();
  const projectId = await aProject(hr);
  await aTimeEntry(employee, { date: MONDAY, projectId });
  await aProject(hr, { id: projectId, active: false });
  await openWeek(employee);

  await press("Add hours");

  expect(await screen.findByRole("button", { name: "Project: No project" })).toBeOnTheScreen();
});

test("new hours are billable only on a customer's project", async () => {
  const { hr, employee } = await server.aCompany();
  await aProject(hr, { code: "A", name: "Apollo", customerId: await aCustomer(hr) });
  await aProject(hr, { code: "T", name: "Training" });
  await openWeek(employee);
  await press("Add hours");

  await choose("Project", /Apollo/);
  expect(isSwitchedOn("Billable")).toBe(true);
  await choose("Project", /Training/);
  expect(isSwitchedOn("Billable")).toBe(false);
});

test("hours for a trip start on its project, billable to its customer", async () => {
  const company = await server.aCompany();
  const projectId = await aProject(company.hr, { customerId: await aCustomer(company.hr) });
  const tripId = await anApprovedTrip(company, { start: MONDAY, end: MONDAY, projectId });
  await openApp(company.employee, `/timesheet/entry?tripId=${tripId}&date=${MONDAY}`);

  await fill("Hours", "3");
  await press("Save");

  await waitFor(async () => {
    expect((await timesheetOf(company.employee, MONDAY)).entries).toMatchObject([
      { tripId, projectName: "Apollo", billable: true },
    ]);
  });
});

test("week 52 of 2026 is followed by weeks 53 and 1", async () => {
  const { employee } = await server.aCompany();
  await openWeek(employee, "2026-12-21");

  expect(screen.getByText("Week 52")).toBeOnTheScreen();
  await press("Next week");
  expect(await screen.findByText("Week 53")).toBeOnTheScreen();
  await press("Next week");
  expect(await screen.findByText("Week 1")).toBeOnTheScreen();
});
