import { addMonths, monthOf } from "@hr/rules/calendar/dates";
import { ownShiftOn, workShifts } from "@hr/testing/roster";
import { giveShift, OFFICE } from "@hr/testing/schedules";
import { screen } from "@testing-library/react-native";
import { openApp, press, restart, server, untilSaved } from "../../../../test/phone-app.tsx";

test("a manager changes one person's shift and publishes it", async () => {
  const company = await server.aCompany();
  await workShifts(company);
  await openApp(company.manager, "/team/roster?date=2027-03-12");

  await press(/Emma Employee/);
  await press(/Night/, "radio");
  await press("Publish 1 change");
  await press("Publish");

  expect(await screen.findByText("Changed")).toBeOnTheScreen();
  expect(await ownShiftOn(company.employee, "2027-03-12")).toBe("Night");
});

test("one visit to Home keeps the next shift and next month's shifts for offline", async () => {
  const company = await server.aCompany();
  await workShifts(company);
  const month = monthOf((await company.employee.send("{ dashboard { today } }")).today);
  const phone = await openApp(company.employee);
  await untilSaved(
    phone,
    company.employee,
    [month, addMonths(month, 1)].map((each) => `"MyShifts",{"month":"${each}"}`),
  );
  phone.setOnline(false);
  await restart(phone);

  await press(/Next shift/);
  expect(await screen.findAllByRole("button", { name: /06:00–14:00, Early/ })).not.toEqual([]);

  await restart(phone, `/my-shifts?date=${addMonths(month, 1)}-01`);
  expect(await screen.findAllByRole("button", { name: /06:00–14:00, Early/ })).not.toEqual([]);
});

test("an office with one set of usual hours is offered no shifts and no roster", async () => {
  const { hr, manager } = await server.aCompany();
  await giveShift(hr, manager, OFFICE);

  await openApp(manager, "/more");

  await screen.findByText("Team attendance");
  expect(screen.queryByText(/roster|shift/i)).not.toBeOnTheScreen();
});
