import { isUtf8 } from "node:buffer";
import { FILE_ENCODINGS, type FileEncoding } from "@hr/rules/imports/encodings";

const LABELS = {
  utf8: "utf-8",
  windowsWestern: "windows-1252",
  windowsCentralEuropean: "windows-1250",
  macWestern: "macintosh",
};

const LONGEST_EXAMPLE = 40;
const BYTES_SAMPLED = 2000;

export interface EncodingChoice {
  encoding: FileEncoding;
  /** The file's first cells with an accent, as this encoding reads them. */
  example: string;
}

export function decode(bytes: Uint8Array, encoding: FileEncoding | "utf8"): string {
  return new TextDecoder(LABELS[encoding]).decode(bytes);
}

/** What to ask about a text file. There is nothing to ask if it is UTF-8. */
export function encodingChoicesOf(bytes: Uint8Array): EncodingChoice[] {
  if (isUtf8(bytes)) return [];
  const firstAccent = bytes.findIndex((byte) => byte > 127);
  const sample = bytes.subarray(Math.max(0, firstAccent - LONGEST_EXAMPLE + 1), firstAccent + BYTES_SAMPLED);
  return FILE_ENCODINGS.map((encoding) => ({ encoding, example: accentedCells(decode(sample, encoding)) }));
}

function accentedCells(text: string): string {
  const cells = text.split(/[;,|"\t\r\n]/).map((cell) => cell.trim().slice(0, LONGEST_EXAMPLE));
  return [...new Set(cells.filter((cell) => /[^ -~]/.test(cell)))].slice(0, 3).join(", ");
}
