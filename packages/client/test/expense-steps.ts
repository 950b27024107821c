import { PHOTO } from "@hr/testing/receipts";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fill, press } from "./phone-app.tsx";

/** Saves a draft, starting from the list of expenses. */
export async function addExpense(category, amount) {
  await press("Add expense");
  await press(category, "radio");
  await fill("Amount", amount);
  await press("Save draft");
}

/** Sets what the camera or a picker gives next. */
export function aimAt(phone, bytes = PHOTO) {
  phone.chosenFiles = [{ name: "photo.png", mediaType: "image/png", bytes }];
}

/** After seven failures the automatic retry is 30 seconds away or more, which is longer than a test waits. */
export function failSevenUploads(phone) {
  const upload = jest.spyOn(phone.device.files, "upload");
  for (let failures = 0; failures < 7; failures++) upload.mockRejectedValueOnce(new Error("The upload broke off."));
}

export async function pressRetryUntilItGoes() {
  const retry = await screen.findByRole("button", { name: "Retry", disabled: false });
  await waitFor(async () => {
    await fireEvent.press(retry);
    expect(retry).not.toBeOnTheScreen();
  });
}
