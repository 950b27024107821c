import { strFromU8, strToU8, type Unzipped } from "fflate";

// Zeros, with fixed letters or dashes among them: `00000`, `"P"0000` or `00\-000`.
const CODE_FORMAT = /^(0|[-/]|\\[a-z/-]|"[a-z/-]*")+$/i;
const LONGEST_FORMAT = 60;

const NUMBER_FORMAT = /<(?:\w+:)?numFmt\s[^<>]*>/g;
const CELL_STYLES = /<\/?(?:\w+:)?cellXfs\b/;
const STYLE = /<(?:\w+:)?xf\b[^<>]*>/g;
const WHOLE_NUMBER_CELL = /<((?:\w+:)?)c(\s[^<>]*)>(?:<\1f\b[^<>]*>(?:[^<>]*<\/\1f>)?)?\s*<\1v>(\d{1,15})(?:\.0)?</g;

/** Turns each number that a workbook shows as a code, such as `00005`, into that text. The reader ignores formats. */
export function withShownCodes(parts: Unzipped): Unzipped {
  const formats = codeFormatsByStyle(strFromU8(parts["xl/styles.xml"] ?? new Uint8Array()));
  if (!formats.some(Boolean)) return parts;

  function asShown(cell: string, prefix: string, attributes: string, digits: string): string {
    const format = formats[Number(attribute(attributes, "s") ?? 0)];
    if (!format || (attribute(attributes, "t") ?? "n") !== "n") return cell;
    return `<${prefix}c${attributes.replace(/\st=["']n["']/, "")} t="str"><${prefix}v>${fillIn(format, digits)}<`;
  }

  const sheets = Object.entries(parts)
    .filter(([name]) => name.startsWith("xl/worksheets/"))
    .map(([name, sheet]) => [name, strToU8(strFromU8(sheet).replace(WHOLE_NUMBER_CELL, asShown))]);
  return { ...parts, ...Object.fromEntries(sheets) };
}

function codeFormatsByStyle(styles: string): (string | undefined)[] {
  const formats = new Map<string | undefined, string>();
  for (const [tag] of styles.matchAll(NUMBER_FORMAT)) {
    const format = (attribute(tag, "formatCode") ?? "").replaceAll("&quot;", '"');
    const isCode = format.length <= LONGEST_FORMAT && format.includes("00") && CODE_FORMAT.test(format);
    if (isCode) formats.set(attribute(tag, "numFmtId"), format.replace(/["\\]/g, ""));
  }
  const [, cellStyles = ""] = styles.split(CELL_STYLES);
  return (cellStyles.match(STYLE) ?? []).map((tag) => formats.get(attribute(tag, "numFmtId")));
}

function attribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\s${name}=(["'])(.*?)\\1`).exec(tag)?.[2];
}

/** Each zero of the format takes one digit, and the first takes any that are left over. */
function fillIn(format: string, digits: string): string {
  const [lead, ...afterEachZero] = format.split("0");
  const padded = digits.padStart(afterEachZero.length, "0");
  const spare = padded.length - afterEachZero.length;
  return (
    lead + padded.slice(0, spare) + afterEachZero.map((text, index) => padded.charAt(spare + index) + text).join("")
  );
}
