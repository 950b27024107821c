import { SUGGESTED_FIELDS } from "@hr/rules/expenses/expense";
import { useDevice } from "../../device/device-context.ts";
import type { KeptFile } from "../../device/device.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { useQueue } from "../../sync/queue-context.ts";
import { acceptFiles } from "../receipts/accept-files.ts";
import { attachReceiptCommand } from "../receipts/commands.ts";
import { useCamera } from "../receipts/use-camera.ts";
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
  const camera = useCamera(() => photographFor(newDraft(), device, member.id), startDrafts);

  function newDraft(): Draft {
    return { ...newExpense(options, today), id: device.newId(), editedFrom: null, untouched: [...SUGGESTED_FIELDS] };
  }

  function startDrafts(chosen: KeptFile[]): Promise<void> {
    camera.forgetDenial();
    return acceptFiles(device.files, chosen, async (files) => {
      for (const file of files) {
        const draft = newDraft();
        await queue.add(saveExpenseCommand, draft);
        await queue.add(attachReceiptCommand, { expenseId: draft.id, file });
        if (files.length === 1) open(draft.id);
      }
    });
  }

  return { isCameraDenied: camera.isDenied, scan: camera.photograph, startDrafts };
}
