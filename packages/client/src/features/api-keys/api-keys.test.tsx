import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../test/phone-app.tsx";

test("HR makes a key, sees it once and revokes it", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/settings/api-keys");

  await press("Add a key");
  await fill("Name", "Turnstile");
  await press(/Send punches/, "checkbox");
  await press("Make the key");
  expect(await screen.findByText(/^hrkey_/)).toBeOnTheScreen();
  await press("I have copied it");
  await press(/Turnstile/);
  expect(screen.queryByText(/^hrkey_/)).toBeNull();
  await press("Revoke the key");
  await press("Revoke");

  expect(await screen.findByText("Revoked")).toBeOnTheScreen();
});
