import { FROM_THE_START, type Dated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { clockRangeOf, intervalsOf, timeRangeOf, type TimeRange } from "@hr/rules/calendar/site-clock";
import { parseInput } from "@hr/rules/input/parse-input";
import { toTypedDuration } from "@hr/rules/input/typed-duration";
import { parseTypedNumber } from "@hr/rules/input/typed-number";
import { timeRange } from "@hr/rules/organisation/inputs";
import { parseHalfDay } from "@hr/rules/people/hours";
import { REST_DAY } from "@hr/rules/people/terms";
import { flexibleHours, freeLabel, SHIFT_COLOURS, shiftInput, type ShiftHours } from "@hr/rules/schedules/shift";
import { z } from "zod";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDatedValues } from "../../../forms/use-dated-values.ts";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { NOT_SAVED } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSession } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { useRulePreview } from "../../people/terms/rule-preview.tsx";
import type { VersionedForm } from "../versions/versioned-form.ts";
import { PREVIEW_SHIFT, SAVE_SHIFT, type StoredShift } from "./documents.ts";

interface HoursValues extends Pick<ShiftHours, "roundingMinutes" | "clocksPerDay"> {
  isTimed: boolean;
  intervals: TimeRange[];
  morning: string;
  afternoon: string;
  hasEntryWindow: boolean;
  entryWindow: TimeRange;
  graceMinutes: string;
  paidBreakMinutes: string;
}

export interface ShiftValues extends Pick<StoredShift, "name" | "label" | "colour" | "active"> {
  versions: Dated[];
  validFrom: CalendarDate;
  hours: HoursValues;
}

const NO_TIMES: TimeRange = { start: "", end: "" };
const NEW_VERSION = { validFrom: FROM_THE_START, hours: flexibleHours(REST_DAY) };

const typedTimes = z.object({ hours: z.object({ intervals: z.array(timeRange), entryWindow: timeRange.nullable() }) });

function valuesOf({ hours }: { hours: ShiftHours }): HoursValues {
  const isTimed = hours.morning + hours.afternoon === 0;
  return {
    isTimed,
    intervals: hours.intervals.length > 0 ? hours.intervals.map(timeRangeOf) : [NO_TIMES],
    morning: isTimed ? "" : toTypedDuration(hours.morning),
    afternoon: isTimed ? "" : toTypedDuration(hours.afternoon),
    hasEntryWindow: hours.entryWindow !== null,
    entryWindow: hours.entryWindow ? timeRangeOf(hours.entryWindow) : NO_TIMES,
    graceMinutes: String(hours.graceMinutes ?? ""),
    paidBreakMinutes: String(hours.paidBreakMinutes || ""),
    roundingMinutes: hours.roundingMinutes,
    clocksPerDay: hours.clocksPerDay,
  };
}

function hoursOf(values: HoursValues, locale: string): Partial<ShiftHours> {
  const { roundingMinutes, clocksPerDay } = values;
  if (!values.isTimed) {
    const morning = parseHalfDay(values.morning, "hours.morning");
    return { morning, afternoon: parseHalfDay(values.afternoon, "hours.afternoon"), roundingMinutes, clocksPerDay };
  }

  function minutesOf(name: "graceMinutes" | "paidBreakMinutes"): number | null {
    if (values[name].trim() === "") return null;
    return Number(parseTypedNumber(values[name], { field: `hours.${name}`, locale, maxDecimals: 0 }));
  }

  const times = { intervals: values.intervals, entryWindow: values.hasEntryWindow ? values.entryWindow : null };
  const { intervals, entryWindow } = parseInput(typedTimes, { hours: times }).hours;
  return {
    intervals: intervalsOf(intervals),
    entryWindow: entryWindow && clockRangeOf(entryWindow.start, entryWindow.end),
    graceMinutes: minutesOf("graceMinutes"),
    paidBreakMinutes: minutesOf("paidBreakMinutes") ?? 0,
    roundingMinutes,
    clocksPerDay,
  };
}

export interface ShiftFormProps {
  /** Null for a new one. */
  shift: StoredShift | null;
  all: StoredShift[];
  from: CalendarDate | undefined;
}

export function useShiftForm({ shift, all, from }: ShiftFormProps): VersionedForm<ShiftValues, HoursValues> {
  const { tag } = useLocale();
  const navigator = useNavigator();
  const session = useSession();
  const saveShift = useApiMutation(SAVE_SHIFT, COMPANY_WIDE_TIMEOUT_MS);
  const preview = useRulePreview();
  const dated = useDatedValues(shift?.versions ?? [NEW_VERSION], from, valuesOf);
  const unusedColour = SHIFT_COLOURS.find((colour) => all.every((other) => other.colour !== colour)) ?? "blue";

  const form = useEditForm<ShiftValues>({
    initial: {
      name: shift?.name ?? "",
      label: shift?.label ?? "",
      colour: shift?.colour ?? unusedColour,
      active: shift?.active ?? true,
      validFrom: dated.validFrom,
      versions: dated.versions,
      hours: dated.initial,
    },
    isNew: !shift,
    async save(values, revision) {
      const hasNewHours = !shift || dated.isChanged(values.validFrom, values.hours);
      const takenLabels = all.filter(({ id }) => id !== shift?.id).map(({ label }) => label);
      const input = parseInput(shiftInput, {
        ...values,
        id: shift?.id,
        label: values.label.trim() || freeLabel(values.name, takenLabels),
        carryForward: !dated.corrects,
        hours: hasNewHours ? hoursOf(values.hours, tag) : null,
      });
      if (shift && hasNewHours && !(await preview.approve(PREVIEW_SHIFT, input))) return NOT_SAVED;

      await saveShift({ input }, revision);
      await session.refresh();
      return navigator.back();
    },
  });
  return { form, dated, previewSheet: preview.sheet };
}
