import { aTask } from "@hr/testing/projects";
import { startTimer } from "@hr/testing/timer";
import { aTimeEntry, SUBMIT_WEEK, timesheetOf } from "@hr/testing/timesheets";
import { screen, waitFor } from "@testing-library/react-native";
import { fill, gone, openApp, press, restart, server, untilSaved } from "../../../../test/phone-app.tsx";

const MONDAY = "2026-10-12";
const APOLLO = "Start the timer: Apollo · Design";

function setClock(time, date = MONDAY) {
  jest.setSystemTime(new Date(`${date}T${time}:00+02:00`));
}

beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      "nextTick",
      "queueMicrotask",
      "setImmediate",
      "clearImmediate",
      "setInterval",
      "clearInterval",
      "setTimeout",
      "clearTimeout",
    ],
  });
  setClock("09:00");
});
afterEach(() => jest.useRealTimers());

/** Someone who worked on Apollo's design last week. */
async function aDesigner() {
  const { hr, employee } = await server.aCompany();
  const line = await aTask(hr);
  await aTimeEntry(employee, { ...line, date: "2026-10-05" });
  return { employee, line };
}

function untilStored(user, entries, weekStart = MONDAY) {
  return waitFor(async () => expect((await timesheetOf(user, weekStart)).entries).toMatchObject(entries));
}

test("a timer that is started offline survives a restart, and its hours can be edited before they are sent", async () => {
  const { employee } = await aDesigner();
  const phone = await openApp(employee, "/timesheet");
  await untilSaved(phone, employee, ["TimesheetWeek", "TimesheetHints"]);
  phone.setOnline(false);
  await press(APOLLO);
  await screen.findByText(/Running since 09:00/);

  setClock("10:00");
  await restart(phone, "/timesheet");
  await press("Stop");
  await press(/Apollo.*1 h.*Pending sync/);
  await fill("Note", "Wireframes");
  await press("Save");
  await screen.findByText(/Wireframes/);
  phone.setOnline(true);

  await untilStored(employee, [{ taskName: "Design", minutes: 60, note: "Wireframes" }]);
});

test("starting another project books the one that was running", async () => {
  const { employee } = await aDesigner();
  await startTimer(employee, `${MONDAY}T08:30:00+02:00`);
  await openApp(employee, "/timesheet");

  await press(APOLLO);

  expect(await screen.findByText(/Design.*Running since 09:00/)).toBeOnTheScreen();
  await untilStored(employee, [{ projectName: null, minutes: 30 }]);
});

test("a timer that was left running overnight asks for its hours", async () => {
  const { employee, line } = await aDesigner();
  await startTimer(employee, `${MONDAY}T16:00:00+02:00`, line);
  setClock("09:00", "2026-10-13");
  await openApp(employee, "/timesheet");

  await press("Enter hours");
  expect(await screen.findByLabelText("Hours")).toHaveDisplayValue("");
  await fill("Hours", "2");
  await press("Book hours");

  await untilStored(employee, [{ date: MONDAY, taskName: "Design", minutes: 120 }]);
});

test("a stop that the server refuses comes back with its time, to be booked elsewhere", async () => {
  const { employee, line } = await aDesigner();
  await aTimeEntry(employee, { date: MONDAY });
  await startTimer(employee, `${MONDAY}T08:00:00+02:00`, line);
  const phone = await openApp(employee, "/timesheet");
  await screen.findByText(/Running since/);
  phone.setOnline(false);
  await press("Stop");
  await gone(/Running since/);
  await employee.send(SUBMIT_WEEK, { weekStart: MONDAY });
  phone.setOnline(true);

  await press("Enter hours");
  await fill("Date", "2026-10-19");
  await press("Book hours");

  await untilStored(employee, [{ taskName: "Design", minutes: 60 }], "2026-10-19");
});
