import { changePerson, detailsOf } from "@hr/testing/people";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../test/phone-app.tsx";

/** HR types a payroll number while a colleague saves the same person. */
async function editWhile(theirChange) {
  const { hr, employee } = await server.aCompany();
  await openApp(hr, `/person/${employee.id}`);
  await press("Edit details");
  await fill("Payroll number", "77");
  await changePerson(hr, employee, theirChange);
  await press("Save");
  return () => detailsOf(hr, employee, "payrollNumber leavingDate");
}

test("an editor shows what someone else has changed, and the next save keeps both changes", async () => {
  const stored = await editWhile({ leavingDate: "2040-12-31" });

  await screen.findByText(/changed elsewhere/);
  await press("Save");

  await screen.findByText("77");
  expect(await stored()).toEqual({ payrollNumber: "77", leavingDate: "2040-12-31" });
});

test("where both changed one field, the editor asks before it shows the other's value", async () => {
  await editWhile({ payrollNumber: "42" });

  await press("Show their version");

  expect(await screen.findByDisplayValue("42")).toBeOnTheScreen();
});
