import { expect, test } from "vitest";
import { namesAfter, NO_NAMES } from "./names.ts";

const ANNA = { name: "Anna Rossi", legalName: "Anna Rossi", givenName: "Anna", surname: "Rossi" };
const ANNINA = { ...ANNA, name: "Annina" };

test("a newcomer's name is made of its parts", () => {
  expect(namesAfter(NO_NAMES, { givenName: "Anna", surname: "Rossi" })).toEqual(ANNA);
});

test("a newcomer needs a name", () => {
  expect(() => namesAfter(NO_NAMES, {})).toThrow("REQUIRED");
});

test("a new surname changes the name that is shown", () => {
  expect(namesAfter(ANNA, { name: "Anna Rossi", surname: "De Luca" }).name).toBe("Anna De Luca");
});

test("a new surname leaves a chosen name alone", () => {
  expect(namesAfter(ANNINA, { name: "Annina", surname: "De Luca" })).toMatchObject({
    name: "Annina",
    legalName: "Anna De Luca",
  });
});

test("saving a chosen name back does not make it the legal one", () => {
  expect(namesAfter(ANNINA, { name: "Annina" })).toEqual(ANNINA);
});

test.for([
  ["Anna De Luca", "Anna", "De Luca"],
  ["Maria Pia Rossi", "Maria Pia", "Rossi"],
  ["Anna Maria Rossi", "Anna Maria", "Rossi"],
  ["Bianchi Maria", null, null],
])("Anna Rossi, renamed to %s as one text, is %s and %s", ([name, givenName, surname]) => {
  expect(namesAfter(ANNA, { name })).toEqual({ name, legalName: name, givenName, surname });
});
