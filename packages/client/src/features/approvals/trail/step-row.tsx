import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useRoleName } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Icon } from "../../../ui/icon.tsx";
import { Row } from "../../../ui/row.tsx";
import { useTrailText } from "./text.ts";
import type { Step } from "./use-history.ts";

const MARKS = {
  upcoming: { icon: CircleDashed, colour: "muted" },
  waiting: { icon: Hourglass, colour: "accent" },
  approved: { icon: CircleCheck, colour: "good" },
  rejected: { icon: CircleX, colour: "bad" },
} as const;

export function StepRow({ step, withComment }: { step: Step; withComment: boolean }): ReactNode {
  const t = useTrailText();
  const roleName = useRoleName();
  const format = useFormat();
  const { status, comment, onBehalfOfName, delegateName, reassignedByName, decidedAt } = step;
  if (status === "dropped") return null;
  if (step.hasNobody) {
    return (
      <Row leading={<Icon icon={TriangleAlert} colour="warning" />} title={t("nobody")} subtitle={t("nobodyHint")} />
    );
  }

  const notes = [
    step.projectMinutes !== null && `${step.projectNames.join(", ")} · ${format.duration(step.projectMinutes)}`,
    withComment && comment && t("comment", { comment }),
    onBehalfOfName && t("onBehalfOf", { name: onBehalfOfName }),
    status === "waiting" && delegateName && t("standsIn", { name: delegateName }),
    reassignedByName && t("reassigned", { name: reassignedByName }),
    decidedAt && format.moment(decidedAt),
  ];
  return (
    <Row
      leading={<Icon {...MARKS[status]} />}
      title={t(status, { name: step.decidedByName ?? step.approverName ?? roleName("hr") })}
      subtitle={notes.filter(Boolean).join("\n")}
    />
  );
}
