import { remoteServer } from "@hr/testing/remote-server";
import { expect } from "@playwright/test";

export const server = remoteServer();

/** Signs in by e-mail code, and arrives at the address given. */
export async function signIn(page, { email }, path = "/") {
  await page.goto(`${server.url}${path}`);
  await textField(page, "Work e-mail").fill(email);
  await press(page, "E-mail me a code");
  const code = page.getByLabel("Six-digit code");
  await expect(code).toBeVisible();
  await code.fill(await server.lastCodeTo(email));
  await press(page, "Sign in");
  await expect(code).toBeHidden();
}

/** Presses the button with exactly this name, or whose name matches. */
export function press(page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Text that is in view. Screens beneath the current one stay in the page, hidden. */
export function shown(page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Opens a picker by its label, and chooses an option. */
export async function choose(page, label: string, option: string) {
  await page.getByRole("button", { name: `${label}: ` }).click();
  await page.getByRole("dialog").last().getByRole("radio", { name: option }).click();
}

/** A table's headings and rows have labels too, so this takes only what can be typed in. */
export function textField(page, label: string, options = {}) {
  return page.getByLabel(label, options).and(page.locator("input, textarea"));
}
