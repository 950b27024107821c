import { PUNCH_KINDS, type PunchKind } from "@hr/rules/attendance/punch";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { RefusalCode } from "@hr/rules/refusals/codes";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { FilePunch, WallClock } from "@hr/rules/terminals/file-punch";
import type { NamedLayout, PunchLayout } from "@hr/rules/terminals/punch-layout";
import { lineReader, mayHoldPunch } from "@hr/rules/terminals/read-line";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { readUpload, type Uploader } from "../../../files/uploads.ts";
import { asHeavyWork } from "../../../heavy-work.ts";
import type { Runtime } from "../../../services.ts";
import { readLines, splitLine } from "./read-lines.ts";

/** A ZIP file of this size may hold 10,000 punches. */
const HEAVY_FROM_BYTES = 50_000;
const MAX_PUNCHES_OF_ONE = 20_000;
const LINES_TRIED = 50;
const PROBLEMS_SHOWN = 10;
const LONGEST_LINE = 1000;

/** After one of these, the lines that seemed to fit the layout cannot be trusted either. */
const STOPS_THE_FILE = new Set<RefusalCode>(["OTHER_DATE_ORDER", "TOO_MANY_PUNCHES_FOR_ONE"]);

/** What a file holds for one badge or person. Lists of numbers, since a million objects would take much memory. */
export interface CodePunches {
  code: string;
  count: number;
  times: Record<PunchKind | "unknown", WallClock[]>;
}

export interface UnreadableLine extends Pick<Refusal, "code" | "values"> {
  line: number;
  text: string;
}

interface PunchFile {
  /** The one that reads most of the first lines. Null if none reads any. */
  layout: NamedLayout | null;
  /** A line that is likely to hold a punch. */
  example: string;
  codes: CodePunches[];
  unreadableCount: number;
  unreadable: UnreadableLine[];
}

interface Reading {
  /** Of two that fit equally well, the first is taken. */
  layouts: NamedLayout[];
  from?: CalendarDate | null;
}

export async function readPunchFile(uploader: Uploader, uploadId: string, reading: Reading): Promise<PunchFile> {
  async function read(runtime: Runtime): Promise<PunchFile> {
    const bytes = await readUpload(uploader, uploadId);
    const result = await offMainThread(import.meta.url, readPunchFileInThread)(runtime, { ...reading, bytes });
    if ("code" in result) throw Refusal.from(result);
    return result;
  }

  // A large file is read again when it may start, so that those that wait take no memory.
  const isHeavy = (await readUpload(uploader, uploadId)).length >= HEAVY_FROM_BYTES;
  return isHeavy ? asHeavyWork(uploader.runtime, read) : read(uploader.runtime);
}

/** A refusal would lose its class between threads, so it returns as plain data. */
export async function readPunchFileInThread({
  bytes,
  layouts,
  from,
}: Reading & { bytes: Uint8Array }): Promise<PunchFile | Pick<Refusal, "code" | "values">> {
  try {
    const lines = await readLines(bytes);
    const first = lines.values().filter(mayHoldPunch).take(LINES_TRIED).map(shortened).toArray();
    const example = first[Math.floor(first.length / 2)];
    if (!example) throw new Refusal("PUNCH_FILE_EMPTY");

    const layout = bestLayout(layouts, first);
    if (!layout) return { layout, example, codes: [], unreadableCount: 0, unreadable: [] };
    return { layout, example, ...readPunches(lines, layout, from ? Date.parse(from) : -Infinity) };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, values: error.values };
    throw error;
  }
}

function shortened(line: string): string {
  return line.slice(0, LONGEST_LINE);
}

function bestLayout(layouts: NamedLayout[], lines: string[]): NamedLayout | null {
  const scores = layouts.map((layout) => lines.length - readPunches(lines, layout, -Infinity).unreadableCount);
  return layouts[scores.indexOf(Math.max(1, ...scores))] ?? null;
}

function readPunches(lines: string[], layout: PunchLayout, from: WallClock): Omit<PunchFile, "layout" | "example"> {
  const readLine = lineReader(layout);
  const byCode = new Map<string, CodePunches["times"]>();
  const unreadable: UnreadableLine[] = [];
  let unreadableCount = 0;

  function addLine(text: string): void {
    const { code, punches } = readLine(splitLine(text, layout.separator));
    const times = byCode.get(code) ?? { in: [], out: [], unknown: [] };
    byCode.set(code, times);
    for (const { shownAt, pressed } of punches) {
      if (shownAt >= from) times[pressed ?? "unknown"].push(shownAt);
    }
    if (countOf(times) > MAX_PUNCHES_OF_ONE) {
      throw new Refusal("TOO_MANY_PUNCHES_FOR_ONE", { values: { code, limit: MAX_PUNCHES_OF_ONE } });
    }
  }

  for (const [index, line] of lines.entries()) {
    if (!mayHoldPunch(line)) continue;
    const text = shortened(line);
    const refusal = orRefusal(() => addLine(text));
    if (!(refusal instanceof Refusal)) continue;

    const problem = { line: index + 1, text, code: refusal.code, values: refusal.values };
    if (STOPS_THE_FILE.has(refusal.code)) return { codes: [], unreadableCount: 1, unreadable: [problem] };
    unreadableCount += 1;
    if (unreadableCount <= PROBLEMS_SHOWN) unreadable.push(problem);
  }

  const codes = Array.from(byCode, ([code, times]) => withoutRepeats(code, times)).filter(({ count }) => count > 0);
  return { codes, unreadableCount, unreadable };
}

function withoutRepeats(code: string, listed: CodePunches["times"]): CodePunches {
  const times = { in: [...new Set(listed.in)], out: [...new Set(listed.out)], unknown: [...new Set(listed.unknown)] };
  return { code, count: countOf(times), times };
}

function countOf(times: CodePunches["times"]): number {
  return times.in.length + times.out.length + times.unknown.length;
}

export function listedPunches({ code, times }: CodePunches): (FilePunch & { code: string })[] {
  return [...PUNCH_KINDS, null].flatMap((pressed) =>
    times[pressed ?? "unknown"].map((shownAt) => ({ code, shownAt, pressed })),
  );
}
