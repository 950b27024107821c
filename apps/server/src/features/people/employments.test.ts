import { refusalOf } from "@hr/testing/api-user";
import { somePunches } from "@hr/testing/attendance";
import { importFile } from "@hr/testing/imports";
import { anApprovedLeave, leaveOf } from "@hr/testing/leave";
import { changePerson, changeRole, deactivate, invite, REACTIVATE, REMOVE_LATEST_EMPLOYMENT } from "@hr/testing/people";
import { expect } from "vitest";
import { START, test } from "../../../test/fixtures.ts";

async function employmentsOf(hr, { id }) {
  return (await hr.send("query ($id: Id!) { person(id: $id) { employments { hireDate leavingDate } } }", { id }))
    .employments;
}

async function takeOnAgainInOctober({ server, company: { hr, employee } }) {
  await changeRole(hr, employee, "payroll");
  server.setTime("2027-10-01T09:00:00+02:00");
  await changeRole(hr, employee, "employee");
}

test("someone who was an outsider for a time has two employments", async ({ server, company }) => {
  await takeOnAgainInOctober({ server, company });

  expect(await employmentsOf(company.hr, company.employee)).toEqual([
    { hireDate: "2020-01-01", leavingDate: "2027-03-01" },
    { hireDate: "2027-10-01", leavingDate: null },
  ]);
});

test("nothing is due between two employments", async ({ server, company }) => {
  await takeOnAgainInOctober({ server, company });

  const { items } = await company.hr.send(`{ payrollPeople(selection: { month: "2027-06" }) { items { name } } }`);

  expect(items.map(({ name }) => name)).toEqual(["Carlo Colleague", "Hanna Human", "Mara Manager", "Otto Other"]);
});

test("an employment cannot begin within the one before it", async ({ server, company }) => {
  await takeOnAgainInOctober({ server, company });

  const refusal = await refusalOf(changePerson(company.hr, company.employee, { hireDate: "2027-03-01" }));

  expect(refusal).toEqual({ code: "EMPLOYMENTS_OVERLAP", field: "hireDate", values: { date: "2027-03-01" } });
});

test("a change of role that is taken back on the same day leaves the employment as it was", async ({
  company: { hr, employee },
}) => {
  await changeRole(hr, employee, "payroll");
  await changeRole(hr, employee, "employee");

  expect(await employmentsOf(hr, employee)).toEqual([{ hireDate: "2020-01-01", leavingDate: null }]);
});

test("someone who never signed in is employed until the day of their deactivation", async ({ company: { hr } }) => {
  const person = { id: await invite(hr, { hireDate: "2027-01-01" }) };

  await deactivate(hr, person);

  expect(await employmentsOf(hr, person)).toEqual([{ hireDate: "2027-01-01", leavingDate: "2027-03-01" }]);
});

test("someone who has clocked in cannot be said never to have started", async ({ company: { hr, employee } }) => {
  await somePunches(employee, [START], START);

  const deactivation = hr.send("mutation ($id: Id!) { deactivatePerson(id: $id, neverStarted: true) }", {
    id: employee.id,
  });

  expect(await refusalOf(deactivation)).toMatchObject({ code: "HAS_WORKED" });
});

test("someone who is deactivated cannot lose their leaving date", async ({ company: { hr, employee } }) => {
  await deactivate(hr, employee);

  const refusal = await refusalOf(changePerson(hr, employee, { leavingDate: null }));

  expect(refusal).toMatchObject({ code: "LEAVING_DATE_NEEDED", field: "leavingDate" });
});

test("reactivation after months starts a new employment on that day", async ({ server, company: { hr, employee } }) => {
  await deactivate(hr, employee);
  server.setTime("2027-10-01T09:00:00+02:00");

  await hr.send(REACTIVATE, { id: employee.id });

  expect(await employmentsOf(hr, employee)).toEqual([
    { hireDate: "2020-01-01", leavingDate: "2027-03-01" },
    { hireDate: "2027-10-01", leavingDate: null },
  ]);
});

test.for([
  ["on the same day", START, {}],
  ["later, if HR says so", "2027-03-10T09:00:00+01:00", { sameEmployment: true }],
])("reactivation %s takes the leaving date back", async ([, now, choice], { server, company: { hr, employee } }) => {
  await deactivate(hr, employee);
  server.setTime(now);

  await hr.send(REACTIVATE, { id: employee.id, ...choice });

  expect(await employmentsOf(hr, employee)).toEqual([{ hireDate: "2020-01-01", leavingDate: null }]);
});

test("nobody returns before their last employment is over", async ({ company: { hr, employee } }) => {
  await deactivate(hr, employee);

  const refusal = await refusalOf(hr.send(REACTIVATE, { id: employee.id, hireDate: "2027-03-01" }));

  expect(refusal).toMatchObject({ code: "EMPLOYMENTS_OVERLAP", field: "hireDate" });
});

