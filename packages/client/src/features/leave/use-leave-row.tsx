import type { LeaveStatus } from "@hr/rules/leave/lifecycle";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { Badge } from "../../ui/badge.tsx";
import type { RowProps } from "../../ui/row.tsx";
import type { Tone } from "../../ui/theme.ts";
import { useLeaveText } from "./text.ts";
import { LEAVE_SPAN, useLeaveFormat } from "./use-leave-format.ts";

export const LEAVE_ROW = graphql(
  `
    fragment LeaveRow on Leave {
      id
      categoryName
      status
      counted
      unit
      ...LeaveSpan
    }
  `,
  [LEAVE_SPAN],
);

export const STATUS_TONES: Record<LeaveStatus, Tone> = {
  submitted: "warning",
  approved: "good",
  rejected: "bad",
  cancelled: "muted",
};

export function useLeaveRow(): (leave: ResultOf<typeof LEAVE_ROW>) => RowProps {
  const t = useLeaveText();
  const format = useLeaveFormat();
  return (leave) => ({
    title: leave.categoryName,
    subtitle: format.span(leave),
    value: format.amount(leave.counted, leave.unit),
    trailing: <Badge label={t(leave.status)} tone={STATUS_TONES[leave.status]} />,
  });
}
