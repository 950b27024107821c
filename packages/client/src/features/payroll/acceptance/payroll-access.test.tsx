import { screen, waitFor } from "@testing-library/react-native";
import { openApp, openTab, press, server } from "../../../../test/phone-app.tsx";

test("a consultant downloads the month's attendance and sees no expense screens", async () => {
  const { consultant } = await server.aCompany();
  const phone = await openApp(consultant, "/expenses");

  await press("Go to the start");
  await press("Download CSV");
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  await openTab("More");
  await screen.findByText("My profile");

  expect(phone.sharedFiles[0].bytes.toString()).toContain("Emma Employee,Milan");
  expect(screen.queryByText(/expense/i)).not.toBeOnTheScreen();
});
