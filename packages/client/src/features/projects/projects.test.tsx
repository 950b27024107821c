import { aProject } from "@hr/testing/organisation";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../test/phone-app.tsx";

test("a customer is added without leaving the project's form", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/settings/projects");
  await press("Add project");
  await fill("Code", "GEM");
  await fill("Name", "Gemini");

  await press("New customer");
  await fill("Customer's name", "Orbit");
  await press("Add customer");
  await screen.findByText("Orbit");
  await press("Save");

  expect(await screen.findByRole("button", { name: /Gemini.*Orbit/ })).toBeOnTheScreen();
});

test("a refusal stands beside its field and keeps what was typed", async () => {
  const { hr } = await server.aCompany();
  await aProject(hr, { code: "GEM" });
  await openApp(hr, "/settings/projects");
  await press("Add project");

  await fill("Code", "GEM");
  await fill("Name", "Gemini");
  await press("Save");

  expect(await screen.findByText("Another project has this code.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gemini");
});
