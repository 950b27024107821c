// pdfmake sets a text in one font, from left to right. So other scripts are handed to it as pieces, each with a font
// that has its letters, in the order in which they stand on the line.
import { createRequire } from "node:module";
import type { Bidi } from "bidi-js";
import type { Content } from "pdfmake/interfaces.js";
import { canDraw, fontFor, MAIN_FONT } from "./pdf-fonts.ts";

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** pdfmake would wrap a reversed sentence with its end on the first line. Lines of this length fit a table's column. */
const RIGHT_TO_LEFT_LINE = /\S.{0,29}(?=\s|$)|\S+/gu;

// Its types describe a default export, which its CommonJS build does not have.
const bidi: Bidi = createRequire(import.meta.url)("bidi-js")();
const letters = new Intl.Segmenter();

interface Piece {
  text: string;
  font: string;
}

interface Run extends Piece {
  start: number;
  /** Odd where the text runs from right to left. */
  level: number;
}

function isInWord(letter: string): boolean {
  return /^[\p{Letter}\p{Mark}]/u.test(letter);
}

/** From right to left, only a word's letters stay together: the font joins and reverses those itself. */
function runsOf(line: string, levels: Uint8Array): Run[] {
  const runs: Run[] = [];
  for (const { segment, index } of letters.segment(line)) {
    const level = levels[index] ?? 0;
    const last = runs.at(-1);
    const font = fontFor(segment);
    const isReversed = level % 2 === 1 || RIGHT_TO_LEFT.test(segment);
    if (last?.font === font && last.level === level && (!isReversed || (isInWord(last.text) && isInWord(segment)))) {
      last.text += segment;
    } else {
      const mirrored = level % 2 === 1 ? bidi.getMirroredCharacter(segment) : null;
      runs.push({ text: mirrored ?? segment, font, start: index, level });
    }
  }
  return runs;
}

function piecesOfLine(line: string): Piece[] {
  const embedding = bidi.getEmbeddingLevels(line);
  const places = new Map(bidi.getReorderedIndices(line, embedding).map((index, place) => [index, place]));
  const placeOf = ({ start }: Run): number => places.get(start) ?? start;
  return runsOf(line, embedding.levels)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map(({ text, font }) => ({ text, font }));
}

export function piecesOf(text: string): Piece[] {
  return text
    .normalize()
    .split(/\r?\n/)
    .flatMap((line) => (hasReversedWords(line) ? (line.match(RIGHT_TO_LEFT_LINE) ?? []) : line))
    .flatMap((line, index) => [...(index > 0 ? [{ text: "\n", font: MAIN_FONT }] : []), ...piecesOfLine(line)]);
}

function hasReversedWords(line: string): boolean {
  return line.split(" ").filter((word) => RIGHT_TO_LEFT.test(word)).length > 1;
}

/** The keys under which a pdfmake node holds text or further nodes. */
const NESTING = ["text", "stack", "columns", "ul", "ol", "table", "body"];

function setTexts(node: object): void {
  for (const [key, value] of Object.entries(node)) {
    if (!Array.isArray(node) && !NESTING.includes(key)) continue;
    if (typeof value === "object" && value !== null) setTexts(value);
    if (typeof value !== "string" || "font" in node || canDraw(MAIN_FONT, value)) continue;
    const pieces = piecesOf(value);
    Object.assign(node, { [key]: key === "text" ? pieces : { text: pieces } });
  }
}

/** Replaces, in place, each text that the main font cannot draw. */
export function withEveryScript(content: Content[]): Content[] {
  setTexts(content);
  return content;
}
