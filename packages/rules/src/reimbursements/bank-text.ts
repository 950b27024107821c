// These letters have no accent to take off.
const SPELLINGS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  Æ: "AE",
  œ: "oe",
  Œ: "OE",
  ø: "o",
  Ø: "O",
  ł: "l",
  Ł: "L",
  đ: "d",
  Đ: "D",
  ð: "d",
  Ð: "D",
  þ: "th",
  Þ: "Th",
  ħ: "h",
  Ħ: "H",
  ı: "i",
  "’": "'",
  "&": "+",
};

/** The text in the characters that every SEPA bank takes. */
export function bankText(text: string, maxLength: number): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^a-zA-Z0-9/?:().,'+-]/g, (character) => SPELLINGS[character] ?? " ")
    .replace(/ +/g, " ")
    .trim()
    .slice(0, maxLength)
    .trim();
}
