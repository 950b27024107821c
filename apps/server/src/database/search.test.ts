import { matchesSearch } from "@hr/rules/search";
import { invite } from "@hr/testing/people";
import * as fc from "fast-check";
import { sql } from "kysely";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { containsWords } from "./search.ts";

async function matchesInSql({ runtime }, search, text) {
  const query = runtime.database.tenant.selectNoFrom(containsWords(search, sql`${text}::text`).as("matches"));
  return (await query.executeTakeFirstOrThrow()).matches;
}

test.for([
  ["Rossi Anna", "Anna Rossi", true],
  ["rossi, an", "Anna Rossi", true],
  ["Niccolo", "Niccolò Weiß", true],
  ["NICCOLO' WEISS", "Niccolò Weiß", true],
  ["Forlì", "FORLI'", true],
  ["dangelo", "Giulia D’Angelo", true],
  ["d’angelo", "Giulia D'Angelo", true],
  ["lucja zak", "Łucja Żak", true],
  ["100%", "100% work", true],
  ["  ", "Anna Rossi", true],
  ["Anna Verdi", "Anna Rossi", false],
  ["A%i", "Anna Rossi", false],
  ["Ann_", "Anna Rossi", false],
])("the search %j finds %j: %s", async ([search, text, found], { server }) => {
  expect([matchesSearch(search, text), await matchesInSql(server, search, text)]).toEqual([found, found]);
});

test("the server and the app's pickers search alike", async ({ server }) => {
  const unit = fc.constantFrom(..."oOòÖøØsßlŁiİıeœжЖ王1 ,'’`´%_\\.".split(""), "o\u0300", "\u00A0");
  const searchAlike = fc.asyncProperty(
    fc.string({ unit, maxLength: 3 }),
    fc.string({ unit, maxLength: 12 }),
    async (search, text) => (await matchesInSql(server, search, text)) === matchesSearch(search, text),
  );

  await fc.assert(searchAlike, { seed: 1, numRuns: 400 });
});

test("the words of a search may lie in different columns", async ({ company: { hr } }) => {
  await invite(hr, { name: "Niccolò Rossi", payrollNumber: "X42" });

  const { items } = await hr.send(`{ people(search: "x42 rossi niccolo") { items { name } } }`);

  expect(items).toEqual([{ name: "Niccolò Rossi" }]);
});
