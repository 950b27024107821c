import { statSync } from "node:fs";
import { join } from "node:path";
import { expect } from "vitest";

const byId = (records, valueOf) => Object.fromEntries(records.map((record) => [record.id, valueOf(record)]));

function promisedBy(phone) {
  const writes = phone.acknowledged();
  const payloadsOf = (kind: string) =>
    writes.filter(({ command }) => command.startsWith(kind)).map(({ id, payload }) => ({ id, ...payload }));
  return {
    // A photo may fall behind, so that it never holds up a punch.
    order: writes.filter(({ command }) => !command.startsWith("attachReceipt")).map(({ id }) => id),
    punches: byId(payloadsOf("punch"), ({ kind, at }) => `${kind} ${at} recorded`),
    minutes: byId(payloadsOf("timeEntry"), ({ minutes }) => minutes),
    amounts: byId(payloadsOf("saveExpense"), ({ amount }) => amount),
    receipts: byId(payloadsOf("attachReceipt"), ({ expenseId }) => ({ expenseId, isWhole: true })),
  };
}

async function storedFor({ database, installation }, person) {
  const select = (columns: string, from: string, order = "") =>
    database.rows(`select ${columns} from ${from} where member_id = $1 ${order}`, person.id);
  const sizeOf = (key: string) => statSync(join(installation.filesFolder, key), { throwIfNoEntry: false })?.size;

  const applied = await select("id", "applied_writes", "order by arrival");
  const receipts = byId(await select("receipts.*", "receipts join expenses on expenses.id = expense_id"), (row) => ({
    expenseId: row.expense_id,
    isWhole: sizeOf(row.storage_key) === row.bytes,
  }));
  return {
    order: applied.map(({ id }) => id).filter((id) => !(id in receipts)),
    punches: byId(await select("*", "punches"), ({ kind, at, state }) => `${kind} ${at.toISOString()} ${state}`),
    minutes: byId(await select("*", "time_entries"), ({ minutes }) => minutes),
    amounts: byId(await select("*", "expenses"), ({ amount }) => amount),
    receipts,
  };
}

/** Waits until the phone has nothing left to send. The server must then hold all that it acknowledged, and no more. */
export async function expectAllStored(rig, phone) {
  await expect.poll(phone.countUnsent).toBe(0);
  expect(await storedFor(rig, phone.person)).toEqual(promisedBy(phone));
}
