import { secondFactorCodeInput } from "@hr/rules/accounts/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import { useState, type ReactNode } from "react";
import { Linking } from "react-native";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDevice } from "../../../device/device-context.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useSession, useViewer } from "../../../session/session-context.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Text } from "../../../ui/text.tsx";
import { useAccountsText } from "../text.ts";
import { QrCode } from "./qr-code.tsx";
import { useSecondFactorText } from "./text.ts";

const FINISH_SETUP = graphql(`
  mutation FinishSecondFactorSetup($id: Id!, $code: String!) {
    finishSecondFactorSetup(id: $id, code: $code)
  }
`);

export interface Setup {
  id: string;
  secret: string;
  link: string;
  qrRows: string[];
  recoveryCodes: string[];
}

export function SetupForm({ setup, onClose }: { setup: Setup; onClose: () => void }): ReactNode {
  const t = useSecondFactorText();
  const words = useAccountsText();
  const common = useCommonText();
  const session = useSession();
  const { sharing } = useDevice();
  const finishSetup = useApiMutation(FINISH_SETUP);
  const form = useForm({
    initial: { code: "" },
    async save(values) {
      await finishSetup({ id: setup.id, ...parseInput(secondFactorCodeInput, values) });
      // A phone keeps a copy of the file of recovery codes.
      await sharing.eraseCopies();
      await session.refresh();
      showToast(t("turnedOn"));
      onClose();
    },
  });

  return (
    <FormScreen
      form={form}
      action={t("turnOn")}
      otherActions={<Button kind="secondary" label={common("cancel")} onPress={onClose} />}
    >
      <AddToAppSection {...setup} />
      <RecoveryCodesSection {...setup} />
      <Section title={t("codeStep")} padded>
        <form.Field name="code">
          {(field) => (
            <field.Text kind="oneTimeCode" label={words("code")} hint={t("othersSignedOut")} onSubmit={form.submit} />
          )}
        </form.Field>
      </Section>
    </FormScreen>
  );
}

/** A phone cannot scan its own screen, so it hands the link to the authenticator app. */
function AddToAppSection({ secret, link, qrRows }: Setup): ReactNode {
  const t = useSecondFactorText();
  const isAtDesk = useDevice().page?.hasMouse ?? false;
  const [showsQrCode, setShowsQrCode] = useState(isAtDesk);
  const [lacksApp, setLacksApp] = useState(false);

  function openApp(): Promise<void> {
    setLacksApp(false);
    return Linking.openURL(link).catch(() => setLacksApp(true));
  }

  return (
    <Section title={t("addStep")} footnote={t("anyApp")} padded>
      {!isAtDesk && <Button kind="secondary" label={t("openApp")} onPress={openApp} />}
      {lacksApp && <Banner tone="warning" message={t("noApp")} />}
      {isAtDesk && (
        <Text variant="small" colour="muted">
          {t("scan")}
        </Text>
      )}
      {showsQrCode && <QrCode rows={qrRows} label={t("qrCode")} />}
      <Text variant="small" colour="muted">
        {t("typeKey")}
      </Text>
      <Text variant="strong" align="center" selectable>
        {secret.replace(/.{4}(?!$)/g, "$& ")}
      </Text>
      {!showsQrCode && <Button kind="plain" label={t("showQrCode")} onPress={() => setShowsQrCode(true)} />}
    </Section>
  );
}

function RecoveryCodesSection({ recoveryCodes }: Setup): ReactNode {
  const t = useSecondFactorText();
  const { sharing, installation } = useDevice();
  const { email } = useViewer();
  const file = [installation.serverUrl, email, "", ...recoveryCodes, ""].join("\r\n");
  return (
    <Section title={t("saveStep")} footnote={t("saveHint")} padded>
      <Text align="center" selectable>
        {recoveryCodes.join("\n")}
      </Text>
      <Button kind="secondary" label={t("saveCodes")} onPress={() => sharing.offerText(file, t("fileName"))} />
    </Section>
  );
}
