import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { RosterView } from "@hr/rules/schedules/roster/view";
import type { ReactNode } from "react";
import type { Brush } from "./use-brushes.ts";
import type { Roster } from "./use-roster.ts";

export interface PlannerProps {
  date: CalendarDate;
  /** The week of the date. */
  view: RosterView;
  roster: Roster;
  brushes: Brush[];
  filters: ReactNode;
}
