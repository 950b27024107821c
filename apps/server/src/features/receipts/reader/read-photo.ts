import type { CalendarDate } from "@hr/rules/calendar/dates";
import { linesInDoubt } from "@hr/rules/receipts/findings";
import type { Transcript } from "@hr/rules/receipts/transcript";
import { sumOf } from "@hr/rules/sum";
import { cleanPhoto } from "./clean-photo.ts";
import { keepRows, type GreyImage } from "./grey-image.ts";
import { transcribe, type PlacedLine, type Try } from "./transcribe.ts";

/** Each language's model reads the others' receipts too, and each try makes other mistakes, which the rest outvote. */
const FIRST_TRY: Try = { language: "deu", scale: 1, blur: 1.1, widening: 1 };
const LATER_TRIES: Try[] = [
  { language: "eng", scale: 0.85, blur: 0.8, widening: 1.25 },
  { language: "ita", scale: 1.07, blur: 1, widening: 1.15 },
  { language: "deu", scale: 0.8, blur: 0.6, widening: 1.3 },
];

/** Print that is upside down is read with less confidence than the first, and what is no print with less than the second. */
const UPRIGHT = 40;
const LEGIBLE = 28;
/** In pixels. */
const LINE_MARGIN = 4;

function confidenceIn(lines: Transcript): number {
  const letters = sumOf(lines, ({ text }) => text.length);
  return sumOf(lines, ({ text, confidence }) => (confidence * text.length) / letters);
}

async function readUpright(page: GreyImage): Promise<{ page: GreyImage; lines: PlacedLine[] }> {
  const lines = await transcribe(page, FIRST_TRY);
  if (confidenceIn(lines) >= UPRIGHT) return { page, lines };

  const turned = { ...page, pixels: page.pixels.toReversed() };
  const turnedLines = await transcribe(turned, FIRST_TRY);
  return confidenceIn(turnedLines) > confidenceIn(lines) ? { page: turned, lines: turnedLines } : { page, lines };
}

/** The gaps between the lines stay too, since Tesseract sometimes skips a line in large print. */
function partInDoubt(page: GreyImage, lines: PlacedLine[], inDoubt: PlacedLine[]): GreyImage {
  return keepRows(page, (y) => {
    const covers = ({ top, bottom }: PlacedLine): boolean => y >= top - LINE_MARGIN && y <= bottom + LINE_MARGIN;
    return inDoubt.some(covers) || !lines.some(covers);
  });
}

/** The text of the whole photo, and then further readings of the lines that are in doubt. */
export async function readPhoto(photo: Uint8Array, today: CalendarDate): Promise<Transcript[]> {
  const clean = await cleanPhoto(photo);
  if (!clean) return [];

  const { page, lines } = await readUpright(clean);
  if (confidenceIn(lines) < LEGIBLE) return [];

  const later: Transcript[] = [];
  for (const nextTry of LATER_TRIES) {
    const inDoubt = linesInDoubt(lines, later, today);
    if (inDoubt.length === 0) break;
    later.push(await transcribe(partInDoubt(page, lines, inDoubt), nextTry));
  }
  return [lines, ...later];
}
