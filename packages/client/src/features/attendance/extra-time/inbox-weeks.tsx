import { weekOf } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import ClockPlus from "lucide-react-native/icons/clock-plus";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useArea } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useExtraTimeText } from "./text.ts";

const INBOX_WEEKS = graphql(`
  query ExtraTimeInbox {
    weeks: extraTimeInbox {
      weekStart
      undecidedMinutes
      undecidedDays
      findings
    }
  }
`);

/** Stands above the inbox's requests. What waits for others is not counted, since that takes everyone's days. */
export default function InboxWeeks({ isOwn }: { isOwn: boolean }): ReactNode {
  const usesClocking = useArea("clocking");
  if (isOwn) return <OwnWeeks />;
  return usesClocking && <EveryonesWeek />;
}

function OwnWeeks(): ReactNode {
  const weeks = useApiQuery(INBOX_WEEKS, {}).data?.weeks ?? [];
  if (weeks.length === 0) return null;
  return (
    <Section>
      {weeks.map((week) => (
        <WeekRow key={week.weekStart} week={week} />
      ))}
    </Section>
  );
}

function WeekRow({ week }: { week: ResultOf<typeof INBOX_WEEKS>["weeks"][number] }): ReactNode {
  const t = useExtraTimeText();
  const format = useFormat();
  const navigator = useNavigator();
  const { weekStart, undecidedMinutes, undecidedDays, findings } = week;
  const counts = [
    undecidedDays > 0 && t("daysToDecide", { count: undecidedDays }),
    findings > 0 && t("findings", { count: findings }),
  ];
  return (
    <Row
      brief
      icon={ClockPlus}
      title={t(undecidedDays > 0 ? "extraTime" : "andFindings")}
      subtitle={`${format.period(weekOf(weekStart))}\n${counts.filter(Boolean).join(" · ") || t("allDecided")}`}
      value={undecidedDays > 0 ? format.duration(undecidedMinutes) : undefined}
      onPress={() => navigator.open("extraTime", { weekStart })}
    />
  );
}

function EveryonesWeek(): ReactNode {
  const t = useExtraTimeText();
  const navigator = useNavigator();
  return (
    <Section>
      <Row
        icon={ClockPlus}
        title={t("andFindings")}
        onPress={() => navigator.open("extraTime", { view: "everyone" })}
      />
    </Section>
  );
}
