import { aPunch, daysAgo } from "@hr/testing/attendance";
import { aDocument, closeMonth } from "@hr/testing/payroll";
import { screen, waitFor } from "@testing-library/react-native";
import { openApp, press, restart, server, untilSaved } from "../../../test/phone-app.tsx";

const DAY = daysAgo(3);
const MONTH = DAY.slice(0, 7);

test("HR is told what is unsettled, and closes the month", async () => {
  const { hr, employee } = await server.aCompany();
  await aPunch(employee, "in", `${DAY}T09:00:00Z`);
  await openApp(hr, `/month-close?month=${MONTH}`);

  await press("Close month");
  await screen.findByText(/1 item is still to resolve/);
  await press("Make version 1");

  expect(await screen.findByText(/Version 1 · Closed by Hanna Human/)).toBeOnTheScreen();
});

test("a saved verdict on the month shows only offline", async () => {
  const { hr } = await server.aCompany();
  const path = `/month-close?month=${MONTH}&view=lines`;
  await closeMonth(hr, MONTH);
  const phone = await openApp(hr, path);
  await untilSaved(phone, hr, ["PayrollMonth", "MonthBoard"]);

  phone.reachesServer = false;
  await restart(phone, path);

  await screen.findByText("All lines");
  expect(screen.queryByText("Nothing has changed since closing")).toBeNull();
  phone.setOnline(false);
  expect(await screen.findByText("Nothing has changed since closing")).toBeOnTheScreen();
});

test("the Zucchetti file waits for a missing payroll number, and says whose", async () => {
  const { employee, consultant } = await server.aCompany();
  await aPunch(employee, "in", `${DAY}T09:00:00Z`);
  await openApp(consultant, `/payroll/files/${MONTH}`);

  await press(/Zucchetti Paghe/, "radio");

  expect(await screen.findByText("Emma Employee")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Download" })).toBeDisabled();
});

test("an employee gets their own attendance sheet", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee, `/attendance?month=${MONTH}`);

  await press("Attendance sheet (PDF)");

  await waitFor(() => expect(phone.sharedFiles[0]?.bytes.toString()).toMatch(/^%PDF/));
});

test("a client is no longer ready once its usual file needs codes", async () => {
  const { hr, consultant } = await server.aCompany();
  await closeMonth(hr, (await hr.send("{ payrollMonth { month } }")).month);
  await openApp(consultant, "/clients");
  await screen.findByText(/ready to download/);

  await press("Set usual file");
  await press(/Zucchetti Paghe/, "radio");
  await press("Save");

  expect(await screen.findByText(/numbers or codes are missing/)).toBeOnTheScreen();
});

test("HR deletes a document after a question", async () => {
  const { hr } = await server.aCompany();
  await aDocument(hr);
  await openApp(hr, "/settings/documents");

  await press(/Contract/);
  await press("Delete");
  await press("Delete for good");

  expect(await screen.findByText("No documents")).toBeOnTheScreen();
});

test("a consultant opens a shared document", async () => {
  const { hr, consultant } = await server.aCompany();
  await aDocument(hr, { sharedWithPayroll: true });
  const phone = await openApp(consultant, "/documents");

  await press(/Contract/);

  await waitFor(() => expect(phone.sharedFiles[0]?.bytes.toString()).toBe("Terms of work"));
});
