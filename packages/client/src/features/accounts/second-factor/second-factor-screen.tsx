import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useSession, useViewer } from "../../../session/session-context.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { useAccountsText } from "../text.ts";
import { ConfirmIdentitySheet } from "./confirm-identity-sheet.tsx";
import { SetupForm } from "./setup-form.tsx";
import { useSecondFactorText } from "./text.ts";
import { useFactorActions } from "./use-factor-actions.ts";

const STATUS = graphql(`
  query SecondFactorStatus {
    secondFactor {
      isOn
      wasReset
      recoveryCodesLeft
      requiredBy
    }
  }
`);

/** It opens from the profile. While a second factor is required and missing, it takes the place of the whole app. */
export default function SecondFactorScreen(): ReactNode {
  const status = useApiQuery(STATUS, {}, { fresh: true });
  return <Loaded query={status}>{({ secondFactor }) => <SecondFactorPage {...secondFactor} />}</Loaded>;
}

function SecondFactorPage({
  isOn,
  wasReset,
  recoveryCodesLeft,
  requiredBy,
}: ResultOf<typeof STATUS>["secondFactor"]): ReactNode {
  const t = useSecondFactorText();
  const words = useAccountsText();
  const session = useSession();
  const isDue = useViewer().unmetRequirement !== null;
  const { setup, startSetup, closeSetup, turnOff, waiting, stopWaiting } = useFactorActions(isOn);

  if (setup) return <SetupForm setup={setup} onClose={closeSetup} />;
  return (
    <Screen
      footer={
        <Actions>
          {isDue && <Button kind="secondary" label={words("signOut")} onPress={session.signOut} />}
          {(isOn || wasReset) && !requiredBy && <Button kind="secondary" label={t("turnOff")} onPress={turnOff} />}
          <Button label={t(isOn ? "setUpAgain" : "setUp")} onPress={startSetup} />
        </Actions>
      }
    >
      {requiredBy && (
        <Banner title={t("requiredBy", { name: requiredBy })} message={t(isOn ? "staysOn" : "requiredHint")} />
      )}
      {wasReset && <Banner tone="warning" message={t("wasReset")} />}
      <Section footnote={t(isOn ? "againHint" : "purpose")}>
        <Row
          title={t("authenticator")}
          trailing={<Badge tone={isOn ? "good" : "muted"} label={t(isOn ? "on" : "off")} />}
        />
        {isOn && <Row title={t("codesLeft")} value={String(recoveryCodesLeft)} />}
      </Section>
      {waiting && <ConfirmIdentitySheet hasAuthenticator={isOn} onConfirmed={waiting.action} onClose={stopWaiting} />}
    </Screen>
  );
}
