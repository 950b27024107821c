import { italianCsv, staffRows } from "@hr/testing/staff-list";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn } from "../web-app.ts";

async function chooseFile(page, text: string) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Choose a file");
  await (await chooser).setFiles({ name: "organico.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}

test("a spreadsheet of 120 people becomes a company that they can sign in to", async ({ page, browser }) => {
  const { hr } = await server.aCompany();
  const domain = hr.email.split("@")[1];
  await signIn(page, hr, "/people/import");

  await chooseFile(page, italianCsv(staffRows(domain)));
  await press(page, "Import");
  await press(page, "Invite them");

  await expect(shown(page, "Sending 120 invitations")).toBeVisible();
  const newcomer = await browser.newPage();
  await signIn(newcomer, { email: `person14@${domain}` });
  await expect(newcomer.getByRole("navigation")).toContainText("Giulia D'Angelo");
});

test("a wrong row is named with its cell, and the file cannot be imported", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/people/import");

  await chooseFile(page, "Nome;E-mail;Assunzione\nA;a@x.it;04/03/2027\nB;b@x.it;05/03/2027\nC;c@x.it;31/02/2027");
  await page.getByRole("radio", { name: "The day comes first" }).click();

  await expect(shown(page, "Row 3 (line 4 of the file)")).toBeVisible();
  await expect(shown(page, /“31\/02\/2027”: There is no such date/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Import", exact: true })).toBeDisabled();
});

test("deactivating a manager hands their team to the person chosen", async ({ page }) => {
  const { hr, manager } = await server.aCompany();
  await signIn(page, hr, `/person/${manager.id}`);

  await press(page, "Deactivate");
  await choose(page, "Who takes over", "Otto Other");
  await press(page, "Deactivate now");
  await press(page, "People");

  await expect(page.getByRole("button", { name: /^Emma Employee Employee Otto Other/ })).toBeVisible();
});
