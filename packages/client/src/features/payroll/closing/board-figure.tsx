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

export function BoardFigure({ overview, summary }: { overview: MonthOverview; summary: BoardSummary }): ReactNode {
  const t = useClosingText();
  const words = usePayrollText();
  const format = useFormat();
  const [newest] = overview.versions;
  const { differences, unsettled, toCheck, remindedAt } = summary;
  const changed = newest !== undefined && differences > 0;
  const closedState = changed ? "changed" : "closed";

  return (
    <Section padded>
      <Inline align="flex-start" justify="space-between">
        <Stack gap="none" grow>
          <Text variant="figure">{format.number(changed ? differences : unsettled)}</Text>
          <Text>
            {changed
              ? t("differences", { count: differences, version: newest.version })
              : t("toSettle", { count: unsettled })}
          </Text>
        </Stack>
        <StateBadge state={newest ? closedState : "open"} />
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
