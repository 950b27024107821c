import { aPattern, changePerson, changeTerms, deactivate, invite, TERMS } from "@hr/testing/people";
import { screen } from "@testing-library/react-native";
import { choose, fill, openApp, press, server } from "../../../test/phone-app.tsx";

test("someone who returns has two employments on their page", async () => {
  const { hr, employee } = await server.aCompany();
  await changePerson(hr, employee, { leavingDate: "2021-03-31" });
  await deactivate(hr, employee);
  await openApp(hr, `/person/${employee.id}`);

  await press("Reactivate");
  await fill("Hire date", "2024-10-01");
  await press("Reactivate now");

  expect(await screen.findByText("From 1 Oct 2024")).toBeOnTheScreen();
  expect(screen.getByText(/^1 Jan 2020.*31 Mar 2021$/)).toBeOnTheScreen();
});

test("an invited person is listed as invited", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/people");

  await press("Invite someone");
  await fill("Given name", "Anna");
  await fill("Surname", "New");
  await fill("E-mail", "anna@example.com");
  await choose("Site", "Turin");
  await press("Send invitation");

  expect(await screen.findByRole("button", { name: /Anna New.*Turin.*Invited/ })).toBeOnTheScreen();
});

test("HR corrects an address that was refused, and the invitation goes out", async () => {
  const { hr } = await server.aCompany();
  await invite(hr, { email: "nina@example.invalid" });
  await openApp(hr, "/people");

  await press("Show who");
  await press(/Nina New.*E-mail failed/);
  await press("Check the address");
  await fill("E-mail", `nina.${hr.email}`);
  await press("Send again");

  expect(await screen.findByText("Invited")).toBeOnTheScreen();
});

test("part-time hours are set from a date", async () => {
  const { hr, employee } = await server.aCompany();
  await openApp(hr, `/person/${employee.id}`);

  await press("Change from a date");
  await fill("Applies from", "2030-03-01");
  await fill("Mon afternoon", "1,5");
  await press("Repeat until Friday");
  await press("Save");

  expect(await screen.findByText("Milan · 27 h 30 min a week")).toBeOnTheScreen();
  expect((await hr.send(TERMS, { id: employee.id }))[1]).toMatchObject({
    validFrom: "2030-03-01",
    pattern: aPattern(5.5, 5.5, 5.5, 5.5, 5.5),
  });
});

test("a second change from the same date, of the site only, keeps the planned part time", async () => {
  const { hr, employee } = await server.aCompany();
  await changeTerms(hr, employee, { validFrom: "2030-03-01", pattern: aPattern(4, 4, 4) });
  await openApp(hr, `/person/${employee.id}`);

  await press("Change from a date");
  await choose("Site", "Turin");
  await fill("Applies from", "2030-03-01");
  await press("Save");

  expect(await screen.findByText("Turin · 12 h a week")).toBeOnTheScreen();
});

test("an import asks for the column that it cannot find, the letters and the day, then previews", async () => {
  const { hr } = await server.aCompany();
  const phone = await openApp(hr, "/people/import");
  const bytes = Buffer.from("Who,E-mail,Hire date\nNiccolò New,n@example.com,03/04/2027", "latin1");
  phone.chosenFiles.push({ name: "staff.csv", mediaType: "text/csv", bytes });

  await press("Choose a file");
  await choose("Name", "Who");
  await press(/Windows, Western Europe/, "radio");
  await press(/The day comes first/, "radio");

  expect(await screen.findByText(/Hire date: 3 Apr 2027/)).toBeOnTheScreen();
});

test("choosing Italian in one's profile translates the app", async () => {
  const { employee } = await server.aCompany();
  await openApp(employee, "/profile");

  await press("Name and language");
  await press("Italiano", "radio");
  await press("Save");

  expect(await screen.findByText("Dispositivi connessi")).toBeOnTheScreen();
});
