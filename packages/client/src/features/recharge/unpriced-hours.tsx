import type { ReactNode } from "react";
import { Banner } from "../../ui/banner.tsx";
import { useRechargeText } from "./text.ts";
import { usePriceText } from "./use-price-text.ts";

interface Props {
  minutes: number;
  message: string;
  onSetRates?: () => void;
}

export function UnpricedHours({ minutes, message, onSetRates }: Props): ReactNode {
  const t = useRechargeText();
  const title = usePriceText().missing(minutes);
  if (!title) return null;
  return (
    <Banner
      tone="warning"
      title={title}
      message={message}
      action={onSetRates && { label: t("setRates"), onPress: onSetRates }}
    />
  );
}
