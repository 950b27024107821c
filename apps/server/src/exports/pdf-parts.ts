import { sumOf } from "@hr/rules/sum";
import type { Content, CustomTableLayout, TableCell } from "pdfmake/interfaces.js";
import { CONTENT_WIDTH, INKS } from "./pdf.ts";

const SMALL = { fontSize: 8, color: INKS.muted };
const GAP = 8;

const RULED: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.6),
  hLineColor: (line) => (line === 1 ? INKS.text : INKS.line),
  vLineWidth: () => 0,
  paddingLeft: (column) => (column === 0 ? 0 : GAP),
  paddingRight: () => 0,
  paddingTop: () => 5,
  paddingBottom: () => 4,
};

export type Detail = string | null | false;

interface Fact {
  label: string;
  value: string;
}

interface PdfColumn<Item> {
  heading: string;
  /** Its share of the page's width. */
  share: number;
  /** Figures keep to the right. */
  figure?: boolean;
  text: (item: Item) => string;
  /** Smaller lines under the text. Empty ones are left out. */
  details?: (item: Item) => Detail[];
}

export interface Issuer {
  name: string;
  logoUri: string | null;
}

/** Every PDF starts with this. `loadIssuer` gives its issuer. */
export function letterhead({ issuer, kind, title }: { issuer: Issuer; kind: string; title: string }): Content {
  const width = CONTENT_WIDTH / 2;
  return [
    issuer.logoUri ? { image: issuer.logoUri, fit: [140, 40], alignment: "right", margin: [0, 0, 0, 6] } : [],
    {
      columns: [
        { text: kind, color: INKS.accent, width },
        { text: issuer.name, alignment: "right", width },
      ],
      bold: true,
      fontSize: 11,
    },
    { text: title, fontSize: 20, bold: true, margin: [0, 6, 0, 12] },
  ];
}

export function heading(text: string): Content {
  return { text, headlineLevel: 1, fontSize: 11, bold: true, margin: [0, 20, 0, 2] };
}

export function footnote(text: string): Content {
  return { text, alignment: "right", margin: [0, 4, 0, 0], ...SMALL };
}

/** A few facts side by side, each under its label. */
export function factRow(facts: Fact[]): Content {
  const width = (CONTENT_WIDTH + GAP) / facts.length - GAP;
  return {
    columns: facts.map(({ label, value }) => ({ stack: [{ text: label, ...SMALL }, value], width })),
    columnGap: GAP,
    fontSize: 10,
    margin: [0, 0, 0, 16],
  };
}

/** A ruled table, whose headings repeat on each page. Its widths are fixed, so a long word wraps within its column. */
export function pdfTable<Item>(columns: PdfColumn<Item>[], items: Item[]): Content {
  const widthOfShare = (CONTENT_WIDTH - GAP * (columns.length - 1)) / sumOf(columns, ({ share }) => share);
  const headings = columns.map((column): TableCell => ({ text: column.heading, alignment: sideOf(column), ...SMALL }));
  return {
    layout: RULED,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: columns.map(({ share }) => share * widthOfShare),
      body: [headings, ...items.map((item) => columns.map((column) => cellOf(column, item)))],
    },
  };
}

function sideOf({ figure }: { figure?: boolean }): "left" | "right" {
  return figure ? "right" : "left";
}

function cellOf<Item>(column: PdfColumn<Item>, item: Item): TableCell {
  const details = (column.details?.(item) ?? []).flatMap((text) => (text ? { text, ...SMALL } : []));
  return { stack: [column.text(item), ...details], alignment: sideOf(column) };
}

/** Sums at the right, which lead to one result. They stay together on a page. */
export function totalsBlock(sums: Fact[], result: Fact): Content {
  return {
    stack: [...sums.map(totalLine), { stack: [totalLine(result)], bold: true, fontSize: 12 }],
    margin: [CONTENT_WIDTH / 2, 8, 0, 0],
    unbreakable: true,
  };
}

function totalLine({ label, value }: Fact): Content {
  return { columns: [label, { text: value, width: "auto" }], columnGap: GAP, margin: [0, 4, 0, 0] };
}
