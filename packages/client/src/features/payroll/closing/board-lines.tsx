import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Segments } from "../../../ui/fields/segments.tsx";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List, type ListGroup } from "../../../ui/list.tsx";
import { PartlyTracked } from "../partly-tracked.tsx";
import { usePayrollText } from "../text.ts";
import type { MonthOverview } from "../use-payroll-month.ts";
import { BoardActions } from "./board-actions.tsx";
import { BoardFigure } from "./board-figure.tsx";
import { LineSheet, type DaysLine } from "./line-sheet.tsx";
import { useClosingText, useKindHeading } from "./text.ts";
import type { Board, Line } from "./use-board.ts";
import { useFixLine } from "./use-fix-line.ts";
import { useLineText } from "./use-line-text.ts";

interface Props {
  overview: MonthOverview;
  board: Board;
  views: ReactNode;
}

/** All that is to resolve or to check, a line each. */
export function BoardLines({ overview, board, views }: Props): ReactNode {
  const t = useClosingText();
  const words = usePayrollText();
  const headingOf = useKindHeading();
  const format = useFormat();
  const navigator = useNavigator();
  const lineText = useLineText();
  const [opened, setOpened] = useState<DaysLine | null>(null);
  const fix = useFixLine(setOpened);
  const { lines, summary, kind, setKind } = board;
  const kinds = (summary?.counts ?? []).map((each) => ({
    value: each.kind,
    label: headingOf(each.kind),
    count: each.count,
  }));
  const empty = overview.state === "open" ? "clear" : "unchanged";

  function groupOf(line: Line): ListGroup {
    const minutes = summary?.counts.find((count) => count.kind === line.kind)?.minutes;
    return { key: line.kind, title: headingOf(line.kind), value: minutes ? format.duration(minutes) : undefined };
  }

  return (
    <Screen width="wide" scroll={false} footer={summary && <BoardActions overview={overview} summary={summary} />}>
      <List
        query={lines}
        header={
          <>
            {views}
            <MonthStepper month={overview.month} onChange={(month) => navigator.setParams({ month })} />
            {summary && <BoardFigure overview={overview} summary={summary} />}
            <PartlyTracked overview={overview} />
            {kinds.length > 1 && (
              <Segments
                label={t("show")}
                options={[{ value: null, label: t("all") }, ...kinds]}
                value={kind}
                onChange={setKind}
              />
            )}
          </>
        }
        empty={{ icon: CircleCheck, title: t(empty), message: t(`${empty}Hint`) }}
        keyOf={(line) => [line.kind, line.personId, line.date, line.request?.id, lineText.what(line)].join()}
        groupOf={groupOf}
        row={(line) => ({
          title: line.name,
          subtitle: lineText.summary(line),
          onPress: () => fix(line),
        })}
        columns={[
          { heading: words("name"), cell: ({ name }) => name },
          { heading: words("date"), cell: lineText.when, share: 0.8 },
          { heading: t("what"), cell: lineText.what, share: 1.8 },
          { heading: t("owner"), cell: lineText.owners },
        ]}
      />
      {opened && <LineSheet month={overview.month} line={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
