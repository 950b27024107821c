import { parseInput } from "@hr/rules/input/parse-input";
import { pairingInput } from "@hr/rules/terminals/kiosk/inputs";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDevice } from "../../../../device/device-context.ts";
import { FailureContext } from "../../../../forms/bound-fields.tsx";
import { FormFailure } from "../../../../forms/form-frames.tsx";
import { useForm } from "../../../../forms/use-form.ts";
import { SetKioskModeContext } from "../../../../session/kiosk-mode.ts";
import { useCommonText } from "../../../../text/common-text.ts";
import { Button } from "../../../../ui/button.tsx";
import { Scroller } from "../../../../ui/layout/scroller.tsx";
import { Stack } from "../../../../ui/layout/stack.tsx";
import { Text } from "../../../../ui/text.tsx";
import { space } from "../../../../ui/theme.ts";
import { useProvided } from "../../../../use-provided.ts";
import { Logo } from "../../../accounts/logo.tsx";
import { pair, type Pairing } from "./pairing.ts";
import { useKioskText } from "./text.ts";

export function PairingScreen({ onPaired }: { onPaired: (pairing: Pairing) => void }): ReactNode {
  const t = useKioskText();
  const common = useCommonText();
  const device = useDevice();
  const setKioskMode = useProvided(SetKioskModeContext);
  const [pairingId] = useState(device.newId);
  const form = useForm({
    initial: { code: "" },
    save: async ({ code }) => onPaired(await pair(device, parseInput(pairingInput, { code, pairingId }))),
  });

  return (
    <Scroller contentContainerStyle={styles.content}>
      <Logo />
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {t("setUp")}
        </Text>
        <Text colour="muted">{t("setUpHint")}</Text>
      </Stack>
      <FailureContext value={form.failure}>
        <form.Field name="code">
          {(field) => (
            <field.Text kind="code" label={t("code")} hint={t("codeHint")} autoFocus onSubmit={form.submit} />
          )}
        </form.Field>
      </FailureContext>
      {!form.failureHasField && <FormFailure form={form} />}
      <Stack gap="xs">
        <Button label={t("pair")} busy={form.busy} onPress={form.submit} />
        <Button kind="plain" label={common("cancel")} disabled={form.busy} onPress={() => setKioskMode(false)} />
      </Stack>
    </Scroller>
  );
}

const styles = StyleSheet.create({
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
