import { needsFix, PROBLEM_KINDS } from "@hr/rules/attendance/grid/problems";
import { isToCheck, type LineKind } from "@hr/rules/payroll/line-kinds";
import type { ReactNode } from "react";
import type { ScreenParams } from "../../../navigation/screen-params.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { MonthDesk } from "../../attendance/grid/month-desk.tsx";
import { PartlyTracked } from "../partly-tracked.tsx";
import { usePayrollMonth, type MonthOverview } from "../use-payroll-month.ts";
import { BoardActions } from "./board-actions.tsx";
import { BoardFigure, BoardStatus } from "./board-figure.tsx";
import { BoardLines } from "./board-lines.tsx";
import { useClosingText, useKindHeading } from "./text.ts";
import { useBoard } from "./use-board.ts";

type Params = ScreenParams["monthClose"];

const FIXED_AMONG_THE_DAYS: LineKind[] = PROBLEM_KINDS.filter(needsFix);

export default function BoardScreen(params: Params): ReactNode {
  const query = usePayrollMonth(params.month);
  return (
    <Loaded query={query}>{({ overview }) => <Board key={overview.month} {...params} overview={overview} />}</Loaded>
  );
}

function Board({ overview, view, siteId }: Params & { overview: MonthOverview }): ReactNode {
  const t = useClosingText();
  const headingOf = useKindHeading();
  const navigator = useNavigator();
  const wide = useIsWide();
  const board = useBoard(overview.month);
  const { summary } = board;
  // A phone has no grid, and what matters in a closed month is its differences.
  const showsLines = view ? view === "lines" : !wide && overview.state !== "open";

  function show(chosen: string, kind: LineKind | null = null): void {
    board.setKind(kind);
    navigator.setParams({ view: chosen });
  }

  const views = (
    <Segments
      label={t("view")}
      options={[
        { value: "days", label: t("daysView") },
        { value: "lines", label: t("linesView") },
      ]}
      value={showsLines ? "lines" : "days"}
      onChange={show}
    />
  );
  if (showsLines) return <BoardLines overview={overview} board={board} views={views} />;

  const Status = wide ? BoardStatus : BoardFigure;
  const otherWork = summary?.counts
    .filter(({ kind }) => !FIXED_AMONG_THE_DAYS.includes(kind) && !isToCheck(kind))
    .map(({ kind, count }) => ({ text: `${headingOf(kind)} (${count})`, onPress: () => show("lines", kind) }));
  return (
    <MonthDesk
      month={overview.month}
      siteId={siteId}
      views={views}
      status={summary && <Status overview={overview} summary={summary} />}
      warning={<PartlyTracked overview={overview} />}
      otherWork={otherWork}
      actions={summary && <BoardActions overview={overview} summary={summary} />}
    />
  );
}
