import { LUNCH_PHOTO, PHOTO } from "@hr/testing/receipts";
import { expect, test } from "@playwright/test";
import { server, shown, signIn, textField } from "../web-app.ts";

/** A file's content is its bytes, or how many zeros it holds. */
async function drop(page, files) {
  const dataTransfer = await page.evaluateHandle((dropped) => {
    const transfer = new DataTransfer();
    for (const { name, type, content } of dropped)
      transfer.items.add(new File([new Uint8Array(content)], name, { type }));
    return transfer;
  }, files);
  await page.getByRole("button", { name: "Choose files" }).dispatchEvent("drop", { dataTransfer });
}

test("of the files dropped on an expense, the photo is attached and the others are refused with a reason", async ({
  page,
}) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/expense");
  await textField(page, "Amount").fill("30");

  await drop(page, [
    { name: "lunch.png", type: "image/png", content: [...PHOTO] },
    { name: "notes.txt", type: "text/plain", content: [...Buffer.from("Lunch")] },
    { name: "scan.pdf", type: "application/pdf", content: 11_000_000 },
  ]);

  await expect(shown(page, /^This file is over 10 MB/)).toBeVisible();
  await expect(shown(page, /^This file is neither a photo nor a PDF/)).toBeVisible();
  expect(await employee.send("{ recentExpenses { amount receipts { mediaType } } }")).toEqual([
    { amount: 30_00, receipts: [{ mediaType: "image/jpeg" }] },
  ]);
});

test("a photo dropped on a new expense fills it in", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/expense");

  await drop(page, [{ name: "lunch.png", type: "image/png", content: [...LUNCH_PHOTO] }]);

  await expect(page.getByLabel("Amount")).toHaveValue("23.50");
  await expect(shown(page, "Receipt read. Check the details.")).toBeVisible();
});
