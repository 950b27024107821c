import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { aimAt, failSevenUploads, pressRetryUntilItGoes } from "../../../test/expense-steps.ts";
import { fill, openApp, press, restart, server } from "../../../test/phone-app.tsx";

async function startExpenseWithPhotoReady() {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee, "/expenses");
  aimAt(phone);
  await press("Add expense");
  await fill("Amount", "30");
  return { employee, phone };
}

function arrivesWithItsReceipt(employee, status) {
  return waitFor(async () =>
    expect(await employee.send("{ recentExpenses { status amount receipts { mediaType } } }")).toEqual([
      { status, amount: 30_00, receipts: [{ mediaType: "image/jpeg" }] },
    ]),
  );
}

test("the library is offered when the camera is denied", async () => {
  const { employee, phone } = await startExpenseWithPhotoReady();
  phone.cameraDenied = true;

  await press("Take photo");
  await press("Open library");
  await screen.findByText("Receipt 1");
  await press("Submit");

  await arrivesWithItsReceipt(employee, "submitted");
});

test("the system's settings are offered when the camera is denied", async () => {
  const { phone } = await startExpenseWithPhotoReady();
  phone.cameraDenied = true;
  const openSettings = jest.spyOn(Linking, "openSettings");

  await press("Take photo");
  await press("Settings");

  expect(openSettings).toHaveBeenCalled();
});

test("a failed upload keeps the expense and marks the receipt for a retry", async () => {
  const { employee, phone } = await startExpenseWithPhotoReady();
  failSevenUploads(phone);

  await press("Take photo");
  await pressRetryUntilItGoes();

  await arrivesWithItsReceipt(employee, "draft");
});

test("the draft and its photo survive the app being stopped at the camera", async () => {
  const { employee, phone } = await startExpenseWithPhotoReady();
  const { photos } = phone.device;
  Object.assign(photos, { take: () => new Promise(() => {}), recover: photos.take });
  await press("Take photo");

  await restart(phone);

  await arrivesWithItsReceipt(employee, "draft");
});

test("a draft that is saved while its photo is being prepared arrives with it", async () => {
  const { employee, phone } = await startExpenseWithPhotoReady();
  const { photos } = phone.device;
  const picked = await photos.pick();
  const preparing = Promise.withResolvers();
  photos.pick = () => preparing.promise;
  await press("Library");
  await press("Save draft");

  preparing.resolve(picked);

  await arrivesWithItsReceipt(employee, "draft");
});
