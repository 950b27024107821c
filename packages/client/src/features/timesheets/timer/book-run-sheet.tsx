import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateAtOffset } from "@hr/rules/calendar/instants";
import { checkDate, dateField } from "@hr/rules/input/fields";
import { parseDuration, toTypedDuration } from "@hr/rules/input/typed-duration";
import { minutesOn } from "@hr/rules/timesheets/time-entry";
import { minutesToBook, overtakenAt, secondsRun, wasLeftRunning } from "@hr/rules/timesheets/timer";
import type { ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useMinute, useSiteOffset } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { chosenLine, ProjectField, TaskField, type LineChoices } from "../line-fields.tsx";
import { lineOf } from "../lines.ts";
import { useTimesheetsText } from "../text.ts";
import { useWeek } from "../use-week.ts";
import type { Run } from "./runs.ts";
import { useTimerText } from "./text.ts";
import { useEndRun } from "./use-end-run.ts";
import { useRunWords } from "./use-run-words.ts";
import type { RunQuestion } from "./use-timer.ts";

interface Props extends RunQuestion {
  runs: Run[];
  onClose: () => void;
}

interface Values extends LineChoices {
  hours: string;
  date: CalendarDate;
  billable: boolean;
}

/** Asks what to book for a run that cannot be booked as it was measured. */
export function BookRunSheet({ run, refusal, runs, onClose }: Props): ReactNode {
  const t = useTimerText();
  const words = useTimesheetsText();
  const format = useFormat();
  const failureText = useFailureText();
  const { startedOn, whyWaiting } = useRunWords(run, runs);
  const likelyMinutes = useLikelyMinutes(run, runs);
  const form = useForm<Values>({
    initial: {
      hours: likelyMinutes > 0 ? toTypedDuration(likelyMinutes) : "",
      date: run.date,
      project: choiceOf(run.projectId, run.projectName),
      task: choiceOf(run.taskId, run.taskName),
      billable: run.billable,
    },
    save,
  });
  const day = dateField.safeParse(form.values.date).data ?? run.date;
  const { week } = useWeek(day);
  const endRun = useEndRun(week);
  const booked = minutesOn(day, week.entries);
  const hint = booked > 0 ? t("onTopOf", { duration: format.duration(booked) }) : words("hoursHint");

  async function save({ hours, date, billable, ...choices }: Values): Promise<void> {
    const minutes = parseDuration(hours, "hours");
    checkDate(date, "date");
    await endRun.book(run, { ...lineOf({ ...chosenLine(choices), billable }), date, minutes });
    onClose();
    showToast(words("added", { duration: format.duration(minutes) }));
  }

  return (
    <FormSheet form={form} title={t("bookTitle")} action={t("book")} onClose={onClose}>
      <Banner tone="warning" title={startedOn} message={refusal ? failureText(refusal) : whyWaiting} />
      <form.Field name="hours">
        {(field) => <field.Duration label={words("hours")} hint={hint} onSubmit={form.submit} />}
      </form.Field>
      <form.Field name="date">{(field) => <field.Date label={words("date")} />}</form.Field>
      <form.Field name="project">{() => <ProjectField form={form} />}</form.Field>
      <form.Field name="task">{() => <TaskField project={form.values.project} />}</form.Field>
      <form.Field name="billable">{(field) => <field.Switch label={words("billable")} />}</form.Field>
    </FormSheet>
  );
}

/** None for a timer that was left running: one tap on a filled-in form would book the whole night. */
function useLikelyMinutes(run: Run, runs: Run[]): number {
  const offsetOf = useSiteOffset();
  const now = useMinute();
  const refused = run.refusedStop?.payload;
  if (refused?.typed) return refused.typed.minutes;

  const at = refused ? new Date(refused.stoppedAt) : (overtakenAt(run, runs) ?? now);
  if (wasLeftRunning(run, { at, date: dateAtOffset(at, offsetOf(at)) })) return 0;
  return minutesToBook({ ...run, seconds: secondsRun(run, at) }, runs);
}
