import { daysAgo } from "@hr/testing/attendance";
import { LUNCH_PHOTO, PHOTO } from "@hr/testing/receipts";
import { screen, waitFor } from "@testing-library/react-native";
import { aimAt } from "../../../test/expense-steps.ts";
import { fill, openApp, press, server } from "../../../test/phone-app.tsx";

async function openExpenses({ online }) {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee, "/expenses");
  await screen.findByRole("button", { name: "Scan" });
  await screen.findAllByText(/^€/);
  phone.setOnline(online);
  return { employee, phone };
}

test("an expense with a receipt is submitted in three taps", async () => {
  const { employee, phone } = await openExpenses({ online: true });
  aimAt(phone, LUNCH_PHOTO);

  await press("Scan");
  await screen.findByDisplayValue("23.50");
  await press("Other", "radio");
  await press("Submit");

  await screen.findByRole("button", { name: /Trattoria del Ponte.*Other.*€23\.50.*Submitted/ });
  expect(await employee.send("{ expenses { items { date vat receipts { mediaType } } } }")).toEqual({
    items: [{ date: daysAgo(3), vat: 2_14, receipts: [{ mediaType: "image/jpeg" }] }],
  });
});

test("a reading leaves alone what has been typed in the open form", async () => {
  const { phone } = await openExpenses({ online: false });
  aimAt(phone, LUNCH_PHOTO);
  await press("Scan");
  await fill("Amount", "20");

  phone.setOnline(true);
  await screen.findByDisplayValue("Trattoria del Ponte");
  await press("Save draft");

  expect(await screen.findByRole("button", { name: /Trattoria del Ponte.*€20\.00.*Draft/ })).toBeOnTheScreen();
});

test("photos that are taken in a row offline are each read after sync", async () => {
  const { employee, phone } = await openExpenses({ online: false });
  aimAt(phone, LUNCH_PHOTO);
  await press("Scan");
  await screen.findByText("Saved. It will be read once you are online.");
  aimAt(phone, LUNCH_PHOTO);
  await press("Scan next");

  phone.setOnline(true);

  await waitFor(async () =>
    expect(await employee.send("{ recentExpenses { amount } }")).toEqual([{ amount: 23_50 }, { amount: 23_50 }]),
  );
});

test("a photo that cannot be read stays attached, and the form says so", async () => {
  const { phone } = await openExpenses({ online: true });
  aimAt(phone, PHOTO);

  await press("Scan");

  expect(await screen.findByText(/^This photo is blurred or not a receipt/)).toBeOnTheScreen();
  expect(screen.getByText("Receipt 1")).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("");
});

test("a date that is read after the draft was saved is offered, and not filled in", async () => {
  const { phone } = await openExpenses({ online: false });
  aimAt(phone, LUNCH_PHOTO);
  await press("Scan");
  await press("Save draft");

  phone.setOnline(true);
  await press(/Trattoria del Ponte.*Check the date/);
  await press("Use that date");

  expect(screen.getByLabelText("Date")).toHaveDisplayValue(daysAgo(3));
});
