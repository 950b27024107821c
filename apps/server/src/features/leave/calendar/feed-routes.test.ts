import { aLeaveRequest, anApprovedLeave } from "@hr/testing/leave";
import { deactivate } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

/** The feed's address on the test server. */
async function aFeed(server, person) {
  const address = await person.send("mutation { createCalendarFeed }");
  return `${server.url}${new URL(address).pathname}`;
}

async function eventLinesOf(feed) {
  const text = await (await fetch(feed)).text();
  return text.split("\r\n").filter((line) => /^(DTSTART|DTEND|SUMMARY|DESCRIPTION)/.test(line));
}

test("a feed shows approved leave as whole days, with no reason", async ({
  server,
  company: { employee, manager },
}) => {
  await anApprovedLeave(employee, manager, { start: "2027-03-08", end: "2027-03-10", note: "Skiing" });

  expect(await eventLinesOf(await aFeed(server, manager))).toEqual([
    "DTSTART;VALUE=DATE:20270308",
    "DTEND;VALUE=DATE:20270311",
    "SUMMARY:Emma Employee: away",
  ]);
});

test("a feed leaves out waiting requests", async ({ server, company: { employee, manager } }) => {
  await aLeaveRequest(employee);

  expect(await eventLinesOf(await aFeed(server, manager))).toEqual([]);
});

test("a feed leaves out other teams", async ({ server, company: { employee, manager, otherManager } }) => {
  await anApprovedLeave(employee, manager);

  expect(await eventLinesOf(await aFeed(server, otherManager))).toEqual([]);
});

test("a revoked address stays dead when a new one is made", async ({ server, company: { employee } }) => {
  const revoked = await aFeed(server, employee);
  await employee.send("mutation { revokeCalendarFeed }");

  const current = await aFeed(server, employee);

  expect([(await fetch(revoked)).status, (await fetch(current)).status]).toEqual([404, 200]);
});

test("an address with a mistyped signature shows nothing", async ({ server, company: { employee } }) => {
  const feed = await aFeed(server, employee);

  expect((await fetch(feed.replace(".ics", "x.ics"))).status).toBe(404);
});

test("a deactivated member's feed stops", async ({ server, company: { employee, hr } }) => {
  const feed = await aFeed(server, employee);

  await deactivate(hr, employee);

  expect((await fetch(feed)).status).toBe(404);
});
