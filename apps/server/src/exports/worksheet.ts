import { daysBetween } from "@hr/rules/calendar/dates";
import type { Cell, Table } from "./table.ts";

/** A workbook holds each text once, and its cells name it by number. */
export type Texts = Map<string, number>;

export const SPREADSHEET = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";

const MAX_COLUMN_WIDTH = 48;
const ROWS_MEASURED = 200;
const ROWS_AT_A_TIME = 500;
const EXCEL_DAY_ZERO = "1899-12-30";
const NOT_IN_XML = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const MAX_DECIMALS = 15;
const FIRST_OWN_FORMAT = 164;
const FORMATS = ["yyyy-mm-dd", ...Array.from({ length: 1 + MAX_DECIMALS }, (_, count) => `#,##${(0).toFixed(count)}`)];

/** Positions in `cellXfs` below. A number's style lies as many places after `wholeNumber` as it has decimals. */
const STYLE = { heading: 1, date: 2, wholeNumber: 3 };

export const STYLES = `<styleSheet xmlns="${SPREADSHEET}">
  <numFmts count="${FORMATS.length}">
    ${FORMATS.map((code, index) => `<numFmt numFmtId="${FIRST_OWN_FORMAT + index}" formatCode="${code}"/>`).join("")}
  </numFmts>
  <fonts count="2">
    <font><sz val="12"/><name val="Calibri"/></font>
    <font><b/><sz val="12"/><name val="Calibri"/></font>
  </fonts>
  <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="${2 + FORMATS.length}">
    <xf xfId="0"/>
    <xf xfId="0" fontId="1" applyFont="1"/>
    ${FORMATS.map((_, index) => `<xf xfId="0" numFmtId="${FIRST_OWN_FORMAT + index}" applyNumberFormat="1"/>`).join("")}
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

export function escapeXml(text: string): string {
  return text.replace(NOT_IN_XML, "").replace(/[&<>"\r]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function* worksheetXml(table: Table, texts: Texts): Iterable<string> {
  const rows = [table.headings, ...table.rows];
  const columns = columnWidths(table).map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `<worksheet xmlns="${SPREADSHEET}">
    <sheetViews>
      <sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView>
    </sheetViews>
    <cols>${columns.join("")}</cols>
    <sheetData>`;
  for (let first = 0; first < rows.length; first += ROWS_AT_A_TIME) {
    const batch = rows.slice(first, first + ROWS_AT_A_TIME);
    yield batch.map((cells, index) => rowXml(cells, 1 + first + index, texts)).join("");
  }
  yield "</sheetData></worksheet>";
}

export function* textsXml(texts: Texts): Iterable<string> {
  const items = Array.from(texts.keys(), (text) => `<si><t xml:space="preserve">${escapeXml(text)}</t></si>`);
  yield `<sst xmlns="${SPREADSHEET}">${items.join("")}</sst>`;
}

function rowXml(cells: Cell[], row: number, texts: Texts): string {
  const textAttributes = row === 1 ? `t="s" s="${STYLE.heading}"` : `t="s"`;
  const written = cells.map((cell, column) => {
    if (!cell) return "";
    const place = `${columnName(column)}${row}`;
    if (typeof cell === "string") return cellXml(place, textAttributes, numberOfText(cell, texts));
    if ("date" in cell) return cellXml(place, `s="${STYLE.date}"`, daysBetween(EXCEL_DAY_ZERO, cell.date));
    return cellXml(place, `s="${STYLE.wholeNumber + Math.min(cell.decimals, MAX_DECIMALS)}"`, cell.number);
  });
  return `<row r="${row}">${written.join("")}</row>`;
}

function cellXml(place: string, attributes: string, value: number): string {
  return `<c r="${place}" ${attributes}><v>${value}</v></c>`;
}

function numberOfText(text: string, texts: Texts): number {
  const number = texts.get(text) ?? texts.size;
  texts.set(text, number);
  return number;
}

/** A to Z, then AA. */
function columnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnName(Math.floor(index / 26) - 1) + letter;
}

function widthOf(cell: Cell | undefined): number {
  if (!cell) return 0;
  if (typeof cell === "string") return cell.length;
  return "date" in cell ? cell.date.length : cell.number.toFixed(cell.decimals).length + 2;
}

function columnWidths({ headings, rows }: Table): number[] {
  const measured = [headings, ...rows.slice(0, ROWS_MEASURED), ...rows.slice(-1)];
  return headings.map((_, column) =>
    Math.min(MAX_COLUMN_WIDTH, 2 + Math.max(...measured.map((row) => widthOf(row[column])))),
  );
}
