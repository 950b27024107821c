import { aPunch, dayOf, daysAgo } from "@hr/testing/attendance";
import { changeTerms } from "@hr/testing/people";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { fill, gone, openApp, press, server, switchOn } from "../../../test/phone-app.tsx";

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
  const { employee } = await server.aCompany();
  await openApp(employee, "/clock");

  await switchOn("Smart working");

  expect(await screen.findByText(/^7 days left/)).toBeOnTheScreen();
  expect(screen.getByText("No meal voucher on a smart-working day")).toBeOnTheScreen();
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
