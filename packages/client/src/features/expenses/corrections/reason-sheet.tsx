import { parseInput } from "@hr/rules/input/parse-input";
import { correctionReason } from "@hr/rules/money/correction";
import { useState, type ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { Button, type ButtonProps } from "../../../ui/button.tsx";
import { Text } from "../../../ui/text.tsx";
import { useMoneyCorrectionText } from "./text.ts";

interface Props {
  title: string;
  /** What will follow. */
  message: string;
  onConfirm: (reason: string) => Promise<unknown>;
}

/** Asks why a record of money is taken back. */
export function ReasonSheet({ title, message, onConfirm, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useMoneyCorrectionText();
  const form = useForm({
    initial: { reason: "" },
    async save(values) {
      await onConfirm(parseInput(correctionReason, values).reason);
      onClose();
    },
  });

  return (
    <FormSheet destructive form={form} title={title} action={t("confirm")} onClose={onClose}>
      <Text colour="muted">{message}</Text>
      <form.Field name="reason">{(field) => <field.Text label={t("reason")} />}</form.Field>
    </FormSheet>
  );
}

export function ReasonButton({ kind, ...sheet }: Props & Pick<ButtonProps, "kind">): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind={kind} label={sheet.title} onPress={() => setOpen(true)} />
      {open && <ReasonSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
