import { expect, test } from "vitest";
import { foldText } from "../search.ts";
import { cluesTo, mentionReplacer } from "./mentions.ts";

const NICCOLO = {
  names: ["Niccolò D'Angelo"],
  codes: ["n.dangelo@acme.example", "IT60X0542811101000000123456", "PRVTST80A01Z999U"],
};

function replaced(text, { person = NICCOLO, names = [], codes = [] } = {}) {
  return mentionReplacer(person, { names, codes }, "X")(text);
}

const MENTIONS = [
  ["Dinner with Niccolò D'Angelo, twice.", "Dinner with X, twice."],
  ["“D’ANGELO, NICCOLO” (late)", "“X” (late)"],
  ["Niccolò D'Angelo's trip", "X's trip"],
  ["sheet-niccolo-d-angelo-2027.pdf", "sheet-X-2027.pdf"],
  ["First line\nNiccolo\u0300 DAngelo", "First line\nX"],
  ["Write to N.DAngelo@acme.example!", "Write to X!"],
  ["Pay IT60 X054 2811 1010 0000 0123 456 today", "Pay X today"],
  ["CF prvtst80a01z999u", "CF X"],
];

test.for(MENTIONS)("%j loses its mention", ([text, expected]) => {
  expect(replaced(text)).toBe(expected);
});

test.for(MENTIONS)("%j holds a clue", ([text]) => {
  expect(cluesTo(NICCOLO).some((clue) => foldText(text).includes(foldText(clue)))).toBe(true);
});

test("a text without a mention stays exactly as it is", () => {
  const text = "  Niccolò D'Angelone — 12,50 € 🍝\n";

  expect(replaced(text)).toBe(text);
});

test("a namesake's name stays", () => {
  expect(replaced("Ask Niccolò D'Angelo", { names: ["Niccolo D'Angelo"] })).toBe("Ask Niccolò D'Angelo");
});

test("a colleague's longer name stays", () => {
  const text = "Pier Niccolò D'Angelo and Niccolò D'Angelo";

  expect(replaced(text, { names: ["Pier Niccolò D'Angelo"] })).toBe("Pier Niccolò D'Angelo and X");
});

test("two colleagues in a list do not make up the name", () => {
  const text = "Sara D'Angelo, Niccolò Villa";

  expect(replaced(text, { names: ["Sara D'Angelo", "Niccolò Villa"] })).toBe(text);
});

test("an address that a colleague has now stays", () => {
  expect(replaced("To n.dangelo@acme.example", { codes: ["n.dangelo@acme.example"] })).toBe(
    "To n.dangelo@acme.example",
  );
});

test("a name of one word is replaced only where it stands alone", () => {
  const person = { names: ["May"], codes: [] };

  expect([replaced("May", { person }), replaced("Closed May 2027", { person })]).toEqual(["X", "Closed May 2027"]);
});

test("a name without letters matches nothing", () => {
  expect(replaced("–", { person: { names: ["***"], codes: [""] } })).toBe("–");
});
