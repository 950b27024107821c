import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import CreditCard from "lucide-react-native/icons/credit-card";
import type { ReactNode } from "react";
import { Banner } from "../../ui/banner.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import { useExpenseText } from "./text.ts";
import { useExpenseSummary } from "./use-expense-summary.ts";

/** The amount of an expense that a card's charge has set. */
export function ChargeRow({ expense, onPress }: { expense: ExpenseFacts; onPress?: () => void }): ReactNode {
  const t = useExpenseText();
  const { value, origin } = useExpenseSummary()(expense);

  return (
    <Section>
      <Row icon={CreditCard} title={t("charged")} subtitle={origin} value={value} onPress={onPress} />
    </Section>
  );
}

export function OfferedCharge({ onPress }: { onPress: () => void }): ReactNode {
  const t = useExpenseText();
  return <Banner message={t("chargeOffered")} action={{ label: t("check"), onPress }} />;
}
