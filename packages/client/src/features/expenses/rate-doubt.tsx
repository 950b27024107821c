import { toTypedNumber, type Decimal } from "@hr/rules/input/typed-number";
import { inverseOf, isImpossibleRate, isUnlikelyRate, looksInverted } from "@hr/rules/money/rate-slips";
import { formatRate } from "@hr/rules/money/rates";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReactNode } from "react";
import { useFailureText } from "../../refusals/use-failure-text.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useLocale } from "../../text/locale.ts";
import { Banner } from "../../ui/banner.tsx";
import { useExpenseText } from "./text.ts";

interface Props {
  currency: string;
  rate: Decimal;
  /** The same currency's rate from a table, if there is one. */
  known: Decimal | null;
  /** Gets the rate as it would be typed. */
  onCorrect: (typed: string) => void;
}

/** Questions a rate that was typed, and offers its inverse where that is more likely. Draws nothing for a likely one. */
export function RateDoubt({ currency, rate, known, onCorrect }: Props): ReactNode {
  const t = useExpenseText();
  const { tag } = useLocale();
  const failureText = useFailureText();
  const accountingCurrency = useWorkplace().organisation.currency;
  const inverse = inverseOf(rate);
  const invert = {
    label: t("useRate", { rate: formatRate(inverse, tag) }),
    onPress: () => onCorrect(toTypedNumber(inverse, tag)),
  };

  if (known !== null && isUnlikelyRate(rate, known)) {
    const isInverted = looksInverted(rate, known);
    const message = t(isInverted ? "invertedRate" : "unlikelyRate", { known: formatRate(known, tag) });
    return <Banner tone="warning" message={message} action={isInverted ? invert : undefined} />;
  }
  if (!isImpossibleRate(rate, known, accountingCurrency)) return null;
  return (
    <Banner
      tone="warning"
      message={failureText(new Refusal("RATE_IMPOSSIBLE", { values: { currency } }))}
      action={invert}
    />
  );
}
