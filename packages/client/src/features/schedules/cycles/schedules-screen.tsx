import { inForceOn } from "@hr/rules/calendar/dated";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { AssignableList } from "../assignment/assignable-list.tsx";
import { STORED_SCHEDULES } from "./documents.ts";
import { useCycleSummary, useCycleText } from "./text.ts";

export default function SchedulesScreen(): ReactNode {
  const t = useCycleText();
  const summaryOf = useCycleSummary();
  const today = useToday();
  const query = useApiQuery(STORED_SCHEDULES, {});

  return (
    <AssignableList
      screen="schedule"
      query={{ ...query, data: query.data?.schedules }}
      empty={{ icon: CalendarSync, title: t("empty"), message: t("emptyHint") }}
      addLabel={t("add")}
      summaryOf={({ versions }) => summaryOf(inForceOn(versions, today).days, query.data?.shifts ?? [])}
    />
  );
}
