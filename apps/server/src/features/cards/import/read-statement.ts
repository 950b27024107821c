import { hash } from "node:crypto";
import { lastFourOf, withoutCardNumbers } from "@hr/rules/cards/card";
import {
  formatOfHeadings,
  STATEMENT_LAYOUT,
  type PurchaseSign,
  type StatementFileFormat,
} from "@hr/rules/cards/statement-layout";
import { foldWord, textOf } from "@hr/rules/imports/cells";
import { sql } from "kysely";
import type { Task } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { interpretFile, type Answers, type Interpretation } from "../../../imports/interpret-table.ts";
import { isOfx, readOfx } from "./read-ofx.ts";

/** What a person has said about a layout. */
export interface Mapping extends Omit<Answers, "hourFraction"> {
  purchaseSign?: PurchaseSign | null;
}

export interface StatementFile {
  format: StatementFileFormat;
  /** The format's name or, for any other table, a checksum of its headings. */
  layout: string;
  interpretation: Interpretation;
  /** Today's answers, over the saved ones. */
  mapping: Mapping;
  hasSavedMapping: boolean;
}

interface Request extends Mapping {
  withSavedMapping: boolean;
}

async function findSavedMapping(db: Db, layout: string): Promise<Mapping | undefined> {
  const latest = await db
    .selectFrom("cardStatements")
    .select(sql<Mapping>`mapping`.as("mapping"))
    .where("layout", "=", layout)
    .orderBy("position", "desc")
    .limit(1)
    .executeTakeFirst();
  return latest?.mapping;
}

function presetOf(format: StatementFileFormat, { ambiguousDate }: Interpretation): Mapping {
  return {
    purchaseSign: "negative",
    decimalMark: format === "ofx" ? "dot" : null,
    // Wise writes `04-03-2027`. Any other spelling comes from a spreadsheet, which may have turned it round.
    dateOrder: format === "wise" && ambiguousDate?.includes("-") ? "dayFirst" : null,
  };
}

function merged(answers: Mapping, known: Mapping, { encodingChoices }: Interpretation): Mapping {
  const columns = [...(known.mapping ?? []), ...(answers.mapping ?? [])];
  return {
    mapping: [...new Map(columns.map((column) => [column.key, column])).values()],
    dateOrder: answers.dateOrder ?? known.dateOrder,
    decimalMark: answers.decimalMark ?? known.decimalMark,
    encoding: encodingChoices.length > 0 ? (answers.encoding ?? known.encoding) : null,
    purchaseSign: answers.purchaseSign ?? known.purchaseSign,
  };
}

/** Asks nothing that is known. The answer is stored with its request, so it must not hold a card's whole number. */
function asShown(interpretation: Interpretation, known: Mapping): Interpretation {
  const { ambiguousDate, ambiguousNumber, encodingChoices, fileColumns, lines } = interpretation;
  return {
    ...interpretation,
    ambiguousDate: known.dateOrder ? null : ambiguousDate,
    ambiguousNumber: known.decimalMark ? null : ambiguousNumber,
    encodingChoices: known.encoding ? [] : encodingChoices,
    fileColumns: fileColumns.map((column) => ({ ...column, example: withoutCardNumbers(column.example) })),
    lines: lines.map((line) => ({ ...line, cells: { ...line.cells, card: lastFourOf(textOf(line.cells.card)) } })),
  };
}

/** Reads a file by its format's preset, or as the last file with its headings was read. */
export async function readStatementFile(
  { runtime, inTransaction }: Task,
  upload: Buffer,
  request: Request,
): Promise<StatementFile> {
  const file = { bytes: isOfx(upload) ? await readOfx(runtime, upload) : upload, columns: STATEMENT_LAYOUT.columns };
  const firstLook = await interpretFile(runtime, file);
  const headings = firstLook.fileColumns.map(({ heading }) => heading);
  const format = isOfx(upload) ? "ofx" : formatOfHeadings(headings);
  const hasPreset = format !== "other";
  const layout = hasPreset ? format : hash("sha256", headings.map(foldWord).join());

  const saved = hasPreset ? undefined : await inTransaction(({ db }) => findSavedMapping(db, layout));
  const remembered = saved && request.withSavedMapping ? saved : {};
  const known = hasPreset ? presetOf(format, firstLook) : remembered;
  const mapping = merged(request, known, firstLook);
  const interpretation = asShown(await interpretFile(runtime, { ...file, ...mapping }), known);
  return { format, layout, interpretation, mapping, hasSavedMapping: saved !== undefined };
}
