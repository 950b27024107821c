import { SUGGESTED_FIELDS } from "@hr/rules/expenses/expense";
import { useState } from "react";
import { useDevice } from "../../device/device-context.ts";
import type { KeptFile } from "../../device/device.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { useQueue } from "../../sync/queue-context.ts";
import { acceptFiles } from "../receipts/accept-files.ts";
import { attachReceiptCommand } from "../receipts/commands.ts";
import { photographFor } from "./camera.ts";
import { saveExpenseCommand, type Draft } from "./commands.ts";
import { newExpense } from "./form/last-choices.ts";
import type { ExpenseOptions } from "./use-expense-options.ts";

interface Scanning {
  isCameraDenied: boolean;
  scan: () => Promise<void>;
  /** Queues a draft for each file. */
  startDrafts: (files: KeptFile[]) => Promise<void>;
}

/** Starts expenses from receipts alone. A lone one is handed to `open`. */
export function useScanning(options: ExpenseOptions, open: (id: string) => void): Scanning {
  const device = useDevice();
  const queue = useQueue();
  const today = useToday();
  const { member } = useWorkplace();
  const [isCameraDenied, setCameraDenied] = useState(false);

  function newDraft(): Draft {
    return { ...newExpense(options, today), id: device.newId(), editedFrom: null, untouched: [...SUGGESTED_FIELDS] };
  }

  function startDrafts(chosen: KeptFile[]): Promise<void> {
    setCameraDenied(false);
    return acceptFiles(device.files, chosen, async (files) => {
      for (const file of files) {
        const draft = newDraft();
        await queue.add(saveExpenseCommand, draft);
        await queue.add(attachReceiptCommand, { expenseId: draft.id, file });
        if (files.length === 1) open(draft.id);
      }
    });
  }

  async function scan(): Promise<void> {
    const taken = await photographFor(newDraft(), device, member.id);
    if (taken === "denied") setCameraDenied(true);
    else await startDrafts(taken);
  }

  return { isCameraDenied, scan, startDrafts };
}
