import { aTimeEntry } from "@hr/testing/timesheets";
import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { openApp, server } from "../../../../test/phone-app.tsx";

const TABLET = { width: 1366, height: 1024, scale: 2, fontScale: 1 };

/** A cell makes a new `onChangeText` each time that it is drawn. */
const drawings = () => screen.getAllByLabelText(/^No project, /).map(({ props }) => props.onChangeText);

test("typing in one cell draws none of the other six again", async () => {
  Dimensions.set({ window: TABLET, screen: TABLET });
  const { employee } = await server.aCompany();
  await aTimeEntry(employee, { date: "2026-10-12" });
  const phone = await openApp(employee, "/timesheet?weekStart=2026-10-12");
  await screen.findByText(/^of \d+ h$/);
  phone.setOnline(false);
  const [monday] = await screen.findAllByLabelText(/^No project, /);
  const before = drawings();

  await fireEvent.changeText(monday, "7");

  const redrawn = drawings().map((drawing, weekday) => drawing !== before[weekday]);
  expect(redrawn).toEqual([true, false, false, false, false, false, false]);
});
