import { aLeaveRequest, anApprovedLeave, aSickNote } from "@hr/testing/leave";
import { aWeekInFebruary, dayName, threeDaysThisMonth } from "@hr/testing/leave-dates";
import { screen } from "@testing-library/react-native";
import { choose, fill, openApp, press, server } from "../../../test/phone-app.tsx";

const { tuesday, thursday } = threeDaysThisMonth();

test("three days' leave takes four taps", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, "/leave");

  await press("Request leave");
  await press(dayName(tuesday));
  await press(dayName(thursday));
  await press("Send request");

  expect(await screen.findByRole("button", { name: /3 days.*Submitted/ })).toBeOnTheScreen();
});

test("the balance afterwards follows a range of hours", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, `/leave/new?date=${tuesday}`);

  await choose("Category", "ROL");
  await press("Hours", "radio");
  await fill("From", "09:00");
  await fill("Until", "10:30");

  expect(await screen.findByText("Balance afterwards: 70 h 30 min")).toBeOnTheScreen();
});

test("an overlap is pointed out before the request is sent", async () => {
  const { employee } = await server.aCompany();
  await aLeaveRequest(employee, { start: tuesday });
  await openApp(employee, "/leave/new");

  await press(dayName(tuesday));

  expect(await screen.findByText(/This overlaps leave already booked/)).toBeOnTheScreen();
});

test("an employee cancels their future leave", async () => {
  const { employee, manager } = await server.aCompany();
  const id = await anApprovedLeave(employee, manager, { start: aWeekInFebruary(1).monday });
  await openApp(employee, `/leave/requests/${id}`);

  await press("Cancel leave");
  await press("Yes, cancel it");

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});

test("the approver sees the balance and the clashes beside a request", async () => {
  const { employee, colleague, manager } = await server.aCompany();
  await anApprovedLeave(colleague, manager, { start: thursday });
  const id = await aLeaveRequest(employee, { start: tuesday, end: thursday });

  await openApp(manager, `/requests/leave/${id}`);

  expect(await screen.findByText("23 days")).toBeOnTheScreen();
  expect(screen.getByText("Carlo Colleague")).toBeOnTheScreen();
});

test("HR enters leave for someone from their balances", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/leave/balances");

  await press(/Emma Employee/);
  await screen.findByText("No leave yet");
  await press("Enter leave");
  await press(dayName(tuesday));
  await press("Save");

  expect(await screen.findByRole("button", { name: /1 day.*Approved/ })).toBeOnTheScreen();
});

test("HR is asked whose leave they enter", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/leave/balances");

  await press("Enter leave");
  await press(dayName(tuesday));
  await press("Save");

  expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
});

test("HR books a shutdown for a site", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/leave/balances");

  await press("Shutdowns");
  await press("Add shutdown");
  await choose("Site", "Milan");
  await fill("First day", tuesday);
  await fill("Last day", thursday);
  await press("Book shutdown");

  expect(await screen.findByRole("button", { name: /Milan.*5 people/ })).toBeOnTheScreen();
});

test("an employee corrects a certificate number", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, `/leave/requests/${await aSickNote(employee, { start: tuesday })}`);

  await press("Correct number");
  await fill("Certificate number", "418276350");
  await press("Save");

  expect(await screen.findByText("Certificate number corrected by Emma Employee")).toBeOnTheScreen();
});

test("HR previews a file of booked leave", async () => {
  const { hr, employee } = await server.aCompany();
  const phone = await openApp(hr, "/leave/booked-leave");
  const bytes = Buffer.from(`E-mail,Category,First day,Last day\n${employee.email},FE,${tuesday},${thursday}`);
  phone.chosenFiles.push({ name: "leave.csv", mediaType: "text/csv", bytes });

  await press("Choose a file");

  expect(await screen.findByText(/Days: 3/)).toBeOnTheScreen();
});
