import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { usePeopleText } from "../text.ts";

const OWN_EMPLOYMENT = graphql(`
  query OwnEmployment {
    own: ownEmployment {
      legalName
      codiceFiscale
      payrollNumber
      department
      managerName
      siteName
      scheduleName
      weeklyMinutes
      hireDate
    }
  }
`);

export function OwnEmploymentSection(): ReactNode {
  const t = usePeopleText();
  const format = useFormat();
  const { name } = useWorkplace().member;
  return (
    <Loaded query={useApiQuery(OWN_EMPLOYMENT, {})}>
      {({ own }) => (
        <Section title={t("work")} footnote={t("askHr")}>
          {own.legalName !== name && <Row title={t("legalName")} value={own.legalName} />}
          <Row title={t("managerName")} value={own.managerName ?? "–"} />
          {own.department !== null && <Row title={t("department")} value={own.department} />}
          <Row title={t("siteName")} value={own.siteName ?? "–"} />
          <Row title={t("weeklyHours")} subtitle={own.scheduleName} value={format.duration(own.weeklyMinutes)} />
          <Row title={t("payrollNumber")} value={own.payrollNumber ?? "–"} />
          {own.codiceFiscale !== null && <Row title={t("codiceFiscale")} value={own.codiceFiscale} />}
          <Row title={t("hireDate")} value={format.date(own.hireDate)} />
        </Section>
      )}
    </Loaded>
  );
}
