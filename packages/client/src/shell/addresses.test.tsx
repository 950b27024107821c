import { screen } from "@testing-library/react-native";
import { gone, openApp, press, server } from "../../test/phone-app.tsx";

const REFUSED_LINK = "This link can't be opened";

test.each([
  ["that names no screen", "/nonsense"],
  ["of another role's screen", "/people"],
  ["whose id was cut short", "/trips/6f1c2a"],
  ["whose date does not exist", "/leave/new?date=2027-02-30"],
])("an address %s says so, and leads to the start", async (_, address) => {
  const { employee } = await server.aCompany();
  await openApp(employee, address);
  await screen.findByText(REFUSED_LINK);

  await press("Go to the start");

  await gone(REFUSED_LINK);
  expect(await screen.findByRole("button", { name: "Clock in" })).toBeOnTheScreen();
});

test("a record that does not exist is explained", async () => {
  const { employee } = await server.aCompany();

  await openApp(employee, "/trips/00000000-0000-4000-8000-000000000000");

  expect(await screen.findByText("It may have been deleted, or it is not yours to see.")).toBeOnTheScreen();
});
