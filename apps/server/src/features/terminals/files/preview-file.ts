import type { PunchKind } from "@hr/rules/attendance/punch";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { timeAtOffset } from "@hr/rules/calendar/instants";
import { sumOf } from "@hr/rules/sum";
import { shownDateOf } from "@hr/rules/terminals/file-punch";
import { SEPARATORS, type CodeKind, type Separator } from "@hr/rules/terminals/punch-layout";
import type { Task } from "../../../context/context.ts";
import { batchesByCount } from "./batches.ts";
import { loadCodeHolders } from "./code-holders.ts";
import { filterNewPunches } from "./file-punches.ts";
import { listLayouts, loadLayout } from "./layouts.ts";
import { splitLine } from "./read-lines.ts";
import { listedPunches, readPunchFile, type CodePunches, type UnreadableLine } from "./read-punch-file.ts";

const PUNCHES_LOOKED_UP_AT_ONCE = 5000;
const PUNCHES_SHOWN = 8;
const CODES_SHOWN = 10;

interface PreviewRequest {
  uploadId: string;
  /** By default, whichever fits the file. */
  layoutId?: string | null;
  from?: CalendarDate | null;
}

interface NewPunches {
  newCount: number;
  /** The first and last date of the new punches. */
  start: CalendarDate | null;
  end: CalendarDate | null;
}

interface ShownPunch {
  code: string;
  name: string | undefined;
  date: CalendarDate;
  time: string;
  pressed: PunchKind | null;
}

interface FilePreview extends NewPunches {
  layoutId: string | undefined;
  examples: { separator: Separator; columns: string[] }[];
  knownCount: number;
  peopleCount: number;
  unknownCount: number;
  unknownCodes: string[];
  unreadableCount: number;
  unreadable: (Omit<UnreadableLine, "values"> & { values: string })[];
  punches: ShownPunch[];
}

export async function previewPunchFile(task: Task, { uploadId, layoutId, from }: PreviewRequest): Promise<FilePreview> {
  const { uploader, layouts, findHolder } = await task.inTransaction(async (context) => ({
    uploader: context,
    layouts: layoutId ? [await loadLayout(context, layoutId)] : await listLayouts(context),
    findHolder: await loadCodeHolders(context.db),
  }));
  const { layout, example, codes, unreadableCount, unreadable } = await readPunchFile(uploader, uploadId, {
    layouts,
    from,
  });
  const codeKind = layout?.codeKind ?? "badge";
  const { newCodes, ...fresh } = await findNewPunches(task, codeKind, codes);
  const unknownCodes = newCodes.filter((code) => !findHolder(codeKind, code));

  return {
    ...fresh,
    layoutId: layout?.id,
    examples: SEPARATORS.map((separator) => ({ separator, columns: [splitLine(example, separator)].flat() })),
    knownCount: sumOf(codes, ({ count }) => count) - fresh.newCount,
    peopleCount: newCodes.length - unknownCodes.length,
    unknownCount: unknownCodes.length,
    unknownCodes: unknownCodes.slice(0, CODES_SHOWN),
    unreadableCount,
    unreadable: unreadable.map((line) => ({ ...line, values: JSON.stringify(line.values) })),
    punches: firstPunches(codes).map((punch) => ({ ...punch, name: findHolder(codeKind, punch.code)?.name })),
  };
}

async function findNewPunches(
  task: Task,
  codeKind: CodeKind,
  codes: CodePunches[],
): Promise<NewPunches & { newCodes: string[] }> {
  const newCodes = new Set<string>();
  let [newCount, first, last] = [0, Infinity, -Infinity];
  for (const batch of batchesByCount(codes, PUNCHES_LOOKED_UP_AT_ONCE)) {
    const punches = await task.inTransaction(({ db }) => filterNewPunches(db, codeKind, batch.flatMap(listedPunches)));
    newCount += punches.length;
    for (const { code, shownAt } of punches) {
      newCodes.add(code);
      first = Math.min(first, shownAt);
      last = Math.max(last, shownAt);
    }
  }
  const dateOf = (shownAt: number): CalendarDate | null => (newCount > 0 ? shownDateOf({ shownAt }) : null);
  return { newCount, newCodes: [...newCodes], start: dateOf(first), end: dateOf(last) };
}

function firstPunches(codes: CodePunches[]): Omit<ShownPunch, "name">[] {
  return codes
    .slice(0, PUNCHES_SHOWN)
    .flatMap((ofCode) => listedPunches(ofCode).toSorted((one, other) => one.shownAt - other.shownAt))
    .slice(0, PUNCHES_SHOWN)
    .map((punch) => ({ ...punch, date: shownDateOf(punch), time: timeAtOffset(new Date(punch.shownAt), 0) }));
}
