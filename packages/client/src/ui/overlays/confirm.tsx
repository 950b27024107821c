import { createContext, useCallback, useState, type ReactNode } from "react";
import { useDevice } from "../../device/device-context.ts";
import type { Question } from "../../device/device.ts";
import { useCommonText } from "../../text/common-text.ts";
import { useProvided } from "../../use-provided.ts";
import { Button } from "../button.tsx";
import { Actions } from "../layout/screen.tsx";
import { Text } from "../text.tsx";
import { Sheet } from "./sheet.tsx";

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** A phone asks with the system's own dialog. On iOS, ours could not open while a `Sheet` is open or closing. */
export function useConfirm(): Confirm {
  const t = useCommonText();
  const { systemDialog } = useDevice();
  const confirmInSheet = useProvided(ConfirmContext);
  return systemDialog ? (question) => systemDialog.confirm(question, question.decline ?? t("cancel")) : confirmInSheet;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const t = useCommonText();
  const [open, setOpen] = useState<(Question & { resolve: (yes: boolean) => void }) | null>(null);
  const confirm = useCallback<Confirm>((question) => new Promise((resolve) => setOpen({ ...question, resolve })), []);

  function answer(yes: boolean): void {
    setOpen(null);
    open?.resolve(yes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Sheet title={open.title} onClose={() => answer(false)}>
          <Text colour="muted">{open.message}</Text>
          <Actions>
            <Button kind="secondary" label={open.decline ?? t("cancel")} onPress={() => answer(false)} />
            <Button kind={open.destructive ? "danger" : "primary"} label={open.action} onPress={() => answer(true)} />
          </Actions>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
