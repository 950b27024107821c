import { invite } from "@hr/testing/people";
import { screen } from "@testing-library/react-native";
import { launch, openApp, press, server, signIn } from "../../../../test/phone-app.tsx";
import { aPhone } from "../../../../test/test-phone.tsx";

async function someoneAlsoAtBeta() {
  const [{ employee }, beta] = await Promise.all([server.aCompany(), server.aCompany({ name: "Beta" })]);
  return { employee, idAtBeta: await invite(beta.hr, { email: employee.email }) };
}

test("a tap that starts the app opens its screen", async () => {
  const { employee } = await server.aCompany();
  const phone = aPhone();
  phone.device.notifications.tap(`/devices#member=${employee.id}`);

  await openApp(employee, undefined, phone);

  expect(await screen.findByText("This device")).toBeOnTheScreen();
});

test("a tap while the app is open opens its screen", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee);
  await screen.findByRole("button", { name: "Clock in" });

  phone.device.notifications.tap(`/devices#member=${employee.id}`);

  expect(await screen.findByText("This device")).toBeOnTheScreen();
});

test("a tap while signed out opens its screen after sign-in", async () => {
  const { employee } = await server.aCompany();
  const phone = aPhone();
  await launch(phone);
  await screen.findByLabelText("Work e-mail");

  phone.device.notifications.tap(`/devices#member=${employee.id}`);
  await signIn(employee.email);

  expect(await screen.findByText("This device")).toBeOnTheScreen();
});

test("a tap for another organisation switches to it", async () => {
  const { employee, idAtBeta } = await someoneAlsoAtBeta();
  const phone = await openApp(employee);
  await screen.findByRole("button", { name: "Clock in" });

  phone.device.notifications.tap(`/more#member=${idAtBeta}`);

  expect(await screen.findByText("Employee · Beta")).toBeOnTheScreen();
});

test("offline, a link for another organisation leaves a way back to clocking", async () => {
  const { employee, idAtBeta } = await someoneAlsoAtBeta();
  const phone = await openApp(employee);
  await screen.unmount();
  phone.setOnline(false);

  await launch(phone, `/more#member=${idAtBeta}`);
  await screen.findByText("Beta could not be opened");
  await press("Cancel");

  expect(await screen.findByRole("button", { name: "Clock in" })).toBeOnTheScreen();
});
