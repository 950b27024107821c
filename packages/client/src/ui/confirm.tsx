import { createContext, useCallback, useState, type ReactNode } from "react";
import { useCommonText } from "../text/common-text.ts";
import { useProvided } from "../use-provided.ts";
import { Button } from "./button.tsx";
import { Actions } from "./screen.tsx";
import { Sheet } from "./sheet.tsx";
import { Text } from "./text.tsx";

interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Ask from a screen, not from inside a `Sheet`: iOS shows one modal at a time. */
export function useConfirm(): Confirm {
  return useProvided(ConfirmContext);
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
            <Button kind="secondary" label={t("cancel")} onPress={() => answer(false)} />
            <Button kind={open.destructive ? "danger" : "primary"} label={open.action} onPress={() => answer(true)} />
          </Actions>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
