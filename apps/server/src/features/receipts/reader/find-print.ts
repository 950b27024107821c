import { sumOf } from "@hr/rules/sum";
import type { Region } from "sharp";

export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface Print {
  region: Region;
  /** Of a typical letter, in pixels. */
  letterHeight: number;
  /** How far the lines are turned clockwise, in degrees. */
  tilt: number;
}

/** On paper that has been evened out to white. Thermal print is often this faint. */
const LIGHTEST_INK = 205;
const FEWEST_LETTERS = 20;
/** This share of the outermost marks is taken for specks. The margin wins back those that were letters. */
const STRAY_SHARE = 0.01;
const MARGIN_IN_LETTERS = 5;
const MAX_TILT = 20;

function isInk(grey: number | undefined): boolean {
  return grey !== undefined && grey <= LIGHTEST_INK;
}

/** The box around the ink that touches a pixel. Erases that ink, so that it is found once. */
function takeMark({ pixels, width }: GreyImage, start: number): Region {
  const top = Math.floor(start / width);
  let [left, right, bottom] = [width, 0, top];
  const waiting = [start];
  for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
    if (!isInk(pixels[at])) continue;
    pixels[at] = 255;
    left = Math.min(left, at % width);
    right = Math.max(right, at % width);
    bottom = Math.max(bottom, Math.floor(at / width));
    waiting.push(at - 1, at + 1, at - width, at + width);
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

function isLetterShaped({ width, height }: Region): boolean {
  return height >= 7 && height <= 150 && width >= height / 4 && width <= height * 1.5;
}

function findLetters(image: GreyImage): Region[] {
  const unread = { ...image, pixels: Uint8Array.from(image.pixels) };
  const marks: Region[] = [];
  for (let at = 0; at < unread.pixels.length; at++) {
    if (isInk(unread.pixels[at])) marks.push(takeMark(unread, at));
  }
  return marks.filter(isLetterShaped);
}

/** Highest at the tilt at which the feet of the letters fall into the fewest rows. */
function alignment(letters: Region[], tilt: number, rowHeight: number): number {
  const slope = Math.tan((tilt * Math.PI) / 180);
  const rows = Map.groupBy(letters, ({ left, top, height }) => Math.round((top + height - left * slope) / rowHeight));
  return sumOf([...rows.values()], (row) => row.length ** 2);
}

function findTilt(letters: Region[], letterHeight: number): number {
  let best = { tilt: 0, score: 0 };
  for (let tilt = -MAX_TILT; tilt <= MAX_TILT; tilt += 0.5) {
    const score = alignment(letters, tilt, letterHeight / 3);
    if (score > best.score) best = { tilt, score };
  }
  return best.tilt;
}

/** Where the text is and how large. Null for a picture that has none. */
export function findPrint(image: GreyImage): Print | null {
  const letters = findLetters(image);
  if (letters.length < FEWEST_LETTERS) return null;

  const quantile = (share: number, measure: (letter: Region) => number): number =>
    letters.map(measure).sort((a, b) => a - b)[Math.floor(share * (letters.length - 1))] ?? 0;
  // Above the median, since small letters and broken ones outnumber capitals and figures.
  const letterHeight = quantile(0.7, ({ height }) => height);
  const margin = letterHeight * MARGIN_IN_LETTERS;
  const left = Math.max(0, quantile(STRAY_SHARE, (letter) => letter.left) - margin);
  const right = Math.min(image.width, quantile(1 - STRAY_SHARE, (letter) => letter.left + letter.width) + margin);
  // No strays are cut from the top or bottom: a lone line there is often the date.
  const top = Math.max(0, quantile(0, (letter) => letter.top) - margin);
  const bottom = Math.min(image.height, quantile(1, (letter) => letter.top + letter.height) + margin);
  const region = { left, top, width: right - left, height: bottom - top };
  return { region, letterHeight, tilt: findTilt(letters, letterHeight) };
}
