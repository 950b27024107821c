import { CODE_MINUTES } from "@hr/rules/accounts/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useState, type ReactNode } from "react";
import { FailureContext } from "../../forms/bound-fields.tsx";
import { FormFailure } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useFailureText } from "../../refusals/use-failure-text.ts";
import { SetKioskModeContext } from "../../session/kiosk-mode.ts";
import { Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Stack } from "../../ui/layout/stack.tsx";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { useProvided } from "../../use-provided.ts";
import { ServerButton } from "./server-button.tsx";
import { useAccountsText } from "./text.ts";
import { useSignIn } from "./use-sign-in.ts";
import { useSingleSignOn } from "./use-single-sign-on.ts";

interface Props {
  lapsed: boolean;
  codeSentTo: string | null;
  onSecondStep: (ticket: string) => void;
}

/** The server answers a first step with a ticket if the account has a second factor. */
function ticketIn(failure: unknown): string | null {
  return failure instanceof Refusal && failure.code === "SECOND_FACTOR_NEEDED" ? String(failure.values.ticket) : null;
}

/** Signs in by single sign-on, an e-mailed code or a password. */
export function FirstStep({ lapsed, codeSentTo, onSecondStep }: Props): ReactNode {
  const t = useAccountsText();
  const failureText = useFailureText();
  const signIn = useSignIn();
  const setKioskMode = useProvided(SetKioskModeContext);
  const [step, setStep] = useState<"email" | "code" | "password">(codeSentTo ? "code" : "email");
  const [providerFailure, setProviderFailure] = useState<unknown>(null);
  const { providerName, isFinishing, start } = useSingleSignOn((failure) => {
    const ticket = ticketIn(failure);
    if (ticket) onSecondStep(ticket);
    else setProviderFailure(failure);
  });
  const form = useForm({
    initial: { email: codeSentTo ?? "", code: "", password: "" },
    async save(values) {
      setProviderFailure(null);
      if (step === "code") return signIn.withCode(values).catch(goOnToSecondStep);
      if (step === "password") return signIn.withPassword(values).catch(goOnToSecondStep);
      await signIn.sendCode(values.email);
      return setStep("code");
    },
  });

  async function goOnToSecondStep(failure: unknown): Promise<void> {
    const ticket = ticketIn(failure);
    if (!ticket) throw failure;
    await signIn.forgetCode();
    onSecondStep(ticket);
  }

  function goToProvider(): Promise<void> {
    setProviderFailure(null);
    return signIn.forgetCode().then(start);
  }

  async function sendAgain(): Promise<void> {
    await signIn.sendCode(form.values.email);
    form.set("code", "");
    showToast(t("sentAgain"));
  }

  /** Emptying the step's field also takes its refusal away. */
  function leaveStep(field: "code" | "password"): Promise<void> {
    form.set(field, "");
    setStep("email");
    return signIn.forgetCode();
  }

  return (
    <>
      {lapsed && <Banner tone="warning" message={t("lapsed")} />}
      {providerName && (
        <Button
          kind={step === "email" ? "primary" : "secondary"}
          label={t("continueWith", { name: providerName })}
          busy={isFinishing}
          onPress={goToProvider}
        />
      )}
      {providerFailure !== null && <Banner tone="bad" message={failureText(providerFailure)} />}
      <FailureContext value={form.failure}>
        {step !== "code" && (
          <form.Field name="email">
            {(field) => <field.Text kind="email" label={t("email")} onSubmit={form.submit} />}
          </form.Field>
        )}
        {step === "password" && (
          <form.Field name="password">
            {(field) => <field.Text kind="password" label={t("password")} onSubmit={form.submit} />}
          </form.Field>
        )}
        {step === "code" && (
          <form.Field name="code">
            {(field) => (
              <field.Text
                kind="oneTimeCode"
                label={t("code")}
                hint={t("codeSent", { email: form.values.email, minutes: CODE_MINUTES })}
                autoFocus
                onSubmit={form.submit}
              />
            )}
          </form.Field>
        )}
      </FailureContext>
      {!form.failureHasField && <FormFailure form={form} />}
      <Stack gap="xs">
        <Button
          kind={providerName && step === "email" ? "secondary" : "primary"}
          label={t(step === "email" ? "sendCode" : "signIn")}
          busy={form.busy}
          onPress={form.submit}
        />
        {step === "email" && <Button kind="plain" label={t("usePassword")} onPress={() => setStep("password")} />}
        {step === "code" && <Button kind="plain" label={t("sendAgain")} onPress={sendAgain} />}
        {step !== "email" && (
          <Button kind="plain" label={t(step === "code" ? "otherEmail" : "useCode")} onPress={() => leaveStep(step)} />
        )}
        {step !== "code" && !lapsed && <ServerButton />}
        {step === "email" && !lapsed && (
          <Button kind="plain" label={t("useAsKiosk")} onPress={() => setKioskMode(true)} />
        )}
      </Stack>
    </>
  );
}
