import { PHOTO } from "@hr/testing/receipts";
import { expect, test } from "@playwright/test";
import { press, server, signIn } from "../web-app.ts";

test("a script that gets into the page does not run", async ({ page }) => {
  await page.goto(server.url);

  await expect(page.addScriptTag({ content: "document.title = 'Changed'" })).rejects.toThrow("Content Security Policy");
});

test("the content security policy lets a photo show before it is uploaded", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/expense");
  await page.route("**/files/**", (route) => route.abort());
  page.on("filechooser", (chooser) => chooser.setFiles({ name: "lunch.png", mimeType: "image/png", buffer: PHOTO }));

  await press(page, "Choose files");

  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty("naturalWidth", 6);
});
