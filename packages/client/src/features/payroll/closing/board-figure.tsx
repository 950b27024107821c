import type { MonthState } from "@hr/rules/payroll/month-state";
import type { ReactNode } from "react";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { StateBadge } from "../state-badge.tsx";
import { usePayrollText } from "../text.ts";
import type { MonthOverview } from "../use-payroll-month.ts";
import { useClosingText } from "./text.ts";
import type { BoardSummary } from "./use-board.ts";

interface Props {
  overview: MonthOverview;
  summary: BoardSummary;
}

/** The differences of a closed month, or else what is to resolve. */
function useHeadline({ overview, summary }: Props): { figure: string; caption: string; state: MonthState } {
  const t = useClosingText();
  const format = useFormat();
  const [newest] = overview.versions;
  const { differences, unsettled } = summary;
  if (newest && differences > 0) {
    const caption = t("differences", { count: differences, version: newest.version });
    return { figure: format.number(differences), caption, state: "changed" };
  }
  return {
    figure: format.number(unsettled),
    caption: t("toSettle", { count: unsettled }),
    state: newest ? "closed" : "open",
  };
}

/** The same as `BoardFigure`, on one line. */
export function BoardStatus(props: Props): ReactNode {
  const { figure, caption, state } = useHeadline(props);
  return (
    <Inline>
      <StateBadge state={state} />
      <Text variant="label">{`${figure} ${caption}`}</Text>
    </Inline>
  );
}

export function BoardFigure({ overview, summary }: Props): ReactNode {
  const t = useClosingText();
  const words = usePayrollText();
  const format = useFormat();
  const { figure, caption, state } = useHeadline({ overview, summary });
  const [newest] = overview.versions;
  const { toCheck, remindedAt } = summary;

  return (
    <Section padded>
      <Inline align="flex-start" justify="space-between">
        <Stack gap="none" grow>
          <Text variant="figure">{figure}</Text>
          <Text>{caption}</Text>
        </Stack>
        <StateBadge state={state} />
      </Inline>
      {toCheck > 0 && (
        <Text variant="small" colour="muted">
          {t("toCheck", { count: toCheck })}
        </Text>
      )}
      {newest && (
        <Text variant="small" colour="muted">
          {words("numberedVersion", { version: newest.version })}
          {" · "}
          {words("closedBy", { name: newest.closedBy, moment: format.moment(newest.closedAt) })}
        </Text>
      )}
      {remindedAt ? (
        <Text variant="small" colour="muted">
          {t("remindedAt", { moment: format.moment(remindedAt) })}
        </Text>
      ) : null}
    </Section>
  );
}
