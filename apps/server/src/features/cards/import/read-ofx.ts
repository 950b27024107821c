import { isUtf8 } from "node:buffer";
import { Refusal } from "@hr/rules/refusals/refusal";
import { XMLParser } from "fast-xml-parser";
import Papa from "papaparse";
import { z } from "zod";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { decode } from "../../../imports/decode.ts";
import type { Runtime } from "../../../services.ts";

const LISTS = ["CCSTMTTRNRS", "STMTTRNRS", "STMTTRN"];
const parser = new XMLParser({ parseTagValue: false, processEntities: false, isArray: (name) => LISTS.includes(name) });

const optional = z.string().default("");
const transaction = z.object({
  DTPOSTED: z.string(),
  DTUSER: optional,
  TRNAMT: z.string(),
  FITID: optional,
  NAME: optional,
  MEMO: optional,
  TRNTYPE: optional,
  CURRENCY: z.object({ CURSYM: z.string() }).optional(),
});
const account = z.object({ ACCTID: z.string() }).optional();
const statement = z.object({
  CURDEF: z.string(),
  CCACCTFROM: account,
  BANKACCTFROM: account,
  BANKTRANLIST: z.object({ STMTTRN: z.array(transaction).default([]) }).optional(),
});
const ofxFile = z.object({
  OFX: z.object({
    CREDITCARDMSGSRSV1: z.object({ CCSTMTTRNRS: z.array(z.object({ CCSTMTRS: statement })) }).optional(),
    BANKMSGSRSV1: z.object({ STMTTRNRS: z.array(z.object({ STMTRS: statement })) }).optional(),
  }),
});

const EMPTY_UNCLOSED_VALUE = /<(NAME|MEMO|FITID|CHECKNUM|REFNUM|SIC|DTUSER)>\s*(?=<(?!\/\1>))/g;
const VALUE = /<([\w.]+)>([^<]*[^<\s])\s*(?:<\/\1>)?/g;

export function isOfx(bytes: Buffer): boolean {
  return bytes.subarray(0, 1000).includes("<OFX>");
}

/** A value needs no closing tag in version 1, and some banks leave it out in version 2. */
function asXml(text: string): string {
  return text.slice(text.indexOf("<OFX>")).replace(EMPTY_UNCLOSED_VALUE, "").replace(VALUE, "<$1>$2</$1>");
}

function rowsOf({ CURDEF, CCACCTFROM, BANKACCTFROM, BANKTRANLIST }: z.output<typeof statement>): object[] {
  return (BANKTRANLIST?.STMTTRN ?? []).map((line) => ({
    Date: (line.DTUSER || line.DTPOSTED).slice(0, 8),
    Merchant: (line.NAME || line.MEMO || line.TRNTYPE).replaceAll("&amp;", "&").replaceAll("&apos;", "'"),
    Amount: line.TRNAMT.replace(",", "."),
    Currency: line.CURRENCY?.CURSYM ?? CURDEF,
    "Card number": (CCACCTFROM ?? BANKACCTFROM)?.ACCTID ?? "",
    "Transaction ID": line.FITID,
  }));
}

/** The transactions as CSV, so that they are previewed and checked like any table. Null if the file cannot be read. */
export function ofxAsCsv(bytes: Uint8Array): string | null {
  // Version 1 is in Windows-1252, and version 2 in UTF-8.
  const text = decode(bytes, isUtf8(bytes) ? "utf8" : "windowsWestern");
  if (!text.includes("</OFX>")) return null;

  try {
    const { CREDITCARDMSGSRSV1: cards, BANKMSGSRSV1: accounts } = ofxFile.parse(parser.parse(asXml(text))).OFX;
    return Papa.unparse([
      ...(cards?.CCSTMTTRNRS ?? []).flatMap(({ CCSTMTRS }) => rowsOf(CCSTMTRS)),
      ...(accounts?.STMTTRNRS ?? []).flatMap(({ STMTRS }) => rowsOf(STMTRS)),
    ]);
  } catch {
    return null;
  }
}

export async function readOfx(runtime: Runtime, bytes: Uint8Array): Promise<Buffer> {
  const csv = await offMainThread(import.meta.url, ofxAsCsv)(runtime, bytes);
  if (csv === null) throw new Refusal("OFX_UNREADABLE");
  return Buffer.from(csv);
}
