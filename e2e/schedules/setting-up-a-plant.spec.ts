import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

async function addShift(page, name: string, start: string, end: string) {
  await press(page, "New shift");
  await textField(page, "Name", { exact: true }).fill(name);
  await textField(page, "From", { exact: true }).fill(start);
  await textField(page, "To", { exact: true }).fill(end);
  await press(page, "Save");
  await expect(shown(page, `${start}–${end} · 8 h`)).toBeVisible();
}

async function fillEmptyGroup(page, name: string) {
  await press(page, "People: Choose");
  await page.getByRole("checkbox", { name }).click();
  await press(page, "Done");
}

test("two groups get a rotation and a national contract", async ({ page }) => {
  const { hr, colleague } = await server.aCompany();
  await signIn(page, hr, "/settings/shifts");
  await addShift(page, "Early", "06:00", "14:00");
  await addShift(page, "Night", "22:00", "06:00");

  await press(page, "Settings");
  await press(page, "Schedules");
  await press(page, "New schedule");
  await textField(page, "Name", { exact: true }).fill("Two shifts");
  await press(page, "Add a week");
  await page.getByRole("radio", { name: "Night" }).click();
  await press(page, "Add a week");
  await press(page, "Save");
  await expect(page.getByRole("button", { name: /^Two shifts Rotates every 14 days/ })).toBeVisible();

  await press(page, "Settings");
  await press(page, "Contracts");
  await press(page, "New contract");
  await choose(page, "Start from", "shift work");
  await press(page, "Save");

  await press(page, "Give to people");
  await choose(page, "Schedule", "Two shifts");
  await choose(page, "Contract", "shift work");
  await fillEmptyGroup(page, "Emma Employee");
  await press(page, "Add a group");
  await fillEmptyGroup(page, "Carlo Colleague");
  await press(page, "Save");
  await expect(shown(page, "Changed for 2 people")).toBeVisible();

  await page.goto(`${server.url}/person/${colleague.id}/terms`);
  await expect(shown(page, "Week 2: Night")).toBeVisible();
  await expect(shown(page, "Metalmeccanici industria, shift work")).toBeVisible();
});
