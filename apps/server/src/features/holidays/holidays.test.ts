import { refusalOf } from "@hr/testing/api-user";
import { aPatronDay, EDIT_IMPORTED_HOLIDAY, IMPORT_HOLIDAYS, REPUBLIC_DAY, SAVE_HOLIDAY } from "@hr/testing/holidays";
import { aSite } from "@hr/testing/organisation";
import { changePerson } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const MUNICH = { name: "Munich", city: "Munich", country: "DE", timeZone: "Europe/Berlin" };

async function holidaysAt(hr, siteId, year = 2027) {
  const { holidays } = await hr.send(
    "query ($siteId: Id!, $year: Int!) { holidayYear(siteId: $siteId, year: $year) { holidays { date removed } } }",
    { siteId, year },
  );
  return holidays.filter(({ removed }) => !removed).map(({ date }) => date.slice(5));
}

test("a new organisation has its country's public holidays", async ({ company: { hr, siteIds } }) => {
  expect((await holidaysAt(hr, siteIds.Milan)).join(" ")).toBe(
    "01-01 01-06 03-28 03-29 04-25 05-01 06-02 08-15 10-04 11-01 12-08 12-25 12-26",
  );
});

test("Italy keeps 4 October from 2026", async ({ company: { hr, siteIds } }) => {
  expect(await holidaysAt(hr, siteIds.Milan, 2025)).not.toContain("10-04");
  expect(await holidaysAt(hr, siteIds.Milan, 2026)).toContain("10-04");
});

test("a site abroad has its own country's holidays", async ({ company: { hr } }) => {
  const holidays = await holidaysAt(hr, await aSite(hr, MUNICH));

  expect(holidays).toContain("10-03");
  expect(holidays).not.toContain("06-02");
});

test("a site that moves abroad changes its holidays", async ({ company: { hr, siteIds } }) => {
  await aSite(hr, { ...MUNICH, id: siteIds.Turin });

  expect(await holidaysAt(hr, siteIds.Turin)).toContain("10-03");
});

test("a region's holidays go only to the site that they were imported for", async ({ company: { hr } }) => {
  const munich = await aSite(hr, MUNICH);
  const berlin = await aSite(hr, { ...MUNICH, name: "Berlin" });

  await hr.send(IMPORT_HOLIDAYS, { input: { country: "DE", region: "BY", siteId: munich } });

  expect(await holidaysAt(hr, munich)).toContain("01-06");
  expect(await holidaysAt(hr, berlin)).not.toContain("01-06");
});

test("importing the whole country again keeps a site's region", async ({ company: { hr } }) => {
  const munich = await aSite(hr, MUNICH);
  await hr.send(IMPORT_HOLIDAYS, { input: { country: "DE", region: "BY", siteId: munich } });

  await hr.send(IMPORT_HOLIDAYS, { input: { country: "DE" } });

  expect(await holidaysAt(hr, munich)).toContain("01-06");
});

test("a feast of several days has all of them", async ({ company: { hr } }) => {
  const dubai = await aSite(hr, { name: "Dubai", city: "Dubai", country: "AE", timeZone: "Asia/Dubai" });

  expect(await holidaysAt(hr, dubai)).toEqual(expect.arrayContaining(["03-09", "03-10", "03-11"]));
});

test("a second import doubles nothing", async ({ company: { hr, siteIds } }) => {
  await hr.send(IMPORT_HOLIDAYS, { input: { country: "IT" } });

  expect(await holidaysAt(hr, siteIds.Milan)).toHaveLength(13);
});

test("a second import does not bring back what HR removed", async ({ company: { hr, siteIds } }) => {
  await hr.send(EDIT_IMPORTED_HOLIDAY, { input: { ...REPUBLIC_DAY, removed: true } });

  await hr.send(IMPORT_HOLIDAYS, { input: { country: "IT" } });

  expect(await holidaysAt(hr, siteIds.Milan)).not.toContain("06-02");
});

test("an imported holiday can be moved", async ({ company: { hr, siteIds } }) => {
  await hr.send(EDIT_IMPORTED_HOLIDAY, { input: { ...REPUBLIC_DAY, date: "2027-06-04" } });

  const inJune = (await holidaysAt(hr, siteIds.Turin)).filter((day) => day.startsWith("06"));
  expect(inJune).toEqual(["06-04"]);
});

test.for([
  ["is left alone", null, "Festa della Repubblica"],
  ["is only moved", { name: "Republic Day", date: "2027-06-04" }, "Festa della Repubblica"],
  ["is renamed", { name: "Day of the Republic" }, "Day of the Republic"],
])("an Italian's name for a holiday that %s in English", async ([, edit, name], { company: { hr, siteIds } }) => {
  if (edit) await hr.send(EDIT_IMPORTED_HOLIDAY, { input: { ...REPUBLIC_DAY, ...edit } });
  await changePerson(hr, hr, { language: "it" });

  const { holidays } = await hr.send(
    "query ($siteId: Id!) { holidayYear(siteId: $siteId, year: 2027) { holidays { original name } } }",
    { siteId: siteIds.Milan },
  );

  expect(holidays).toContainEqual({ original: "2027-06-02", name });
});

test("importing a country with no site is refused", async ({ company: { hr } }) => {
  const refusal = await refusalOf(hr.send(IMPORT_HOLIDAYS, { input: { country: "FR" } }));

  expect(refusal).toMatchObject({ code: "NO_SITE_IN_COUNTRY", field: "country" });
});

test("a patron day comes back every year", async ({ company: { hr, siteIds } }) => {
  await aPatronDay(hr, siteIds.Turin, "2027-06-24");

  expect(await holidaysAt(hr, siteIds.Turin, 2031)).toContain("06-24");
});

test("a patron day needs a site", async ({ company: { hr } }) => {
  expect(await refusalOf(aPatronDay(hr, null))).toMatchObject({ code: "PATRON_DAY_NEEDS_SITE", field: "siteId" });
});

test("the same date cannot be entered twice for a site", async ({ company: { hr, siteIds } }) => {
  await aPatronDay(hr, siteIds.Turin);

  expect(await refusalOf(aPatronDay(hr, siteIds.Turin))).toMatchObject({ code: "HOLIDAY_EXISTS", field: "date" });
});

test("a holiday without a site holds at every site", async ({ company: { hr, siteIds } }) => {
  await hr.send(SAVE_HOLIDAY, { input: { kind: "public", name: "Company day", date: "2027-09-17" } });

  expect(await holidaysAt(hr, siteIds.Turin)).toContain("09-17");
});
