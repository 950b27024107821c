import { refusalOf } from "@hr/testing/api-user";
import { aProfile, auditOf } from "@hr/testing/organisation";
import { changePerson, detailsOf } from "@hr/testing/people";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

test("a manager cycle is refused, and the rest of the change with it", async ({ company }) => {
  const { hr, manager, otherManager } = company;
  await changePerson(hr, manager, { managerId: otherManager.id });
  await changePerson(hr, otherManager, { managerId: hr.id });

  const refusal = await refusalOf(changePerson(hr, hr, { name: "Renamed", managerId: manager.id }));

  expect(refusal).toMatchObject({ code: "MANAGER_CYCLE", field: "managerId" });
  expect(await detailsOf(hr, hr, "name managerId")).toEqual({ name: "Hanna Human", managerId: null });
});

test("of two changes at once that would close a cycle, one is refused", async ({ company }) => {
  const { hr, manager, otherManager } = company;

  const results = await Promise.allSettled([
    changePerson(hr, manager, { managerId: otherManager.id }),
    changePerson(hr, otherManager, { managerId: manager.id }),
  ]);

  expect(results.map(({ status }) => status).toSorted()).toEqual(["fulfilled", "rejected"]);
});

test("an employee cannot be someone's manager", async ({ company: { hr, employee, colleague } }) => {
  const refusal = await refusalOf(changePerson(hr, employee, { managerId: colleague.id }));

  expect(refusal).toMatchObject({ code: "NOT_A_MANAGER", field: "managerId" });
});

test("a payroll number belongs to one person", async ({ company: { hr, employee, colleague } }) => {
  await changePerson(hr, employee, { payrollNumber: "007" });

  const refusal = await refusalOf(changePerson(hr, colleague, { payrollNumber: "007" }));

  expect(refusal).toMatchObject({ code: "PAYROLL_NUMBER_TAKEN", field: "payrollNumber" });
});

test("nobody leaves before they are hired", async ({ company: { hr, employee } }) => {
  const refusal = await refusalOf(changePerson(hr, employee, { hireDate: "2027-02-01", leavingDate: "2027-01-31" }));

  expect(refusal).toMatchObject({ code: "LEAVING_BEFORE_HIRE", field: "leavingDate" });
});

test("an address that has been proved cannot change", async ({ company: { hr, employee } }) => {
  const refusal = await refusalOf(changePerson(hr, employee, { email: "other@example.com" }));

  expect(refusal).toMatchObject({ code: "EMAIL_LOCKED", field: "email" });
});

test("another organisation's profile is not allowed", async ({ server, company: { hr, employee } }) => {
  const profileId = await aProfile((await aCompany(server)).hr);

  expect(await refusalOf(changePerson(hr, employee, { profileId }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("the audit names what changed, in words", async ({ company: { hr, employee, otherManager } }) => {
  await changePerson(hr, employee, { managerId: otherManager.id, leavingDate: "2027-06-30" });

  expect((await auditOf(hr))[0]).toEqual({
    actorName: "Hanna Human",
    summary: "Changed the details of Emma Employee",
    changes: [
      { label: "Manager", before: "Mara Manager", after: "Otto Other" },
      { label: "Leaving date", before: null, after: "30 Jun 2027" },
    ],
  });
});
