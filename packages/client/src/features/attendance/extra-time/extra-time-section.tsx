import type { CalendarDate } from "@hr/rules/calendar/dates";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Scale from "lucide-react-native/icons/scale";
import { useState, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { DecisionSheet } from "./decision-sheet.tsx";
import { EXTRA_TIME_DAY, type ExtraTimeDay } from "./documents.ts";
import { partsOf } from "./parts.ts";
import { ReasonSheet } from "./reason-sheet.tsx";
import { useExtraTimeText } from "./text.ts";
import { useStandingText } from "./use-standing-text.ts";

/** A day's extra time, its reason, who decided it, and what the member can do about it. */
export function ExtraTimeSection({ memberId, date }: { memberId: string; date: CalendarDate }): ReactNode {
  const query = useApiQuery(EXTRA_TIME_DAY, { memberId, date });
  // Most days have nothing to show, so a spinner would only make the screen jump.
  if (!query.data && !query.error) return null;
  return <Loaded query={query}>{({ day }) => <LoadedSection key={date} day={day} />}</Loaded>;
}

function LoadedSection({ day }: { day: ExtraTimeDay }): ReactNode {
  const t = useExtraTimeText();
  const standingOf = useStandingText();
  const format = useFormat();
  const today = useToday();
  const isOwn = useWorkplace().member.id === day.memberId;
  const [toDecide, setToDecide] = useState<ExtraTimeDay | null>(null);
  const [isExplaining, setIsExplaining] = useState(false);
  const { extraTime, reason } = day;
  const hasExtraTime = extraTime.minutes > 0;
  const explain = isOwn ? () => setIsExplaining(true) : undefined;
  const mayExplainAhead = isOwn && day.date >= today;
  if (!hasExtraTime && reason === "" && !mayExplainAhead) return null;

  return (
    <>
      <Section title={t("extraTime")} footnote={hasExtraTime ? standingOf(day) : undefined}>
        {partsOf(extraTime).map(({ name, minutes }) => (
          <Row key={name} title={t(name)} value={format.duration(minutes)} />
        ))}
        {reason !== "" && <Row title={t("reason")} subtitle={reason} onPress={explain} />}
        {reason === "" && isOwn && (
          <Row icon={MessageSquareText} title={t(hasExtraTime ? "giveReason" : "giveReasonAhead")} onPress={explain} />
        )}
        {hasExtraTime && day.mayDecide && (
          <Row
            icon={Scale}
            title={t(extraTime.undecidedMinutes > 0 ? "decide" : "change")}
            onPress={() => setToDecide(day)}
          />
        )}
      </Section>
      {toDecide && <DecisionSheet day={toDecide} onClose={() => setToDecide(null)} />}
      {isExplaining && <ReasonSheet day={day} onClose={() => setIsExplaining(false)} />}
    </>
  );
}
