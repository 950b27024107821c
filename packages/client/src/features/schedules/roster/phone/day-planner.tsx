import { weekdayOf } from "@hr/rules/calendar/dates";
import type { RosterDay } from "@hr/rules/schedules/roster/roster-days";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { useWorkplace } from "../../../../session/session-context.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { Banner } from "../../../../ui/banner.tsx";
import { OptionSheet } from "../../../../ui/fields/option-sheet.tsx";
import { Screen } from "../../../../ui/layout/screen.tsx";
import { Section } from "../../../../ui/layout/section.tsx";
import { List } from "../../../../ui/list.tsx";
import type { RowProps } from "../../../../ui/row.tsx";
import { CoverFigures } from "../cover-figures.tsx";
import { DraftActions, useDrafts } from "../drafts.tsx";
import { RosterWeekStepper } from "../filters.tsx";
import type { PlannerProps } from "../planner-props.ts";
import { useRosterText } from "../text.ts";
import { useDayRow } from "../use-day-row.tsx";
import { WeekStrip } from "./week-strip.tsx";

interface PersonDay {
  id: string;
  name: string;
  day: RosterDay;
}

export function DayPlanner({ date, view, roster, brushes, filters }: PlannerProps): ReactNode {
  const t = useRosterText();
  const format = useFormat();
  const dayRow = useDayRow();
  const { member } = useWorkplace();
  const drafts = useDrafts({ ...view, start: date, end: date });
  const [changing, setChanging] = useState<PersonDay | null>(null);
  const cover = roster.coverOn(date);
  const people = roster.people.data?.flatMap(({ id, name, days }) => {
    const day = days[weekdayOf(date)];
    return day ? { id, name, day } : [];
  });

  function rowOf(person: PersonDay): RowProps {
    const { id, name, day } = person;
    const mayChange = day.employed && id !== member.id;
    // The banner above the list names the holiday.
    const row = dayRow({ ...day, holiday: null });
    return { ...row, title: name, onPress: mayChange ? () => setChanging(person) : undefined };
  }

  return (
    <Screen scroll={false} footer={drafts && <DraftActions drafts={drafts} isSaving={roster.isSaving} />}>
      <List
        query={{ ...roster.people, data: people }}
        header={
          <>
            <Section>
              <RosterWeekStepper date={date} />
              <WeekStrip date={date} />
            </Section>
            {cover?.holidays.map((holiday) => (
              <Banner key={holiday} tone="muted" message={holiday} />
            ))}
            <CoverFigures cover={cover} />
            {filters}
          </>
        }
        empty={{ icon: Users, title: t("nobody"), message: t("nobodyHint") }}
        keyOf={({ id }) => id}
        row={rowOf}
      />
      {changing && (
        <OptionSheet
          title={`${changing.name}, ${format.date(date, "day")}`}
          options={brushes.map((brush) => ({ value: brush, label: brush.name, detail: brush.detail }))}
          isChosen={({ entry }) => entry === (changing.day.shift?.id ?? changing.day.kind)}
          onChoose={(brush) => roster.paint({ brush, days: [{ memberId: changing.id, date }] })}
          onClose={() => setChanging(null)}
        />
      )}
    </Screen>
  );
}
