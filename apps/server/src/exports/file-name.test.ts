import { expect, test } from "vitest";
import { fileNameOf } from "./file-name.ts";

test("a file name has no accents, capitals or punctuation", () => {
  expect(fileNameOf(["Caffè Però S.r.l.", undefined, "0042/A"], "pdf")).toBe("caffe-pero-s-r-l-0042-a.pdf");
});

test.for([
  ["Новый Мир", "новый-мир.csv"],
  ["東京ガス", "東京ガス.csv"],
  ["भारती", "भारती.csv"],
])("%s stays recognisable in a file name", ([name, fileName]) => {
  expect(fileNameOf([name], "csv")).toBe(fileName);
});

test("two long names still fit the 255 bytes that a file system allows", () => {
  const name = fileNameOf(["東".repeat(120), "京".repeat(120), "meal vouchers", "2027-03", "Provisional"], "xlsx");

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
