import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { useDevice } from "../../../device/device-context.ts";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useCreditsText } from "./text.ts";

export default function CreditsScreen(): ReactNode {
  const t = useCreditsText();
  const { serverUrl } = useDevice().installation;

  return (
    <Screen>
      <Section>
        <Row title={t("holidays")} subtitle={t("holidaysCredit")} />
        <Row title={t("rates")} subtitle={t("ratesCredit")} />
        <Row title={t("icons")} subtitle={t("iconsCredit")} />
        <Row title={t("receipts")} subtitle={t("receiptsCredit")} />
        <Row title={t("font")} subtitle={t("fontCredit")} />
      </Section>
      <Section>
        <Row icon={ScrollText} title={t("licences")} onPress={() => Linking.openURL(`${serverUrl}/licences.txt`)} />
      </Section>
    </Screen>
  );
}
