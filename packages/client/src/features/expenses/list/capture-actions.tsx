import Camera from "lucide-react-native/icons/camera";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useDevice } from "../../../device/device-context.ts";
import type { KeptFile } from "../../../device/device.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useQueue } from "../../../sync/queue-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/screen.tsx";
import { acceptFiles } from "../../receipts/accept-files.ts";
import { attachReceiptCommand } from "../../receipts/commands.ts";
import { CameraDenied, useIsAtDesk } from "../../receipts/receipt-sources.tsx";
import { useDroppedFiles } from "../../receipts/use-dropped-files.ts";
import { photographFor } from "../camera.ts";
import { saveExpenseCommand, type Draft } from "../commands.ts";
import { newExpense } from "../form/last-choices.ts";
import { usePreloadedPickers } from "../form/use-preloaded-pickers.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { useListText } from "./text.ts";

/** Starts an expense: empty, or from a receipt that is photographed or dropped. */
export function CaptureActions({ options }: { options: ExpenseOptions }): ReactNode {
  const t = useListText();
  const device = useDevice();
  const queue = useQueue();
  const navigator = useNavigator();
  const today = useToday();
  const { member } = useWorkplace();
  const isAtDesk = useIsAtDesk();
  const hovering = useDroppedFiles(startDrafts);
  const [denied, setDenied] = useState(false);

  usePreloadedPickers();

  function newDraft(): Draft {
    return { ...newExpense(options, today), id: device.newId(), editedFrom: null };
  }

  function startDrafts(chosen: KeptFile[]): Promise<void> {
    return acceptFiles(device.files, chosen, async (files) => {
      for (const file of files) {
        const draft = newDraft();
        await queue.add(saveExpenseCommand, draft);
        await queue.add(attachReceiptCommand, { expenseId: draft.id, file });
        if (files.length === 1) navigator.open("expense", { id: draft.id });
      }
    });
  }

  async function scan(): Promise<void> {
    const taken = await photographFor(newDraft(), device, member.id);
    setDenied(taken === "denied");
    if (taken !== "denied") await startDrafts(taken);
  }

  return (
    <>
      {hovering && <Banner message={t("dropHere")} />}
      {denied && <CameraDenied onFiles={(files) => startDrafts(files).finally(() => setDenied(false))} />}
      <Actions>
        {!isAtDesk && <Button kind="secondary" icon={Camera} label={t("scan")} onPress={scan} />}
        <Button icon={Plus} label={t("add")} onPress={() => navigator.open("expense")} />
      </Actions>
    </>
  );
}
