import type { CalendarDate } from "@hr/rules/calendar/dates";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useState, type ReactNode } from "react";
import { useToday } from "../../../session/use-site-clock.ts";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useTimesheetsText } from "../text.ts";
import { useWeek } from "../use-week.ts";
import type { Entry, Week } from "../week.ts";
import { EntryForm } from "./entry-form.tsx";
import { useNewEntry } from "./use-new-entry.ts";

/** With an `id`, the `date` says which week holds the entry. */
export default function EntryScreen({
  id,
  tripId,
  ...params
}: {
  id?: string;
  date?: string;
  tripId?: string;
}): ReactNode {
  const today = useToday();
  const { date = today } = params;
  return (
    <Loaded query={useWeek(date).query}>
      {(week) =>
        id ? <StoredEntry key={id} id={id} week={week} /> : <NewEntry week={week} date={date} tripId={tripId || null} />
      }
    </Loaded>
  );
}

function NewEntry({ week, date, tripId }: { week: Week; date: CalendarDate; tripId: string | null }): ReactNode {
  return <Loaded query={useNewEntry(week, date, tripId)}>{(entry) => <EntryForm entry={entry} isNew />}</Loaded>;
}

function StoredEntry({ id, week }: { id: string; week: Week }): ReactNode {
  const t = useTimesheetsText();
  // The week may come from the cache first. The form follows newer loads only until it is touched.
  const [touched, setTouched] = useState<Entry | null>(null);
  const entry = touched ?? week.entries.find((candidate) => candidate.id === id);
  if (!entry) return <EmptyState icon={CalendarRange} title={t("entryGone")} />;
  return <EntryForm key={entry.revision} entry={entry} onTouched={() => setTouched(entry)} />;
}
