import { approve } from "@hr/testing/approvals";
import { aCorrection, dayOf } from "@hr/testing/attendance";
import { fireEvent, screen } from "@testing-library/react-native";
import { openApp, press, server } from "../../../../test/phone-app.tsx";

const DAY = "2024-03-05";

async function openMonthWithMissingOut(view: string) {
  const { hr, employee } = await server.aCompany();
  await approve(hr, await aCorrection(employee, { date: DAY, times: ["09:00"] }));
  await openApp(hr, `/month-close?month=2024-03&view=${view}`);
  return employee;
}

test("one tap gives a day its planned Out, and HR can take that back", async () => {
  const employee = await openMonthWithMissingOut("days");

  await press("Out 18:00");
  await screen.findByText("No day needs a fix");
  expect((await dayOf(employee, DAY)).countedMinutes).toBe(480);

  await press("Undo a change");
  await press("Undo");
  await screen.findByText("Undone");
  expect((await dayOf(employee, DAY)).countedMinutes).toBe(0);
});

test("HR accepts a line as it is, with a reason", async () => {
  await openMonthWithMissingOut("lines");

  await press(/Emma Employee/);
  await press("Accept as it is");
  // The correction form beneath the sheet has a Reason too.
  await fireEvent.changeText(screen.getAllByLabelText("Reason").at(-1), "She left at once.");
  await press("Save 1 day");

  expect(await screen.findByText(/She left at once.\s+By Hanna Human/)).toBeOnTheScreen();
});
