import { inForceOn } from "@hr/rules/calendar/dated";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useArea } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Button } from "../../../ui/button.tsx";
import { AssignableList } from "../assignment/assignable-list.tsx";
import { STORED_SCHEDULES } from "./documents.ts";
import { useCycleSummary, useCycleText } from "./text.ts";

export default function SchedulesScreen(): ReactNode {
  const t = useCycleText();
  const summaryOf = useCycleSummary();
  const today = useToday();
  const navigator = useNavigator();
  // Settings then lists no shifts, and an office must still be able to change its usual hours.
  const dailyHours = !useArea("shifts") && (
    <Button kind="secondary" label={t("dailyHours")} onPress={() => navigator.open("shifts")} />
  );
  const query = useApiQuery(STORED_SCHEDULES, {});

  return (
    <AssignableList
      screen="schedule"
      query={{ ...query, data: query.data?.schedules }}
      empty={{ icon: CalendarSync, title: t("empty"), message: t("emptyHint") }}
      addLabel={t("add")}
      otherActions={dailyHours}
      summaryOf={({ versions }) => summaryOf(inForceOn(versions, today).days, query.data?.shifts ?? [])}
    />
  );
}
