import { approve } from "@hr/testing/approvals";
import { anExpense, aSubmittedReport } from "@hr/testing/expenses";
import { fireEvent, screen } from "@testing-library/react-native";
import { choose, fill, launch, openApp, openTab, press, server } from "../../../test/phone-app.tsx";

test("HR makes someone HR for one site", async () => {
  const { hr, employee } = await server.aCompany();
  await openApp(hr, `/person/${employee.id}`);

  await press(/^Role/);
  await press(/^Site HR/, "radio");
  await press("Turin", "checkbox");
  await press("Save");

  expect(await screen.findByRole("button", { name: /^Role.*Site HR/ })).toBeOnTheScreen();
  expect(screen.getByText("Turin")).toBeOnTheScreen();
});

test("site HR without a site is refused beside the sites", async () => {
  const { hr, employee } = await server.aCompany();
  await openApp(hr, `/person/${employee.id}`);

  await press(/^Role/);
  await press(/^Site HR/, "radio");
  await press("Save");

  expect(await screen.findByText("Choose at least one site.")).toBeOnTheScreen();
});

test("an outside accountant is invited without a site or a hire date", async () => {
  const { hr } = await server.aCompany();
  await openApp(hr, "/people");

  await press("Invite someone");
  await fill("Given name", "Ada");
  await fill("Surname", "Accountant");
  await fill("E-mail", "ada@example.com");
  await choose("Role", "Finance");
  await fireEvent(await screen.findByLabelText("Employed by the company"), "valueChange", false);
  await press("Send invitation");

  expect(await screen.findByRole("button", { name: /Ada Accountant.*Finance/ })).not.toHaveTextContent(/Milan/);
});

test("site HR sees the people of their site, and cannot import any", async () => {
  const company = await server.aCompany();
  await openApp(await server.aMember(company, "otherSiteHr"), "/people");

  await screen.findByRole("button", { name: /Tina Turin/ });

  expect(screen.queryByText("Emma Employee")).not.toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Import" })).not.toBeOnTheScreen();
});

test("an outside accountant starts on what is due, and opens a colleague's expense", async () => {
  const company = await server.aCompany();
  await approve(
    company.manager,
    await aSubmittedReport(
      company.employee,
      [await anExpense(company.employee, { date: "2026-11-02", merchant: "Bar Centrale" })],
      "November",
    ),
  );
  await openApp(await server.aMember(company, "finance"));
  await screen.findByText("Emma Employee");

  await openTab("Expense reports");
  await press(/^November/);
  await press(/Bar Centrale/);

  expect(await screen.findByRole("button", { name: "Open expense report" })).toBeOnTheScreen();
});

test("a session that version 1 stored can clock offline", async () => {
  const { employee } = await server.aCompany();
  const phone = await openApp(employee, "/clock");
  await screen.findByText("No punches yet");
  await screen.unmount();
  const viewer = JSON.parse(await phone.device.storage.get("viewer"));
  viewer.workplace.member = { id: employee.id, name: employee.name, role: "employee", language: "en" };
  await phone.device.storage.set("viewer", JSON.stringify(viewer));

  phone.setOnline(false);
  await launch(phone, "/clock");
  await press("Clock in");

  expect(await screen.findByText("Pending sync")).toBeOnTheScreen();
});
