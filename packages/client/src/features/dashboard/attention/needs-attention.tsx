import type { ReactNode } from "react";
import { Icon } from "../../../ui/icon.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import type { WidgetProps } from "../widgets/widget-parts.tsx";
import { useAttentionText } from "./text.ts";
import { useNeeds } from "./use-needs.tsx";

/** Draws nothing when all is well. */
export function NeedsAttention(facts: WidgetProps): ReactNode {
  const t = useAttentionText();
  const needs = useNeeds(facts);
  if (needs.length === 0) return null;
  return (
    <Section title={t("title")}>
      {needs.map(({ id, icon, tone, ...row }) => (
        <Row key={id} leading={<Icon icon={icon} colour={tone} />} {...row} />
      ))}
    </Section>
  );
}
