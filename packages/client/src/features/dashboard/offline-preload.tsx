import type { CalendarDate } from "@hr/rules/calendar/dates";
import { useIsFocused } from "@react-navigation/native";
import { useIsRestoring } from "@tanstack/react-query";
import { useEffect, useReducer, type ComponentType, type ReactNode } from "react";
import { useOnline } from "../../api/use-online.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useChoices } from "../../ui/fields/lookup-field.tsx";
import { usePreloadedPickers } from "../expenses/form/use-preloaded-pickers.ts";
import { useExpenseList } from "../expenses/list/use-expense-list.ts";
import { useExpenseOptions } from "../expenses/use-expense-options.ts";
import { projectLookup } from "../projects/lookups.ts";
import { useWeekHints } from "../timesheets/use-week-hints.ts";

interface LoadsProps {
  today: CalendarDate;
  onDone: () => void;
}

/** Loads what expenses and the timesheet need offline. */
export function OfflinePreload({ today }: { today: CalendarDate }): ReactNode {
  const { areas } = useWorkplace().flags;
  return (
    <>
      {areas.includes("timesheets") && <Once Loads={TimesheetLoads} today={today} />}
      {areas.includes("expenses") && <Once Loads={ExpenseLoads} today={today} />}
    </>
  );
}

/** The loads leave when they are done, so that a punch does not repeat them. */
function Once({ Loads, today }: { Loads: ComponentType<LoadsProps>; today: CalendarDate }): ReactNode {
  const [done, finish] = useReducer(() => true, false);
  const isFocused = useIsFocused();
  const online = useOnline();
  const restoring = useIsRestoring();
  return isFocused && online && !restoring && !done && <Loads today={today} onDone={finish} />;
}

function TimesheetLoads({ today, onDone }: LoadsProps): ReactNode {
  const hints = useWeekHints(today);
  const projects = useChoices(projectLookup);
  const loaded = hints.days.length > 0 && projects.data !== undefined;
  useEffect(() => {
    if (loaded) onDone();
  }, [loaded, onDone]);
  return null;
}

function ExpenseLoads({ onDone }: LoadsProps): ReactNode {
  const { expenses, totals } = useExpenseList("month", {});
  const queries = [expenses, useExpenseOptions(), ...usePreloadedPickers()];
  const loaded = totals !== undefined && queries.every(({ data }) => data !== undefined);
  useEffect(() => {
    if (loaded) onDone();
  }, [loaded, onDone]);
  return null;
}
