import Grip from "lucide-react-native/icons/grip";
import QrCode from "lucide-react-native/icons/qr-code";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../../api/graphql.ts";
import { useApiMutation } from "../../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../../api/use-api-query.ts";
import { useCommonText } from "../../../../text/common-text.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { Button } from "../../../../ui/button.tsx";
import { ExportButton } from "../../../../ui/export-button.tsx";
import { Section } from "../../../../ui/layout/section.tsx";
import { MainFigure } from "../../../../ui/main-figure.tsx";
import { useConfirm } from "../../../../ui/overlays/confirm.tsx";
import { Sheet } from "../../../../ui/overlays/sheet.tsx";
import { showToast } from "../../../../ui/overlays/toasts.tsx";
import { Row } from "../../../../ui/row.tsx";
import { Text } from "../../../../ui/text.tsx";
import type { NumberAndPin } from "../mode/check-pin.ts";
import { useKiosksText } from "./text.ts";

const CREDENTIALS = graphql(`
  query KioskCredentials($memberId: Id!) {
    kioskCredentials(memberId: $memberId) {
      badgeIssuedAt
      pinIssuedAt
    }
  }
`);

const PRINT_BADGE = graphql(`
  mutation PrintBadge($memberId: Id!) {
    printBadge(memberId: $memberId)
  }
`);

const REPLACE_BADGE = graphql(`
  mutation ReplaceBadge($memberId: Id!) {
    replaceBadge(memberId: $memberId)
  }
`);

const ISSUE_PIN = graphql(`
  mutation IssuePin($memberId: Id!) {
    issuePin(memberId: $memberId) {
      number
      pin
    }
  }
`);

/** The part of a person's page with their badge and their PIN. */
export default function BadgeSection({ memberId }: { memberId: string }): ReactNode {
  const t = useKiosksText();
  const format = useFormat();
  const confirm = useConfirm();
  const credentials = useApiQuery(CREDENTIALS, { memberId }).data?.kioskCredentials;
  const printBadge = useApiMutation(PRINT_BADGE);
  const replaceBadge = useApiMutation(REPLACE_BADGE);
  const issuePin = useApiMutation(ISSUE_PIN);
  const [newPin, setNewPin] = useState<NumberAndPin | null>(null);
  if (!credentials) return null;

  const { badgeIssuedAt, pinIssuedAt } = credentials;
  const since = (at: string | null): string => (at ? t("issuedAt", { moment: format.moment(at) }) : t("notIssued"));
  const print = async (): Promise<string> => (await printBadge({ memberId })).printBadge;
  const mayReplace = (title: string): Promise<boolean> =>
    confirm({ title, message: t("oldOneStops"), action: t("replaceAction"), destructive: true });

  async function replace(): Promise<void> {
    if (!(await mayReplace(t("replaceTitle")))) return;
    await replaceBadge({ memberId });
    showToast(t("replaced"));
  }

  async function givePin(): Promise<void> {
    if (pinIssuedAt && !(await mayReplace(t("newPinTitle")))) return;
    setNewPin((await issuePin({ memberId })).issuePin);
  }

  return (
    <>
      <Section title={t("atKiosk")}>
        <Row
          icon={QrCode}
          title={t("badge")}
          subtitle={since(badgeIssuedAt)}
          trailing={<ExportButton kind="plain" label={t("print")} start={print} />}
        />
        {badgeIssuedAt !== null && <Row icon={RefreshCw} title={t("replace")} onPress={replace} />}
        <Row
          icon={Grip}
          title={t("pin")}
          subtitle={since(pinIssuedAt)}
          trailing={<Button kind="plain" label={t("newPin")} onPress={givePin} />}
        />
      </Section>
      {newPin && <PinSheet {...newPin} onClose={() => setNewPin(null)} />}
    </>
  );
}

function PinSheet({ number, pin, onClose }: NumberAndPin & { onClose: () => void }): ReactNode {
  const t = useKiosksText();
  const common = useCommonText();
  return (
    <Sheet title={t("newPin")} onClose={onClose} footer={<Button label={common("done")} onPress={onClose} />}>
      <MainFigure label={t("number")} value={number} />
      <MainFigure label={t("pin")} value={pin} />
      <Text colour="muted">{t("pinHint")}</Text>
    </Sheet>
  );
}
