import { aCorrection } from "@hr/testing/attendance";
import { closeMonth } from "@hr/testing/payroll";
import { invite } from "@hr/testing/people";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../web-app.ts";

test("HR approves a late correction from the board, and closes it into the next version", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await closeMonth(hr, "2024-03");
  await aCorrection(employee, { date: "2024-03-05", times: ["09:00", "12:30"] });
  await signIn(page, hr, "/month-close?month=2024-03");

  await press(page, "Waiting requests (1)");
  await press(page, /^Emma Employee/);
  await press(page, "Approve");
  await press(page, "Close again");
  await press(page, "Make version 2");
  await press(page, "See the figures");
  await press(page, "2 changes from version 1");

  await expect(shown(page, "Ordinary hours (clocked): 3 h 30 min (new)")).toBeVisible();
});

test("a consultant signs in to a board of clients, and switches between them", async ({ page }) => {
  const { consultant } = await server.aCompany();
  const { hr } = await server.aCompany({ name: "Zenith" });
  await invite(hr, { email: consultant.email, role: "payroll" });
  await closeMonth(hr, (await hr.send("{ payrollMonth { month } }")).month);
  await signIn(page, consultant);

  await press(page, /^Zenith.*ready to download/);
  await expect(shown(page, "Zenith · Version 1")).toBeVisible();
  await press(page, "Clients");
  await press(page, /^Acme.*not closed yet/);

  await expect(shown(page, "Acme · Provisional")).toBeVisible();
});

test("HR uploads a document, which stays private until it is shared", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/documents");
  page.on("filechooser", (chooser) =>
    chooser.setFiles({ name: "Agreement.txt", mimeType: "text/plain", buffer: Buffer.from("Terms of work") }),
  );

  await press(page, "Add document");
  await press(page, "Save");
  await press(page, /^Agreement.*HR only/);
  await page.getByRole("switch", { name: "Share with payroll" }).click();
  await press(page, "Save");

  await expect(shown(page, "Shared")).toBeVisible();
});
