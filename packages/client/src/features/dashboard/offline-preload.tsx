import type { CalendarDate } from "@hr/rules/calendar/dates";
import { useIsFocused } from "@react-navigation/native";
import { useIsRestoring } from "@tanstack/react-query";
import { useEffect, useReducer, type ReactNode } from "react";
import { useOnline } from "../../api/use-online.ts";
import { usePreloadedPickers } from "../expenses/form/use-preloaded-pickers.ts";
import { useExpenseList } from "../expenses/list/use-expense-list.ts";
import { useExpenseOptions } from "../expenses/use-expense-options.ts";
import { useWeekHints } from "../timesheets/use-week-hints.ts";

/** Loads what expenses and the timesheet need offline. It then leaves, so that a punch does not load it all again. */
export function OfflinePreload({ today }: { today: CalendarDate }): ReactNode {
  const [done, finish] = useReducer(() => true, false);
  const isFocused = useIsFocused();
  const online = useOnline();
  const restoring = useIsRestoring();
  return isFocused && online && !restoring && !done && <Loads today={today} onDone={finish} />;
}

function Loads({ today, onDone }: { today: CalendarDate; onDone: () => void }): ReactNode {
  const hints = useWeekHints(today);
  const { expenses, totals } = useExpenseList("month", {});
  const queries = [expenses, useExpenseOptions(), ...usePreloadedPickers()];
  const loaded = hints.days.length > 0 && totals !== undefined && queries.every(({ data }) => data !== undefined);

  useEffect(() => {
    if (loaded) onDone();
  }, [loaded, onDone]);
  return null;
}
