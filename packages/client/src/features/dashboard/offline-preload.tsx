import { daysBetween, type CalendarDate } from "@hr/rules/calendar/dates";
import { MINUTE_MS } from "@hr/rules/calendar/instants";
import { useIsFocused } from "@react-navigation/native";
import { skipToken, useIsRestoring, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ComponentType, type ReactNode } from "react";
import { useOnline } from "../../api/use-online.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useChoices } from "../../ui/fields/lookup-field.tsx";
import { usePreloadedPickers } from "../expenses/form/use-preloaded-pickers.ts";
import { useExpenseList } from "../expenses/list/use-expense-list.ts";
import { useExpenseOptions } from "../expenses/use-expense-options.ts";
import { useNoticeSummary } from "../notifications/notice-summary.tsx";
import { projectLookup } from "../projects/lookups.ts";
import { useWeekHints } from "../timesheets/use-week-hints.ts";

const DAYS_KEPT = 7;
const LONGEST_DELAY_MS = 30 * MINUTE_MS;

interface Preload {
  date: CalendarDate;
  noticeId: string | null;
}

interface LoadsProps {
  today: CalendarDate;
  onDone: () => void;
}

/** Loads what expenses and the timesheet need offline. */
export function OfflinePreload({ today }: { today: CalendarDate }): ReactNode {
  const { areas } = useWorkplace().flags;
  return (
    <>
      {areas.includes("timesheets") && <Once name="timesheet" Loads={TimesheetLoads} today={today} />}
      {areas.includes("expenses") && <Once name="expenses" Loads={ExpenseLoads} today={today} />}
    </>
  );
}

/**
 * Everyone starts the app at the same hour, and these lists seldom change. So they load at once only if the device
 * lacks them, they are a week old, or a notice has come since, as for an approved trip. Otherwise they load later.
 */
function Once({
  name,
  Loads,
  today,
}: {
  name: string;
  Loads: ComponentType<LoadsProps>;
  today: CalendarDate;
}): ReactNode {
  const queryClient = useQueryClient();
  const notices = useNoticeSummary();
  const isFocused = useIsFocused();
  const online = useOnline();
  const restoring = useIsRestoring();
  const [stage, setStage] = useState<"starting" | "later" | "done">("starting");

  useEffect(() => {
    if (stage !== "starting") return undefined;
    const timer = setTimeout(() => setStage("later"), MINUTE_MS + Math.random() * LONGEST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  const queryKey = ["preloaded", name];
  const last = useQuery<Preload>({ queryKey, queryFn: skipToken }).data;
  if (!notices || !isFocused || !online || restoring) return null;

  const noticeId = notices.latest?.id ?? null;
  const isDue = !last || last.noticeId !== noticeId || daysBetween(last.date, today) >= DAYS_KEPT;

  function finish(): void {
    queryClient.setQueryData<Preload>(queryKey, { date: today, noticeId });
    setStage("done");
  }
  // The loads leave when they are done, so that a punch does not repeat them.
  return stage !== "done" && (isDue || stage === "later") && <Loads today={today} onDone={finish} />;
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
