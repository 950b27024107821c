import { setImmediate } from "node:timers/promises";
import { textOf } from "@hr/rules/imports/cells";
import { missingColumns } from "@hr/rules/imports/layout";
import { tableRow } from "@hr/rules/imports/table-row";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext, WritingTask } from "../context/context.ts";
import { readUpload, uploaderWith } from "../files/uploads.ts";
import { asHeavyWork } from "../heavy-work.ts";
import type { Runtime } from "../services.ts";
import {
  IMPORT_OUTCOMES,
  type ImportItem,
  type ImportOutcome,
  type ImportPlan,
  type ImportQuestion,
  type MatchedColumn,
  type TableImport,
} from "./define-import.ts";
import { interpretFile, type Answers, type Interpretation, type MappedLine } from "./interpret-table.ts";
import { noteNaming } from "./note-naming.ts";
import { checkUnpackedSize } from "./unpacked-size.ts";

export const HEAVY_FROM_BYTES = 200_000;
const LINES_BETWEEN_PAUSES = 1000;
const MOST_PROBLEMS_SHOWN = 50;
const MOST_ITEMS_SHOWN = 2000;
const LONGEST_CELL_SHOWN = 120;
const TOTALS_LEFT_OUT = {
  en: "The totals on these lines of the file are left out",
  it: "Sono esclusi i totali in queste righe del file",
};

export interface ImportRequest extends Answers {
  uploadId: string;
  /** False for a preview. */
  apply: boolean;
}

interface Fault {
  line: MappedLine;
  refusal: Refusal;
}

interface ImportProblem {
  /** Counts only the rows that hold data. */
  row: number;
  line: number;
  column: string | null;
  cell: string;
  code: string;
  values: string;
}

export interface ImportReport
  extends
    Pick<Interpretation, "fileColumns" | "mapping" | "ambiguousDate" | "ambiguousNumber">,
    Pick<Interpretation, "ambiguousHours" | "hourFraction" | "encodingChoices">,
    Record<ImportOutcome, number> {
  status: "unsettled" | "faulty" | "ready" | "applied";
  problemCount: number;
  problems: ImportProblem[];
  items: ImportItem[];
  notes: string[];
  questions: ImportQuestion[];
}

/** Previews an uploaded table, or applies all of it if no row is wrong. */
export async function runImport<Key extends string, Row extends object>(
  task: WritingTask,
  definition: TableImport<Key, Row>,
  request: ImportRequest,
): Promise<ImportReport> {
  const uploader = await uploaderWith(task, definition.permission);
  const read = (): Promise<Buffer> => readUpload(uploader, request.uploadId);

  async function run(runtime: Runtime): Promise<ImportReport> {
    const interpretation = await interpretFile(runtime, {
      ...request,
      bytes: await read(),
      columns: definition.layout.columns,
    });
    const transact = request.apply ? task.commit : task.inTransaction;
    return transact((context) => importTable(context, definition, interpretation, request));
  }

  // A large file is read again when it may start, so that those that wait take no memory.
  const isHeavy = checkUnpackedSize(await read()) >= HEAVY_FROM_BYTES;
  return isHeavy ? asHeavyWork(task.runtime, run) : run(task.runtime);
}

export async function importTable<Key extends string, Row extends object>(
  context: MemberContext,
  definition: TableImport<Key, Row>,
  interpretation: Interpretation,
  request: ImportRequest,
): Promise<ImportReport> {
  const { lines: _lines, ...reading } = interpretation;
  const blank = { ...reading, problemCount: 0, problems: [], notes: [], questions: [], ...summarise([]) };
  if (!interpretation.isSettled) return { ...blank, status: "unsettled" };

  const { plan, faults } = await planImport(context, definition, interpretation, request);
  const report = { ...blank, questions: plan.questions ?? [] };
  if (faults.length > 0) {
    const firstFaults = faults.toSorted((a, b) => a.line.line - b.line.line).slice(0, MOST_PROBLEMS_SHOWN);
    const problems = firstFaults.map((fault) => problemOf(fault, interpretation));
    return { ...report, status: "faulty", problemCount: faults.length, problems };
  }
  if (report.questions.some(({ isOpen }) => isOpen)) return { ...report, status: "unsettled" };

  if (request.apply) await plan.apply();
  const totals = noteNaming(TOTALS_LEFT_OUT, interpretation.totalLines.map(String));
  const notes = [...(plan.notes ?? []), ...totals].map((note) => note[context.member.language]);
  return { ...report, ...summarise(plan.items), notes, status: request.apply ? "applied" : "ready" };
}

async function planImport<Key extends string, Row extends object>(
  context: MemberContext,
  { layout, readRow, plan }: TableImport<Key, Row>,
  { lines, conventions, mapping, fileColumns }: Interpretation,
  answers: Answers,
): Promise<{ plan: ImportPlan; faults: Fault[] }> {
  const isInFile = (key: Key): boolean => mapping.some((column) => column.key === key && column.position !== null);

  function readLine(line: MappedLine): Row | null {
    if (line.isTooLong) throw new Refusal("ROW_TOO_LONG");
    const cells = tableRow<Key>((key) => line.cells[key] ?? "", conventions);
    const [unfilled] = missingColumns(layout.columns, cells.has);
    if (unfilled) {
      throw new Refusal("REQUIRED", { field: [unfilled.key, ...(unfilled.alternatives ?? [])].find(isInFile) });
    }
    return readRow(cells);
  }

  const faults: Fault[] = [];
  const lineByRow = new Map<Row, MappedLine>();
  for (const [index, line] of lines.entries()) {
    // Other requests are answered in the pauses.
    if (index % LINES_BETWEEN_PAUSES === 0) await setImmediate();
    try {
      const row = readLine(line);
      if (row) lineByRow.set(row, line);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      faults.push({ line, refusal: error });
    }
  }

  function refuse(row: Row, refusal: Refusal): void {
    const line = lineByRow.get(row);
    if (!line) throw refusal;
    faults.push({ line, refusal });
  }

  function columnOf(key: Key): MatchedColumn {
    const position = mapping.find((column) => column.key === key)?.position;
    const byHand = (answers.mapping ?? []).some((column) => column.key === key);
    return { heading: fileColumns[position ?? -1]?.heading ?? "", byHand };
  }
  return { plan: await plan(context, [...lineByRow.keys()], refuse, columnOf), faults };
}

function problemOf({ line, refusal }: Fault, { lines }: Interpretation): ImportProblem {
  return {
    row: lines.indexOf(line) + 1,
    line: line.line,
    column: refusal.field ?? null,
    cell: textOf(line.cells[refusal.field ?? ""]).slice(0, LONGEST_CELL_SHOWN),
    code: refusal.code,
    values: JSON.stringify(refusal.values),
  };
}

function summarise(items: ImportItem[]): Pick<ImportReport, ImportOutcome | "items"> {
  const withOutcome = (wanted: ImportOutcome): ImportItem[] => items.filter(({ outcome }) => outcome === wanted);
  return {
    added: withOutcome("added").length,
    changed: withOutcome("changed").length,
    unchanged: withOutcome("unchanged").length,
    items: IMPORT_OUTCOMES.flatMap(withOutcome).slice(0, MOST_ITEMS_SHOWN),
  };
}
