import { monthOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { BOOKED_STATUSES, type LeaveStatus } from "@hr/rules/leave/lifecycle";
import type { ResultOf } from "gql.tada";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useBinding } from "../../../forms/bound-fields.tsx";
import type { Form } from "../../../forms/use-form.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Field, FieldNote } from "../../../ui/fields/field.tsx";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { useShownWhenRefused } from "../../../ui/layout/scroller.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { MonthGrid, type DayLook } from "../../../ui/month-grid.tsx";
import { useLeaveText } from "../text.ts";
import { STATUS_TONES } from "../use-leave-row.tsx";
import { useNewLeaveText } from "./text.ts";
import type { LeaveValues } from "./use-leave-form.ts";

const CALENDAR = graphql(`
  query LeaveCalendar($memberId: Id!, $month: Month!) {
    days: leaveCalendar(memberId: $memberId, month: $month) {
      date
      working
      holiday
      leave
    }
  }
`);

type Day = ResultOf<typeof CALENDAR>["days"][number];

/** A sign beside the colour, for those who cannot tell the colours apart. */
function markOf(status: LeaveStatus): string {
  return status === "approved" ? "✓" : "?";
}

/** The first tap chooses one day, a tap on a later day ends the period there, and a third starts again. */
export function DatesField({ form, objection }: { form: Form<LeaveValues>; objection: Error | null }): ReactNode {
  const t = useNewLeaveText();
  const words = useLeaveText();
  const failureText = useFailureText();
  const format = useFormat();
  const today = useToday();
  const { person, start, end } = form.values;
  const [month, setMonth] = useState(monthOf(start || today));
  const days =
    useApiQuery(CALENDAR, { memberId: person?.id ?? "", month }, { enabled: person !== null }).data?.days ?? [];

  function choose(date: CalendarDate): void {
    const extendsTheDay = start !== "" && start === end && date > start;
    if (!extendsTheDay) form.set("start", date);
    form.set("end", date);
  }

  function lookOf(date: CalendarDate): DayLook {
    const { working = true, holiday, leave } = days.find((day) => day.date === date) ?? {};
    const selected = date >= start && date <= end;
    const description = [holiday, leave && words(leave), selected && t("chosen")].filter(Boolean).join(", ");
    const look = { selected, description, rest: !working };
    if (holiday) return { ...look, tone: "bad", mark: "•" };
    return leave ? { ...look, tone: STATUS_TONES[leave], mark: markOf(leave) } : look;
  }

  return (
    <Field label={t("dates")}>
      <Section>
        <MonthStepper month={month} onChange={setMonth} />
        <MonthGrid month={month} lookOf={lookOf} onPress={choose} />
      </Section>
      <form.Field name="start">{() => <RefusalOfField />}</form.Field>
      <form.Field name="end">{() => <RefusalOfField />}</form.Field>
      <FieldNote
        hint={start ? format.period({ start, end }) : t("datesHint")}
        error={objection && !form.failure ? failureText(objection) : undefined}
      />
      <Legend days={days} />
    </Field>
  );
}

function RefusalOfField(): ReactNode {
  const { error } = useBinding();
  const ref = useShownWhenRefused(error);
  return (
    error && (
      <View ref={ref}>
        <FieldNote error={error} />
      </View>
    )
  );
}

function Legend({ days }: { days: Day[] }): ReactNode {
  const t = useNewLeaveText();
  const format = useFormat();
  const statuses = BOOKED_STATUSES.filter((status) => days.some(({ leave }) => leave === status));
  return (
    <Inline wrap gap="xs">
      {days.map(
        ({ date, holiday }) =>
          holiday && <Badge key={date} tone="bad" label={`${format.date(date, "dayAndMonth")} · ${holiday}`} />,
      )}
      {statuses.map((status) => (
        <Badge
          key={status}
          tone={STATUS_TONES[status]}
          label={`${markOf(status)} ${t(status === "approved" ? "alreadyApproved" : "alreadyRequested")}`}
        />
      ))}
    </Inline>
  );
}
