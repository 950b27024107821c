import { daysAgo, somePunches } from "@hr/testing/attendance";
import { decideExtraTime, extraTimeOn } from "@hr/testing/extra-time";
import { aPattern, changeTerms } from "@hr/testing/people";
import { screen } from "@testing-library/react-native";
import { gone, openApp, press, server } from "../../../../test/phone-app.tsx";

const DAY = daysAgo(3);

/** With nothing due, both hours are extra on any day of the week. */
async function workTwoExtraHours(hr, person) {
  await changeTerms(hr, person, { pattern: aPattern() });
  await somePunches(person, [`${DAY}T08:00:00Z`, `${DAY}T10:00:00Z`]);
}

test("a manager banks the ticked days of a week from the inbox", async () => {
  const { hr, manager, employee, colleague } = await server.aCompany();
  for (const person of [employee, colleague]) await workTwoExtraHours(hr, person);
  await openApp(manager, "/inbox");

  await press(/2 days to decide/);
  await press("Decide 2 days");
  await press(/Carlo Colleague/, "checkbox");
  await press("Bank");

  expect(await screen.findByText("Decide 1 day")).toBeOnTheScreen();
  expect((await extraTimeOn(employee, DAY)).extraTime.bankedMinutes).toBe(120);
});

test("a manager takes a decision back", async () => {
  const { hr, manager, employee } = await server.aCompany();
  await workTwoExtraHours(hr, employee);
  await decideExtraTime(manager, employee, DAY, { paidMinutes: 120 });
  await openApp(manager, `/inbox/extra-time?weekStart=${DAY}`);

  await press(/Paid/);
  await press("Take back");

  await gone("Paid");
  expect(screen.getByText("Not decided")).toBeOnTheScreen();
});
