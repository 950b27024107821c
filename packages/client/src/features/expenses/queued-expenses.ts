import { isEditable } from "@hr/rules/expenses/lifecycle";
import { useWorkplace } from "../../session/session-context.ts";
import { useQueuedWrites } from "../../sync/queue-context.ts";
import type { QueuedWrite } from "../../sync/queued-write.ts";
import { deleteExpenseCommand, saveExpenseCommand, type Draft } from "./commands.ts";
import type { Expense } from "./expense.ts";

const NEW_DRAFT = {
  status: "draft" as const,
  reportId: null,
  setByTrip: false,
  keptByTrip: false,
  voided: false,
  missedTrip: false,
  offeredChargeId: null,
  warnings: [],
  receipts: [],
  amendments: [],
};

interface QueuedExpenses {
  /** Whether the queue saves or deletes this expense. */
  has: (id: string) => boolean;
  /** The expenses as they will be once the queue has been sent, the queued ones first. */
  applyTo: (stored: Expense[]) => Expense[];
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
    applyTo(stored) {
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
