import { waitingFor } from "@hr/testing/approvals";
import { aPatronDay } from "@hr/testing/holidays";
import { aLeaveRequest, anApprovedLeave, daysLeft } from "@hr/testing/leave";
import { aProfile, auditOf } from "@hr/testing/organisation";
import {
  BULK_CHANGES,
  changePeople,
  changePerson,
  changeTerms,
  deactivate,
  detailsOf,
  TERMS,
  UNDO_BULK_CHANGE,
} from "@hr/testing/people";
import { expect } from "vitest";
import { aMember, test } from "../../../../test/fixtures.ts";

const TO_SALES = { field: "department", department: "Sales" };
const toSite = (siteId) => ({ field: "site", siteId, validFrom: "2027-03-08" });

async function undoLatest(hr) {
  const [{ id }] = await hr.send(BULK_CHANGES);
  return hr.send(UNDO_BULK_CHANGE, { id });
}

test("only those for whom the value is new count as changed", async ({ company: { hr, employee, colleague } }) => {
  await changePerson(hr, colleague, { department: "Sales" });

  await changePeople(hr, [employee, colleague], TO_SALES);

  expect(await hr.send(BULK_CHANGES)).toMatchObject([{ field: "department", valueName: "Sales", people: 1 }]);
});

test("each person's change is in the audit log", async ({ company: { hr, employee, colleague, otherManager } }) => {
  await changePeople(hr, [employee, colleague], { field: "manager", managerId: otherManager.id });

  const changes = [{ label: "Manager", before: "Mara Manager", after: "Otto Other" }];
  expect(await auditOf(hr, "Changed the details")).toMatchObject([{ changes }, { changes }]);
});

test("waiting requests follow the new manager", async ({ company: { hr, employee, otherManager } }) => {
  await aLeaveRequest(employee);

  await changePeople(hr, [employee], { field: "manager", managerId: otherManager.id });

  expect(await waitingFor(otherManager)).toHaveLength(1);
});

test("a manager who is selected with their new team is left as they are", async ({
  company: { hr, employee, otherManager },
}) => {
  await changePeople(hr, [employee, otherManager], { field: "manager", managerId: otherManager.id });

  expect(await detailsOf(hr, otherManager, "managerId")).toEqual({ managerId: null });
});

test("a cycle of managers changes nobody", async ({ company: { hr, employee, manager, otherManager } }) => {
  await changePerson(hr, otherManager, { managerId: manager.id });

  const change = changePeople(hr, [employee, manager], { field: "manager", managerId: otherManager.id });

  await expect(change).rejects.toThrow("MANAGER_CYCLE");
  expect(await detailsOf(hr, employee, "managerName")).toEqual({ managerName: "Mara Manager" });
});

test("a value that is left out does not empty the field", async ({ company: { hr, employee } }) => {
  await expect(changePeople(hr, [employee], { field: "manager" })).rejects.toThrow("REQUIRED");
});

test("an archived profile is refused", async ({ company: { hr, employee } }) => {
  const profileId = await aProfile(hr, { active: false });

  await expect(changePeople(hr, [employee], { field: "profile", profileId })).rejects.toThrow("CHOICE_ARCHIVED");
});

test("site HR cannot move people to another site", async ({ server, company }) => {
  const siteHr = await aMember(server, company, "siteHr");

  await expect(changePeople(siteHr, [company.employee], toSite(company.siteIds.Turin))).rejects.toThrow(
    "SITE_NOT_MANAGED",
  );
});

test("site HR cannot change the company's HR", async ({ server, company }) => {
  const siteHr = await aMember(server, company, "siteHr");

  await expect(changePeople(siteHr, [company.employee, company.hr], TO_SALES)).rejects.toThrow("NOT_ALLOWED");
});

test("a move recounts leave with the new site's holidays", async ({ company: { hr, employee, manager, siteIds } }) => {
  await aPatronDay(hr, siteIds.Turin, "2027-03-09");
  await anApprovedLeave(employee, manager, { start: "2027-03-08", end: "2027-03-10" });
  const before = await daysLeft(employee);

  await changePeople(hr, [employee], toSite(siteIds.Turin));

  expect((await daysLeft(employee)) - before).toBeCloseTo(1);
});

test("a move of people who are there already leaves nothing to undo", async ({
  company: { hr, employee, siteIds },
}) => {
  await changePeople(hr, [employee], toSite(siteIds.Milan));

  expect(await hr.send(BULK_CHANGES)).toEqual([]);
});

test("a planned change of terms does not take a move back", async ({ company: { hr, employee, siteIds } }) => {
  await changeTerms(hr, employee, { validFrom: "2027-06-01", exemptFromClocking: true });

  await changePeople(hr, [employee], toSite(siteIds.Turin));

  const terms = await hr.send(TERMS, { id: employee.id });
  expect(terms.map(({ siteId }) => siteId)).toEqual([siteIds.Milan, siteIds.Turin, siteIds.Turin]);
});

test("undoing a move restores the terms, planned ones too", async ({ company: { hr, employee, siteIds } }) => {
  await changeTerms(hr, employee, { validFrom: "2027-06-01", exemptFromClocking: true });
  const before = await hr.send(TERMS, { id: employee.id });
  await changePeople(hr, [employee], toSite(siteIds.Turin));

  await undoLatest(hr);

  expect(await hr.send(TERMS, { id: employee.id })).toEqual(before);
});

test("undoing a move keeps terms that were changed since", async ({ company: { hr, employee, siteIds } }) => {
  await changePeople(hr, [employee], toSite(siteIds.Turin));
  await changeTerms(hr, employee, { validFrom: "2027-03-08", siteId: siteIds.Turin, exemptFromClocking: true });

  expect(await undoLatest(hr)).toEqual({ restored: 0, kept: 1 });
});

test("undoing gives each their own manager back, or none", async ({ company: { hr, employee, otherManager } }) => {
  await changePeople(hr, [employee, otherManager], { field: "manager", managerId: hr.id });

  await undoLatest(hr);

  expect(await detailsOf(hr, employee, "managerName")).toEqual({ managerName: "Mara Manager" });
  expect(await detailsOf(hr, otherManager, "managerName")).toEqual({ managerName: null });
});

test("undoing keeps a newer change", async ({ company: { hr, employee, colleague } }) => {
  await changePeople(hr, [employee, colleague], TO_SALES);
  await changePerson(hr, employee, { department: "Legal" });

  expect(await undoLatest(hr)).toEqual({ restored: 1, kept: 1 });
  expect(await detailsOf(hr, employee, "department")).toEqual({ department: "Legal" });
});

test("undoing gives nobody a manager who has left", async ({ company: { hr, employee, manager, otherManager } }) => {
  await changePeople(hr, [employee], { field: "manager", managerId: otherManager.id });
  await deactivate(hr, manager);

  expect(await undoLatest(hr)).toEqual({ restored: 0, kept: 1 });
});

test("after seven days a change can no longer be undone", async ({ server, company: { hr, employee } }) => {
  await changePeople(hr, [employee], TO_SALES);
  const [{ id }] = await hr.send(BULK_CHANGES);

  server.setTime("2027-03-08T09:01:00+01:00");

  await expect(hr.send(UNDO_BULK_CHANGE, { id })).rejects.toThrow("NOT_ALLOWED");
});
