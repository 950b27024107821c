import type { ErasureBlocker } from "@hr/rules/erasure/erasure";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { Icon } from "../../ui/icon.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import type { ErasureCheck } from "./check-query.ts";
import { useErasureText } from "./text.ts";

/** Each row opens the screen on which it is resolved. */
export function Blockers({ id, check }: { id: string; check: ErasureCheck }): ReactNode {
  const t = useErasureText();
  const { open } = useNavigator();
  const resolve: Record<ErasureBlocker, () => void> = {
    hasAccess: () => open("person", { id }),
    retention: () => open("retention"),
    owedToThem: () => open("payments"),
    owedByThem: () => open("payments"),
    unpaidRun: () => open("payments"),
    waitingRequest: () => open("inbox"),
    draftDelivery: () => open("payslips"),
    namedDocument: () => open("documentSettings"),
  };

  return (
    <Section title={t("blockers")}>
      {check.blockers.map((blocker) => (
        <Row
          key={blocker}
          leading={<Icon icon={CircleAlert} colour="warning" />}
          title={t(blocker)}
          subtitle={t(`${blocker}Hint`, { day: check.keptUntil ?? "", titles: check.namedDocuments.join(", ") })}
          onPress={resolve[blocker]}
        />
      ))}
    </Section>
  );
}

export function WhatGoesAndStays({ hasNamesake }: { hasNamesake: boolean }): ReactNode {
  const t = useErasureText();
  return (
    <>
      <Section title={t("goes")}>
        <Row title={t("identity")} subtitle={t("identityHint")} />
        <Row title={t("files")} subtitle={t("filesHint")} />
        <Row title={t("words")} subtitle={t("wordsHint")} />
        <Row title={t("account")} subtitle={t("accountHint")} />
      </Section>
      <Section title={t("stays")}>
        <Row title={t("figures")} subtitle={t("figuresHint")} />
        <Row title={t("copies")} subtitle={t("copiesHint")} />
        {hasNamesake && <Row title={t("namesake")} subtitle={t("namesakeHint")} />}
      </Section>
    </>
  );
}
