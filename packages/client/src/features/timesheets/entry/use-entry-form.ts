import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateField } from "@hr/rules/input/fields";
import { checkRevision } from "@hr/rules/input/revision";
import { parseDuration, toTypedDuration } from "@hr/rules/input/typed-duration";
import type { EntryKind } from "@hr/rules/timesheets/time-entry";
import { useState } from "react";
import { useForm, type Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { useLabels } from "../labels.tsx";
import { chosenLine, type LineChoices } from "../line-fields.tsx";
import { useWeek, type EntryDraft } from "../use-week.ts";
import type { Entry } from "../week.ts";

/** A new entry has neither a revision nor a write. */
export type OpenedEntry = EntryDraft & Partial<Pick<Entry, "revision" | "write">>;

interface Values extends LineChoices {
  hours: string;
  billable: boolean;
  date: CalendarDate;
  kind: EntryKind;
  onTrip: boolean;
  note: string;
}

export function useEntryForm(entry: OpenedEntry): { form: Form<Values>; remove: () => void } {
  const labels = useLabels();
  const navigator = useNavigator();
  const [seenRevision, setSeenRevision] = useState(entry.revision ?? null);
  const { id, projectId, billable, date, kind, note } = entry;

  const form = useForm<Values>({
    initial: {
      hours: entry.minutes > 0 ? toTypedDuration(entry.minutes) : "",
      project: projectId === null ? null : { id: projectId, name: labels.project(entry) },
      task: choiceOf(entry.taskId, entry.taskName),
      onTrip: entry.tripId !== null,
      billable,
      date,
      kind,
      note,
    },
    save,
  });
  const { week } = useWeek(dateField.safeParse(form.values.date).data ?? date);

  /** Warns once of a change that came from elsewhere while the form was open. Saving again then overwrites it. */
  function checkNotStale(): void {
    const revision = week.entries.find((shown) => shown.id === id)?.revision ?? null;
    setSeenRevision(revision);
    checkRevision(revision, seenRevision);
  }

  async function save({ hours, project, task, onTrip, ...values }: Values): Promise<void> {
    checkNotStale();
    await week.save({
      ...values,
      id,
      minutes: parseDuration(hours, "hours"),
      ...chosenLine({ project, task }),
      tripId: onTrip ? entry.tripId : null,
      tripDestination: onTrip ? entry.tripDestination : null,
    });
    navigator.back();
  }

  async function remove(): Promise<void> {
    checkNotStale();
    await week.remove(entry);
    navigator.back();
  }

  return { form, remove: () => form.submitWith(remove) };
}
