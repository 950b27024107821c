import { daysAgo } from "@hr/testing/attendance";
import { aWorker } from "@hr/testing/people";
import { screen } from "@testing-library/react-native";
import { fill, openApp, press, server } from "../../../test/phone-app.tsx";

test("HR adds someone by their payroll number alone", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/people/invite");

  await fill("Given name", "Ugo");
  await fill("Payroll number", "77");
  await press("Add without an invitation");

  expect(await screen.findByText("No e-mail")).toBeOnTheScreen();
});

test("a manager corrects the day of someone without an address", async () => {
  const company = await server.aCompany();
  const worker = await aWorker(company);
  await openApp(company.manager, `/attendance/day?memberId=${worker.id}&date=${daysAgo(3)}`);

  await press("Correct punches");
  await fill(/^In/, "08:00");
  await fill(/^Out/, "12:00");
  await press("Forgot to punch");
  await press("Send request");

  expect(await screen.findAllByText("Recorded")).toHaveLength(2);
});
