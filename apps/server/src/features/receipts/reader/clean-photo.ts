import sharp, { type Region } from "sharp";
import { evenOutLight } from "./even-out-light.ts";
import { findLetters, type Letter } from "./find-letters.ts";
import type { Mark } from "./find-marks.ts";
import { greysOf, open, WHITE, type GreyImage } from "./grey-image.ts";
import { tiltOf, levelLines } from "./level-lines.ts";
import { quantile } from "./quantile.ts";

/** In pixels, on a clean page. */
const LETTER_HEIGHT = 28;
const FEWEST_LETTERS = 20;
/** Bounds Tesseract's time and memory. */
const MAX_PIXELS = 4e6;
const MARGIN_IN_LETTERS = 6;
/** This share of the outermost letters is taken for specks. The margin wins back those that were not. */
const STRAY_SHARE = 0.01;
/** In degrees. Levelling the lines fixes this much, and turning a picture softens it. */
const HARMLESS_TILT = 2;

function measure(letters: Letter[], property: keyof Mark, share: number): number {
  return Math.round(quantile(letters, share, (letter) => letter[property]));
}

function regionAround(letters: Letter[], margin: number, page: GreyImage): Region {
  const left = Math.max(0, measure(letters, "x", STRAY_SHARE) - margin);
  const right = Math.min(page.width, measure(letters, "x", 1 - STRAY_SHARE) + margin);
  // No orphans are cut from the top or bottom: a lone line there is often the date.
  const top = Math.max(0, measure(letters, "y", 0) - margin);
  const bottom = Math.min(page.height, measure(letters, "y", 1) + margin);
  return { left, top, width: right - left, height: bottom - top };
}

async function cutOutPrint(page: GreyImage, letters: Letter[]): Promise<GreyImage> {
  // Above the median, since small letters and broken ones outnumber capitals and figures.
  const letterHeight = measure(letters, "height", 0.7);
  const region = regionAround(letters, letterHeight * MARGIN_IN_LETTERS, page);
  const scale = Math.min(LETTER_HEIGHT / letterHeight, Math.sqrt(MAX_PIXELS / (region.width * region.height)));
  const contrast = WHITE / measure(letters, "darkness", 0.7);
  const print = open(page)
    .extract(region)
    .resize(Math.ceil(region.width * scale))
    .linear(contrast, WHITE * (1 - contrast));
  const points = letters.map(({ x, y }) => ({ x: (x - region.left) * scale, y: (y - region.top) * scale }));
  return levelLines(await greysOf(print), points, letterHeight * scale);
}

/** The print alone: black on white, at a set size and level, but maybe upside down. Null if the photo shows no text. */
export async function cleanPhoto(photo: Uint8Array): Promise<GreyImage | null> {
  let page = await evenOutLight(await greysOf(sharp(photo)));
  let letters = await findLetters(page);
  const tilt = tiltOf(letters);
  if (Math.abs(tilt) > HARMLESS_TILT) {
    page = await greysOf(open(page).rotate(-tilt, { background: "white" }));
    letters = await findLetters(page);
  }
  return letters.length < FEWEST_LETTERS ? null : cutOutPrint(page, letters);
}
