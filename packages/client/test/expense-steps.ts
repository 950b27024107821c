import { PHOTO } from "@hr/testing/receipts";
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
