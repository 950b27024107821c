import { approve, aWorkflow, roundsOf } from "@hr/testing/approvals";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { aTripRequest } from "@hr/testing/trips";
import { expect, vi } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";
import { announceChange } from "../../live/announce.ts";

const COUNTS = "query ($waitingFor: InboxScope!) { inboxCounts(waitingFor: $waitingFor) { subject count } }";
const INBOX = "{ inbox { items { subjectId } } }";

/** The names of those whose open apps are told to load again by the action. */
async function whoHears(server, people, action) {
  const heard = new Set();
  const marker = { id: crypto.randomUUID() };
  const stops = [...people, marker].map(({ id }) =>
    server.runtime.live.listen([id], { onChange: () => heard.add(id), onReconnect() {} }),
  );
  await action();

  // Events arrive in order, so once this one is in, none of the action's is still on its way.
  await announceChange(server.runtime.database.owner, [marker.id]);
  await vi.waitUntil(() => heard.has(marker.id));
  for (const stop of stops) stop();
  return people.filter(({ id }) => heard.has(id)).map(({ name }) => name);
}

test("the inbox counts each subject", async ({ company: { manager, employee, colleague } }) => {
  await aSubmittedWeek(employee);
  await aSubmittedWeek(colleague);
  await aTripRequest(employee);

  expect(await manager.send(COUNTS, { waitingFor: "me" })).toEqual([
    { subject: "timesheet", count: 2 },
    { subject: "trip", count: 1 },
  ]);
});

test("a tab lists its own subject, the longest wait first", async ({ company: { manager, employee, colleague } }) => {
  const first = await aSubmittedWeek(employee);
  await aTripRequest(employee);
  const second = await aSubmittedWeek(colleague);

  const { items } = await manager.send("{ inbox(subject: timesheet) { items { subjectId } } }");

  expect(items).toEqual([{ subjectId: first }, { subjectId: second }]);
});

test("HR's inbox tells what waits for them from what waits for others", async ({
  company: { hr, manager, employee },
}) => {
  await aTripRequest(manager);
  await aSubmittedWeek(employee);

  expect(await hr.send(COUNTS, { waitingFor: "me" })).toEqual([{ subject: "trip", count: 1 }]);
  expect(await hr.send(COUNTS, { waitingFor: "others" })).toEqual([{ subject: "timesheet", count: 1 }]);
});

test("with no filter, HR's inbox holds their own organisation's requests only", async ({ server, company }) => {
  const week = await aSubmittedWeek(company.employee);
  await aSubmittedWeek((await aCompany(server)).employee);

  expect(await company.hr.send(INBOX)).toEqual({ items: [{ subjectId: week }] });
});

test.for(["me", "others", "anyone"])(
  "another team's week is not among what a manager is told waits for %s",
  async (waitingFor, { company: { otherManager, employee } }) => {
    await aSubmittedWeek(employee);

    expect(await otherManager.send(COUNTS, { waitingFor })).toEqual([]);
  },
);

test("another team's week sends no event for a manager", async ({ server, company }) => {
  const { manager, otherManager, employee, colleague } = company;

  const names = await whoHears(server, [manager, otherManager, employee, colleague], async () =>
    approve(manager, await aSubmittedWeek(employee)),
  );

  expect(names).toEqual(["Mara Manager", "Emma Employee"]);
});

test("a named approver may read a request only once it has reached them", async ({ company }) => {
  const { hr, manager, employee, colleague } = company;
  await aWorkflow(hr, "timesheet", [{ kind: "manager" }, { kind: "person", personId: colleague.id }]);
  const week = await aSubmittedWeek(employee);
  await expect(roundsOf(colleague, week)).rejects.toThrow("NOT_ALLOWED");

  await approve(manager, week);

  expect(await roundsOf(colleague, week)).toHaveLength(1);
});

test("a record that was never submitted has no history", async ({ company: { employee } }) => {
  expect(await roundsOf(employee, crypto.randomUUID())).toEqual([]);
});
