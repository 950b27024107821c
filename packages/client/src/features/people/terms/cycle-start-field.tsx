import { addDays, weekdayOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateField } from "@hr/rules/input/fields";
import { entryName, positionOn, type ScheduleEntry } from "@hr/rules/schedules/schedule";
import type { ReactNode } from "react";
import { useBinding } from "../../../forms/bound-fields.tsx";
import { useLocale } from "../../../text/locale.ts";
import type { Option } from "../../../ui/fields/option-sheet.tsx";
import { SelectField } from "../../../ui/fields/select-field.tsx";
import { useTermsText } from "./text.ts";
import type { TermsChoices } from "./use-terms-choices.ts";

interface Props {
  days: ScheduleEntry[];
  shifts: TermsChoices["shifts"];
  date: CalendarDate;
}

/** The control of a form's `cycleStart`. It asks where in the cycle a date falls. */
export function CycleStartField({ days, shifts, date }: Props): ReactNode {
  const t = useTermsText();
  const { language } = useLocale();
  const { value: cycleStart, onChange, error } = useBinding<CalendarDate>();
  if (!dateField.safeParse(date).success) return null;

  // In a cycle of whole weeks, these places keep its Mondays on Mondays.
  const keepsWeekdays = (position: number): boolean => days.length % 7 === 0 && position % 7 === weekdayOf(date);

  function optionAt(entry: ScheduleEntry, position: number): Option<number> {
    if (!keepsWeekdays(position)) {
      return {
        value: position,
        label: t("cycleDay", { number: position + 1, name: entryName(entry, shifts, language) }),
      };
    }
    const monday = position - weekdayOf(date);
    const worked = shifts.filter(({ id }) => days.slice(monday, monday + 7).includes(id));
    const name = worked.map((shift) => shift.name).join(", ") || entryName(entry, shifts, language);
    return { value: position, label: t("cycleWeek", { number: monday / 7 + 1, name }) };
  }

  const options = days.map(optionAt);
  return (
    <SelectField
      label={t("placeInCycle")}
      hint={t("placeInCycleHint", { date })}
      options={[
        ...options.filter(({ value }) => keepsWeekdays(value)),
        ...options.filter(({ value }) => !keepsWeekdays(value)),
      ]}
      value={positionOn({ days }, cycleStart, date)}
      error={error}
      onChange={(position) => onChange(addDays(date, -position))}
    />
  );
}
