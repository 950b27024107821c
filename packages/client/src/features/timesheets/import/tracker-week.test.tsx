import { aProject } from "@hr/testing/organisation";
import { changePerson } from "@hr/testing/people";
import { connectTracker, MATCH_NAME } from "@hr/testing/timesheets";
import { screen } from "@testing-library/react-native";
import { choose, fill, openApp, press, server } from "../../../../test/phone-app.tsx";

// In the sample tracker, this person works four hours on each weekday.
const OSCAR = "oscar.contractor@aurora.example";

test("HR connects a tracker and matches a person whom it names", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/settings/time-tracker");

  await press(/Connect a time tracker/);
  await fill("Address", "https://time.example");
  await fill("API token", "secret");
  await press("Test connection");
  await screen.findByText("The connection works");
  await press("Save");
  await press(new RegExp(OSCAR));
  await choose("Person", "Emma Employee");
  await press("Save");

  expect(await screen.findByText("→ Emma Employee")).toBeOnTheScreen();
});

test("HR confirms a name that the tracker gives without an address", async () => {
  const { hr, employee } = await server.aCompany();
  await changePerson(hr, employee, { name: "Sara Colombo" });
  await connectTracker(hr);
  await openApp(hr, "/settings/time-tracker");

  await press("Review");
  await screen.findByText(employee.email);
  await press("Confirm");

  expect(await screen.findByText("→ Sara Colombo")).toBeOnTheScreen();
});

test("a week is previewed and imported from the tracker", async () => {
  const { hr, employee } = await server.aCompany();
  await aProject(hr, { name: "Mole test benches" });
  await connectTracker(hr);
  await hr.send(MATCH_NAME, { kind: "person", name: OSCAR, targetId: employee.id });
  await openApp(employee, "/timesheet?weekStart=2026-10-12");

  await press("Import");
  await screen.findByText("20 h");
  await press("Import hours");

  expect(await screen.findByText(/Billable · Imported/)).toBeOnTheScreen();
});
