import { weekOf } from "@hr/rules/calendar/dates";
import { isWeekOpen } from "@hr/rules/timesheets/week-lifecycle";
import { useState, type ReactNode } from "react";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import { ApprovalTrail } from "../../approvals/approval-trail.tsx";
import { DecisionButtons } from "../../approvals/request/decision-buttons.tsx";
import { useHistory } from "../../approvals/trail/use-history.ts";
import { useWeekReview, type Review } from "../use-week-review.ts";
import { WeekReview } from "../week-review.tsx";
import { WeekSummary } from "../week-summary.tsx";
import { ReturnWeekSheet } from "./return-week-sheet.tsx";
import { useTeamText } from "./text.ts";
import { useRemind } from "./use-remind.ts";

export default function TeamTimesheetScreen({ id }: { id: string }): ReactNode {
  return <Loaded query={useWeekReview(id)}>{({ review }) => <TeamTimesheet id={id} review={review} />}</Loaded>;
}

function TeamTimesheet({ id, review }: { id: string; review: Review }): ReactNode {
  const t = useTeamText();
  const format = useFormat();
  const remind = useRemind();
  const navigator = useNavigator();
  const history = useHistory(id).data;
  const { isOwn, permissions } = useAccessTo(review);
  const [returning, setReturning] = useState(false);
  const { memberId, memberName, week, days } = review;
  const mayReturn = permissions.includes("timesheets.manage") && week.status === "approved";
  const mayRemind = !isOwn && isWeekOpen(week.status);

  function footer(): ReactNode {
    const [round, stepId] = [history?.rounds[0], history?.stepToDecide];
    if (round && stepId)
      return <DecisionButtons key={stepId} round={round} stepId={stepId} onDecided={navigator.back} />;
    return (
      (mayReturn || mayRemind) && (
        <Actions>
          {mayReturn && <Button kind="secondary" label={t("return")} onPress={() => setReturning(true)} />}
          {mayRemind && <Button label={t("remind")} onPress={() => remind(week.weekStart, memberId)} />}
        </Actions>
      )
    );
  }

  return (
    <Screen footer={footer()}>
      <Header title={memberName} />
      <Text variant="strong" role="heading">
        {format.period(weekOf(week.weekStart))}
      </Text>
      <Section padded>
        <WeekSummary week={week} days={days} />
      </Section>
      <WeekReview {...review} />
      {week.everSubmitted && <ApprovalTrail subjectId={id} />}
      {returning && <ReturnWeekSheet id={id} name={memberName} onClose={() => setReturning(false)} />}
    </Screen>
  );
}
