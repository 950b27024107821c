import { changePeople, detailsOf } from "@hr/testing/people";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../../test/phone-app.tsx";

test("HR gives the people whom they select a department", async () => {
  const { hr, employee } = await server.aCompany();
  await openApp(hr, "/people");

  await press("Select people");
  await press(/Emma Employee/, "checkbox");
  await press(/Carlo Colleague/, "checkbox");
  await press("Change…");
  await press("Department", "radio");
  await fill("Department", "Sales");
  await press("Save");

  expect(await screen.findByText("2 people changed")).toBeOnTheScreen();
  expect(await detailsOf(hr, employee, "department")).toEqual({ department: "Sales" });
});

test("HR undoes a change of many people", async () => {
  const { hr, employee, colleague } = await server.aCompany();
  await changePeople(hr, [employee, colleague], { field: "department", department: "Sales" });
  await openApp(hr, "/people");

  await press("Undo a change");
  await press("Undo");

  expect(await screen.findByText("The change is undone")).toBeOnTheScreen();
  expect(await detailsOf(hr, employee, "department")).toEqual({ department: null });
});
