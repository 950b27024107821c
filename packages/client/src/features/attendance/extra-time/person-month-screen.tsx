import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { DayList } from "./day-list.tsx";
import { EXTRA_TIME_MONTH } from "./documents.ts";

export default function PersonMonthScreen({ memberId, month }: { memberId: string; month: CalendarMonth }): ReactNode {
  const navigator = useNavigator();
  const query = useApiQuery(EXTRA_TIME_MONTH, { memberId, month });
  return (
    <DayList
      days={{ ...query, data: query.data?.days }}
      header={<MonthStepper month={month} onChange={(other) => navigator.setParams({ month: other })} />}
    />
  );
}
