import { ownShiftOn, workShifts } from "@hr/testing/roster";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../web-app.ts";

test("a manager paints a week by mouse and keyboard, publishes it and copies it", async ({ page }) => {
  const company = await server.aCompany();
  await workShifts(company);
  await signIn(page, company.manager, "/team/roster?date=2027-03-08");
  const cell = (name, day) => page.getByRole("button", { name: new RegExp(`^${name}.* ${day} March`) });
  const drafts = page.getByRole("button", { name: /Draft$/ });

  await test.step("a drag paints a block, and the cover follows", async () => {
    await page.getByRole("radio", { name: "Night" }).click();
    await cell("Carlo", 8).dragTo(cell("Emma", 9));

    await expect(page.getByRole("group", { name: /^Cover.* 9 March/ })).toHaveText("E 0N 21 short rest");
    await expect(drafts).toHaveCount(4);
  });

  await test.step("the keyboard restores two days and paints two others", async () => {
    for (const key of ["Shift+ArrowUp", "Delete", "ArrowRight", "Space", "ArrowDown", "3"])
      await page.keyboard.press(key);

    await expect(cell("Emma", 9)).toHaveAccessibleName(/Early/);
    await expect(cell("Carlo", 10)).toHaveAccessibleName(/Night.*Draft/);
    await expect(cell("Emma", 10)).toHaveAccessibleName(/Free day, Draft/);
  });

  await test.step("a click paints one day, and all five are published", async () => {
    await cell("Emma", 13).click();
    await press(page, "Publish 5 changes");
    await press(page, "Publish");

    await expect(shown(page, "Published")).toBeVisible();
    expect(await ownShiftOn(company.employee, "2027-03-13")).toBe("Night");
  });

  await test.step("the next week takes a copy, which is discarded", async () => {
    await press(page, "Next week");
    await press(page, "Copy a week");
    await page.getByRole("radio", { name: "Week 10" }).click();
    await expect(drafts).toHaveCount(5);

    await press(page, "Discard");
    await press(page, "Discard drafts");
    await expect(drafts).toHaveCount(0);
  });
});
