import type { CalendarDate } from "@hr/rules/calendar/dates";
import { findingsIn, isSettled, NOTHING_FOUND, type Findings } from "@hr/rules/receipts/findings";
import type { Transcript } from "@hr/rules/receipts/transcript";
import { cleanPhoto, render, type Rendering } from "./clean-photo.ts";
import { transcribe, type ReaderLanguage } from "./transcribe.ts";

/** Each language's model reads the others' receipts too, and each try makes other mistakes, which the rest outvote. */
const TRIES: (Rendering & { language: ReaderLanguage })[] = [
  { language: "deu", letterHeight: 32, blur: 1.2, widening: 1 },
  { language: "eng", letterHeight: 26, blur: 0.8, widening: 1.25 },
  { language: "ita", letterHeight: 30, blur: 1, widening: 1.2 },
];

export async function readPhoto(photo: Uint8Array, today: CalendarDate): Promise<Findings> {
  const clean = await cleanPhoto(photo);
  if (!clean) return NOTHING_FOUND;

  const transcripts: Transcript[] = [];
  for (const { language, ...rendering } of TRIES) {
    transcripts.push(await transcribe(await render(clean, rendering), language));
    if (isSettled(transcripts, today)) break;
  }
  return findingsIn(transcripts, today);
}
