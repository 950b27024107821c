import { dayOf, daysAgo } from "@hr/testing/attendance";
import { categoryNamed, SAVE_CATEGORY } from "@hr/testing/expenses";
import { changePerson } from "@hr/testing/people";
import { screen, waitFor } from "@testing-library/react-native";
import { addExpense } from "../../test/expense-steps.ts";
import { fill, gone, launch, openApp, openTab, press, restart, server, signIn } from "../../test/phone-app.tsx";
import { aPhone } from "../../test/test-phone.tsx";
import { readStoredSession, storeSession } from "../session/stored-session.ts";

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

async function queueExpensesOneToBeRefused({ hr, employee }) {
  const phone = await openApp(employee, "/expenses");
  await press("Add expense");
  await screen.findByRole("radio", { name: "Taxi" });
  phone.setOnline(false);
  await fill("Amount", "1");
  await press("Save draft");
  await addExpense("Taxi", "2");
  await addExpense("Meals", "3");
  await screen.findByText(/3 changes waiting/);
  await hr.send(SAVE_CATEGORY, { input: { id: await categoryNamed(hr, "Taxi"), name: "Taxi", active: false } });
  return phone;
}

async function returnAfterSessionLapsed(phone, person) {
  await letSessionLapse(phone, person);
  await restart(phone, "/clock");
  phone.setOnline(true);
  await screen.findByText(/^Your session has ended/);
  await signIn(person.email);
}

async function leaveTwoPunchesAtSignOut(person) {
  const phone = aPhone();
  await launch(phone);
  await signIn(person.email);
  await screen.findByRole("button", { name: "Clock in" });
  phone.setOnline(false);
  await press("Clock in");
  await press("Clock out");
  await openTab("More");
  await press("Sign out");
  await screen.findByText("2 changes have not been sent");
  await press("Sign out anyway");
  await screen.findByLabelText("Work e-mail");
  phone.setOnline(true);
}

test("after a lapsed session, all that was queued arrives but for a refused expense", async () => {
  const { hr, employee } = await server.aCompany();
  const phone = await queueExpensesOneToBeRefused({ hr, employee });
  await restart(phone, "/clock");
  await press("Clock in");
  await screen.findByText(/4 changes waiting/);

  await returnAfterSessionLapsed(phone, employee);

  await waitFor(async () => expect(await punchesOf(employee)).toEqual(["in"]));
  expect(await amountsOf(employee)).toEqual(new Set([1_00, 3_00]));
});

test("after a lapsed session, a refused expense is shown for repair", async () => {
  const { hr, employee } = await server.aCompany();
  const phone = await queueExpensesOneToBeRefused({ hr, employee });

  await returnAfterSessionLapsed(phone, employee);
  await press(/1 change was refused/);

  expect(await screen.findByText(/^Expense: Taxi, €2\.00/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Correct" })).toBeOnTheScreen();
});

test("punches left at sign-out are neither seen nor sent by a colleague", async () => {
  const { employee, colleague } = await server.aCompany();
  await leaveTwoPunchesAtSignOut(employee);

  await signIn(colleague.email);
  await press("Clock in");

  await waitFor(async () => expect(await punchesOf(colleague)).toEqual(["in"]));
  await gone("Pending sync");
  expect(await punchesOf(employee)).toEqual([]);
});

test("punches left at sign-out sync as their owner's, also after a colleague has used the phone", async () => {
  const { employee, colleague } = await server.aCompany();
  await leaveTwoPunchesAtSignOut(employee);
  await signIn(colleague.email);
  await openTab("More");
  await press("Sign out");

  await signIn(employee.email);

  await waitFor(async () => expect(await punchesOf(employee)).toEqual(["in", "out"]));
});

test("after their last day, a person's phone sends what is queued and keeps nothing that it had loaded", async () => {
  const { hr, employee } = await server.aCompany();
  const phone = await openApp(employee, "/expenses");
  await press("Add expense");
  await screen.findByRole("radio", { name: "Taxi" });
  phone.setOnline(false);
  await fill("Amount", "1");
  await press("Save draft");
  await screen.findByText(/1 change waiting/);
  await changePerson(hr, employee, { leavingDate: daysAgo(2) });

  phone.setOnline(true);

  await screen.findByText("Your employment at Acme has ended");
  await waitFor(async () => expect(await phone.device.storage.keys("")).toEqual(["viewer"]));
});
