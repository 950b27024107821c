import { aPattern, changeTerms } from "@hr/testing/people";
import { screen, waitFor } from "@testing-library/react-native";
import { openApp, press, server, switchOn } from "../../../../test/phone-app.tsx";
import { aPhone } from "../../../../test/test-phone.tsx";
import { workInBackground } from "../../../shell/work-in-background.ts";

function aPhoneNotYetAsked(answer = "granted") {
  const phone = aPhone();
  Object.assign(phone.device.notifications, { state: "unasked", answer });
  return phone;
}

async function aPhoneWithReminders() {
  const { hr, employee } = await server.aCompany();
  await changeTerms(hr, employee, { pattern: aPattern(8, 8, 8, 8, 8, 8, 8) });
  const phone = await openApp(employee, "/notices/reminders", aPhoneNotYetAsked());
  await switchOn("Remind me to clock in");
  await waitFor(() => expect(phone.device.notifications.scheduled).not.toEqual([]));
  return { employee, device: phone.device };
}

test("turning notifications on in the inbox sends the push token to the server", async () => {
  const { manager } = await server.aCompany();
  const phone = aPhoneNotYetAsked();
  const requests = jest.spyOn(phone.device.network, "fetch");
  await openApp(manager, "/inbox", phone);

  await press("Turn on");

  const withToken = expect.objectContaining({ body: expect.stringContaining(phone.device.notifications.token) });
  await waitFor(() => expect(requests).toHaveBeenCalledWith(expect.anything(), withToken));
});

test("saying no to notifications shows the way to the system's settings", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, "/notices/reminders", aPhoneNotYetAsked("denied"));

  await switchOn("Remind me to clock in");

  expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
});

test("reminders end with the session", async () => {
  const { employee, device } = await aPhoneWithReminders();

  await employee.send("mutation { signOut }");

  await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
});

test("the background task plans reminders anew", async () => {
  const { employee, device } = await aPhoneWithReminders();
  await screen.unmount();
  device.notifications.scheduled = [];

  await workInBackground(device);

  expect(device.notifications.scheduled[0]).toMatchObject({
    title: "Time to clock in",
    path: `/clock#member=${employee.id}`,
  });
});

test("the background task sends a punch that was made offline", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee, "/clock");
  phone.setOnline(false);
  await press("Clock in");
  await screen.findByText("Pending sync");
  await screen.unmount();
  phone.setOnline(true);

  await workInBackground(phone.device);

  expect(await employee.send("{ clock { punches { kind } } }")).toEqual({ punches: [{ kind: "in" }] });
});
