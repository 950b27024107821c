import { randomUUID } from "node:crypto";
import { invite } from "@hr/testing/people";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { choose, fill, launch, openApp, openTab, press, restart, server, signIn } from "../../../test/phone-app.tsx";
import { aPhone } from "../../../test/test-phone.tsx";
import { readStoredSession, storeSession } from "../../session/stored-session.ts";

test("a newcomer signs in by code and creates an organisation", async () => {
  await launch(aPhone());
  await signIn(`${randomUUID()}@example.com`);
  await screen.findByText("Ask your administrator for an invite");

  await press("Create an organisation");
  await fill("Your name", "Fay Founder");
  await fill("Organisation name", "Nova");
  await fill("City", "Roma");
  await fireEvent.press(screen.getByRole("checkbox", { name: /^Clocking/ }));
  await press("Create organisation");

  expect(await screen.findByRole("button", { name: "Clock in" })).toBeOnTheScreen();
});

test("a founder who picks another country than the phone's is asked for the currency", async () => {
  await launch(aPhone());
  await signIn(`${randomUUID()}@example.com`);
  await press("Create an organisation");

  await choose("Country", "Albania");

  expect(await screen.findByRole("button", { name: "Accounting currency: Choose" })).toBeOnTheScreen();
});

test("a wrong password is refused in words", async () => {
  const { employee } = await server.aCompany();
  await launch(aPhone());
  await press("Use a password");

  await fill("Work e-mail", employee.email);
  await fill("Password", "not the password");
  await press("Sign in");

  expect(await screen.findByText("The e-mail or password is not right.")).toBeOnTheScreen();
});

test("a password's refusal does not follow to the next way of signing in", async () => {
  await launch(aPhone());
  await fill("Work e-mail", "ada@example.com");
  await press("Use a password");
  await press("Sign in");
  await screen.findByText("Fill this in.");

  await press("Forgot it? Use a code");

  expect(screen.queryByText("Fill this in.")).not.toBeOnTheScreen();
});

test("someone in two organisations picks one", async () => {
  const [{ employee }, beta] = await Promise.all([server.aCompany(), server.aCompany({ name: "Beta" })]);
  await invite(beta.hr, { email: employee.email });
  await launch(aPhone(), "/more");
  await signIn(employee.email);

  await press(/Beta/);

  expect(await screen.findByText("Employee · Beta")).toBeOnTheScreen();
});

test("an Italian phone is told in Italian that the server cannot be reached", async () => {
  const phone = aPhone({ languageTag: "it-IT" });
  phone.reachesServer = false;
  await launch(phone);

  await fill("E-mail di lavoro", "ada@example.com");
  await press("Inviami un codice");

  expect(await screen.findByText("Il server non risponde. Riprova tra poco.")).toBeOnTheScreen();
});

test("signing out with an unsent punch warns, and erases all but that punch", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee);
  await screen.findByRole("button", { name: "Clock in" });
  phone.setOnline(false);
  await press("Clock in");
  await openTab("More");

  await press("Sign out");
  await screen.findByText("1 change has not been sent");
  await press("Sign out anyway");

  await waitFor(async () => expect(await phone.device.storage.keys("")).toEqual([expect.stringMatching(/^queue\//)]));
});

test("a session that was revoked elsewhere leads back to sign-in", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee);
  await screen.findByRole("button", { name: "Clock in" });

  await employee.send("mutation { signOut }");

  expect(await screen.findByLabelText("Work e-mail")).toBeOnTheScreen();
});

test("offline, a session past its date allows clocking only", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee);
  await screen.findByRole(/^(button|tab)$/, { name: /More/ });
  const { token, viewer } = await readStoredSession(phone.device);
  const laterPhone = aPhone();
  laterPhone.setOnline(false);
  await storeSession(laterPhone.device, { token, viewer: { ...viewer, expiresAt: "2020-01-01T00:00:00Z" } });

  await restart(laterPhone);
  await press("Clock in");

  expect(await screen.findByText("Pending sync")).toBeOnTheScreen();
  expect(screen.queryByRole(/^(button|tab)$/, { name: /More/ })).not.toBeOnTheScreen();
});

test("a link that meets a revoked session opens after signing in again", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee);
  await screen.unmount();
  await employee.send("mutation { signOut }");

  await launch(phone, "/devices");
  await signIn(employee.email);

  expect(await screen.findByText("This device")).toBeOnTheScreen();
});
