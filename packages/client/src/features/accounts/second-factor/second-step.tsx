import type { ReactNode } from "react";
import { FailureContext } from "../../../forms/bound-fields.tsx";
import { FormFailure } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { Button } from "../../../ui/button.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { useAccountsText } from "../text.ts";
import { useSignIn } from "../use-sign-in.ts";
import { CodeField } from "./code-field.tsx";

export function SecondStep({ ticket, onStartAgain }: { ticket: string; onStartAgain: () => void }): ReactNode {
  const t = useAccountsText();
  const signIn = useSignIn();
  const form = useForm({ initial: { code: "" }, save: ({ code }) => signIn.withSecondFactor(ticket, code) });
  return (
    <>
      <FailureContext value={form.failure}>
        <form.Field name="code">{() => <CodeField onSubmit={form.submit} />}</form.Field>
      </FailureContext>
      {!form.failureHasField && <FormFailure form={form} />}
      <Stack gap="xs">
        <Button label={t("signIn")} busy={form.busy} onPress={form.submit} />
        <Button kind="plain" label={t("startAgain")} onPress={onStartAgain} />
      </Stack>
    </>
  );
}
