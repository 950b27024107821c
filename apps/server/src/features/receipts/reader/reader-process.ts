import type { CalendarDate } from "@hr/rules/calendar/dates";
import { findingsIn } from "@hr/rules/receipts/findings";
import sharp from "sharp";
import { readPhoto } from "./read-photo.ts";

export interface ReadingRequest {
  photo: Uint8Array;
  today: CalendarDate;
}

// No picture is used twice, so a cache would only hold memory.
sharp.cache(false);

// A failure ends this process, so the next photo gets a fresh one.
process.on("message", ({ photo, today }: ReadingRequest) => {
  void readPhoto(photo, today).then((transcripts) => process.send?.(findingsIn(transcripts, today)));
});

// It ends with the server and not before, since a server that is stopping waits for the reading under way.
process.on("disconnect", () => process.exit());
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
