import { FROM_THE_START, inForceOn } from "@hr/rules/calendar/dated";
import { sumOf } from "@hr/rules/sum";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useArea } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import type { Terms } from "../person/person-query.ts";
import { useTermsText } from "./text.ts";

export function TermsSection({ personId, history }: { personId: string; history: Terms[] }): ReactNode {
  const t = useTermsText();
  const format = useFormat();
  const hasTimesheets = useArea("timesheets");
  const navigator = useNavigator();
  const inForce = inForceOn(history, useToday());

  return (
    <Section title={t("title")}>
      {history.map((terms) => {
        const { validFrom, siteName, scheduleName, contractName, pattern, exemptFromClocking, keepsTimesheet } = terms;
        const exceptions = [exemptFromClocking && t("exempt"), hasTimesheets && !keepsTimesheet && t("noTimesheet")];
        const since = validFrom === FROM_THE_START ? t("fromTheStart") : t("fromDate", { date: validFrom });
        const hours = format.duration(sumOf(pattern, ({ morning, afternoon }) => morning + afternoon));
        return (
          <Row
            key={validFrom}
            title={scheduleName ? `${siteName} · ${scheduleName}` : t("summary", { site: siteName, hours })}
            subtitle={[since, contractName, ...exceptions].filter(Boolean).join(" · ")}
            trailing={history.length > 1 && terms === inForce && <Badge tone="good" label={t("inForce")} />}
            onPress={() => navigator.open("personTerms", { id: personId, from: validFrom })}
          />
        );
      })}
      <Row icon={CalendarPlus} title={t("add")} onPress={() => navigator.open("personTerms", { id: personId })} />
      <Row icon={Users} title={t("assign")} onPress={() => navigator.open("assignTerms")} />
    </Section>
  );
}
