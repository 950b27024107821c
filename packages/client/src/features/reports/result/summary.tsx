import { chartOf } from "@hr/rules/reports/chart";
import { figureIn } from "@hr/rules/reports/order";
import { previousPeriod } from "@hr/rules/reports/periods";
import type { ReportQuery } from "@hr/rules/reports/query";
import type { Report } from "@hr/rules/reports/report";
import type { ReactNode } from "react";
import { useLocale } from "../../../text/locale.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Button } from "../../../ui/button.tsx";
import { BarChart } from "../../../ui/charts/bar-chart.tsx";
import { ColumnChart } from "../../../ui/charts/column-chart.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { useReportsText } from "../text.ts";
import { useFigureFormat } from "../use-figure-format.ts";
import type { Line } from "./use-lines.ts";

interface Props {
  query: ReportQuery;
  report: Report;
  total: Line;
  onOpenRecords: (line: Line) => void;
}

/** The report's one figure, and its chart. */
export function Summary({ query, report, total, onOpenRecords }: Props): ReactNode {
  const t = useReportsText();
  const locale = useLocale();
  const format = useFigureFormat(query.type);
  const { overTime, groupsLeftOut, ...data } = chartOf(query, report, locale);
  const chart = { ...data, title: t("chartTitle", { type: t(query.type) }), format: format.main };
  // Such a bar is as long as the available hours, but it is read for the billable ones.
  const figureOf = query.type === "utilisation" && !query.thenBy ? billableOf : undefined;

  return (
    <Section padded>
      <Stack gap="none">
        <Inline justify="space-between">
          <Text variant="label" colour="muted">
            {t(query.approvedOnly ? "approvedOnly" : `${query.type}Counted`)}
          </Text>
          <Button kind="plain" label={t("seeRecords")} onPress={() => onOpenRecords(total)} />
        </Inline>
        <Inline wrap>
          <Text variant="figure">{format.headline(total)}</Text>
          <Qualifier query={query} total={total} />
        </Inline>
        <Comparison query={query} total={total} />
      </Stack>
      {overTime ? (
        <ColumnChart {...chart} unit={format.mainUnit} formatTick={format.tick} />
      ) : (
        <BarChart {...chart} figureOf={figureOf} />
      )}
      {groupsLeftOut > 0 && (
        <Text variant="small" colour="muted">
          {t("largestOnly", { shown: data.bars.length, all: data.bars.length + groupsLeftOut })}
        </Text>
      )}
    </Section>
  );
}

function billableOf([billable = 0]: number[]): number {
  return billable;
}

function Qualifier({ query: { type }, total }: Pick<Props, "query" | "total">): ReactNode {
  const t = useReportsText();
  const { cell } = useFigureFormat(type);
  if (type === "hours")
    return <Badge tone="accent" label={t("shareBillable", { share: cell("billableShare", total) })} />;
  if (type === "utilisation") {
    const hours = { billable: cell("billable", total), available: cell("available", total) };
    return <Badge tone="accent" label={t("billableOfAvailable", hours)} />;
  }
  if (type === "revenue" && figureIn(type, "unpriced", total) !== 0) {
    return <Badge tone="warning" label={t("withoutRate", { hours: cell("unpriced", total) })} />;
  }
  return null;
}

function Comparison({ query, total }: Pick<Props, "query" | "total">): ReactNode {
  const t = useReportsText();
  const format = useFigureFormat(query.type);
  const period = useFormat().period(previousPeriod(query));
  if (total.previous === undefined || total.isFuture) return null;
  const values = { period, change: format.cell("change", total), figure: format.cell("previous", total) };
  const comparison = figureIn(query.type, "change", total) === null ? "before" : "changed";
  return (
    <Text variant="small" colour="muted">
      {t(total.previous === 0 ? "nothingBefore" : comparison, values)}
    </Text>
  );
}
