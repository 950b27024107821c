import { REGISTER_PUSH_TOKEN } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { dayOf, somePunches } from "@hr/testing/attendance";
import { anApprovedLeave, leaveOf } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { auditOf } from "@hr/testing/organisation";
import { changePerson } from "@hr/testing/people";
import {
  aDraft,
  aPublishedChange,
  DISCARD_ROSTER_DRAFTS,
  draftsOf,
  ownShiftOn,
  PUBLISH_ROSTER,
  publishDrafts,
  shownDrafts,
  WEEK,
  workShifts,
} from "@hr/testing/roster";
import { aShift, NIGHT } from "@hr/testing/schedules";
import { expect } from "vitest";
import { START, test } from "../../../../test/fixtures.ts";

const MONDAY = "2027-03-08";
const TUESDAY = "2027-03-09";

test("a person sees a change only once it is published", async ({ company }) => {
  const { manager, employee } = company;
  const { night } = await workShifts(company);
  await aDraft(manager, employee, MONDAY, night);
  expect(await ownShiftOn(employee, MONDAY)).toBe("Early");

  await publishDrafts(manager);

  expect(await ownShiftOn(employee, MONDAY)).toBe("Night");
});

test("only those concerned are told, once for all their days", async ({
  company: { manager, employee, colleague },
}) => {
  await aDraft(manager, employee, MONDAY, "free");
  await aDraft(manager, employee, TUESDAY, "rest");

  await publishDrafts(manager);

  expect(await noticesOf(employee)).toMatchObject([
    { text: "Your shifts have changed: 8 Mar – 9 Mar 2027", path: "/my-shifts?date=2027-03-08" },
  ]);
  expect(await noticesOf(colleague)).toEqual([]);
});

test("a published change is pushed to the person's phone", async ({ server, company: { manager, employee } }) => {
  const token = `ExponentPushToken[${employee.id}]`;
  await employee.send(REGISTER_PUSH_TOKEN, { token });

  await aPublishedChange(manager, employee, MONDAY, "free");
  await server.runJobs();

  expect(server.runtime.push.sent.filter((push) => push.token === token)).toMatchObject([
    { body: "Your shifts have changed: 8 Mar 2027" },
  ]);
});

test("the audit log has each day before and after", async ({ company }) => {
  await workShifts(company);

  await aPublishedChange(company.manager, company.employee, MONDAY, "rest");

  expect(await auditOf(company.hr, "shifts of")).toEqual([
    {
      actorName: "Mara Manager",
      summary: "Changed the shifts of Emma Employee",
      changes: [{ label: "8 Mar 2027", before: "Early", after: "Weekly rest" }],
    },
  ]);
});

test("a published change can be taken back", async ({ company }) => {
  const { manager, employee } = company;
  const { night } = await workShifts(company);
  await aPublishedChange(manager, employee, MONDAY, night);

  await aPublishedChange(manager, employee, MONDAY, "usual");

  expect(await ownShiftOn(employee, MONDAY)).toBe("Early");
});

test("a day of leave that becomes a free day is given back", async ({ company: { manager, employee } }) => {
  await anApprovedLeave(employee, manager, { start: MONDAY, end: TUESDAY });

  await aPublishedChange(manager, employee, MONDAY, "free");

  expect(await leaveOf(employee)).toMatchObject([{ counted: 1 }]);
});

test("a Saturday's work is ordinary once it has a shift", async ({ company }) => {
  const { manager, employee } = company;
  const { early } = await workShifts(company);
  await somePunches(employee, ["2027-02-27T06:00:00+01:00", "2027-02-27T14:00:00+01:00"], START);

  await aPublishedChange(manager, employee, "2027-02-27", early);

  expect(await dayOf(employee, "2027-02-27")).toMatchObject({ dueMinutes: 480, restDayOvertimeMinutes: 0 });
});

test.for([
  ["published", PUBLISH_ROSTER],
  ["discarded", DISCARD_ROSTER_DRAFTS],
])("drafts that changed after they were shown are not %s", async ([, mutation], { company }) => {
  const { hr, manager, employee } = company;
  await aDraft(manager, employee, MONDAY, "free");
  const shown = await shownDrafts(manager);
  await aDraft(hr, employee, MONDAY, "rest");

  expect(await refusalOf(manager.send(mutation, shown))).toMatchObject({ code: "ROSTER_DRAFTS_CHANGED" });
  expect(await draftsOf(manager)).toMatchObject({ count: 1 });
});

test("two who publish at once tell the person once", async ({ company: { hr, manager, employee } }) => {
  await aDraft(manager, employee, MONDAY, "free");
  const shown = await shownDrafts(manager);

  await Promise.allSettled([manager.send(PUBLISH_ROSTER, shown), hr.send(PUBLISH_ROSTER, shown)]);

  expect(await noticesOf(employee)).toHaveLength(1);
});

test("drafts of other weeks, and of people who are filtered out, stay drafts", async ({ company }) => {
  const { manager, employee, colleague } = company;
  await aDraft(manager, employee, MONDAY, "free");
  await aDraft(manager, employee, "2027-03-15", "free");
  await aDraft(manager, colleague, MONDAY, "free");

  expect(await publishDrafts(manager, { ...WEEK, search: "Emma" })).toBe(1);

  expect(await draftsOf(manager)).toMatchObject({ count: 1, otherDate: "2027-03-15" });
});

test("a manager does not publish another team's drafts", async ({ company: { manager, otherManager, employee } }) => {
  await aDraft(manager, employee, MONDAY, "free");

  await publishDrafts(otherManager);

  expect(await draftsOf(manager)).toMatchObject({ count: 1 });
});

test("nobody publishes a draft of their own day", async ({ company: { hr, manager } }) => {
  await changePerson(hr, hr, { managerId: manager.id });
  await aDraft(manager, hr, MONDAY, "free");

  await publishDrafts(hr);

  expect(await ownShiftOn(hr, MONDAY)).toBe("work");
});

test("a shift that was archived after it was drafted is not published", async ({ company }) => {
  const { hr, manager, employee } = company;
  const { night } = await workShifts(company);
  await aDraft(manager, employee, MONDAY, night);
  await aShift(hr, { ...NIGHT, id: night, active: false });

  expect(await refusalOf(publishDrafts(manager))).toMatchObject({ code: "SHIFT_ARCHIVED", values: { name: "Night" } });
});

test("a draft after a new leaving date is not published", async ({ company: { hr, manager, employee } }) => {
  await aDraft(manager, employee, TUESDAY, "rest");
  await changePerson(hr, employee, { leavingDate: MONDAY });

  expect(await publishDrafts(manager)).toBe(0);
});

test("discarding drafts keeps what is published", async ({ company: { manager, employee } }) => {
  await aPublishedChange(manager, employee, MONDAY, "free");
  await aDraft(manager, employee, MONDAY, "rest");

  await manager.send(DISCARD_ROSTER_DRAFTS, await shownDrafts(manager));

  expect(await draftsOf(manager)).toMatchObject({ count: 0 });
  expect(await ownShiftOn(employee, MONDAY)).toBe("free");
});
