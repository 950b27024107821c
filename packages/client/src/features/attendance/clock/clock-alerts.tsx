import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { useAttendanceText } from "../text.ts";
import { useClockText } from "./text.ts";
import type { LoadedClock } from "./use-clock.ts";

/** The latest punch that became a request, and the latest day that lacks a punch. */
export function ClockAlerts({ clock }: { clock: LoadedClock }): ReactNode {
  const t = useClockText();
  const words = useAttendanceText();
  const format = useFormat();
  const navigator = useNavigator();
  const held = clock.waitingRequests.findLast(({ cause }) => cause !== "correction" && cause !== "smartWorking");
  const date = clock.datesToCorrect.at(-1);
  const count = clock.datesToCorrect.length;

  return (
    <>
      {held && (
        <Banner
          title={t("held")}
          message={words(held.cause)}
          action={{
            label: t("view"),
            onPress: () => navigator.open("request", { subject: "attendance", id: held.id }),
          }}
        />
      )}
      {date && (
        <Banner
          tone="warning"
          title={count > 1 ? t("daysToCorrect", { days: count }) : undefined}
          message={t("missing", { day: format.date(date, "longDay") })}
          action={{ label: t("fix"), onPress: () => navigator.open("attendanceCorrection", { date }) }}
        />
      )}
    </>
  );
}
