import { aProject } from "@hr/testing/organisation";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn, textField } from "../web-app.ts";

test("the list shows a project's new name after saving", async ({ page }) => {
  const { hr } = await server.aCompany();
  await aProject(hr, { name: "Apollo" });
  await signIn(page, hr);
  await press(page, "Settings");
  await press(page, "Projects");

  await press(page, /Apollo/);
  await textField(page, "Name").fill("Gemini");
  await press(page, "Save");

  await expect(shown(page, "Gemini")).toBeVisible();
});

test("leaving a form with unsaved changes asks first", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/projects");
  await press(page, "Add project");
  await textField(page, "Name").fill("Gemini");

  await press(page, "Settings");

  await expect(shown(page, "Discard your changes?")).toBeVisible();
});
