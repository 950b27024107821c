import { aWorkflow } from "@hr/testing/approvals";
import { screen } from "@testing-library/react-native";
import { choose, openApp, press, server } from "../../../../test/phone-app.tsx";

test("a manager adds, moves and removes steps for their team", async () => {
  const { manager, otherManager } = await server.aCompany();
  await aWorkflow(manager, "leave", [{ kind: "person", personId: otherManager.id }, { kind: "hr" }], "team");
  await openApp(manager, "/inbox/settings");
  await press(/Otto Other → HR/);

  await press("Add step");
  await press("Remove step 1");
  await choose("Approver", "Carlo Colleague");
  await press("Move step 2 up");
  await press("Save");

  expect(await screen.findByText("Carlo Colleague → HR")).toBeOnTheScreen();
});
