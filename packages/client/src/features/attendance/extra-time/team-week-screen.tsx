import { addDays, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Stepper } from "../../../ui/fields/stepper.tsx";
import { DayList } from "./day-list.tsx";
import { EXTRA_TIME_WEEK } from "./documents.ts";
import { useExtraTimeText } from "./text.ts";

export default function TeamWeekScreen({ weekStart, view }: { weekStart?: CalendarDate; view?: string }): ReactNode {
  const t = useExtraTimeText();
  const format = useFormat();
  const navigator = useNavigator();
  const decidesAny = useCan("approvals.decideAny");
  const today = useToday();
  const week = weekOf(weekStart ?? today);
  const everyone = view === "everyone";
  const people = usePagedQuery(EXTRA_TIME_WEEK, { weekStart: week.start, everyone });

  const header = (
    <>
      <Stepper
        title={format.period(week)}
        previousLabel={t("previousWeek")}
        nextLabel={t("nextWeek")}
        onStep={(step) => navigator.setParams({ weekStart: addDays(week.start, 7 * step) })}
      />
      {decidesAny && (
        <Segments
          label={t("show")}
          options={[
            { value: false, label: t("forYou") },
            { value: true, label: t("everyone") },
          ]}
          value={everyone}
          onChange={(chosen) => navigator.setParams({ view: chosen ? "everyone" : undefined })}
        />
      )}
    </>
  );

  return <DayList days={{ ...people, data: people.data?.flatMap(({ days }) => days) }} header={header} />;
}
