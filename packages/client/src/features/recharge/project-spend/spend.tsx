import { percentSpent, thresholdReached, type Spend, type SpendUnit } from "@hr/rules/recharge/project-spend";
import type { ReactNode } from "react";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { ProgressBar } from "../../../ui/progress-bar.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { useSpendText } from "./text.ts";

export function useSpendFormat(): (unit: SpendUnit, value: number) => string {
  const money = useAccountingMoney();
  const { duration } = useFormat();
  return (unit, value) => (unit === "money" ? money.format(value) : duration(value));
}

function toneOf(spend: Spend): Tone {
  const reached = thresholdReached(spend);
  if (reached === null) return "good";
  return reached === 100 ? "bad" : "warning";
}

export function SpendBadge({ spend }: { spend: Spend }): ReactNode {
  const t = useSpendText();
  const format = useSpendFormat();
  const percent = percentSpent(spend);
  if (percent === null || spend.budget === null) return null;
  return <Badge tone={toneOf(spend)} label={t("percentOf", { percent, whole: format(spend.unit, spend.budget) })} />;
}

export function SpendBar({ spend }: { spend: Spend }): ReactNode {
  const t = useSpendText();
  return (
    spend.budget !== null && <ProgressBar label={t("used")} share={spend.spent / spend.budget} tone={toneOf(spend)} />
  );
}
