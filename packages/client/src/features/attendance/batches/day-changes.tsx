import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useBatchName, useBatchText } from "./text.ts";

const DAY_CHANGES = graphql(`
  query DayChanges($memberId: Id!, $date: Date!) {
    changes: dayChanges(memberId: $memberId, date: $date) {
      id
      kind
      reason
      madeByName
      madeAt
    }
  }
`);

/** Who changed a day without a request, and why. */
export function DayChanges({ memberId, date }: { memberId: string; date: CalendarDate }): ReactNode {
  const t = useBatchText();
  const nameOf = useBatchName();
  const format = useFormat();
  const changes = useApiQuery(DAY_CHANGES, { memberId, date }).data?.changes ?? [];
  if (changes.length === 0) return null;

  return (
    <Section title={t("changes")}>
      {changes.map(({ id, kind, reason, madeByName, madeAt }) => (
        <Row
          key={id}
          title={nameOf(kind)}
          subtitle={[reason, t("madeBy", { name: madeByName, moment: format.moment(madeAt) })]
            .filter(Boolean)
            .join("\n")}
        />
      ))}
    </Section>
  );
}
