import { parseInput } from "@hr/rules/input/parse-input";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useQueue, useQueuedWrites, useUnsentWrites } from "../../../sync/queue-context.ts";
import { deleteExpenseCommand, saveExpenseCommand, type Draft } from "../commands.ts";
import { ONE_EXPENSE, type Expense } from "../expense.ts";
import { concerns } from "../queued-expenses.ts";

export interface DraftWrites {
  isQueued: boolean;
  /** Why the server refused a queued save. The next save fixes it. */
  refusal: Refusal | null;
  /** The version on the server, if the refused save was stale. */
  newer: Expense | undefined;
  /** Gives the draft's new revision. */
  save: (draft: Draft) => Promise<string>;
  remove: () => Promise<void>;
}

/** Saves and deletes one draft through the queue. */
export function useDraftWrites(id: string): DraftWrites {
  const queue = useQueue();
  const unsent = useUnsentWrites().filter((write) => concerns(write, id));
  const saves = useQueuedWrites(saveExpenseCommand).filter(({ payload }) => payload.id === id);
  const refused = saves.find(({ refusal }) => refusal);
  const isStale = refused?.refusal?.code === "STALE_EDIT";
  const onServer = useApiQuery(ONE_EXPENSE, { id }, { enabled: isStale, fresh: true });
  const newer = isStale ? onServer.data?.record : undefined;

  async function save(draft: Draft): Promise<string> {
    if (!refused) return queue.add(saveExpenseCommand, draft);

    // The refused write keeps its place, since receipts wait for it. Saves behind it must not undo the repair.
    const fixed = parseInput(saveExpenseCommand.payload, draft);
    const behind = saves.slice(saves.indexOf(refused) + 1);
    for (const write of behind) await queue.resend(write, { ...fixed, editedFrom: write.payload.editedFrom });
    const editedFrom = isStale ? (newer?.revision ?? null) : refused.payload.editedFrom;
    await queue.resend(refused, { ...fixed, editedFrom });
    return (behind.at(-1) ?? refused).id;
  }

  async function remove(): Promise<void> {
    for (const write of unsent) {
      if (write.refusal || write.plan.files) await queue.discard(write.id);
    }
    const neverArrived = refused?.payload.editedFrom === null;
    if (!neverArrived) await queue.add(deleteExpenseCommand, { id });
  }

  const refusal = refused?.refusal ? Refusal.from(refused.refusal) : null;
  return { isQueued: saves.length > 0, refusal, newer, save, remove };
}
