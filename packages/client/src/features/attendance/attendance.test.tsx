import { aPunch, dayOf, daysAgo, somePunches } from "@hr/testing/attendance";
import { changePerson, changeTerms } from "@hr/testing/people";
import { aSchedule, aShift, changeStandardRules, EARLY } from "@hr/testing/schedules";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { fill, gone, openApp, press, server, switchOn } from "../../../test/phone-app.tsx";

/** These tests run on the real clock, so today could be a day off. */
async function workEveryDay(hr, person) {
  const scheduleId = await aSchedule(hr, { days: [await aShift(hr, EARLY)], worksHolidays: true });
  await changeTerms(hr, person, { scheduleId });
}

test("a double tap is one punch", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, "/clock");
  const largeButton = await screen.findByRole("button", { name: "Clock in" });

  await userEvent.press(largeButton);
  await fireEvent.press(largeButton);

  await screen.findByRole("button", { name: "Clock out", disabled: false });
  expect(screen.getByText("1 of 2")).toBeOnTheScreen();
});

test("offline, someone who clocked in on another device can still clock out", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee, "/clock");
  await screen.findByText("My month");
  phone.setOnline(false);
  await aPunch(employee, "in", new Date().toISOString());

  await press("Clock out");
  await press("Yes, punch anyway");
  phone.setOnline(true);

  expect(await screen.findByText("Day complete")).toBeOnTheScreen();
});

test("a smart-working day takes one of the days left, and earns no voucher", async () => {
  const { hr, employee } = await server.aCompany();
  await workEveryDay(hr, employee);
  await changeStandardRules(hr, { lateSmartWorkingNeedsApproval: false });
  await openApp(employee, "/clock");

  await switchOn("Smart working");

  expect(await screen.findByText(/^7 days left/)).toBeOnTheScreen();
  expect(screen.getByText("No meal voucher on a smart-working day")).toBeOnTheScreen();
});

test("smart working on a past day waits for approval, and can be taken back", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, "/attendance/day?date=2026-10-12");
  await switchOn("Smart working");
  await screen.findByText("Smart working is waiting for approval");

  await fireEvent(screen.getByLabelText("Smart working"), "valueChange", false);

  expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
});

test("a day explains its counted time, and names its pay codes", async () => {
  const { hr, employee } = await server.aCompany();
  await workEveryDay(hr, employee);
  await somePunches(employee, ["2026-10-12T05:48:00+02:00", "2026-10-12T14:00:00+02:00"]);

  await openApp(employee, "/attendance/day?date=2026-10-12");

  expect(await screen.findByText("05:48 counted from 06:00")).toBeOnTheScreen();
  expect(await screen.findByText("Code 01")).toBeOnTheScreen();
});

test("offline, one tap sends the planned end as the forgotten Out and clocks in", async () => {
  const { hr, employee } = await server.aCompany();
  const date = daysAgo(3);
  await workEveryDay(hr, employee);
  await aPunch(employee, "in", `${date}T05:00:00Z`);
  const phone = await openApp(employee, "/clock");
  await screen.findByText("My month");
  phone.setOnline(false);
  await press("Clock in");
  expect(await screen.findByLabelText("I left at")).toHaveDisplayValue("14:00");

  await press("Send and clock in");
  await screen.findByText("Pending sync");
  phone.setOnline(true);

  await screen.findByText("Recorded");
  expect((await dayOf(employee, date)).requests).toMatchObject([{ cause: "forgottenOut", status: "submitted" }]);
});

test("offline, a tap before the hire date is refused", async () => {
  const { hr, employee } = await server.aCompany();
  await changePerson(hr, employee, { hireDate: daysAgo(-3) });
  const phone = await openApp(employee, "/clock");
  await screen.findByText("My month");
  phone.setOnline(false);

  await press("Clock in");

  expect(await screen.findByText(/outside the dates of employment/)).toBeOnTheScreen();
});

test.each(["/", "/clock"])("someone exempt from clocking is offered no punch at %s", async (path) => {
  const { hr, employee } = await server.aCompany();
  await changeTerms(hr, employee, { exemptFromClocking: true });

  await openApp(employee, path);

  expect(await screen.findByText(/^You need not clock/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Clock in" })).not.toBeOnTheScreen();
});

test("a forgotten Out is asked for from the clock", async () => {
  const { employee } = await server.aCompany();
  const date = daysAgo(3);
  await aPunch(employee, "in", `${date}T08:00:00Z`);
  await openApp(employee, "/clock");

  await press("Correct");
  await fill("Out", "17:30");
  await press("Forgot to punch");
  await press("Send request");
  await gone("Send request");

  expect((await dayOf(employee, date)).requests).toMatchObject([{ reason: "Forgot to punch", status: "submitted" }]);
});

test("a time that came twice is sent once the person has said which", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, "/attendance/request?date=2025-10-26");
  await fill("In", "02:30");
  await fill("Reason", "Called out at night");
  await press("Send request");

  await press("After the change", "radio");
  await press("Send request");
  await gone("Send request");

  expect((await dayOf(employee, "2025-10-26")).punches).toMatchObject([{ at: "2025-10-26T01:30:00.000Z" }]);
});
