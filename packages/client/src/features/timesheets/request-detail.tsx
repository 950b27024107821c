import { sumOf } from "@hr/rules/sum";
import { minutesDue } from "@hr/rules/timesheets/fill-week";
import type { ReactNode } from "react";
import { useArea } from "../../session/use-access.ts";
import { useFormat } from "../../text/use-format.ts";
import { Section } from "../../ui/layout/section.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Row } from "../../ui/row.tsx";
import { useTimesheetsText } from "./text.ts";
import { useWeekReview } from "./use-week-review.ts";
import { WeekReview } from "./week-review.tsx";

export default function RequestDetail({ id }: { id: string }): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const usesClocking = useArea("clocking");
  return (
    <Loaded query={useWeekReview(id)}>
      {({ review }) => (
        <>
          {!review.isPart && (
            <Section>
              <Row title={t("expected")} value={format.duration(sumOf(review.days, minutesDue))} />
              {usesClocking && (
                <Row title={t("counted")} value={format.duration(sumOf(review.days, (day) => day.countedMinutes))} />
              )}
            </Section>
          )}
          <WeekReview {...review} />
        </>
      )}
    </Loaded>
  );
}
