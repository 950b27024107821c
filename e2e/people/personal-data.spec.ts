import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { press, server, signIn } from "../web-app.ts";

test("HR downloads all that is held about a person", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await signIn(page, hr, `/person/${employee.id}`);

  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Export all data")]);

  expect(download.suggestedFilename()).toBe("personal-data-emma-employee.zip");
  expect(await readFile(await download.path(), "utf8")).toContain(employee.email);
});
