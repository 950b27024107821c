import type { Subject } from "@hr/rules/approvals/subjects";
import { Suspense, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useSlots } from "../../../slots.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded, Spinner } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { recordPath } from "../record-path.ts";
import { RejectionBanner, Rounds } from "../trail/rounds.tsx";
import { useHistory, type Round } from "../trail/use-history.ts";
import { WithdrawButton } from "../trail/withdraw-button.tsx";
import { DecisionButtons } from "./decision-buttons.tsx";
import { ReassignButton } from "./reassign-button.tsx";
import { useRequestText } from "./text.ts";
import type { MarksOf } from "./use-marks.ts";
import { useRequestRow } from "./use-request-row.tsx";

interface Props {
  subject: Subject;
  subjectId: string;
  /** The step to decide, where those of several project leads wait. */
  partId?: string;
  marksOf: MarksOf;
  onDecided: () => void;
}

/** A request with all that its decision needs. It fills a screen, or stands beside the inbox. */
export function RequestView({ subject, subjectId, partId, marksOf, onDecided }: Props): ReactNode {
  const t = useRequestText();
  const rowOf = useRequestRow();
  const { member } = useWorkplace();
  const history = useHistory(subjectId, partId);
  const Detail = useSlots().requestDetails[subject];
  const round = history.data?.rounds[0];
  const stepId = history.data?.stepToDecide;
  const projects = round?.steps.find(({ id }) => id === stepId)?.projectNames.join(", ");
  const sentBack = stepId ? marksOf(stepId) : undefined;

  function footer(): ReactNode {
    if (round && stepId)
      return (
        <DecisionButtons key={stepId} round={round} stepId={stepId} sentBackIds={sentBack?.ids} onDecided={onDecided} />
      );
    return round?.requesterId === member.id && <OpenRecord round={round} />;
  }

  return (
    <Screen pinFooter footer={footer()}>
      <Loaded query={history}>
        {({ rounds, seesRecord, stepToReassign }) => (
          <>
            {round && (
              <Section>
                <Row {...rowOf(round)} />
              </Section>
            )}
            {round && <RejectionBanner round={round} />}
            {stepToReassign !== null && !stepId && <Banner message={t("approvedEarlier")} />}
            {projects ? <Banner message={t("onlyProjects", { projects })} /> : null}
            <Suspense fallback={<Spinner />}>
              {seesRecord ? (
                <Detail id={subjectId} sentBack={sentBack} />
              ) : (
                <Banner tone="muted" message={t("changedSince")} />
              )}
            </Suspense>
            <Rounds rounds={rounds} />
            {round && <WithdrawButton round={round} />}
            {stepToReassign && round ? (
              <ReassignButton key={stepToReassign} stepId={stepToReassign} requesterId={round.requesterId} />
            ) : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function OpenRecord({ round }: { round: Round }): ReactNode {
  const t = useRequestText();
  const navigator = useNavigator();
  return (
    <Actions>
      <Button label={t(round.subject)} onPress={() => navigator.openPath(recordPath(round))} />
    </Actions>
  );
}
