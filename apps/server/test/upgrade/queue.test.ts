// Each test sends the whole queue to the same server again, as a phone does that has lost the replies.
import { afterEach, beforeEach, expect, vi } from "vitest";
import { sendStoredQueue } from "./stored-phone.ts";
import { storedJson, test } from "./upgraded-server.ts";

const PUNCHES = `{ attendanceDay(date: "2026-04-08") { day { punches { kind at state } } } }`;
const HOURS = `{ timesheetWeek(weekStart: "2026-04-06") { entries { date minutes } } }`;

async function expensesOf(user, date) {
  const { items } = await user.send(
    `query ($date: Date!) {
      expenses(filter: { start: $date, end: $date }) { items { amount category { name } receipts { mediaType } } }
    }`,
    { date },
  );
  return items;
}

// A punch waits for approval if the phone's clock disagrees with the server's.
beforeEach(() => void vi.setSystemTime(storedJson("company.json").storedAt));
afterEach(() => void vi.useRealTimers());

test("today's app delivers every kind of write that version 1 queued", async ({ server }) => {
  expect(await sendStoredQueue(server)).toMatchObject([
    { command: "punch.1", delivered: true },
    { command: "timeEntry.2", delivered: true },
    { command: "timeEntry.2", delivered: true },
    { command: "deleteExpense.1", delivered: true },
    { command: "removeReceipt.1", delivered: true },
    { command: "saveExpense.2", delivered: true },
    { command: "attachReceipt.1", delivered: true },
  ]);
});

test("a queued punch is recorded at the time of its tap", async ({ server, company: { emma } }) => {
  await sendStoredQueue(server);

  const { day } = await emma.send(PUNCHES);
  expect(day.punches).toEqual([{ kind: "in", at: "2026-04-08T07:00:00.000Z", state: "recorded" }]);
});

test("queued hours take the place of an entry that was removed offline", async ({ server, company: { emma } }) => {
  await sendStoredQueue(server);

  expect(await emma.send(HOURS)).toEqual({ entries: [{ date: "2026-04-08", minutes: 150 }] });
});

test("a queued expense arrives with its photo", async ({ server, company: { emma } }) => {
  await sendStoredQueue(server);

  expect(await expensesOf(emma, "2026-04-08")).toEqual([
    { amount: 21_00, category: { name: "Taxi" }, receipts: [{ mediaType: "image/jpeg" }] },
  ]);
});

test("an expense that was deleted offline is gone", async ({ server, company: { emma } }) => {
  await sendStoredQueue(server);

  expect(await expensesOf(emma, "2026-04-03")).toEqual([]);
});

test("a receipt that was removed offline is gone", async ({ server, company: { emma } }) => {
  await sendStoredQueue(server);

  expect(await expensesOf(emma, "2026-04-07")).toMatchObject([{ amount: 8_00, receipts: [] }]);
});

test("a queue that is sent twice is stored once", async ({ server, company: { emma } }) => {
  await sendStoredQueue(server);
  await sendStoredQueue(server);

  expect((await emma.send(PUNCHES)).day.punches).toHaveLength(1);
  expect((await emma.send(HOURS)).entries).toHaveLength(1);
  expect(await expensesOf(emma, "2026-04-08")).toMatchObject([{ receipts: [{ mediaType: "image/jpeg" }] }]);
});
