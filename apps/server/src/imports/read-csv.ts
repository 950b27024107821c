import type { FileEncoding } from "@hr/rules/imports/encodings";
import type { ImportColumn } from "@hr/rules/imports/layout";
import { Refusal } from "@hr/rules/refusals/refusal";
import Papa from "papaparse";
import { decode, encodingChoicesOf, type EncodingChoice } from "./decode.ts";
import { findHeadings, ROWS_SEARCHED } from "./find-headings.ts";
import { countWithin, MAX_CELLS, MAX_LINES } from "./table-size.ts";

const SEPARATORS = [";", ",", "\t", "|"];
const ANY_SEPARATOR = new RegExp(`[${SEPARATORS.join("")}]`, "g");

export function readCsv(
  bytes: Uint8Array,
  columns: readonly ImportColumn[],
  encoding?: FileEncoding | null,
): { rows: string[][]; headingIndex: number; encodingChoices: EncodingChoice[] } {
  // Until the person has chosen, the preview shows the headings as the first choice reads them.
  const encodingChoices = encodingChoicesOf(bytes);
  const text = decode(bytes, encoding ?? encodingChoices[0]?.encoding ?? "utf8").replace(/\r\n?/g, "\n");
  if (text.includes("\0")) throw new Refusal("FILE_NOT_UTF8");
  countWithin(MAX_LINES, text, /\n/g);
  countWithin(MAX_CELLS, text, ANY_SEPARATOR);

  // Papa's own guess at the separator is misled by a title row and by decimal commas.
  const tops = SEPARATORS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(text, { delimiter, preview: ROWS_SEARCHED }).data,
  }));
  const { delimiter, headingIndex } = findHeadings(tops, columns);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [broken] = errors;
  if (broken) throw new Refusal("QUOTE_NOT_CLOSED", { values: { line: (broken.row ?? 0) + 1 } });
  return { rows: data, headingIndex, encodingChoices };
}
