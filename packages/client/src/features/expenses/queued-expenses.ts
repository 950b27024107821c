import { isEditable } from "@hr/rules/expenses/lifecycle";
import { Refusal } from "@hr/rules/refusals/refusal";
import { onlineManager } from "@tanstack/react-query";
import { Outage } from "../../api/outage.ts";
import { useWorkplace } from "../../session/session-context.ts";
import type { Queue } from "../../sync/create-queue.ts";
import { useQueuedWrites } from "../../sync/queue-context.ts";
import type { QueuedWrite } from "../../sync/queued-write.ts";
import { deleteExpenseCommand, saveExpenseCommand, type Draft } from "./commands.ts";
import type { Expense } from "./expense.ts";

const NEW_DRAFT = {
  status: "draft" as const,
  reportId: null,
  setByTrip: false,
  keptByTrip: false,
  missedTrip: false,
  warnings: [],
  receipts: [],
  amendments: [],
};

interface QueuedExpenses {
  /** Whether the queue saves or deletes this expense. */
  has: (id: string) => boolean;
  /** The expenses as they will be once the queue has been sent, the queued ones first. */
  layOver: (stored: Expense[]) => Expense[];
}

export function useQueuedExpenses(): QueuedExpenses {
  const memberId = useWorkplace().member.id;
  const lastSaves = new Map(useQueuedWrites(saveExpenseCommand).map((write) => [write.payload.id, write]));
  const deletions = useQueuedWrites(deleteExpenseCommand).filter(({ state }) => state !== "refused");
  const deletedIds = new Set(deletions.map(({ payload }) => payload.id));

  function afterSave({ id: revision, payload }: QueuedWrite<Draft>, stored: Expense | undefined): Expense {
    if (stored && (stored.revision === revision || !isEditable(stored))) return stored;
    return { ...NEW_DRAFT, memberId, ...stored, ...payload, revision };
  }

  return {
    has: (id) => lastSaves.has(id) || deletedIds.has(id),
    layOver(stored) {
      const queued = [...lastSaves].reverse().map(([id, write]) =>
        afterSave(
          write,
          stored.find((expense) => expense.id === id),
        ),
      );
      return [...queued, ...stored.filter(({ id }) => !lastSaves.has(id))].filter(({ id }) => !deletedIds.has(id));
    },
  };
}

/** Whether a write is about this expense or one of its receipts. */
export function concerns({ plan }: QueuedWrite, expenseId: string): boolean {
  return plan.changes === expenseId || plan.needs?.includes(expenseId) === true;
}

/** Sends what is queued for these expenses, and fails if any of it is refused or does not arrive. */
export async function untilSent(queue: Queue, expenseIds: string[]): Promise<void> {
  if (!onlineManager.isOnline()) throw new Outage("offline");
  const left = await queue.flush((write) => expenseIds.some((id) => concerns(write, id)));
  const refusal = left.find((write) => write.refusal)?.refusal;
  if (refusal) throw new Refusal(refusal.code, refusal);
  if (left.length > 0) throw new Outage("unreachable");
}
