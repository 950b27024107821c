import { aMileageRate } from "@hr/testing/expenses";
import { fireEvent, screen } from "@testing-library/react-native";
import { fill, gone, openApp, press, server } from "../../test/phone-app.tsx";
import { aPhone } from "../../test/test-phone.tsx";

async function closeSheetAfterTyping(name) {
  const { employee } = await server.aCompany();
  await openApp(employee, "/profile");
  await press("Name and language");
  await fill("Full name", name);
  await press("Close");
}

test("closing a sheet asks first, and Cancel keeps what was typed", async () => {
  await closeSheetAfterTyping("Emma Rossi");

  await press("Cancel");

  await gone("Discard your changes?");
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Emma Rossi");
});

test("discarding closes the sheet and saves nothing", async () => {
  await closeSheetAfterTyping("Emma Rossi");

  await press("Discard");

  await gone("Full name");
  expect(screen.getByText("Emma Employee")).toBeOnTheScreen();
});

/** Saves a new profile, and goes back to the list before the request has left the phone. */
async function leaveWhileSaving() {
  const { hr } = await server.aCompany();
  const phone = aPhone();
  const { network } = phone.device;
  const { fetch } = network;
  const held = Promise.withResolvers();
  network.fetch = (url, init) =>
    init?.body?.includes("saveProfile") ? held.promise.then(() => fetch(url, init)) : fetch(url, init);
  await openApp(hr, "/settings/profiles", phone);
  await press("Add profile");
  await fill("Name", "Drivers");
  await press("Save");
  await screen.findByRole("button", { name: "Save", busy: true });
  await fireEvent(screen.getByText("Name"), "dismissed", { nativeEvent: { dismissCount: 1 } });
  await gone("Name");
  return { phone, send: held.resolve };
}

test("a save that fails after its form was left says so", async () => {
  const { phone, send } = await leaveWhileSaving();

  phone.reachesServer = false;
  send();

  expect(await screen.findByText("The server can't be reached. Try again in a moment.")).toBeOnTheScreen();
});

test("a save that succeeds after its form was left closes no other screen", async () => {
  const { send } = await leaveWhileSaving();

  send();

  expect(await screen.findByText("Drivers")).toBeOnTheScreen();
});

test("a double tap opens a form once", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/settings/profiles");
  const add = await screen.findByRole("button", { name: "Add profile" });

  await fireEvent.press(add);
  await fireEvent.press(add);

  await screen.findByLabelText("Name");
  expect(screen.getAllByLabelText("Name", { includeHiddenElements: true })).toHaveLength(1);
});

test("a setting is deleted only after a question", async () => {
  const { hr } = await server.aCompany();
  await aMileageRate(hr, { vehicle: "Van" });
  await openApp(hr, "/settings/mileage-rates");
  await press(/^Van/);

  await press("Delete");
  await press("Delete for good");

  await gone("Van");
});
