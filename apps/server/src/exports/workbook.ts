// Written by hand, row by row: libraries build a whole workbook in memory first, which for a large company's month
// takes many seconds and gigabytes.
import { Zip, ZipDeflate } from "fflate";
import type { Table } from "./table.ts";
import { escapeXml, SPREADSHEET, STYLES, textsXml, worksheetXml, type Texts } from "./worksheet.ts";

export interface Sheet extends Table {
  /** At most 31 characters, and none of `[]:*?/\`. */
  name: string;
}

interface Part {
  path: string;
  kind: "worksheet" | "styles" | "sharedStrings";
  xml: Iterable<string>;
}

const DECLARATION = `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n`;
const PACKAGE = "http://schemas.openxmlformats.org/package/2006";
const RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const SHEET_NAME = /^[^[\]:*?/\\]{1,31}$/;

export async function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  const texts: Texts = new Map();
  const parts: Part[] = [
    ...sheets.map((sheet, index): Part => ({
      path: `worksheets/sheet${index + 1}.xml`,
      kind: "worksheet",
      xml: worksheetXml(sheet, texts),
    })),
    { path: "styles.xml", kind: "styles", xml: [STYLES] },
    // The sheets gather their texts while they are written, so this part comes after them.
    { path: "sharedStrings.xml", kind: "sharedStrings", xml: textsXml(texts) },
  ];

  return zipXml([
    { path: "[Content_Types].xml", xml: [contentTypesXml(parts)] },
    { path: "_rels/.rels", xml: [relationshipsXml([{ path: "xl/workbook.xml", kind: "officeDocument" }])] },
    { path: "xl/workbook.xml", xml: [workbookXml(sheets)] },
    { path: "xl/_rels/workbook.xml.rels", xml: [relationshipsXml(parts)] },
    ...parts.map(({ path, xml }) => ({ path: `xl/${path}`, xml })),
  ]);
}

function contentTypesXml(parts: Part[]): string {
  const overrides = [{ path: "workbook.xml", kind: "sheet.main" }, ...parts].map(
    ({ path, kind }) => `<Override PartName="/xl/${path}" ContentType="${MEDIA_TYPE}.${kind}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${overrides.join("")}
  </Types>`;
}

function relationshipsXml(targets: { path: string; kind: string }[]): string {
  const links = targets.map(
    ({ path, kind }, index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${kind}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE}/relationships">${links.join("")}</Relationships>`;
}

function workbookXml(sheets: Sheet[]): string {
  const tabs = sheets.map(({ name }, index) => {
    if (!SHEET_NAME.test(name)) throw new Error("Excel would refuse a sheet of this name.");
    return `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`;
  });
  return `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONSHIPS}">
    <bookViews><workbookView/></bookViews>
    <sheets>${tabs.join("")}</sheets>
  </workbook>`;
}

function zipXml(files: { path: string; xml: Iterable<string> }[]): Uint8Array {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });

  for (const { path, xml } of files) {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    file.push(Buffer.from(DECLARATION));
    for (const piece of xml) file.push(Buffer.from(piece));
    file.push(new Uint8Array(), true);
  }
  zip.end();
  return Buffer.concat(pieces);
}
