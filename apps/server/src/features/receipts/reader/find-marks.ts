import { WHITE, type GreyImage } from "./grey-image.ts";

/** A patch of ink. */
export interface Mark {
  /** Of its middle. */
  x: number;
  y: number;
  width: number;
  height: number;
  /** Of its darkest pixel, from 0 to 255. */
  darkness: number;
}

/** The ink that touches a pixel. Erases that ink, so that it is found once. */
function takeMark({ pixels, width }: GreyImage, start: number, lightestInk: number): Mark {
  const top = Math.floor(start / width);
  let [left, right, bottom, darkest] = [width, 0, top, WHITE];
  const waiting = [start];
  for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
    const grey = pixels[at] ?? WHITE;
    if (grey > lightestInk) continue;
    pixels[at] = WHITE;
    darkest = Math.min(darkest, grey);
    left = Math.min(left, at % width);
    right = Math.max(right, (at % width) + 1);
    bottom = Math.max(bottom, Math.floor(at / width) + 1);
    waiting.push(at - 1, at + 1, at - width, at + width);
  }
  const darkness = WHITE - darkest;
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top, darkness };
}

export function findMarks(image: GreyImage, lightestInk: number): Mark[] {
  const pixels = new Uint8Array(image.pixels);
  const unread = { ...image, pixels };
  const marks: Mark[] = [];
  for (let at = 0; at < pixels.length; at++) {
    if ((pixels[at] ?? WHITE) <= lightestInk) marks.push(takeMark(unread, at, lightestInk));
  }
  return marks;
}
