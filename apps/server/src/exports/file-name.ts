// A letter may take three bytes, and a file's name has 255.
const MAX_PART_LENGTH = 32;

// Other scripts need their marks to be read.
const LATIN_ACCENTS = /(?<=\p{Script=Latin})\p{Mark}+/gu;
const WORD = /[\p{Letter}\p{Mark}\p{Number}]+/gu;

/** Letters and digits only, which every file system and share sheet takes. */
export function fileNameOf(parts: (string | undefined)[], extension: string): string {
  const name = parts.map((part = "") => part.slice(0, MAX_PART_LENGTH)).join(" ");
  const unaccented = name.normalize("NFD").replace(LATIN_ACCENTS, "").normalize("NFC");
  const words = unaccented.toLowerCase().match(WORD) ?? [];
  return `${words.join("-")}.${extension}`;
}
