import { useState, type ReactNode } from "react";
import { useBinding } from "../../../forms/bound-fields.tsx";
import { defineText } from "../../../text/define-text.ts";
import { Button } from "../../../ui/button.tsx";
import { TextField } from "../../../ui/fields/text-field.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";

const useText = defineText("secondFactorCode", {
  appCode: { en: "Code from your authenticator app", it: "Codice dell'app di autenticazione" },
  recoveryCode: { en: "Recovery code", it: "Codice di recupero" },
  recoveryHint: {
    en: "If you have lost those too, ask HR for a reset code and enter it here.",
    it: "Se hai perso anche quelli, chiedi alle Risorse umane un codice di azzeramento e inseriscilo qui.",
  },
  useRecoveryCode: { en: "Use a recovery code", it: "Usa un codice di recupero" },
  useApp: { en: "Use the authenticator app", it: "Usa l'app di autenticazione" },
});

/** Inside a `form.Field`. It takes a code of the authenticator app, or else a recovery code. */
export function CodeField({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const t = useText();
  const binding = useBinding<string>();
  const [hasApp, setHasApp] = useState(true);

  function switchKind(): void {
    binding.onChange("");
    setHasApp(!hasApp);
  }

  // Each is a field of its own, so that a phone opens the other keyboard.
  const shared = { ...binding, autoFocus: true, onSubmit };
  return (
    <Stack gap="xs">
      {hasApp && <TextField {...shared} kind="oneTimeCode" label={t("appCode")} />}
      {!hasApp && <TextField {...shared} kind="code" label={t("recoveryCode")} hint={t("recoveryHint")} />}
      <Button kind="plain" label={t(hasApp ? "useRecoveryCode" : "useApp")} onPress={switchKind} />
    </Stack>
  );
}
