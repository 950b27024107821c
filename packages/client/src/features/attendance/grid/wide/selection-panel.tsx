import { MAX_BATCH_DAYS } from "@hr/rules/attendance/grid/batches";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { periodAround } from "@hr/rules/leave/span";
import type { ReactNode } from "react";
import { useFormat } from "../../../../text/use-format.ts";
import { Section } from "../../../../ui/layout/section.tsx";
import { Spinner } from "../../../../ui/loaded.tsx";
import { Row } from "../../../../ui/row.tsx";
import { Text } from "../../../../ui/text.tsx";
import type { Batch } from "../../batches/batch-sheet.tsx";
import { useBatchAction } from "../../batches/text.ts";
import { useBatchKinds } from "../../batches/use-batch-kinds.ts";
import { DayDetail } from "../day-detail.tsx";
import type { GridDay } from "../documents.ts";
import { useGridText } from "../text.ts";
import { SidePanel } from "./side-panel.tsx";
import type { MonthGrid } from "./use-month-grid.ts";

/** One day in detail, or what can be done with several. */
export function SelectionPanel({ grid, dates }: { grid: MonthGrid; dates: CalendarDate[] }): ReactNode {
  const t = useGridText();
  const format = useFormat();
  const { selection, selectedRows, personAt } = grid;
  const [first, last] = grid.selectedColumns;
  const people = selectedRows.flatMap((row) => personAt(row) ?? []);
  const days = people.flatMap((person) => person.days.slice(first, last + 1));
  const period = periodAround(dates.slice(first, last + 1).map((date) => ({ start: date, end: date })));
  const [day] = days;

  function content(): ReactNode {
    if (selectedRows.length > MAX_BATCH_DAYS)
      return <Text colour="muted">{t("tooMany", { limit: MAX_BATCH_DAYS })}</Text>;
    if (!day || people.length < selectedRows.length) return <Spinner />;
    if (days.length > 1) return <BatchActions days={days} hasTicks={grid.ticked.length > 0} onChoose={grid.setBatch} />;
    return <DayDetail key={day.memberId + day.date} day={day} onCorrected={() => grid.select(selection)} />;
  }

  return (
    <SidePanel
      title={day && selectedRows.length === 1 ? day.name : t("people", { count: selectedRows.length })}
      subtitle={first === last ? format.date(period.start, "longDay") : format.period(period)}
      onClose={grid.closePanel}
    >
      {content()}
    </SidePanel>
  );
}

interface ActionsProps {
  days: GridDay[];
  hasTicks: boolean;
  onChoose: (batch: Batch) => void;
}

function BatchActions({ days, hasTicks, onChoose }: ActionsProps): ReactNode {
  const t = useGridText();
  const actionOf = useBatchAction();
  const actions = useBatchKinds()
    .map((kind) => ({ kind, suited: days.filter((day) => day.actions.includes(kind)) }))
    .filter(({ suited }) => suited.length > 0);
  if (actions.length === 0) return <Text colour="muted">{t("noActions")}</Text>;

  return (
    <Section footnote={[t("selectionHint"), hasTicks && t("tickedHint")].filter(Boolean).join(" ")}>
      {actions.map(({ kind, suited }) =>
        suited.length > MAX_BATCH_DAYS ? (
          <Row key={kind} title={actionOf(kind)} subtitle={t("tooMany", { limit: MAX_BATCH_DAYS })} />
        ) : (
          <Row
            key={kind}
            title={actionOf(kind)}
            subtitle={t("days", { count: suited.length })}
            onPress={() => onChoose({ kinds: [kind], days: suited })}
          />
        ),
      )}
    </Section>
  );
}
