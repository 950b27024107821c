import { shownWidgets, type Widget } from "@hr/rules/dashboard/widgets";
import { useIsFocused } from "@react-navigation/native";
import type { Loading } from "../../api/use-api-query.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useClock, type Clock } from "../attendance/clock/use-clock.ts";
import { useDashboard, type Dashboard } from "./use-dashboard.ts";

interface Home {
  query: Loading<Dashboard>;
  clock: Clock;
  /** The role's, until the person's own choice has loaded. */
  widgets: Widget[];
}

export function useHome(): Home {
  const { member, flags } = useWorkplace();
  // Home stays mounted beneath other screens. Their writes reload only its clock, which the next punch depends on.
  const isFocused = useIsFocused();
  const query = useDashboard({ enabled: isFocused });
  const clock = useClock({ loadedBy: isFocused ? query : undefined });
  return { query, clock, widgets: query.data?.widgets ?? shownWidgets(null, member, flags) };
}
