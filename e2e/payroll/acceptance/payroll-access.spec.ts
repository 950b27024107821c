import { readFile } from "node:fs/promises";
import { approve } from "@hr/testing/approvals";
import { aCorrection } from "@hr/testing/attendance";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../../web-app.ts";

test.use({ timezoneId: "America/Sao_Paulo" });

test("a consultant in São Paulo downloads the month as it was worked in Milan", async ({ page }) => {
  const { employee, manager, consultant } = await server.aCompany();
  await approve(manager, await aCorrection(employee, { date: "2024-03-01", times: ["00:30", "08:30"] }));
  await signIn(page, consultant, "/payroll?month=2024-02");
  await press(page, "Next month");
  await expect(page.getByRole("row", { name: /^Emma Employee/ }).getByText("8 h", { exact: true })).toBeVisible();

  const download = page.waitForEvent("download");
  await press(page, "Download CSV");

  const text = await readFile(await (await download).path(), "utf8");
  expect(text).toContain("Emma Employee,Milan,2024-03-01,01,Ordinary hours (clocked),8.00,480");
});

test("a consultant has no expense screens, even by address", async ({ page }) => {
  const { consultant } = await server.aCompany();

  await signIn(page, consultant, "/expenses");

  await expect(shown(page, "This link can't be opened")).toBeVisible();
  await expect(page.getByText(/expense/i)).toHaveCount(0);
});
