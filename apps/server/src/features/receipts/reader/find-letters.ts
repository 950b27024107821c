import { sumOf } from "@hr/rules/sum";
import { findMarks, type Mark } from "./find-marks.ts";
import { greysOf, open, WHITE, type GreyImage } from "./grey-image.ts";
import { quantile } from "./quantile.ts";

export interface Letter extends Mark {
  neighbour: Mark;
}

/** On paper that has been evened out to white. Faded thermal print is this faint. */
const LIGHTEST_INK = 235;
/** As shares of how dark the print is. */
const EDGE_OF_LETTER = 0.19;
const FAINTEST_LETTER = 0.4;

/** A letter's height, whichever way the paper lies. */
function sizeOf({ width, height }: Mark): number {
  return Math.max(width, height);
}

function isLetterShaped(mark: Mark): boolean {
  const size = sizeOf(mark);
  return size >= 7 && size <= 150 && Math.min(mark.width, mark.height) >= size / 3;
}

function distance(one: Mark, other: Mark): number {
  return Math.sqrt((one.x - other.x) ** 2 + (one.y - other.y) ** 2);
}

/** The nearest mark of a like size, if one is as near as the next letter of a word. */
function neighbourOf(mark: Mark, marks: Mark[]): Mark | undefined {
  const size = sizeOf(mark);
  return marks
    .filter((other) => other !== mark && distance(mark, other) < 1.3 * size)
    .filter((other) => Math.abs(sizeOf(other) - size) < 0.3 * size)
    .sort((one, other) => distance(mark, one) - distance(mark, other))[0];
}

/** Marks that look like letters in a word. Specks stand alone, and a table's grain is fainter than the print. */
function lettersIn(image: GreyImage): Letter[] {
  const print = quantile(findMarks(image, LIGHTEST_INK).filter(isLetterShaped), 0.9, ({ darkness }) => darkness);
  const marks = findMarks(image, Math.min(LIGHTEST_INK, WHITE - EDGE_OF_LETTER * print))
    .filter(isLetterShaped)
    .filter(({ darkness }) => darkness >= FAINTEST_LETTER * print);
  return marks.flatMap((mark) => {
    const neighbour = neighbourOf(mark, marks);
    return neighbour ? { ...mark, neighbour } : [];
  });
}

/** Roughly the angle of the lines, in radians, since a letter's nearest neighbour is on its own line. */
export function directionOf(letters: Letter[]): { angle: number; agreement: number } {
  // Doubled, the angles of a neighbour to the left and one to the right agree, and can be added up.
  const doubled = letters.map(({ x, y, neighbour }) => 2 * Math.atan2(neighbour.y - y, neighbour.x - x));
  const [down, across] = [sumOf(doubled, Math.sin), sumOf(doubled, Math.cos)];
  return { angle: Math.atan2(down, across) / 2, agreement: Math.hypot(down, across) };
}

/** Blurring joins the pieces of dotted or worn letters, but runs small ones together. The more orderly result counts. */
export async function findLetters(page: GreyImage): Promise<Letter[]> {
  const crisp = lettersIn(page);
  const blurred = lettersIn(await greysOf(open(page).blur(1.2)));
  return directionOf(blurred).agreement > directionOf(crisp).agreement ? blurred : crisp;
}
