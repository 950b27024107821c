import { remoteServer } from "@hr/testing/remote-server";
import { fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createApi } from "../src/api/create-api.ts";
import { App } from "../src/app.tsx";
import { LOAD_VIEWER } from "../src/session/create-session.ts";
import { bearer } from "../src/session/owed-sign-out.ts";
import { storeSession } from "../src/session/stored-session.ts";
import { aPhone } from "./test-phone.tsx";
import { unnamedControls } from "./unnamed-controls.ts";

export const server = remoteServer(globalThis.nodeNetwork.fetch);

/** Starts the app on a phone, by a link if a path is given. */
export async function launch(phone, path?) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(path ? `hrtimesheet:/${path}` : null);
  await render(<App device={phone.device} />);
}

/** Starts the app on a phone on which the person is already signed in. */
export async function openApp({ token }, path?, phone = aPhone()) {
  const { viewer } = await createApi(phone.device, { headers: () => bearer(token) }).request(LOAD_VIEWER, {});
  await storeSession(phone.device, { token, viewer });
  await launch(phone, path);
  return phone;
}

/** Waits until the answers to these queries are on the phone's disk, which is a moment after they are shown. */
export function untilSaved({ device }, person, queries) {
  return waitFor(async () => {
    const saved = await device.storage.get(`cache/${person.id}`);
    for (const query of queries) expect(saved).toContain(query);
  });
}

export async function restart(phone, path?) {
  await screen.unmount();
  await launch(phone, path);
}

/** Waits for a control with this name to be ready, and taps it. Every control beside it needs a role and a name. */
export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name, disabled: false, busy: false });
  expect(unnamedControls()).toEqual([]);
  await userEvent.press(control);
}

/** Replaces the text of the field with this label. Dates are `YYYY-MM-DD` and times `HH:MM`. */
export async function fill(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a picker by its label, and chooses an option. */
export async function choose(label, option) {
  await press(new RegExp(`^${label}: `));
  await press(new RegExp(option), "radio");
}

export async function switchOn(label) {
  await fireEvent(await screen.findByLabelText(label), "valueChange", true);
}

/** Android's native switch calls its value `on`. */
export function isSwitchedOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

/** A tab has the role of a button on iOS. On Android its name starts with its badge. */
export function openTab(title) {
  return press(new RegExp(`^[\\d ]*${title}`), /^(button|tab)$/);
}

/** Waits until the text has left the screen. */
export function gone(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export async function signIn(email) {
  await fill("Work e-mail", email);
  await press("E-mail me a code");
  await screen.findByLabelText("Six-digit code");
  await fill("Six-digit code", await server.lastCodeTo(email));
  await press("Sign in");
}
