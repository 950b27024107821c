import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { defineText } from "../../text/define-text.ts";
import { useFormat } from "../../text/use-format.ts";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";

const DAY_PAY_LINES = graphql(`
  query DayPayLines($memberId: Id, $date: Date!) {
    lines: dayPayLines(memberId: $memberId, date: $date) {
      key
      code
      name
      minutes
      premium
    }
  }
`);

const useText = defineText("dayPayLines", {
  title: { en: "For payroll", it: "Per le paghe" },
  code: { en: "Code {{code}}", it: "Codice {{code}}" },
  premium: { en: "part of the hours above", it: "comprese nelle ore sopra" },
});

export function DayPayLines({ memberId, date }: { memberId: string; date: CalendarDate }): ReactNode {
  const t = useText();
  const format = useFormat();
  const lines = useApiQuery(DAY_PAY_LINES, { memberId, date }).data?.lines ?? [];
  if (lines.length === 0) return null;

  return (
    <Section title={t("title")}>
      {lines.map(({ key, code, name, minutes, premium }) => (
        <Row
          key={key}
          title={name}
          subtitle={[code && t("code", { code }), premium && t("premium")].filter(Boolean).join(" · ")}
          value={minutes === null ? "1" : format.duration(minutes)}
        />
      ))}
    </Section>
  );
}
