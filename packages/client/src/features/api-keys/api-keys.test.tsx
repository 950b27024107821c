import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../test/phone-app.tsx";

test("HR makes a key, copies it once and revokes it", async () => {
  const { hr } = await server.aCompany();
  const phone = await openApp(hr, "/settings/api-keys");

  await press("Add a key");
  await fill("Name", "Turnstile");
  await press(/Send punches/, "checkbox");
  await press("Make the key");
  await press("Copy or share");
  expect(phone.copiedText).toMatch(/^hrkey_/);
  await press("I have copied it");
  await press(/Turnstile/);
  expect(screen.queryByText(/^hrkey_/)).toBeNull();
  await press("Revoke the key");
  await press("Revoke");

  expect(await screen.findByText("Revoked")).toBeOnTheScreen();
});
