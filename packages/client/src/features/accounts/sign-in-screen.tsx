import { CODE_MINUTES } from "@hr/rules/accounts/inputs";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDevice } from "../../device/device-context.ts";
import { FailureContext } from "../../forms/bound-fields.tsx";
import { FormFailure } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { SetKioskModeContext } from "../../session/kiosk-mode.ts";
import { Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Scroller } from "../../ui/layout/scroller.tsx";
import { Stack } from "../../ui/layout/stack.tsx";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { Text } from "../../ui/text.tsx";
import { space } from "../../ui/theme.ts";
import { useProvided } from "../../use-provided.ts";
import { addressAwaitingCode } from "./awaited-code.ts";
import { Logo } from "./logo.tsx";
import { ServerButton } from "./server-button.tsx";
import { useAccountsText } from "./text.ts";
import { useSignIn } from "./use-sign-in.ts";

export default function SignInScreen({ lapsed }: { lapsed: boolean }): ReactNode {
  const { storage } = useDevice();
  const [codeSentTo, setCodeSentTo] = useState<string | null>();
  useEffect(() => void addressAwaitingCode(storage).then(setCodeSentTo, () => setCodeSentTo(null)), [storage]);
  return codeSentTo !== undefined && <SignInForm lapsed={lapsed} codeSentTo={codeSentTo} />;
}

function SignInForm({ lapsed, codeSentTo }: { lapsed: boolean; codeSentTo: string | null }): ReactNode {
  const t = useAccountsText();
  const signIn = useSignIn();
  const setKioskMode = useProvided(SetKioskModeContext);
  const [step, setStep] = useState<"email" | "code" | "password">(codeSentTo ? "code" : "email");
  const form = useForm({
    initial: { email: codeSentTo ?? "", code: "", password: "" },
    async save(values) {
      if (step === "code") return signIn.withCode(values);
      if (step === "password") return signIn.withPassword(values);
      await signIn.sendCode(values.email);
      return setStep("code");
    },
  });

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
    <SafeAreaView style={styles.page}>
      <Scroller contentContainerStyle={styles.content}>
        <Logo />
        <Stack gap="xs">
          <Text variant="title" role="heading">
            HR Timesheet Expense
          </Text>
          <Text colour="muted">{t("tagline")}</Text>
        </Stack>
        {lapsed && <Banner tone="warning" message={t("lapsed")} />}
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
          <Button label={t(step === "email" ? "sendCode" : "signIn")} busy={form.busy} onPress={form.submit} />
          {step === "email" && <Button kind="plain" label={t("usePassword")} onPress={() => setStep("password")} />}
          {step === "code" && <Button kind="plain" label={t("sendAgain")} onPress={sendAgain} />}
          {step !== "email" && (
            <Button
              kind="plain"
              label={t(step === "code" ? "otherEmail" : "useCode")}
              onPress={() => leaveStep(step)}
            />
          )}
          {step !== "code" && !lapsed && <ServerButton />}
          {step === "email" && !lapsed && (
            <Button kind="plain" label={t("useAsKiosk")} onPress={() => setKioskMode(true)} />
          )}
        </Stack>
      </Scroller>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    justifyContent: "center",
    padding: space.xl,
    gap: space.l,
  },
});
