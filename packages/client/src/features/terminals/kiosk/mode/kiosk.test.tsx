import { addKiosk, aPin, REVOKE_KIOSK } from "@hr/testing/kiosks";
import { act, screen, waitFor } from "@testing-library/react-native";
import { fill, launch, press, restart, server } from "../../../../../test/phone-app.tsx";
import { aPhone } from "../../../../../test/test-phone.tsx";
import { checkPin } from "./check-pin.ts";
import { readPairing } from "./pairing.ts";

async function pairWith(company) {
  const { id, code } = await addKiosk(company);
  await press("Set up a kiosk");
  await fill("Pairing code", code.toLowerCase());
  await press("Pair this device");
  await screen.findByText("Show your badge");
  return id;
}

async function aPairedTablet() {
  const company = await server.aCompany();
  const pin = await aPin(company.hr, company.employee);
  const tablet = aPhone();
  await launch(tablet);
  return { company, pin, tablet, id: await pairWith(company) };
}

async function enterPin(pin) {
  await press("Use a number and PIN");
  for (const key of ["1", "7", "Next", ...pin]) await press(key);
}

function untilStored({ employee }, punches) {
  return waitFor(async () => expect(await employee.send("{ clock { punches { kind source } } }")).toEqual({ punches }));
}

test("a punch that is made offline outlives a restart during its greeting", async () => {
  const { company, pin, tablet } = await aPairedTablet();
  await act(() => tablet.setOnline(false));
  await enterPin(pin);
  await screen.findByText(/^Good \w+, Emma: in at \d\d:\d\d$/);

  await restart(tablet);
  await screen.findByText("Offline: punches are kept");
  await act(() => tablet.setOnline(true));

  await untilStored(company, [{ kind: "in", source: "kiosk" }]);
});

test("after five wrong PINs, even a restart does not let the right one in", async () => {
  const { pin, tablet } = await aPairedTablet();
  const { state } = await readPairing(tablet.device);
  const wrongTry = () => checkPin(tablet.device.storage, { ...state, people: [] }, { number: "17", pin });
  for (let tries = 0; tries < 5; tries++) await expect(wrongTry()).rejects.toThrow("PIN_WRONG");

  await restart(tablet);
  await enterPin(pin);

  expect(await screen.findByText("Too many tries. Wait 15 min.")).toBeOnTheScreen();
});

test("a revoked kiosk keeps only its unsent punches, and sends them once it is paired again", async () => {
  const { company, pin, tablet, id } = await aPairedTablet();
  await act(() => tablet.setOnline(false));
  await enterPin(pin);
  await company.hr.send(REVOKE_KIOSK, { id });

  await act(() => tablet.setOnline(true));
  await screen.findByLabelText("Work e-mail");

  expect(await tablet.device.storage.keys("")).toEqual([expect.stringMatching(/^queue\//)]);
  expect(await tablet.device.secrets.keys("")).toEqual([]);
  await pairWith(company);
  await untilStored(company, [{ kind: "in", source: "kiosk" }]);
});
