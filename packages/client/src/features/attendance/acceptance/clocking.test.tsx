import { screen, waitFor } from "@testing-library/react-native";
import { openApp, press, restart, server } from "../../../../test/phone-app.tsx";

test("with one clock-in a day, one punch completes the day", async () => {
  const { employee } = await server.aCompany({ clocksPerDay: 1 });
  await openApp(employee, "/clock");

  await press("Clock in");

  expect(await screen.findAllByText("Recorded")).toHaveLength(1);
  expect(screen.getByText("Day complete")).toBeOnTheScreen();
});

test("a second In is refused with a message", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, "/clock");
  await press("Clock in");
  await screen.findByText("Recorded");

  await press("Clock in");

  expect(await screen.findByText("You are already clocked in. Clock out first.")).toBeOnTheScreen();
});

test("an offline punch survives a restart, and is recorded on reconnecting", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee, "/clock");
  await press("Clock in");
  await screen.findByText("Recorded");
  phone.setOnline(false);

  await press("Clock out");
  await screen.findByText("Pending sync");
  await restart(phone, "/clock");
  await screen.findByText("Pending sync");
  phone.setOnline(true);

  await waitFor(() => expect(screen.getAllByText("Recorded")).toHaveLength(2));
});
