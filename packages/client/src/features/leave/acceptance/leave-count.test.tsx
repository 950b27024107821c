import { approve, waitingFor } from "@hr/testing/approvals";
import { aPatronDay } from "@hr/testing/holidays";
import { aWeekInFebruary, dayName } from "@hr/testing/leave-dates";
import { screen } from "@testing-library/react-native";
import { gone, openApp, press, restart, server } from "../../../../test/phone-app.tsx";

test("a week with a patron day on Wednesday counts four days, and the balance drops by four", async () => {
  const { employee, manager, hr, siteIds } = await server.aCompany();
  const { monday, wednesday, friday } = aWeekInFebruary();
  await aPatronDay(hr, siteIds.Milan, wednesday);
  const phone = await openApp(employee, `/leave/new?date=${monday}`);

  await press(dayName(friday));
  expect(await screen.findByText("4 days")).toBeOnTheScreen();
  await press("Send request");
  await gone("Send request");
  await approve(manager, (await waitingFor(manager))[0]);

  await restart(phone, "/leave");
  expect(await screen.findByRole("button", { name: /4 days.*Approved/ })).toBeOnTheScreen();
  expect(await screen.findByText("22 days")).toBeOnTheScreen();
});
