import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { useState, type ReactNode } from "react";
import { useToday } from "../../../session/use-site-clock.ts";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { SiteFilter } from "./filters.tsx";
import { WeekPlanner } from "./grid/week-planner.tsx";
import { DayPlanner } from "./phone/day-planner.tsx";
import { useBrushes } from "./use-brushes.ts";
import { useRoster } from "./use-roster.ts";

/** A wide window plans the week of the date, and a phone the date itself. */
export default function RosterScreen(params: { date?: CalendarDate }): ReactNode {
  const today = useToday();
  const { date = today } = params;
  const [search, setSearch] = useState("");
  const [siteId, setSiteId] = useState<string | null>(null);
  const view = { ...weekOf(date), search, siteId };
  const roster = useRoster(view);
  const brushes = useBrushes(date);
  const Planner = useIsWide() ? WeekPlanner : DayPlanner;

  const filters = (
    <Inline>
      <Stack grow>
        <SearchField value={search} onChange={setSearch} />
      </Stack>
      <SiteFilter siteId={siteId} onChange={setSiteId} />
    </Inline>
  );
  return (
    <Loaded query={brushes}>
      {(loaded) => <Planner date={date} view={view} roster={roster} brushes={loaded} filters={filters} />}
    </Loaded>
  );
}
