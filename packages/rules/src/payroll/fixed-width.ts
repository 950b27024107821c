import { foldText } from "../search.ts";

export const PADDINGS = ["spacesAfter", "spacesBefore", "zerosBefore"] as const;

/** The place that a file has for a value. */
export interface Room {
  width: number;
  padding: (typeof PADDINGS)[number];
}

const NOT_LATIN_1 = /[^ -~\u00A0-\u00FF]/gu;

/** One byte a character, and on one line. A letter that Latin-1 lacks loses its accent, or else becomes `?`. */
export function toLatin1(text: string): string {
  return text.normalize("NFC").replace(/\s/g, " ").replace(/[‘’]/g, "'").replace(NOT_LATIN_1, plainLetterFor);
}

function plainLetterFor(letter: string): string {
  const plain = foldText(letter).match(/[a-z]/)?.[0] ?? "?";
  return letter === letter.toLowerCase() ? plain : plain.toUpperCase();
}

/** Where zeros fill the room, a number's own leading zeros need none: `0000123` fits in four places. */
function shortest(text: string, { padding }: Room): string {
  return toLatin1(padding === "zerosBefore" ? text.replace(/^0+/, "") : text);
}

export function fits(text: string, room: Room): boolean {
  return shortest(text, room).length <= room.width;
}

/** A code or a figure that is cut short would be another one, so what does not fit shows as `#`. */
export function padded(text: string, room: Room): string {
  const { width, padding } = room;
  const value = shortest(text, room);
  if (value.length > width) return "#".repeat(width);
  if (padding === "spacesAfter") return value.padEnd(width);
  return value.padStart(width, padding === "zerosBefore" ? "0" : " ");
}
