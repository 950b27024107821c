import type { ProblemKind } from "@hr/rules/attendance/grid/problems";
import type { CalendarDate, CalendarMonth } from "@hr/rules/calendar/dates";
import { useState, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Row } from "../../../ui/row.tsx";
import { BatchSheet, type Batch } from "../../attendance/batches/batch-sheet.tsx";
import { useBatchAction } from "../../attendance/batches/text.ts";
import { DayDetail } from "../../attendance/grid/day-detail.tsx";
import { GRID_DAYS, type GridDay } from "../../attendance/grid/documents.ts";
import { useGridDayWords } from "../../attendance/grid/use-grid-day-words.ts";

/** A line that is about some days of one person. */
export interface DaysLine {
  kind: ProblemKind;
  memberId: string;
  name: string;
  dates: CalendarDate[];
}

interface Props {
  month: CalendarMonth;
  line: DaysLine;
  onClose: () => void;
}

/** The line's day, with its fix. With several days, it first asks which. */
export function LineSheet({ month, line: { kind, memberId, name, dates }, onClose }: Props): ReactNode {
  const format = useFormat();
  const query = useApiQuery(GRID_DAYS, { memberId, month }, { fresh: true });
  const [date, setDate] = useState(dates.length === 1 ? dates[0] : undefined);
  const chosen = query.data?.days.find((day) => day.date === date);

  return (
    <Sheet title={date ? `${name}, ${format.date(date, "day")}` : name} onClose={onClose}>
      <Loaded query={query}>
        {({ days }) =>
          chosen ? (
            <DayDetail day={chosen} onCorrected={onClose} onLeave={onClose} />
          ) : (
            <DayChoice kind={kind} days={days.filter((day) => dates.includes(day.date))} onChoose={setDate} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

interface ChoiceProps {
  kind: ProblemKind;
  days: GridDay[];
  onChoose: (date: CalendarDate) => void;
}

function DayChoice({ kind, days, onChoose }: ChoiceProps): ReactNode {
  const actionOf = useBatchAction();
  const words = useGridDayWords();
  const format = useFormat();
  const [batch, setBatch] = useState<Batch | null>(null);
  const open = days.filter(({ problems }) => problems.includes(kind));

  return (
    <>
      {open.length > 0 && (
        <Button
          kind="secondary"
          label={actionOf("acceptance")}
          onPress={() => setBatch({ kinds: ["acceptance"], days: open, only: kind })}
        />
      )}
      <Section>
        {days.map((day) => (
          <Row
            key={day.date}
            title={format.date(day.date, "day")}
            subtitle={words.summary(day)}
            onPress={() => onChoose(day.date)}
          />
        ))}
      </Section>
      {batch && <BatchSheet batch={batch} onClose={() => setBatch(null)} />}
    </>
  );
}
