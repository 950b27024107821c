import { BILLING_STAGES } from "@hr/rules/recharge/hours-price";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useArea } from "../../../session/use-access.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row, type RowProps } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { usePriceText } from "../use-price-text.ts";
import type { ProjectSpend } from "./project-spend.ts";
import { useSpendText } from "./text.ts";

function SectionTotal({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" colour="muted">
      {children}
    </Text>
  );
}

export function BillableHours({ project }: { project: ProjectSpend }): ReactNode {
  const t = useSpendText();
  const { duration } = useFormat();
  const price = usePriceText();
  const bills = useArea("recharge");
  const { charges, customerName } = project;
  const stages = BILLING_STAGES.filter((stage) => project[stage].minutes !== 0 || project[stage].hoursAmount);

  function figuresOf({
    minutes,
    hoursAmount,
    unpricedMinutes,
  }: ProjectSpend["billed"]): Pick<RowProps, "subtitle" | "value"> {
    if (!charges) return { value: duration(minutes) };
    return { subtitle: price.hours(minutes, unpricedMinutes), value: price.amount(hoursAmount, unpricedMinutes) };
  }

  if (stages.length === 0) return null;
  return (
    <Section
      title={t("billableHours")}
      aside={charges && <SectionTotal>{price.amount(charges.hoursAmount, charges.unpricedMinutes)}</SectionTotal>}
      footnote={bills && customerName === null ? t("needsCustomer") : undefined}
    >
      {stages.map((stage) => (
        <Row key={stage} title={t(stage === "toBill" && !bills ? "approved" : stage)} {...figuresOf(project[stage])} />
      ))}
    </Section>
  );
}

export function RechargeableExpenses({ project: { charges } }: { project: ProjectSpend }): ReactNode {
  const t = useSpendText();
  const money = useAccountingMoney();
  if (!charges || (charges.recharged === 0 && charges.expensesToBill === 0)) return null;
  return (
    <Section title={t("rechargeable")} aside={<SectionTotal>{money.format(charges.recharged)}</SectionTotal>}>
      <Row title={t("billed")} value={money.format(charges.recharged - charges.expensesToBill)} />
      <Row title={t("toBill")} value={money.format(charges.expensesToBill)} />
    </Section>
  );
}

export function CostsAndMargin({ project: { charges, costs, loggedMinutes } }: { project: ProjectSpend }): ReactNode {
  const t = useSpendText();
  const money = useAccountingMoney();
  const price = usePriceText();
  const navigator = useNavigator();
  if (!costs) return null;

  const { hoursCost, uncostedMinutes, uncostedNames, expenses, margin } = costs;
  const charged = (charges?.hoursAmount ?? 0) + (charges?.recharged ?? 0);
  const whoLacksRate = uncostedNames.length > 0 && t("uncosted", { names: uncostedNames.join(", ") });

  function marginNote(): string | null {
    if (margin === null) return t("marginUnknown");
    return charged > 0
      ? t("percentOf", { percent: Math.round((100 * margin) / charged), whole: money.format(charged) })
      : null;
  }

  return (
    <Section title={t(charges ? "costsAndMargin" : "costs")} footnote={t("costsHint")}>
      <Row
        title={t("hoursCost")}
        subtitle={[price.hours(loggedMinutes, uncostedMinutes), whoLacksRate].filter(Boolean).join("\n")}
        value={price.amount(hoursCost, uncostedMinutes)}
        onPress={uncostedMinutes > 0 ? () => navigator.open("costRates") : undefined}
      />
      {expenses !== 0 && <Row title={t("expenses")} value={money.format(expenses)} />}
      {charges && (
        <Row title={t("margin")} subtitle={marginNote()} value={margin === null ? "–" : money.format(margin)} />
      )}
    </Section>
  );
}
