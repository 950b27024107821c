import { changePerson, renameSelf } from "@hr/testing/people";
import { CONFIRM_NAMES, NAME_SUGGESTIONS } from "@hr/testing/timesheets";
import { aTracker, importWeek, previewWeek } from "@hr/testing/tracker";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

test("taking the name of someone in the tracker does not bring their hours", async ({ server, company }) => {
  await aTracker({ server, company }, [{ email: null, name: "Oscar Contractor" }]);

  await renameSelf(company.employee, "Oscar Contractor");

  expect((await previewWeek(server, company.employee)).lines).toEqual([]);
});

test("a name without an address is suggested for the one person who bears it", async ({ server, company }) => {
  const { hr, employee } = company;

  await aTracker({ server, company }, [{ email: null, name: "EMMA EMPLOYEE" }]);

  expect(await hr.send(NAME_SUGGESTIONS)).toEqual([{ name: "EMMA EMPLOYEE", targetId: employee.id }]);
});

test("someone who gave themselves the name is not suggested", async ({ server, company }) => {
  await aTracker({ server, company }, [{ email: null, name: "Oscar Contractor" }]);

  await renameSelf(company.employee, "Oscar Contractor");

  expect(await company.hr.send(NAME_SUGGESTIONS)).toEqual([]);
});

test("a name that two people bear is suggested for neither", async ({ server, company }) => {
  await aTracker({ server, company }, [{ email: null, name: "Emma Employee" }]);

  await changePerson(company.hr, company.colleague, { name: "Emma Employee" });

  expect(await company.hr.send(NAME_SUGGESTIONS)).toEqual([]);
});

test("hours under a name that HR has confirmed are the member's", async ({ server, company }) => {
  const { hr, employee } = company;
  await aTracker({ server, company }, [{ email: null, name: "Emma Employee" }]);

  await hr.send(CONFIRM_NAMES, { matches: await hr.send(NAME_SUGGESTIONS) });

  expect(await importWeek(server, employee)).toEqual({ hours: 1, lines: 1 });
});
