import type { StatementScope } from "@hr/rules/recharge/statement";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { defineText } from "../../text/define-text.ts";
import { useFormat } from "../../text/use-format.ts";
import { Banner } from "../../ui/banner.tsx";

const UNAPPROVED_HOURS = graphql(`
  query UnapprovedHours($scope: RechargeScope!) {
    unapprovedHours(scope: $scope) {
      weeks
      minutes
    }
  }
`);

const useText = defineText("unapprovedHours", {
  title_one: { en: "1 timesheet is not approved yet", it: "1 foglio ore non è ancora approvato" },
  title_other: { en: "{{count}} timesheets are not approved yet", it: "{{count}} fogli ore non sono ancora approvati" },
  message: {
    en: "Until then, {{duration}} for this customer cannot be billed.",
    it: "Fino ad allora non puoi fatturare {{duration}} a questo cliente.",
  },
});

export function UnapprovedHours({ scope }: { scope: StatementScope }): ReactNode {
  const t = useText();
  const format = useFormat();
  const hours = useApiQuery(UNAPPROVED_HOURS, { scope }).data?.unapprovedHours;
  if (!hours?.weeks) return null;
  return (
    <Banner
      tone="warning"
      title={t("title", { count: hours.weeks })}
      message={t("message", { duration: format.duration(hours.minutes) })}
    />
  );
}
