import { decimalsOf } from "@hr/rules/money/currency";
import type { ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { ColumnChart } from "../../../ui/charts/column-chart.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { MainFigure } from "../../../ui/main-figure.tsx";
import { Text } from "../../../ui/text.tsx";
import type { ProjectSpend } from "./project-spend.ts";
import { SpendBadge, SpendBar, useSpendFormat } from "./spend.tsx";
import { useSpendText } from "./text.ts";

export function BudgetSection({ project }: { project: ProjectSpend }): ReactNode {
  const t = useSpendText();
  const format = useSpendFormat();
  const { spend, history, budgetAmount } = project;
  const { unit, spent, budget } = spend;

  function standing(): string {
    if (budget === null) return t(budgetAmount === null ? "noBudget" : "budgetNeedsRate");
    return t(spent > budget ? "over" : "left", { figure: format(unit, Math.abs(budget - spent)) });
  }

  return (
    <Section padded>
      <MainFigure label={t(`${unit}Counted`)} value={format(unit, spent)} />
      <SpendBar spend={spend} />
      <Inline wrap justify="space-between">
        <SpendBadge spend={spend} />
        <Text variant="small" colour="muted">
          {standing()}
        </Text>
      </Inline>
      {history.totals.length > 0 && <History spend={spend} history={history} />}
    </Section>
  );
}

function History({
  spend: { unit, budget },
  history: { byWeek, totals },
}: Pick<ProjectSpend, "spend" | "history">): ReactNode {
  const t = useSpendText();
  const { date } = useFormat();
  const format = useSpendFormat();
  const { formatRound } = useAccountingMoney();
  const { currency } = useWorkplace().organisation;
  return (
    <>
      <ColumnChart
        title={t("spent")}
        series={[{ label: t("spent"), muted: false }]}
        bars={totals.map(({ start, spent }) => ({
          label: date(start, byWeek ? "dayAndMonth" : "shortMonth"),
          values: [spent],
        }))}
        format={(value) => format(unit, Math.round(value))}
        formatTick={unit === "money" ? formatRound : undefined}
        unit={unit === "money" ? 10 ** decimalsOf(currency) : 60}
        limit={budget ?? undefined}
      />
      <Text variant="small" colour="muted">
        {t(byWeek ? "byWeek" : "byMonth")} {budget !== null && t("dashedLine")}
      </Text>
    </>
  );
}
