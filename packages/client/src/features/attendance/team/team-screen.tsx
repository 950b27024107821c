import { monthOf } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import type { ScreenParams } from "../../../navigation/screen-params.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { MonthDesk } from "../grid/month-desk.tsx";
import { TeamMonth } from "./team-month.tsx";
import { TeamToday } from "./team-today.tsx";
import { useTeamText } from "./text.ts";

/** With no month, it shows where everyone is today. A month opens as the grid, and on a phone as each person's totals. */
export default function TeamScreen({ month, view, siteId }: ScreenParams["teamAttendance"]): ReactNode {
  const t = useTeamText();
  const navigator = useNavigator();
  const today = useToday();
  const wide = useIsWide();
  const [usual, other] = wide ? (["days", "totals"] as const) : (["totals", "days"] as const);
  const monthView = view === other ? other : usual;

  function show(chosen: string): void {
    navigator.setParams({
      month: chosen === "today" ? undefined : (month ?? monthOf(today)),
      view: chosen === other ? other : undefined,
    });
  }

  const views = (
    <Segments
      label={t("view")}
      options={[
        { value: "today", label: t("today") },
        { value: usual, label: t("month") },
        { value: other, label: t(other) },
      ]}
      value={month ? monthView : "today"}
      onChange={show}
    />
  );

  if (month && monthView === "days") return <MonthDesk key={month} month={month} siteId={siteId} views={views} />;
  return (
    <Screen width="wide" scroll={false}>
      {month ? <TeamMonth month={month} views={views} /> : <TeamToday views={views} />}
    </Screen>
  );
}
