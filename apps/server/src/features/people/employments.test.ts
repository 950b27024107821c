import { refusalOf } from "@hr/testing/api-user";
import { changePerson, changeRole } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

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
