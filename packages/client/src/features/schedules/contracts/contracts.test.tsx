import { addMonths, monthOf } from "@hr/rules/calendar/dates";
import { somePunches } from "@hr/testing/attendance";
import { changeStandardRules } from "@hr/testing/schedules";
import { screen } from "@testing-library/react-native";
import { choose, fill, gone, openApp, press, server, switchOn } from "../../../../test/phone-app.tsx";

const POLICIES = "{ contracts { id versions { rules { extraTime lunchMinutes } } } }";

test("an old setting is kept once HR has seen what it does to last month", async () => {
  const { hr, employee } = await server.aCompany();
  const todayInRome = new Date().toLocaleDateString("en-CA", { timeZone: "Europe/Rome" });
  const day = `${addMonths(monthOf(todayInRome), -1)}-10`;
  await somePunches(employee, [`${day}T07:00:00Z`, `${day}T18:00:00Z`]);
  await changeStandardRules(hr, { extraTime: "pay", lunchMinutes: 0 });
  await changeStandardRules(hr, {}, "2021-01-01");
  const [{ id }] = await hr.send(POLICIES);
  await openApp(hr, `/settings/contract/${id}?from=2021-01-01`);

  await switchOn("Keep the old setting: Extra time");
  await press("Save");
  expect(await screen.findByText(/^From: Extra time, not decided\sTo: S[TF] /)).toBeOnTheScreen();
  await press("Save the change");

  await gone("What this version changed");
  expect((await hr.send(POLICIES))[0].versions[1].rules).toEqual({ extraTime: "pay", lunchMinutes: 60 });
});

test("a new band reads in plain words", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/settings/contract");

  await press(/^Pay bands/);
  await press("Add a band");
  await choose("Pay item", "Rest-day overtime");
  await press("On Saturdays", "checkbox");
  await fill("Only after so many hours of this kind", "2.30");
  await press("Done");

  expect(await screen.findByText("Overtime on Saturdays, after 2 h 30 min in the day")).toBeOnTheScreen();
});
