import { mergeEdits } from "./merge-edits.ts";

const base = { name: "Anna", manager: null, policy: { allowance: "26", accrual: "yearly" }, sites: ["Rome"] };

test("each side keeps the fields that it alone changed", () => {
  const mine = { ...base, name: "Anna Rossi" };
  const theirs = { ...base, manager: { id: "1", name: "Marco" } };

  expect(mergeEdits({ base, mine, theirs }, "mine")).toEqual({ ...theirs, name: "Anna Rossi" });
});

test("the fields of a group are merged one by one", () => {
  const mine = { ...base, policy: { allowance: "28", accrual: "yearly" } };
  const theirs = { ...base, policy: { allowance: "26", accrual: "monthly" } };

  expect(mergeEdits({ base, mine, theirs }, "mine").policy).toEqual({ allowance: "28", accrual: "monthly" });
});

test.each([
  ["mine", ["Rome", "Milan"]],
  ["theirs", []],
])("a list that both changed goes to the winner: %s", (winner, sites) => {
  const versions = { base, mine: { ...base, sites: ["Rome", "Milan"] }, theirs: { ...base, sites: [] } };

  expect(mergeEdits(versions, winner).sites).toEqual(sites);
});

test("a picked record is one field, so that its name never stands beside another's id", () => {
  const versions = {
    base: { manager: { id: "1", name: "Marco" } },
    mine: { manager: { id: "2", name: "Sara" } },
    theirs: { manager: { id: "1", name: "Marco Bianchi" } },
  };

  expect(mergeEdits(versions, "theirs")).toEqual(versions.theirs);
});
