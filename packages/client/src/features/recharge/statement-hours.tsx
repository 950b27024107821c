import { mentionsRates } from "@hr/rules/recharge/hours-price";
import { useState, type ReactNode } from "react";
import { useFormat } from "../../text/use-format.ts";
import { Section } from "../../ui/layout/section.tsx";
import { Sheet } from "../../ui/overlays/sheet.tsx";
import { Row, type RowProps } from "../../ui/row.tsx";
import { Text } from "../../ui/text.tsx";
import type { Statement } from "./statement.ts";
import { useRechargeText } from "./text.ts";
import { usePriceText } from "./use-price-text.ts";

type ProjectHours = Statement["hours"][number];

export interface StatementHoursProps {
  statement: Statement;
  /** Draws a project's lines, each with its person and rate. */
  linesOf: (projectId: string) => ReactNode;
}

export function StatementHours({ statement, linesOf }: StatementHoursProps): ReactNode {
  const t = useRechargeText();
  const { duration } = useFormat();
  const price = usePriceText();
  const [opened, setOpened] = useState<ProjectHours | null>(null);
  const isPriced = mentionsRates(statement);

  function rowOf(project: ProjectHours): RowProps {
    const { projectName: title, minutes, earlierMinutes, hoursAmount, unpricedMinutes } = project;
    const earlier = earlierMinutes === 0 ? null : t("earlierHours", { hours: duration(earlierMinutes) });
    if (!isPriced) return { title, subtitle: earlier, value: duration(minutes) };

    return {
      title,
      subtitle: [price.hours(minutes, unpricedMinutes), earlier].filter(Boolean).join(" · "),
      value: price.amount(hoursAmount, unpricedMinutes),
      onPress: () => setOpened(project),
    };
  }

  if (statement.hours.length === 0) return null;
  const amount = isPriced && (
    <Text variant="label" colour="muted">
      {price.amount(statement.hoursAmount, statement.unpricedMinutes)}
    </Text>
  );
  return (
    <>
      <Section title={t("hours")} aside={amount}>
        {statement.hours.map((project) => (
          <Row key={project.projectId} {...rowOf(project)} />
        ))}
      </Section>
      {opened && (
        <Sheet title={opened.projectName} scroll={false} onClose={() => setOpened(null)}>
          {linesOf(opened.projectId)}
        </Sheet>
      )}
    </>
  );
}
