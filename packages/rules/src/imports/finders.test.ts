import { expect, test } from "vitest";
import { findPerson, indexPeople } from "./find-person.ts";
import { betterSpelling, finder } from "./finders.ts";

const find = (cell, ...names) => finder(names, (name) => name)(cell);

const NICCOLO = { name: "Niccolò D’Angelo", email: "n@x.it", payrollNumber: "00005" };
const ANNA = { name: "Anna Rossi", email: "a@x.it", payrollNumber: null };

test.for([
  ["FORLI'", "Forlì"],
  ["Societa Alfa SRL", "Società Alfa S.r.l."],
  ["REGGIO-EMILIA", "Reggio Emilia"],
])("%s names %s", ([cell, name]) => {
  expect(find(cell, name)).toEqual([name]);
});

test.for([
  ["Release 11", "Release 1.1"],
  ["C#", "C++"],
  ["Київ", "Львів"],
])("%s does not name %s", ([cell, name]) => {
  expect(find(cell, name)).toEqual([]);
});

test("of two names that are alike, the one spelled like the cell is meant", () => {
  expect(find("FORLI", "Forlì", "Forli")).toEqual(["Forli"]);
});

test.for([
  ["Niccolò", "NICCOLO'", "Niccolò"],
  ["Niccolo'", "Niccolò", "Niccolò"],
  ["Dangelo", "D'Angelo", "D'Angelo"],
  ["Niccolò", "Nicola", "Nicola"],
])("a stored %s that is listed as %s becomes %s", ([stored, listed, kept]) => {
  expect(betterSpelling(stored, listed)).toBe(kept);
});

test.for(["N@X.it", "00005", "5", "D'ANGELO NICCOLO'", "Dangelo, Niccolo"])("a person is found as %s", (cell) => {
  expect(findPerson(indexPeople([ANNA, NICCOLO]), cell)).toBe(NICCOLO);
});

test("a name that two people bear, in either order, finds neither", () => {
  const people = indexPeople([ANNA, { ...NICCOLO, name: "Rossi Anna" }]);

  expect(findPerson(people, "Anna Rossi")).toBe("ambiguous");
});
