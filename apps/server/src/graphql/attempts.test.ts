import { daysLeft, ferieAccountOf } from "@hr/testing/leave";
import { changePerson, detailsOf } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { sendWithHeaders } from "../../test/send-with-headers.ts";

const ADJUST = "mutation ($input: LeaveAdjustmentInput!) { adjustLeaveBalance(input: $input) }";

function sendWithKey(server, user, key, query, variables) {
  return sendWithHeaders(server, user, { "idempotency-key": key }, query, variables);
}

async function addADay(server, { hr, employee }, key, date = "2027-03-01") {
  const input = { ...(await ferieAccountOf(employee)), amount: 1, date, reason: "A gift" };
  return sendWithKey(server, hr, key, ADJUST, { input });
}

test("a mutation that is sent three times at once with one key happens once", async ({ server, company }) => {
  await Promise.all(["a", "a", "a"].map((key) => addADay(server, company, key)));

  expect(await daysLeft(company.employee)).toBe(27);
});

test("the same mutation with another key happens again", async ({ server, company }) => {
  await addADay(server, company, "a");
  await addADay(server, company, "b");

  expect(await daysLeft(company.employee)).toBe(28);
});

test("a refusal does not use up its key", async ({ server, company }) => {
  const refusal = await addADay(server, company, "a", "2001-01-01");
  await addADay(server, company, "a");

  expect([refusal, await daysLeft(company.employee)]).toEqual(["BEFORE_LEDGER_START", 27]);
});

test("each mutation of one request has its own answer", async ({ server, company: { hr } }) => {
  const both = `mutation {
    one: saveCustomer(input: { name: "One", active: true })
    two: saveCustomer(input: { name: "Two", active: true })
  }`;

  const first = await sendWithKey(server, hr, "a", both);

  expect(first.one).not.toBe(first.two);
  expect(await sendWithKey(server, hr, "a", both)).toEqual(first);
});

test("a repeat of slow work gets the first answer", async ({ server, company: { hr } }) => {
  const close = () => sendWithKey(server, hr, "a", `mutation { closeMonth(month: "2027-02") }`);

  expect([await close(), await close()]).toEqual([{ closeMonth: 1 }, { closeMonth: 1 }]);
});

test("somebody else's key gives no answer of theirs", async ({ server, company: { hr, employee } }) => {
  const close = (user) => sendWithKey(server, user, "a", `mutation { closeMonth(month: "2027-02") }`);
  await close(hr);

  expect(await close(employee)).toBe("NOT_ALLOWED");
});

test("half an emoji is stored as the replacement character", async ({ company: { hr, employee } }) => {
  await changePerson(hr, employee, { name: "a\ud83d" });

  expect(await detailsOf(hr, employee, "name")).toEqual({ name: "a\ufffd" });
});
