import { refusalOf } from "@hr/testing/api-user";
import { dayOf } from "@hr/testing/attendance";
import { auditOf } from "@hr/testing/organisation";
import { aPattern, changeTerms } from "@hr/testing/people";
import { aContract, aSchedule, aShift, ASSIGN_TERMS, EARLY, giveShift } from "@hr/testing/schedules";
import { expect } from "vitest";
import { aMember, test } from "../../../test/fixtures.ts";

const APRIL = "2027-04-05";

function assign(hr, people, input) {
  return hr.send(ASSIGN_TERMS, {
    input: { validFrom: APRIL, groups: [{ memberIds: people.map(({ id }) => id) }], ...input },
  });
}

function historyOf(hr, { id }, fields = "validFrom siteName scheduleName contractName") {
  return hr.send(`query ($id: Id!) { terms(memberId: $id) { ${fields} } }`, { id });
}

test("each group starts at its own place in the cycle", async ({ company: { hr, employee, colleague } }) => {
  const scheduleId = await aSchedule(hr, { days: [await aShift(hr), "rest"] });
  const groups = [
    { memberIds: [employee.id], cycleStart: APRIL },
    { memberIds: [colleague.id], cycleStart: "2027-04-06" },
  ];

  await assign(hr, [], { scheduleId, groups });

  const days = [await dayOf(employee, APRIL), await dayOf(colleague, APRIL)];
  expect(days.map(({ dueMinutes }) => dueMinutes)).toEqual([480, 0]);
});

test("a contract alone leaves site and schedule as they are", async ({ company: { hr, employee, siteIds } }) => {
  await giveShift(hr, employee, EARLY, { siteId: siteIds.Turin });

  await assign(hr, [employee], { contractId: await aContract(hr) });

  expect(await historyOf(hr, employee)).toEqual([
    { validFrom: "1900-01-01", siteName: "Turin", scheduleName: "Early", contractName: "Standard rules" },
    { validFrom: APRIL, siteName: "Turin", scheduleName: "Early", contractName: "Plant" },
  ]);
});

test("a planned move does not undo an assignment", async ({ company: { hr, employee, siteIds } }) => {
  await changeTerms(hr, employee, { validFrom: "2027-06-01", siteId: siteIds.Turin });

  await assign(hr, [employee], { contractId: await aContract(hr) });

  expect((await historyOf(hr, employee)).at(-1)).toMatchObject({ siteName: "Turin", contractName: "Plant" });
});

test("an assignment counts only those for whom it changes something", async ({
  company: { hr, employee, colleague },
}) => {
  const contractId = await aContract(hr);
  await assign(hr, [employee], { contractId });

  expect(await assign(hr, [employee, colleague], { contractId })).toBe(1);
});

test("taking a schedule away gives a part-timer their own hours back", async ({ company: { hr, employee } }) => {
  await changeTerms(hr, employee, { pattern: aPattern(4, 4, 4) });
  await assign(hr, [employee], { scheduleId: await aSchedule(hr, { days: [await aShift(hr)] }) });

  await assign(hr, [employee], { scheduleId: null });

  expect((await historyOf(hr, employee, "pattern { morning afternoon }")).at(-1)).toEqual({
    pattern: aPattern(4, 4, 4),
  });
});

test("each person gets an audit entry", async ({ company: { hr, employee, colleague } }) => {
  await assign(hr, [employee, colleague], { contractId: await aContract(hr) });

  const changes = [
    { label: "From", before: null, after: "5 Apr 2027" },
    { label: "Contract", before: "Standard rules", after: "Plant" },
  ];
  expect(await auditOf(hr, "site and hours")).toMatchObject([{ changes }, { changes }]);
});

test("a person cannot be in two groups", async ({ company: { hr, employee } }) => {
  const group = { memberIds: [employee.id] };

  const refusal = await refusalOf(assign(hr, [], { scheduleId: null, groups: [group, group] }));

  expect(refusal).toMatchObject({ code: "PERSON_IN_TWO_GROUPS" });
});

test("site HR cannot include themselves", async ({ server, company }) => {
  const siteHr = await aMember(server, company, "siteHr");

  const refusal = await refusalOf(
    assign(siteHr, [company.employee, siteHr], { contractId: await aContract(company.hr) }),
  );

  expect(refusal).toMatchObject({ code: "NOT_ALLOWED" });
});
