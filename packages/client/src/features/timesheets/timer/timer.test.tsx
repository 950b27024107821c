import { addDays } from "@hr/rules/calendar/dates";
import { addMinutes, dateAtOffset } from "@hr/rules/calendar/instants";
import { aTask } from "@hr/testing/projects";
import { startTimer } from "@hr/testing/timer";
import { aTimeEntry, timesheetOf } from "@hr/testing/timesheets";
import { screen, waitFor } from "@testing-library/react-native";
import { fill, gone, openApp, press, restart, server } from "../../../../test/phone-app.tsx";

const APOLLO = "Start the timer: Apollo · Design";
const TOKYO = { country: "JP", timeZone: "Asia/Tokyo", offset: 9 * 60 };
const SAO_PAULO = { country: "BR", timeZone: "America/Sao_Paulo", offset: -3 * 60 };

const hoursAgo = (hours) => addMinutes(new Date(), -hours * 60).toISOString();

/** Someone who worked on Apollo's design last week, at a site where midnight is hours away. */
async function aDesigner() {
  const { offset, ...place } = new Date().getUTCHours() < 12 ? TOKYO : SAO_PAULO;
  const { hr, employee } = await server.aCompany(place);
  const today = dateAtOffset(new Date(), offset);
  const line = await aTask(hr);
  await aTimeEntry(employee, { ...line, date: addDays(today, -7) });
  return { employee, line, today };
}

function untilStored(user, date, entries) {
  return waitFor(async () => {
    const week = await timesheetOf(user, date);
    expect(week.entries.filter((entry) => entry.date === date)).toMatchObject(entries);
  });
}

test("a timer that is started offline survives a restart", async () => {
  const { employee } = await aDesigner();
  const phone = await openApp(employee, "/timesheet");
  await screen.findByRole("button", { name: APOLLO });
  phone.setOnline(false);
  await press(APOLLO);
  await screen.findByText(/Running since/);

  await restart(phone, "/timesheet");

  expect(await screen.findByText(/Design.*Running since/)).toBeOnTheScreen();
});

test("the hours that a switch of project books offline can be edited before they are sent", async () => {
  const { employee, today } = await aDesigner();
  await startTimer(employee, hoursAgo(1));
  const phone = await openApp(employee, "/timesheet");
  await screen.findByRole("button", { name: APOLLO });
  phone.setOnline(false);

  await press(APOLLO);
  await press(/No project.*1 h.*Pending sync/);
  await fill("Note", "Planning");
  await press("Save");
  await screen.findByText(/Planning/);
  phone.setOnline(true);

  await untilStored(employee, today, [{ minutes: 60, note: "Planning" }]);
});

test("a timer that was left running overnight asks for its hours", async () => {
  const { employee, line, today } = await aDesigner();
  const yesterday = addDays(today, -1);
  await startTimer(employee, hoursAgo(24), line);
  await openApp(employee, "/timesheet");

  await press("Enter hours");
  expect(await screen.findByLabelText("Hours")).toHaveDisplayValue("");
  await fill("Hours", "2");
  await press("Book hours");

  await untilStored(employee, yesterday, [{ taskName: "Design", minutes: 120 }]);
});

test("a stop that the server refuses comes back with its time, to be booked elsewhere", async () => {
  const { employee, line, today } = await aDesigner();
  const nextWeek = addDays(today, 7);
  await startTimer(employee, hoursAgo(1), line);
  const phone = await openApp(employee, "/timesheet");
  await screen.findByText(/Running since/);
  phone.setOnline(false);
  await press("Stop");
  await gone(/Running since/);
  await aTimeEntry(employee, { date: today, minutes: 24 * 60 });
  phone.setOnline(true);

  await press("Enter hours");
  await fill("Date", nextWeek);
  await press("Book hours");

  await untilStored(employee, nextWeek, [{ taskName: "Design", minutes: 60 }]);
});
