import { expect, test } from "vitest";
import { assignPages } from "./assign-pages.ts";
import { formatPages } from "./delivery.ts";

const memberIdsByCode = new Map(Object.entries({ A: "anna", B: "bruno", C: "carla" }));

/** Each page is written as its codes, one letter each. */
function assign(pages: string[], facts = {}) {
  const pageCodes = pages.map((codes) => codes.split(""));
  const usual = { kind: "payslip", recipientId: null, givenPages: {} };
  const { pagesByMember, doubtfulPages } = assignPages({ ...usual, pageCodes, memberIdsByCode, ...facts });
  return { pages: Object.fromEntries(pagesByMember), doubts: doubtfulPages.map(({ doubt }) => doubt) };
}

test("a person gets all the pages that name them, wherever they stand", () => {
  expect(assign(["A", "B", "A"])).toEqual({ pages: { anna: [1, 3], bruno: [2] }, doubts: [] });
});

test("a page that names nobody is not guessed from its neighbours", () => {
  expect(assign(["A", "", "A"])).toEqual({ pages: { anna: [1, 3] }, doubts: ["nobody"] });
});

test.for(["AB", "AX"])("a page with the two codes %s goes to nobody", (codes) => {
  expect(assign([codes])).toEqual({ pages: {}, doubts: ["several"] });
});

test("a page of someone unknown goes to nobody", () => {
  expect(assign(["X"])).toEqual({ pages: {}, doubts: ["stranger"] });
});

test("the employer's own code on every page names nobody", () => {
  expect(assign(["XA", "XB", "XC", "X"])).toEqual({ pages: { anna: [1], bruno: [2], carla: [3] }, doubts: ["nobody"] });
});

test("one person's code beside two colleagues is not taken for the employer's", () => {
  expect(assign(["AB", "AC"]).pages).toEqual({});
});

test("a tax statement may list dependants", () => {
  expect(assign(["A", "AXY"], { kind: "taxStatement" }).pages).toEqual({ anna: [1, 2] });
});

test("an unknown person's tax statement does not go to their spouse who works here", () => {
  expect(assign(["X", "XA"], { kind: "taxStatement" }).pages).toEqual({});
});

test("a doubtful page can be given by hand", () => {
  expect(assign(["A", ""], { givenPages: { 2: "anna" } }).pages).toEqual({ anna: [1, 2] });
});

test("a payslip that names a colleague cannot be given by hand", () => {
  expect(assign(["AB"], { givenPages: { 1: "anna" } }).pages).toEqual({});
});

test("a file for one person needs no code, but leaves out a colleague's page", () => {
  expect(assign(["", "X", "B"], { kind: "other", recipientId: "anna" })).toEqual({
    pages: { anna: [1, 2] },
    doubts: ["someoneElse"],
  });
});

test("pages in a row are written as a range", () => {
  expect(formatPages([1, 2, 3, 7, 9, 10])).toBe("1–3, 7, 9–10");
});
