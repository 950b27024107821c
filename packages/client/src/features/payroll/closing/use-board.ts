import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { DAY_TOPICS } from "@hr/rules/change-topics";
import { isToCheck, isToResolve, type LineKind } from "@hr/rules/payroll/line-kinds";
import { sumOf } from "@hr/rules/sum";
import type { ResultOf } from "gql.tada";
import { useState } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery, type Paged } from "../../../api/use-paged-query.ts";
import { CHANGE } from "../change-text.ts";
import { GAP } from "../use-fix-gap.ts";

const BOARD = graphql(
  `
    query MonthBoard($month: Month!, $kind: MonthLineKind, $page: PageInput) {
      page: monthBoard(month: $month, kind: $kind, withWorkingTime: true, withTimesheets: false, page: $page) {
        items {
          kind
          personId
          name
          date
          owners
          request {
            subject
            id
            start
            end
          }
          gap {
            ...PayrollGap
          }
          change {
            ...PayrollChange
          }
          days {
            date
            minutes
          }
          findings {
            kind
            minutes
          }
        }
        nextOffset
        counts {
          kind
          count
          minutes
        }
        peopleToRemind
        remindedAt
      }
    }
  `,
  [GAP, CHANGE],
);

type BoardPage = ResultOf<typeof BOARD>["page"];

export type Line = BoardPage["items"][number];

export interface BoardSummary extends Pick<BoardPage, "counts" | "peopleToRemind" | "remindedAt"> {
  differences: number;
  unsettled: number;
  toCheck: number;
  undecidedMinutes: number;
}

export interface Board {
  lines: Paged<Line>;
  summary: BoardSummary | undefined;
  /** Null shows every kind. */
  kind: LineKind | null;
  setKind: (kind: LineKind | null) => void;
}

export function useBoard(month: CalendarMonth): Board {
  const [kind, setKind] = useState<LineKind | null>(null);
  const lines = usePagedQuery(BOARD, { month, kind }, { current: true, topics: DAY_TOPICS });
  const summary = lines.firstAnswer && summaryOf(lines.firstAnswer.page);

  // Once the last line of a kind is fixed, the others come back into view.
  if (kind && summary?.counts.every((count) => count.kind !== kind)) setKind(null);
  return { lines, summary, kind, setKind };
}

function summaryOf({ counts, peopleToRemind, remindedAt }: BoardPage): BoardSummary {
  return {
    counts: counts.filter(({ count }) => count > 0),
    peopleToRemind,
    remindedAt,
    differences: counts.find(({ kind }) => kind === "difference")?.count ?? 0,
    unsettled: sumOf(counts, ({ kind, count }) => (isToResolve(kind) ? count : 0)),
    toCheck: sumOf(counts, ({ kind, count }) => (isToCheck(kind) ? count : 0)),
    undecidedMinutes: counts.find(({ kind }) => kind === "extraTime")?.minutes ?? 0,
  };
}
