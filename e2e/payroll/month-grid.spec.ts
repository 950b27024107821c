import { addMonths, monthOf } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../web-app.ts";

const MONTH = addMonths(monthOf(dateInZone(new Date(), "Europe/Rome")), -1);
const ILL = "Person 0001";
const STAYED_AWAY = "Person 0002";
const LEFT_EARLY = "Person 0126";

/** One day each for so many people, from this number on. */
function daysOfPeople(first: number, count: number) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Person ${String(first + index).padStart(4, "0")}`,
    day: index % 15,
  }));
}

/** Counts every press of the mouse button, so a drag is one too. */
async function countClicks(page) {
  await page.evaluate(() => {
    window.clicks = 0;
    addEventListener("pointerdown", () => window.clicks++, { capture: true });
  });
  return () => page.evaluate(() => window.clicks);
}

async function clickAndType(field, text: string) {
  await field.click();
  await field.fill(text);
}

test("HR clears 47 missing punches and 34 absences of 140 people, and closes the month in 25 clicks", async ({
  page,
}) => {
  const company = await server.aCompany();
  await server.anUntidyMonth(company, {
    month: MONTH,
    hires: 135,
    missingOuts: daysOfPeople(80, 47),
    absences: [...[0, 1, 2].map((day) => ({ name: ILL, day })), ...daysOfPeople(2, 31)],
  });
  await signIn(page, company.hr);
  const clicks = await countClicks(page);
  const sheet = page.getByRole("dialog");

  await press(page, /^Not closed: 81 items to resolve/);

  await test.step("one person was ill for three days", async () => {
    const days = page.getByRole("cell", { name: new RegExp(`^${ILL}.*Unexplained absence`) });
    await days.first().dragTo(days.last());
    await press(page, /^Record leave\s*3 days/);
    await sheet.getByRole("radio", { name: "Sickness" }).click();
    await clickAndType(sheet.getByLabel("Certificate number"), "418276305");
    await press(page, "Save 3 days");
  });

  await test.step("all but one of the other absences were annual leave", async () => {
    await press(page, "31 absences: explain them?");
    await sheet.getByRole("checkbox", { name: STAYED_AWAY }).click();
    await sheet.getByRole("radio", { name: "Annual leave" }).click();
    await press(page, "Save 30 days");
  });

  await test.step("the last absence is accepted as it is", async () => {
    await press(page, "1 absence: explain it?");
    await sheet.getByRole("radio", { name: "Accept as it is" }).click();
    await clickAndType(sheet.getByLabel("Reason"), "Did not come, and gave no reason");
    await press(page, "Save 1 day");
  });

  await test.step("all but one left at the planned end", async () => {
    await press(page, "47 missing Outs: use the planned end?");
    await sheet.getByRole("checkbox", { name: LEFT_EARLY }).click();
    await press(page, "Save 46 days");
  });

  await test.step("the last Out is far down the grid, and is typed in the side panel", async () => {
    await press(page, "Next problem (1)");
    await expect(page.getByRole("cell", { name: new RegExp(`^${LEFT_EARLY}.*Punch missing`) })).toBeFocused();
    await expect.poll(() => page.getByRole("row").count()).toBeLessThan(60);
    const out = page.getByLabel("Out", { exact: true });
    await expect(out).toHaveValue("18:00");
    await clickAndType(out, "17:00");
    await press(page, "Save correction");
  });

  await expect(shown(page, "0 items to resolve")).toBeVisible();
  await press(page, "Close month");
  await press(page, "Make version 1");

  await expect(shown(page, "Closed as version 1")).toBeVisible();
  expect(await clicks()).toBeLessThanOrEqual(25);
});
