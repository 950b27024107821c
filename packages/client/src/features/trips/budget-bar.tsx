import { budgetLevel, type Spending } from "@hr/rules/trips/budget";
import type { ReactNode } from "react";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { Badge } from "../../ui/badge.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Inline } from "../../ui/layout/stack.tsx";
import { MainFigure } from "../../ui/main-figure.tsx";
import { ProgressBar } from "../../ui/progress-bar.tsx";
import { Text } from "../../ui/text.tsx";
import { useTripsText } from "./text.ts";

const LOOKS = {
  within: { tone: "good", words: "left" },
  near: { tone: "warning", words: "onlyLeft" },
  over: { tone: "bad", words: "overBy" },
} as const;

export function BudgetBar({ spending }: { spending: Spending }): ReactNode {
  const t = useTripsText();
  const { tone } = LOOKS[budgetLevel(spending)];
  return <ProgressBar label={t("spent")} share={spending.spent / Math.max(1, spending.budget)} tone={tone} />;
}

/** What is left of a budget, or by how much it is exceeded. */
export function useBudgetText(): (spending: Spending) => string {
  const t = useTripsText();
  const money = useAccountingMoney();
  return (spending) =>
    t(LOOKS[budgetLevel(spending)].words, { amount: money.format(Math.abs(spending.budget - spending.spent)) });
}

export function BudgetBadge({ spending }: { spending: Spending }): ReactNode {
  const budgetText = useBudgetText();
  return <Badge tone={LOOKS[budgetLevel(spending)].tone} label={budgetText(spending)} />;
}

/** A screen's one large figure: what is spent, against the budget. */
export function BudgetFigure({ label, spending }: { label: string; spending: Spending }): ReactNode {
  const t = useTripsText();
  const money = useAccountingMoney();
  return (
    <Section padded>
      <MainFigure label={label} value={money.format(spending.spent)} />
      <BudgetBar spending={spending} />
      <Inline justify="space-between" wrap>
        <Text variant="small" colour="muted">
          {t("ofBudget", { budget: money.format(spending.budget) })}
        </Text>
        <BudgetBadge spending={spending} />
      </Inline>
    </Section>
  );
}
