// These letters have no accent to take off.
const SPELLINGS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
};

/** The text in small letters, without accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['‘’ʼ`´]/g, "")
    .replace(/[^ -~]/g, (letter) => SPELLINGS[letter] ?? letter);
}

function wordsOf(text: string): string[] {
  return foldText(text).match(/[^\s,]+/g) ?? [];
}

/** Whether the texts hold every word of the search, in any order. `containsWords` says the same in SQL. */
export function matchesSearch(search: string, ...texts: (string | null | undefined)[]): boolean {
  const searched = foldText(texts.join(" "));
  return wordsOf(search).every((word) => searched.includes(word));
}