const LAST_SEASON = { hireDate: "2026-06-01", leavingDate: "2026-09-30" };
const NEXT_SEASON = { hireDate: "2027-06-01", leavingDate: "2027-09-30" };

function importDates(hr, { name, email }, { hireDate, leavingDate }) {
  const row = [name, email, hireDate, leavingDate].join(",");
  return importFile(hr, "importPeople", `Name,E-mail,Hire date,Leaving date\n${row}`);
}

test.for([
  ["edited", changePerson, NEXT_SEASON],
  ["imported", importDates, NEXT_SEASON],
  ["imported with no end", importDates, { ...NEXT_SEASON, leavingDate: null }],
])("a new season's dates, %s, keep the last season", async ([, enter, dates], { company: { hr, employee } }) => {
  await changePerson(hr, employee, LAST_SEASON);

  await enter(hr, employee, dates);

  expect(await employmentsOf(hr, employee)).toEqual([LAST_SEASON, dates]);
});

test("an employment that has not begun is moved as a whole", async ({ company: { hr, employee } }) => {
  await changePerson(hr, employee, { hireDate: "2027-04-01", leavingDate: "2027-04-30" });

  await changePerson(hr, employee, NEXT_SEASON);

  expect(await employmentsOf(hr, employee)).toEqual([NEXT_SEASON]);
});

test("someone who never started is not employed by becoming a consultant", async ({ company: { hr, employee } }) => {
  await hr.send("mutation ($id: Id!) { deactivatePerson(id: $id, neverStarted: true) }", { id: employee.id });

  await changeRole(hr, employee, "payroll");

  expect(await employmentsOf(hr, employee)).toEqual([]);
});

const THIS_SEASON = { hireDate: "2027-02-01", leavingDate: null };

async function employTwice({ hr, employee }, first = LAST_SEASON, second = THIS_SEASON) {
  await changePerson(hr, employee, first);
  await changePerson(hr, employee, second);
}

function removeLatest({ hr, employee }, shown = {}) {
  return hr.send(REMOVE_LATEST_EMPLOYMENT, { id: employee.id, ...THIS_SEASON, ...shown });
}

test("once the latest employment is removed, the one before it can be corrected", async ({ company }) => {
  await employTwice(company);

  await removeLatest(company);
  await changePerson(company.hr, company.employee, { leavingDate: "2026-10-15" });

  expect(await employmentsOf(company.hr, company.employee)).toEqual([{ ...LAST_SEASON, leavingDate: "2026-10-15" }]);
});

test("leave in a removed employment no longer counts", async ({ company }) => {
  await employTwice(company, { hireDate: "2026-06-01", leavingDate: "2027-03-31" }, NEXT_SEASON);
  await anApprovedLeave(company.employee, company.manager, { start: "2027-06-08" });

  await removeLatest(company, NEXT_SEASON);

  expect(await leaveOf(company.employee)).toMatchObject([{ counted: 0 }]);
});

test("an employment with punches cannot be removed", async ({ company }) => {
  await employTwice(company);
  await somePunches(company.employee, [START], START);

  expect(await refusalOf(removeLatest(company))).toMatchObject({ code: "HAS_WORKED" });
});

test("the two employments of someone who never left become one, with their punches", async ({ company }) => {
  await employTwice(company);
  await somePunches(company.employee, [START], START);

  await removeLatest(company, { neverLeft: true });

  expect(await employmentsOf(company.hr, company.employee)).toEqual([{ hireDate: "2026-06-01", leavingDate: null }]);
});

test("an employment that never started is not joined to one that did", async ({ company }) => {
  await employTwice(company);
  await company.hr.send("mutation ($id: Id!) { deactivatePerson(id: $id, neverStarted: true) }", {
    id: company.employee.id,
  });

  expect(await refusalOf(removeLatest(company, { neverLeft: true }))).toMatchObject({ code: "LEAVING_DATE_NEEDED" });
});

test("a removal that is sent twice removes one employment", async ({ company }) => {
  await employTwice(company, LAST_SEASON, { hireDate: "2026-12-01", leavingDate: "2026-12-31" });
  await changePerson(company.hr, company.employee, THIS_SEASON);
  await removeLatest(company);

  expect(await refusalOf(removeLatest(company))).toMatchObject({ code: "STALE_EDIT" });
});

test("a person's only employment cannot be removed", async ({ company }) => {
  expect(await refusalOf(removeLatest(company, { hireDate: "2020-01-01" }))).toMatchObject({ code: "ONLY_EMPLOYMENT" });
});
