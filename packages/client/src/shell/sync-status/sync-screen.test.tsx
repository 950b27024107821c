import { screen } from "@testing-library/react-native";
import { openApp, press, server } from "../../../test/phone-app.tsx";
import { aPhone } from "../../../test/test-phone.tsx";

function aPhoneWhosePunchesFail() {
  const phone = aPhone();
  const { fetch } = phone.device.network;
  phone.device.network.fetch = (url, request) =>
    request.body.includes("mutation Punch") ? Promise.reject(new Error("No answer.")) : fetch(url, request);
  return phone;
}

test("its owner is shown a write that fails every time, and can discard it", async () => {
  const { employee } = await server.aCompany();
  const phone = aPhoneWhosePunchesFail();
  const punch = { id: "first", position: 1, command: "punch.1", refusal: null, ownFailures: 7 };
  const payload = { kind: "in", at: "2027-03-01T08:00:00Z" };
  await phone.device.storage.set(`queue/${employee.id}/000000001/first`, JSON.stringify({ ...punch, payload }));
  await openApp(employee, "/expenses", phone);

  await press("1 change keeps failing. Review it");
  await screen.findByText(/this change fails every time/);
  await press("Discard");
  await screen.findByText("Discard this change?");
  await press("Discard");

  expect(await screen.findByText("Everything has been sent")).toBeOnTheScreen();
});
