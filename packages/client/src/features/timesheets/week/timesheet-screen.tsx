import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useState, type ReactNode } from "react";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { ApprovalTrail } from "../../approvals/approval-trail.tsx";
import { DayEntries } from "../day-entries.tsx";
import { useTimesheetsText } from "../text.ts";
import { TimerPanel } from "../timer/timer-panel.tsx";
import { useWeekHints, type WeekHints } from "../use-week-hints.ts";
import { useWeek, type OwnWeek } from "../use-week.ts";
import { WeekStepper } from "../week-stepper.tsx";
import { WeekSummary } from "../week-summary.tsx";
import { DayStrip } from "./day-strip.tsx";
import { FillButtons } from "./fill-buttons.tsx";
import { GridCellsContext, useGridCells } from "./grid-cells.ts";
import { useWeekActions } from "./use-week-actions.ts";
import { WeekFooter } from "./week-footer.tsx";
import { WeekGrid } from "./week-grid.tsx";

export default function TimesheetScreen(params: { weekStart?: string }): ReactNode {
  const t = useTimesheetsText();
  const navigator = useNavigator();
  const today = useToday();
  const weekStart = weekOf(params.weekStart ?? today).start;
  const { query } = useWeek(weekStart);
  const hints = useWeekHints(weekStart);
  const { cells, mayLeaveWeek } = useGridCells();
  const isThisWeek = weekStart === weekOf(today).start;
  const toThisWeek = {
    label: t("thisWeek"),
    icon: CalendarCheck,
    onPress: () => openWeek(undefined),
  };

  function openWeek(date: CalendarDate | undefined): void {
    void mayLeaveWeek().then((yes) => yes && navigator.setParams({ weekStart: date }));
  }

  return (
    <GridCellsContext value={cells}>
      <Screen width="wide" pinFooter footer={query.data && <WeekFooter week={query.data} />}>
        <Header actions={isThisWeek ? [] : [toThisWeek]} />
        <TimerPanel />
        <WeekStepper weekStart={weekStart} onChange={openWeek} />
        <Loaded query={query}>
          {(week) => (
            <WeekContent key={weekStart} week={week} hints={hints} firstDate={isThisWeek ? today : weekStart} />
          )}
        </Loaded>
      </Screen>
    </GridCellsContext>
  );
}

function WeekContent({
  week,
  hints,
  firstDate,
}: {
  week: OwnWeek;
  hints: WeekHints;
  firstDate: CalendarDate;
}): ReactNode {
  const t = useTimesheetsText();
  const wide = useIsWide();
  const [date, setDate] = useState(firstDate);
  const { removeImported } = useWeekActions(week.weekStart);
  const Flow = wide ? Inline : Stack;
  const editable = week.status === "draft";
  const shortCuts = editable && <FillButtons week={week} hints={hints} />;
  // Once a week is begun, a phone needs the room for the day.
  const shortCutsLead = wide || week.entries.length === 0;
  const trail = week.id !== null && week.everSubmitted && <ApprovalTrail subjectId={week.id} />;

  return (
    <>
      {!week.known && <Banner tone="warning" message={t("unknown")} />}
      <Section padded>
        <Flow gap="l">
          <Stack grow={wide}>
            <WeekSummary week={week} days={hints.days} />
          </Stack>
          {shortCutsLead && shortCuts}
        </Flow>
      </Section>
      {week.status === "rejected" && trail}
      {wide ? (
        <WeekGrid week={week} hints={hints} editable={editable} date={date} onSelect={setDate} />
      ) : (
        <DayStrip week={week} days={hints.days} date={date} onSelect={setDate} />
      )}
      <DayEntries date={date} week={week} days={hints.days} editable={editable} />
      {!shortCutsLead && shortCuts}
      {editable && week.entries.some(({ source }) => source === "import") && (
        <Button kind="plain" label={t("removeImported")} onPress={removeImported} />
      )}
      {week.status !== "rejected" && trail}
    </>
  );
}
