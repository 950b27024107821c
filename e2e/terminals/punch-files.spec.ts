import { daysAgo } from "@hr/testing/attendance";
import { aWorker } from "@hr/testing/people";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

const POSITIONS = { Badge: [1, 6], Date: [7, 14], Time: [16, 19], Direction: [15, 15] };

test("a fixed-width file with an unknown badge becomes a worker's day", async ({ page }) => {
  const company = await server.aCompany();
  const worker = await aWorker(company);
  const date = daysAgo(3);
  const lines = ["E0800", "E0801", "E1200"].map((punch) => `000314${date.split("-").toReversed().join("")}${punch}`);
  await signIn(page, company.hr, "/settings/attendance");

  await page.getByRole("button", { name: "Import punches" }).click();
  await press(page, "Import a file");
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Choose a file");
  await (await chooser).setFiles({ name: "gate.txt", mimeType: "text/plain", buffer: Buffer.from(lines.join("\n")) });
  await press(page, "New layout");
  for (const [field, [from, to]] of Object.entries(POSITIONS)) {
    await textField(page, `${field}: from`).fill(String(from));
    await textField(page, `${field}: to`).fill(String(to));
  }
  await textField(page, "Name", { exact: true }).fill("Gate");
  await press(page, "Save");
  await expect(shown(page, "1 badge or name is unknown")).toBeVisible();
  await press(page, "Import");
  await press(page, "Resolve");
  await shown(page, "Badge 314").click();
  await choose(page, "Whose are they?", worker.name);
  await press(page, "Give them the punches");
  await expect(shown(page, "No punch waits")).toBeVisible();
  await page.goto(`${server.url}/attendance/day?memberId=${worker.id}&date=${date}`);

  await expect(shown(page, "4 h").first()).toBeVisible();
  await expect(shown(page, "A double tap, not counted")).toBeVisible();
});
