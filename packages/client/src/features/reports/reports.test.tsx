import { aProject } from "@hr/testing/organisation";
import { changePerson } from "@hr/testing/people";
import { aSavedReport, someRecentHours } from "@hr/testing/reports";
import { screen } from "@testing-library/react-native";
import { choose, fill, gone, openApp, press, server } from "../../../test/phone-app.tsx";

async function aCompanyWithHours() {
  const company = await server.aCompany();
  return { ...company, ...(await someRecentHours(company)) };
}

function findChart(figures) {
  return screen.findByRole("img", { name: `Chart of the report Hours. ${figures}` });
}

test("Reports opens on the team's recent hours by project", async () => {
  const { manager } = await aCompanyWithHours();

  await openApp(manager, "/reports");

  expect(await findChart("Zeus: 12 h; Apollo: 8 h")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /Total.*30% billable.*20 h/ })).toBeOnTheScreen();
});

test("a figure opens the records behind it", async () => {
  const { manager } = await aCompanyWithHours();
  await openApp(manager, "/reports");

  await press(/^Apollo/);

  expect(await screen.findByRole("button", { name: /Emma Employee.*Survey.*6 h/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Carlo Colleague/ })).toHaveTextContent(/Apollo.*2 h/);
});

test("a filter narrows the report to one person", async () => {
  const { manager } = await aCompanyWithHours();
  await openApp(manager, "/reports");

  await press("Filter");
  await press("Person");
  await press("Emma Employee", "checkbox");
  await press("Done");

  await gone("Done");
  expect(await findChart("Apollo: 6 h")).toBeOnTheScreen();
});

test("a reversed period gets a plain message", async () => {
  const { manager } = await server.aCompany();
  await openApp(manager, "/reports");

  await choose("Period", "Other dates");
  await fill("From", "2026-03-01");
  await fill("To", "2026-02-01");
  await press("Show");

  expect(await screen.findByText("The end is before the start.")).toBeOnTheScreen();
});

test("a saved report that is saved under a new name stays beside the new one", async () => {
  const { manager } = await aCompanyWithHours();
  await aSavedReport(manager, { name: "Moon", rolling: "last30Days" });
  await openApp(manager, "/reports");
  await press("Moon");

  await press("Save report");
  await fill("Name", "Mars");
  await press("Save");

  expect(await screen.findByRole("button", { name: "Mars" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Moon" })).toBeOnTheScreen();
});

test("a saved report says that its project is archived", async () => {
  const { hr, manager, apollo } = await aCompanyWithHours();
  const filters = [{ dimension: "project", id: apollo }];
  await aSavedReport(manager, { name: "Moon", rolling: "last30Days", query: { filters } });
  await aProject(hr, { id: apollo, active: false });
  await openApp(manager, "/reports");

  await press("Moon");

  expect(await screen.findByText("Project: Apollo (archived)")).toBeOnTheScreen();
  expect(await findChart("Apollo: 8 h")).toBeOnTheScreen();
});

test("a saved report on someone who has left the team works again without that filter", async () => {
  const { hr, manager, otherManager, colleague } = await aCompanyWithHours();
  const filters = [{ dimension: "person", id: colleague.id }];
  await aSavedReport(manager, { name: "Carlo", rolling: "last30Days", query: { filters } });
  await changePerson(hr, colleague, { managerId: otherManager.id });
  await openApp(manager, "/reports");
  await press("Carlo");
  await screen.findByText("Not allowed");

  await press("Remove filter Person: not in your team");

  expect(await findChart("Apollo: 6 h")).toBeOnTheScreen();
});
