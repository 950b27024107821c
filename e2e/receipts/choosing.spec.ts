import { PHOTO } from "@hr/testing/receipts";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../web-app.ts";

const FILE = { name: "lunch.png", mimeType: "image/png", buffer: PHOTO };

test.use({ viewport: { width: 390, height: 844 } });

test("Scan opens the picker when, as in WebKit, a script's click on the input is ignored", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/expenses");
  await page.evaluate(() => {
    HTMLInputElement.prototype.click = () => {};
  });

  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Scan")]);
  await chooser.setFiles(FILE);

  await expect(shown(page, "Receipt 1")).toBeVisible();
});

test("the file input stays in the document until a file is chosen", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/expense");
  const inputs = page.locator("input[type=file]");

  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Take photo")]);
  await expect(inputs).toHaveCount(1);
  await chooser.setFiles(FILE);

  await expect(inputs).toHaveCount(0);
});
