import { expect, test } from "vitest";
import { findManagerCycles } from "./manager-cycles.ts";

const cyclesIn = (managers) => [...findManagerCycles(new Map(Object.entries(managers)))];

test("two teams under one head hold no cycle", () => {
  expect(cyclesIn({ anna: "head", luca: "head", head: null })).toEqual([]);
});

test("someone who only reports into a cycle is not part of it", () => {
  expect(cyclesIn({ anna: "luca", luca: "sara", sara: "luca" })).toEqual(["luca", "sara"]);
});

test("being one's own manager is a cycle", () => {
  expect(cyclesIn({ anna: "anna" })).toEqual(["anna"]);
});
