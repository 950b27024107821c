import { reject, waitingFor } from "@hr/testing/approvals";
import { anExpense } from "@hr/testing/expenses";
import { anAllowanceRate, anApprovedTrip, aTripRequest, PAST_DAYS } from "@hr/testing/trips";
import { screen } from "@testing-library/react-native";
import { choose, fill, openApp, press, server } from "../../../test/phone-app.tsx";

async function requestLyonWithHotel() {
  await press("Request a trip");
  await fill("Destination", "Lyon");
  await fill("Purpose", "Supplier audit");
  await fill("Budget (EUR)", "600");
  await press("Add prepaid item");
  await choose("Category", "Lodging");
  await fill("Amount (EUR)", "420");
  await fill("Description", "Hotel");
  await press("Done");
  await screen.findByText("€420.00");
  await press("Send request");
}

test("a request that is sent again after a lost reply is one trip", async () => {
  const { employee, manager } = await server.aCompany();
  const phone = await openApp(employee, "/trips");
  phone.losesReplyTo = "requestTrip";
  await requestLyonWithHotel();
  await screen.findByText(/^The server can't be reached/);

  await press("Send request");

  await screen.findByText("Waiting for Mara Manager");
  expect(await waitingFor(manager)).toHaveLength(1);
});

test("a company that books nothing to projects is asked for none", async () => {
  const { hr, employee } = await server.aCompany();
  await hr.send("mutation { chooseAreas(areas: [expenses, trips]) }");

  await openApp(employee, "/trip-request");

  await screen.findByLabelText("Destination");
  expect(screen.queryByText(/Project|Customer/)).toBeNull();
});

test("a trip has no hours in a company without timesheets", async () => {
  const company = await server.aCompany();
  await company.hr.send("mutation { chooseAreas(areas: [expenses, trips]) }");

  await openApp(company.employee, `/trips/${await anApprovedTrip(company)}`);

  await screen.findByText("Spent");
  expect(screen.queryByText(/hours/i)).toBeNull();
});

test("a rejected request is edited and sent again", async () => {
  const { employee, manager } = await server.aCompany();
  const id = await aTripRequest(employee);
  await reject(manager, id);
  await openApp(employee, `/trips/${id}`);

  await press("Edit and send again");
  await fill("Budget (EUR)", "450");
  await press("Send request");

  expect(await screen.findByText("€450.00")).toBeOnTheScreen();
  expect(await screen.findByText("Waiting for Mara Manager")).toBeOnTheScreen();
});

test("claimed allowances join the trip's expenses", async () => {
  const company = await server.aCompany();
  await anAllowanceRate(company.hr, { home: 46_48 });
  await openApp(company.employee, `/trips/${await anApprovedTrip(company, PAST_DAYS)}`);

  await press(/Daily allowances/);
  await press("All days");
  await press("Lodging covered", "radio");
  await press("Save");

  expect(await screen.findAllByRole("button", { name: /Allowance, lodging covered.*€30\.99/ })).toHaveLength(2);
});

test("an expense that is added offline shows on its trip at once", async () => {
  const company = await server.aCompany();
  const tripId = await anApprovedTrip(company, PAST_DAYS);
  await anExpense(company.employee, { tripId, merchant: "Diner" });
  const phone = await openApp(company.employee, `/trips/${tripId}`);
  await screen.findByText("Diner");

  await press("Add expense");
  await fill("Amount", "38.50");
  phone.setOnline(false);
  await press("Save draft");

  expect(await screen.findByRole("button", { name: /€38\.50 Pending sync/ })).toBeOnTheScreen();
});

test("a closed trip shows what is to be refunded, and takes no more expenses", async () => {
  const company = await server.aCompany();
  const tripId = await anApprovedTrip(company, PAST_DAYS);
  await anExpense(company.employee, { tripId, amount: 420_00, prepaid: true });
  await anExpense(company.employee, { tripId, amount: 38_50 });
  await anExpense(company.employee, { tripId, amount: 61_20 });
  await openApp(company.employee, `/trips/${tripId}`);

  await press("Close trip");
  await press("Close it");

  await screen.findByText("Closed");
  expect(screen.getByText("€99.70")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add expense" })).not.toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Make the expense report" })).toBeOnTheScreen();
});
