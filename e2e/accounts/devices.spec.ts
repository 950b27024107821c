import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../web-app.ts";

test("a lost phone is signed out from the browser", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/profile");
  await press(page, "Signed-in devices");

  await press(page, "Sign out Test phone");

  await expect(shown(page, "Test phone is signed out")).toBeVisible();
  await expect(employee.send("{ viewer { email } }")).rejects.toMatchObject({ code: "SESSION_REVOKED" });
});
