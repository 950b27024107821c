import { expect, test } from "vitest";
import { canDraw } from "./pdf-fonts.ts";
import { piecesOf } from "./pdf-scripts.ts";

const fromLeftToRight = (text) => piecesOf(text).map((piece) => piece.text);

test.for(["서울 택시", "東京の宿", "فندق", "฿", "1\u202f250", "מסעדה", "किराना", "ร้านน้ำชา", "உணவகம்", "🍝"])(
  "every letter of %s gets a font that has it",
  (text) => {
    expect(piecesOf(text).filter((piece) => !canDraw(piece.font, piece.text))).toEqual([]);
  },
);

test("Arabic words stand from right to left within a Latin text", () => {
  expect(fromLeftToRight("Hotel فندق النيل")).toEqual(["Hotel ", "النيل", " ", "فندق"]);
});

test("a number within Arabic still reads from left to right", () => {
  expect(fromLeftToRight("غرفة ١٢")).toEqual(["١", "٢", " ", "غرفة"]);
});

test("brackets within Hebrew still enclose their word", () => {
  expect(fromLeftToRight("מלון (חיפה)")).toEqual(["(", "חיפה", ")", " ", "מלון"]);
});

test("a long Hebrew sentence starts on its first line", () => {
  const pieces = fromLeftToRight(`ראשון ${"מלון ".repeat(12)}`);

  expect(pieces[pieces.indexOf("\n") - 1]).toBe("ראשון");
});
