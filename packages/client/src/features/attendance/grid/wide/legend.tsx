import { PROBLEM_KINDS } from "@hr/rules/attendance/grid/problems";
import type { ReactNode } from "react";
import { useArea } from "../../../../session/use-access.ts";
import { Inline } from "../../../../ui/layout/stack.tsx";
import { Text } from "../../../../ui/text.tsx";
import { useGridText, useProblemName } from "../text.ts";
import { ACCEPTED_SIGN, MARKS } from "./day-cell.tsx";

export function Legend(): ReactNode {
  const t = useGridText();
  const nameOf = useProblemName();
  const clocks = useArea("clocking");
  return (
    <Inline gap="m" wrap>
      {PROBLEM_KINDS.filter((kind) => clocks || kind === "request").map((kind) => (
        <Text key={kind} variant="caption" colour={MARKS[kind].tone ?? "muted"}>
          {MARKS[kind].sign} {nameOf(kind)}
        </Text>
      ))}
      {clocks && (
        <Text variant="caption" colour="muted">
          {ACCEPTED_SIGN} {t("accepted")}
        </Text>
      )}
    </Inline>
  );
}
