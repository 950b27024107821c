import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import { isRateMissing } from "@hr/rules/expenses/listing";
import { formatRate } from "@hr/rules/money/rates";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReactNode } from "react";
import { useOnline } from "../../../api/use-online.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { useExpenseSummary } from "../use-expense-summary.ts";
import { useFormText } from "./text.ts";
import type { Preview } from "./use-preview.ts";

export function MileageAmount({ facts }: { facts: ExpenseFacts }): ReactNode {
  const t = useFormText();
  const { tag } = useLocale();
  const failureText = useFailureText();
  const { origin, value } = useExpenseSummary()(facts);

  if (!facts.journey) return null;
  if (facts.perKm === null) return <Banner tone="warning" message={failureText(new Refusal("MILEAGE_RATE_MISSING"))} />;
  return <Price value={value} working={t("atPerKm", { distance: origin, rate: formatRate(facts.perKm, tag) })} />;
}

export function Conversion({ preview: { facts, isRateKnown } }: { preview: Preview }): ReactNode {
  const t = useFormText();
  const { tag } = useLocale();
  const online = useOnline();
  const failureText = useFailureText();
  const accountingCurrency = useWorkplace().organisation.currency;
  const { value } = useExpenseSummary()(facts);
  const rate = facts.rateOverride ?? facts.tableRate;

  if (facts.rateOverride !== null && isRateMissing(facts)) return null;
  if (rate !== null) {
    return (
      <Price
        value={value}
        working={t("atRate", { currency: facts.currency, rate: formatRate(rate, tag), accountingCurrency })}
      />
    );
  }
  if (isRateKnown) return <Banner tone="warning" message={failureText(new Refusal("RATE_MISSING"))} />;
  return online ? null : <Banner message={t("convertedLater")} />;
}

function Price({ value, working }: { value: string; working: string }): ReactNode {
  return (
    <Section padded>
      <Inline justify="space-between" wrap>
        <Text variant="small" colour="muted">
          {working}
        </Text>
        <Text variant="title">{value}</Text>
      </Inline>
    </Section>
  );
}
