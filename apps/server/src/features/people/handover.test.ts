import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { waitingFor } from "@hr/testing/approvals";
import { aLeaveRequest } from "@hr/testing/leave";
import { auditOf } from "@hr/testing/organisation";
import { changePerson, changeRole, deactivate, detailsOf, invite, REACTIVATE } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const DIRECTORY = "{ directory { items { name } } }";

test("a deactivated manager's team goes to their successor", async ({ company }) => {
  const { hr, manager, otherManager, employee } = company;

  await deactivate(hr, manager, otherManager);

  expect(await detailsOf(hr, employee, "managerName")).toEqual({ managerName: "Otto Other" });
});

test("what waited for a deactivated manager waits for their successor", async ({ company }) => {
  const { hr, manager, otherManager, employee } = company;
  const requestId = await aLeaveRequest(employee);

  await deactivate(hr, manager, otherManager);

  expect(await waitingFor(otherManager)).toEqual([requestId]);
});

test("a hand-over is audited for each person and each request that it moves", async ({ company }) => {
  const { hr, manager, otherManager, employee } = company;
  await aLeaveRequest(employee);

  await deactivate(hr, manager, otherManager);

  const moves = (await auditOf(hr)).filter(
    ({ changes: [first] }) => first?.before === manager.name && first.after === otherManager.name,
  );
  expect(moves.map(({ summary }) => summary).toSorted()).toEqual([
    "Changed the manager of Carlo Colleague",
    "Changed the manager of Emma Employee",
    "Reassigned: Leave request from Emma Employee, 8 Mar 2027",
  ]);
});

test("a manager who becomes an employee leaves their team to HR", async ({ company: { hr, manager, employee } }) => {
  await changeRole(hr, manager, "employee");

  expect(await detailsOf(hr, employee, "managerId")).toEqual({ managerId: null });
});

test("a successor from within the team moves up to the leaver's manager", async ({ company }) => {
  const { hr, manager, employee } = company;
  await changePerson(hr, manager, { managerId: hr.id });
  await changeRole(hr, employee, "manager");

  await deactivate(hr, manager, employee);

  expect(await detailsOf(hr, employee, "managerName teamSize")).toEqual({ managerName: "Hanna Human", teamSize: 1 });
});

test("a successor who cannot approve is refused, and the manager stays", async ({ company }) => {
  const { hr, manager, employee } = company;

  const refusal = await refusalOf(deactivate(hr, manager, employee));

  expect(refusal).toMatchObject({ code: "NOT_A_MANAGER", field: "successorId" });
  expect(await detailsOf(hr, manager, "status teamSize")).toEqual({ status: "joined", teamSize: 2 });
});

test("deactivating can set the leaving date", async ({ company: { hr, employee } }) => {
  await hr.send(`mutation ($id: Id!) { deactivatePerson(id: $id, leavingDate: "2027-02-28") }`, { id: employee.id });

  expect(await detailsOf(hr, employee, "status leavingDate")).toEqual({
    status: "deactivated",
    leavingDate: "2027-02-28",
  });
});

test("someone who is deactivated with no leaving date leaves today", async ({ company: { hr, employee } }) => {
  await deactivate(hr, employee);

  expect(await detailsOf(hr, employee, "leavingDate")).toEqual({ leavingDate: "2027-03-01" });
});

test("deactivating keeps a leaving date that was agreed before", async ({ company: { hr, employee } }) => {
  await changePerson(hr, employee, { leavingDate: "2027-03-31" });

  await deactivate(hr, employee);

  expect(await detailsOf(hr, employee, "leavingDate")).toEqual({ leavingDate: "2027-03-31" });
});

test("someone who is deactivated before they start gets no leaving date", async ({ company: { hr } }) => {
  const newcomer = { id: await invite(hr, { hireDate: "2027-04-01" }) };

  await deactivate(hr, newcomer);

  expect(await detailsOf(hr, newcomer, "leavingDate")).toEqual({ leavingDate: null });
});

test("reactivation does not sign old devices in again", async ({ company: { hr, employee } }) => {
  await deactivate(hr, employee);

  await hr.send(REACTIVATE, { id: employee.id });

  expect(await refusalOf(employee.send(DIRECTORY))).toMatchObject({ code: "SESSION_REVOKED" });
});

test("a reactivated person can sign in", async ({ server, company: { hr, employee } }) => {
  await deactivate(hr, employee);
  await hr.send(REACTIVATE, { id: employee.id });

  const returned = await signInByCode(server, employee.email);

  expect((await returned.send(DIRECTORY)).items).toContainEqual({ name: "Emma Employee" });
});

test("the last HR member cannot be deactivated", async ({ company: { hr } }) => {
  expect(await refusalOf(deactivate(hr, hr))).toMatchObject({ code: "LAST_HR_MEMBER" });
});

test("an HR member who has only been invited does not free the last one", async ({ company: { hr } }) => {
  await invite(hr, { role: "hr" });

  expect(await refusalOf(changeRole(hr, hr, "manager"))).toMatchObject({ code: "LAST_HR_MEMBER" });
});

test("two HR members cannot both step down at once", async ({ company: { hr, manager } }) => {
  await changeRole(hr, manager, "hr");

  const results = await Promise.allSettled([changeRole(hr, hr, "manager"), changeRole(manager, manager, "manager")]);

  expect(results.map(({ status }) => status).toSorted()).toEqual(["fulfilled", "rejected"]);
});

test("a new role is audited", async ({ company: { hr, employee } }) => {
  await changeRole(hr, employee, "hr");

  expect((await auditOf(hr))[0].changes).toEqual([{ label: "Role", before: "Employee", after: "HR" }]);
});
