import { screen } from "@testing-library/react-native";
import { fill, gone, openApp, press, server } from "../../test/phone-app.tsx";

async function closeSheetAfterTyping(name) {
  const { employee } = await server.aCompany();
  await openApp(employee, "/profile");
  await press("Name and language");
  await fill("Full name", name);
  await press("Close");
}

test("closing a sheet asks first, and Cancel keeps what was typed", async () => {
  await closeSheetAfterTyping("Emma Rossi");

  await press("Cancel");

  await gone("Discard your changes?");
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Emma Rossi");
});

test("discarding closes the sheet and saves nothing", async () => {
  await closeSheetAfterTyping("Emma Rossi");

  await press("Discard");

  await gone("Full name");
  expect(screen.getByText("Emma Employee")).toBeOnTheScreen();
});
