import { createContext, useState } from "react";
import { useLeaveGuard } from "../../../forms/use-leave-guard.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { useTimesheetsText } from "../text.ts";

interface GridCells {
  /** Each cell on screen, as the function that saves what is typed in it and tells whether that was accepted. */
  saves: Set<() => Promise<boolean>>;
  /** A cell counts itself in while it holds refused text, and out again. */
  countRefused: (change: 1 | -1) => void;
}

export const GridCellsContext = createContext<GridCells | null>(null);

/** Gives whether every cell was accepted. */
export async function saveCells({ saves }: GridCells): Promise<boolean> {
  return (await Promise.all([...saves].map((save) => save()))).every(Boolean);
}

/** A refused cell's text is nowhere else, so leaving its week or the screen asks first. */
export function useGridCells(): { cells: GridCells; mayLeaveWeek: () => Promise<boolean> } {
  const t = useTimesheetsText();
  const common = useCommonText();
  const confirm = useConfirm();
  const [refusedCount, setRefusedCount] = useState(0);
  const [cells] = useState<GridCells>(() => ({
    saves: new Set(),
    countRefused: (change) => setRefusedCount((count) => count + change),
  }));
  useLeaveGuard({ unsaved: refusedCount > 0, busy: false });

  async function mayLeaveWeek(): Promise<boolean> {
    const question = { title: common("discardTitle"), message: t("refusedCell"), action: common("discard") };
    return (await saveCells(cells)) || confirm({ ...question, destructive: true });
  }

  return { cells, mayLeaveWeek };
}
