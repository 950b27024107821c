import { refusalOf } from "@hr/testing/api-user";
import { aProfile, auditOf } from "@hr/testing/organisation";
import { changePerson, detailsOf, renameSelf } from "@hr/testing/people";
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

const PARTICULARS = { givenName: "Anna", surname: "Rossi", department: "Sales", codiceFiscale: "PRVTST80A41Z999Y" };

test("saving without the particulars keeps them, also after the person has renamed themselves", async ({ company }) => {
  const { hr, employee } = company;
  await changePerson(hr, employee, PARTICULARS);
  await renameSelf(employee, "Annina");

  await changePerson(hr, employee, { payrollNumber: "007" });

  expect(await detailsOf(hr, employee, "givenName surname department codiceFiscale")).toEqual(PARTICULARS);
});

test("payroll keeps the legal name of someone who renames themselves", async ({
  company: { consultant, employee },
}) => {
  await renameSelf(employee, "Annina");

  const { items } = await consultant.send(`{ payrollPeople(selection: { month: "2027-03" }) { items { id name } } }`);

  expect(items).toContainEqual({ id: employee.id, name: "Emma Employee" });
});

test("a codice fiscale belongs to one person", async ({ company: { hr, employee, colleague } }) => {
  await changePerson(hr, employee, PARTICULARS);

  const refusal = await refusalOf(changePerson(hr, colleague, { codiceFiscale: "prvtst80a41z999y" }));

  expect(refusal).toMatchObject({ code: "CODICE_FISCALE_TAKEN", field: "codiceFiscale" });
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
