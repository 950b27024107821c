import { sumOf } from "@hr/rules/sum";
import { directionOf, type Letter } from "./find-letters.ts";
import { draw, greyAt, type GreyImage } from "./grey-image.ts";
import { quantile } from "./quantile.ts";

interface Point {
  x: number;
  y: number;
}

/** How steeply the first and the last line fall to the right. They differ in a photo that was taken from one side. */
interface Slopes {
  top: number;
  bottom: number;
}

function eitherWay(steps: number): number[] {
  return Array.from({ length: 2 * steps + 1 }, (_, at) => at - steps);
}

/** Up to 9° either way. */
const STEPS = eitherWay(11).map((step) => step * 0.015);
const SLOPES = STEPS.flatMap((top) => STEPS.map((bottom) => ({ top, bottom })));

/** The guess that puts the most pairs of letters in the same row. */
function bestAligned<Guess>(guesses: Guess[], letters: Point[], rowOf: (letter: Point, guess: Guess) => number): Guess {
  const scored = guesses.map((guess) => {
    const counts = new Map<number, number>();
    for (const letter of letters) {
      const row = Math.round(rowOf(letter, guess));
      counts.set(row, (counts.get(row) ?? 0) + 1);
    }
    return { guess, pairs: sumOf([...counts.values()], (count) => count * count) };
  });
  return scored.reduce((best, next) => (next.pairs > best.pairs ? next : best)).guess;
}

/** How far the lines are turned clockwise, in degrees. It cannot tell upright from upside down. */
export function tiltOf(letters: Letter[]): number {
  // A till's letters align in columns too, so only the angles near the rough one are tried.
  const roughly = directionOf(letters).angle;
  const degree = Math.PI / 180;
  const angles = eitherWay(30).map((degrees) => roughly + degrees * degree);
  const rowHeight = quantile(letters, 0.5, ({ height }) => height) / 3;
  return (
    bestAligned(angles, letters, ({ x, y }, angle) => (y * Math.cos(angle) - x * Math.sin(angle)) / rowHeight) / degree
  );
}

/** Moves each column up or down so that the lines run level, and a label stays beside its amount. */
export function levelLines(page: GreyImage, letters: Point[], letterHeight: number): GreyImage {
  /** How far a line that crosses the middle of the page at `y` has dropped by `x`. */
  const dropAt = (x: number, y: number, { top, bottom }: Slopes): number =>
    (x - page.width / 2) * (top + ((bottom - top) * y) / page.height);

  const slopes = bestAligned(SLOPES, letters, ({ x, y }, guess) => {
    const roughly = y - dropAt(x, y, guess);
    return (y - dropAt(x, roughly, guess)) / (letterHeight / 4);
  });
  return draw(page, (x, y) => greyAt(page, x, Math.round(y + dropAt(x, y, slopes))));
}
