import { readFile } from "node:fs/promises";
import { invite, UNSENT_MAIL } from "@hr/testing/people";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn } from "./web-app.ts";

const row = (page, name) => page.getByRole("row", { name });

function hireForSales(hr, number: number) {
  return invite(hr, { name: `Sam Seller${number}`, email: `seller${number}@example.com`, department: "Sales" });
}

test("HR works through a long list of people at a desk", async ({ page }) => {
  const { hr } = await server.aCompany();
  await invite(hr, { name: "Zoe Adams", department: "Legal" });
  // These are more than the first page holds.
  await Promise.all(Array.from({ length: 55 }, (_, index) => hireForSales(hr, 11 + index)));
  await expect.poll(() => hr.send(UNSENT_MAIL)).toMatchObject({ waiting: 0 });
  await signIn(page, hr, "/people");

  await test.step("twenty rows are in view, by surname", async () => {
    await expect(page.getByRole("row").nth(1)).toContainText("Zoe Adams");
    await expect(page.getByRole("row").nth(20)).toBeInViewport({ ratio: 1 });
  });

  await test.step("the filter and the order outlive a reload", async () => {
    await choose(page, "Department", "Sales");
    await press(page, "Sorted by Name, ascending");
    await expect(page).toHaveURL(/sort=-name/);
    await page.reload();

    await expect(shown(page, "Total (55)")).toBeVisible();
    await expect(page.getByRole("row").nth(1)).toContainText("Sam Seller65");
  });

  await test.step("the export has the rows of every page", async () => {
    const download = page.waitForEvent("download");
    await press(page, "Export table");

    const lines = (await readFile(await (await download).path(), "utf8")).trim().split("\r\n");
    expect(lines).toHaveLength(56);
    expect(lines.at(-1)).toBe('"Sam Seller11","","Employee","","Sales","Milan","Invited"');
  });

  await test.step("all who fit the filter get a manager", async () => {
    await page.getByRole("checkbox", { name: "Select all" }).press("Space");
    await press(page, "Change…");
    await choose(page, "Manager: Nobody", "Mara Manager");
    await press(page, "Save");

    await expect(shown(page, "55 people changed")).toBeVisible();
    await expect(row(page, /Seller65/)).toContainText("Mara Manager");
  });

  await test.step("the headings stay while the rows scroll", async () => {
    await row(page, /Seller60/).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(row(page, /Seller11/)).toBeInViewport({ timeout: 1000 });
    }).toPass();

    await expect(page.getByRole("columnheader", { name: "Name" })).toBeInViewport();
  });

  await test.step("the Tab key follows the rows, also after they were mounted anew", async () => {
    await page.mouse.wheel(0, -5000);
    await page.getByRole("button", { name: /^Sam Seller65/ }).press("Tab");

    await expect(page.getByRole("checkbox", { name: "Select Sam Seller64" })).toBeFocused();
  });

  await test.step("Ctrl-K finds a person, and a page of the settings", async () => {
    const finder = page.getByRole("dialog");
    await page.keyboard.press("Control+k");
    await expect(finder.getByRole("searchbox")).toBeFocused();
    await page.keyboard.type("seller2");
    await expect(finder.getByRole("button", { name: /Seller21/ })).toBeVisible();
    await page.keyboard.press("ArrowDown");
    await page.keyboard.press("Enter");
    await expect(shown(page, "seller21@example.com")).toBeVisible();

    await page.keyboard.press("Control+k");
    await finder.getByRole("searchbox").fill("audit");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("table", { name: "Audit log" })).toBeVisible();
  });
});
