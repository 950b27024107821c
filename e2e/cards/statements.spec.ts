import { CARD_DINNER } from "@hr/testing/cards";
import { approvedExpenses } from "@hr/testing/reimbursements";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

test("HR adds a card, imports its statement, and finds that a claim was paid with it", async ({ page }) => {
  const company = await server.aCompany();
  await approvedExpenses(company, { ...CARD_DINNER, paidBy: "employee" });
  const buffer = Buffer.from("Data;Descrizione;Importo\n2026-11-03;DA GINO MILANO;-49,00");
  await signIn(page, company.hr, "/card-statements");
  page.on("filechooser", (chooser) => chooser.setFiles({ name: "carta.csv", mimeType: "text/csv", buffer }));

  await press(page, "Cards");
  await press(page, "Add card");
  await choose(page, "Holder", "Emma Employee");
  await textField(page, "Last four digits").fill("0001");
  await press(page, "Save");
  await expect(shown(page, "•••• 0001")).toBeVisible();
  await page.goBack();

  await press(page, "Import");
  await press(page, "Choose a file");
  await page.getByRole("radio", { name: "With a minus sign" }).click();
  await choose(page, "Card", "Emma Employee");
  await page.getByText("Preview").waitFor();
  await press(page, "Import");
  await press(page, "Done");

  await press(page, /1 to explain/);
  await press(page, /DA GINO MILANO/);
  await press(page, "Same payment");

  await expect(shown(page, "Explained")).toBeVisible();
});
