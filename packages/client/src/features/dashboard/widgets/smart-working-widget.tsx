import { smartWorkingDaysLeft } from "@hr/rules/attendance/smart-working";
import { monthOf } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Button } from "../../../ui/button.tsx";
import { ProgressBar } from "../../../ui/progress-bar.tsx";
import { useWidgetText } from "./text.ts";
import { Figure, NotLoaded, type WidgetProps } from "./widget-parts.tsx";

export function SmartWorkingWidget({ clock }: WidgetProps): ReactNode {
  const t = useWidgetText();
  const navigator = useNavigator();
  const today = useToday();
  const balance = clock.loaded?.smartWorking;
  if (balance?.month !== monthOf(today)) return <NotLoaded />;

  const { month, allowedDays, usedDays } = balance;
  const left = smartWorkingDaysLeft(balance);
  return (
    <>
      <Figure value={String(left)} caption={t("leftOf", { count: left, allowed: allowedDays, month })} />
      {usedDays === 0 && left > 0 ? (
        <Button
          kind="secondary"
          label={t("declareDay")}
          onPress={() => navigator.open("attendanceDay", { date: today })}
        />
      ) : (
        <ProgressBar label={t("daysLeft")} share={left / Math.max(1, allowedDays)} />
      )}
    </>
  );
}
