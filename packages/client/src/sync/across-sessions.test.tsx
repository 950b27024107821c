import { screen, waitFor } from "@testing-library/react-native";
import { dayOf, daysAgo } from "../../../../apps/server/test/builders/attendance.ts";
import { categoryNamed, SAVE_CATEGORY } from "../../../../apps/server/test/builders/expenses.ts";
import { fill, gone, launch, openApp, press, restart, server, signIn } from "../../test/phone-app.tsx";
import { aPhone } from "../../test/test-phone.tsx";
import { readStoredSession, storeSession } from "../session/stored-session.ts";

async function addExpense(category, amount) {
  await press("Add expense");
  await press(category, "radio");
  await fill("Amount", amount);
  await press("Save draft");
}

async function letSessionLapse(phone, person) {
  const { viewer } = await readStoredSession(phone.device);
  await storeSession(phone.device, { viewer, token: await server.aLapsedToken(person) });
}

async function amountsOf(person) {
  return new Set((await person.send("{ recentExpenses { amount } }")).map(({ amount }) => amount));
}

/** Looks at the days around today, since the site's date may differ from UTC's. */
async function punchesOf(person) {
  const days = await Promise.all([1, 0, -1].map((count) => dayOf(person, daysAgo(count))));
  return days.flatMap(({ punches }) => punches.map(({ kind }) => kind));
}

test("after a lapsed session, a refused expense is shown for repair and the rest of the queue arrives", async () => {
  const { hr, employee } = await server.aCompany();
  const phone = await openApp(employee, "/expenses");
  await press("Add expense");
  await screen.findByRole("radio", { name: "Taxi" });
  phone.setOnline(false);
  await fill("Amount", "1");
  await press("Save draft");
  await addExpense("Taxi", "2");
  await addExpense("Meals", "3");
  await screen.findByText(/3 changes waiting/);
  await restart(phone, "/clock");
  await press("Clock in");
  await screen.findByText(/4 changes waiting/);
  await hr.send(SAVE_CATEGORY, { input: { id: await categoryNamed(hr, "Taxi"), name: "Taxi", active: false } });
  await letSessionLapse(phone, employee);
  await restart(phone, "/clock");

  phone.setOnline(true);
  await screen.findByText(/^Your session has ended/);
  await signIn(employee.email);

  await waitFor(async () => expect(await punchesOf(employee)).toEqual(["in"]));
  expect(await amountsOf(employee)).toEqual(new Set([1_00, 3_00]));
  await press(/1 change was refused/);
  expect(await screen.findByText(/^Expense: Taxi, €2\.00/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Correct" })).toBeOnTheScreen();
});

test("two punches left at sign-out are neither seen nor sent by a colleague, and then sync as their owner's", async () => {
  const { employee, colleague } = await server.aCompany();
  const phone = aPhone();
  await launch(phone);
  await signIn(employee.email);
  await screen.findByRole("button", { name: "Clock in" });
  phone.setOnline(false);
  await press("Clock in");
  await press("Clock out");
  await press(/^More/, /^(button|tab)$/);
  await press("Sign out");
  await screen.findByText("2 changes have not been sent");
  await press("Sign out anyway");
  await screen.findByLabelText("Work e-mail");
  phone.setOnline(true);

  await signIn(colleague.email);
  await press("Clock in");

  await waitFor(async () => expect(await punchesOf(colleague)).toEqual(["in"]));
  await gone("Pending sync");
  expect(await punchesOf(employee)).toEqual([]);

  await press(/^More/, /^(button|tab)$/);
  await press("Sign out");
  await signIn(employee.email);

  await waitFor(async () => expect(await punchesOf(employee)).toEqual(["in", "out"]));
});
