import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import type { Paged } from "../../../api/use-paged-query.ts";
import { useArea } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button, IconButton } from "../../../ui/button.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { List } from "../../../ui/list.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import { BatchSheet, type Batch } from "../batches/batch-sheet.tsx";
import { DayDetail } from "./day-detail.tsx";
import type { GridDay } from "./documents.ts";
import { useGridText } from "./text.ts";
import { suggestionText, useGridDayWords } from "./use-grid-day-words.ts";
import { useQuickFix } from "./use-quick-fix.ts";

function keyOf({ memberId, date }: GridDay): string {
  return memberId + date;
}

/** The grid's work on a phone: each day to fix, with its likely fix as a button. */
export function ProblemList({ problems, header }: { problems: Paged<GridDay>; header: ReactNode }): ReactNode {
  const t = useGridText();
  const words = useGridDayWords();
  const format = useFormat();
  const clocks = useArea("clocking");
  const [batch, setBatch] = useState<Batch | null>(null);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const fixOf = useQuickFix(setBatch);
  const opened = problems.data?.find((day) => keyOf(day) === openKey);
  const close = (): void => setOpenKey(null);

  // A day that has been fixed leaves the list, and its sheet must not come back with an undo.
  if (openKey && !opened) close();

  function rowOf(day: GridDay): RowProps {
    const title = format.date(day.date, "day");
    const subtitle = day.problems.includes("missingPunch") ? suggestionText(day) : words.problems(day)[0];
    const open = (): void => setOpenKey(keyOf(day));
    const fix = fixOf(day);
    if (!fix) return { title, subtitle, onPress: open };

    const trailing = (
      <Inline gap="none">
        <Button key={keyOf(day)} kind="secondary" {...fix} />
        <IconButton icon={ChevronRight} label={t("open", { name: day.name, day: title })} onPress={open} />
      </Inline>
    );
    return { title, subtitle, trailing };
  }

  return (
    <>
      <List
        query={problems}
        header={header}
        empty={{ icon: CircleCheck, title: t("nothingToFix"), message: clocks ? t("nothingToFixHint") : undefined }}
        keyOf={keyOf}
        groupOf={({ memberId, name }) => ({ key: memberId, title: name })}
        row={rowOf}
      />
      {opened && (
        <Sheet title={`${opened.name}, ${format.date(opened.date, "day")}`} onClose={close}>
          <DayDetail day={opened} onCorrected={close} onLeave={close} />
        </Sheet>
      )}
      {batch && <BatchSheet batch={batch} onClose={() => setBatch(null)} />}
    </>
  );
}
