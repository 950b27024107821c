import { monthOf } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useArea } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { useWidgetText } from "./text.ts";
import { Figure, Lines, NotLoaded, Start, type WidgetProps } from "./widget-parts.tsx";

export function VouchersWidget({ clock: { loaded } }: WidgetProps): ReactNode {
  const t = useWidgetText();
  const format = useFormat();
  const navigator = useNavigator();
  const clocks = useArea("clocking");
  const month = monthOf(useToday());
  if (loaded?.smartWorking.month !== month) return <NotLoaded />;

  const count = loaded.vouchers;
  if (count === 0 && clocks) {
    return (
      <Start message={t("noVouchers", { month })} label={t("openClock")} onPress={() => navigator.open("clock")} />
    );
  }

  const { voucherMinutes } = loaded.rules;
  return (
    <>
      <Figure value={format.number(count)} caption={t("earned", { count, month })} />
      {voucherMinutes !== null && (
        <Lines lines={[{ label: t("voucherTakes"), value: format.duration(voucherMinutes) }]} />
      )}
    </>
  );
}
