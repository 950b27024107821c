import Send from "lucide-react-native/icons/send";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Icon } from "../../../ui/icon.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { StepRow } from "./step-row.tsx";
import { useTrailText } from "./text.ts";
import type { Round } from "./use-history.ts";

/** Draws nothing unless the round was rejected. */
export function RejectionBanner({ round }: { round: Round }): ReactNode {
  const t = useTrailText();
  const step = round.steps.find(({ status }) => status === "rejected");
  if (!step?.decidedByName) return null;
  return (
    <Banner
      tone="bad"
      title={t(round.raisedByName ? "increaseRejected" : "rejected", { name: step.decidedByName })}
      message={step.comment}
    />
  );
}

/** Every round, the latest first. The latest one's rejection comment is left to `RejectionBanner`. */
export function Rounds({ rounds }: { rounds: Round[] }): ReactNode {
  return rounds.map((round, index) => <RoundSection key={round.id} round={round} isLatest={index === 0} />);
}

function RoundSection({ round, isLatest }: { round: Round; isLatest: boolean }): ReactNode {
  const t = useTrailText();
  const format = useFormat();
  const steps = round.steps.filter(({ status }) => status !== "dropped");
  return (
    <Section title={isLatest ? t("latestRound") : t("earlierRound")}>
      <Row
        leading={<Icon icon={Send} />}
        title={
          round.raisedByName ? t("increased", { name: round.raisedByName }) : t("sent", { name: round.requesterName })
        }
        subtitle={format.moment(round.submittedAt)}
      />
      {steps.map((step) => (
        <StepRow key={step.id} step={step} withComment={!isLatest || step.status !== "rejected"} />
      ))}
      {round.status === "withdrawn" && (
        <Row
          leading={<Icon icon={Undo2} />}
          title={t("withdrawn")}
          subtitle={round.endedAt && format.moment(round.endedAt)}
        />
      )}
    </Section>
  );
}
