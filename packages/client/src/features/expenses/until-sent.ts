import { Refusal } from "@hr/rules/refusals/refusal";
import { onlineManager } from "@tanstack/react-query";
import { Outage } from "../../api/outage.ts";
import type { Queue } from "../../sync/create-queue.ts";
import { concerns } from "./queued-expenses.ts";

/** Sends what is queued for these expenses, and fails if any of it is refused or does not arrive. */
export async function untilSent(queue: Queue, expenseIds: string[]): Promise<void> {
  if (!onlineManager.isOnline()) throw new Outage("offline");
  const left = await queue.flush((write) => expenseIds.some((id) => concerns(write, id)));
  const refusal = left.find((write) => write.refusal)?.refusal;
  if (refusal) throw Refusal.from(refusal);
  if (left.length > 0) throw new Outage("unreachable");
}
