import * as fc from "fast-check";
import { expect, test } from "vitest";
import { parseDateCell } from "../imports/date-cells.ts";
import { parseNumberCell } from "../imports/number-cells.ts";
import { tableRow } from "../imports/table-row.ts";
import { parseTypedRate } from "../money/rates.ts";
import { formatHours, parseHalfDay } from "../people/hours.ts";
import { orRefusal } from "../refusals/or-refusal.ts";
import { Refusal } from "../refusals/refusal.ts";
import { readHoursRow } from "../timesheets/hours-row.ts";
import { dateField } from "./fields.ts";
import { parseDuration } from "./typed-duration.ts";
import { parseTypedNumber, toTypedNumber } from "./typed-number.ts";

const SEEDED = { seed: 1, numRuns: 1000 };
const FIELD = { field: "value", locale: "it-IT" };

/** Close enough to numbers, dates and times to get past a parser's first check. */
const nearMiss = fc
  .array(
    fc.oneof(
      fc.nat(3000).map(String),
      fc.constantFrom(".", ",", ":", "/", "-", "+", " ", "'", "h", "e", "min", "pm", "mar", "0", "9".repeat(400)),
    ),
    { maxLength: 6 },
  )
  .map((parts) => parts.join(""));
const anyText = fc.oneof(nearMiss, nearMiss, fc.string({ unit: "binary" }));

function secondsIn(hours) {
  const cells = { date: "2027-03-01", hours };
  return readHoursRow(tableRow((key) => cells[key] ?? "", { dateOrder: "dayFirst", decimalMark: "comma" })).seconds;
}

test.for([
  ["a duration", (text) => parseDuration(text, "value"), Number.isInteger],
  ["half a day", (text) => parseHalfDay(text, "value"), (minutes) => Number.isInteger(minutes) && minutes <= 720],
  ["a number", (text) => parseTypedNumber(text, { ...FIELD, maxDecimals: 2 }), (n) => /^-?\d+(\.\d\d?)?$/.test(n)],
  ["a rate", (text) => parseTypedRate(text, FIELD), (rate) => Number(rate) > 0 && Number(rate) < 1e7],
  ["a number cell", (text) => parseNumberCell(text, "comma"), (n) => n === null || Number.isFinite(n)],
  ["a date cell", (text) => parseDateCell(text, "dayFirst"), (date) => dateField.nullable().safeParse(date).success],
  ["a tracker's duration", secondsIn, Number.isInteger],
])("any text that is read as %s gives a sound value or a refusal", async ([, parse, isSound]) => {
  const soundOrRefused = fc.property(anyText, (text) => {
    const result = orRefusal(() => parse(text));
    return result instanceof Refusal || isSound(result);
  });

  await fc.assert(soundOrRefused, SEEDED);
});

test("any quarter hour reads the same in each way of typing it", async () => {
  const readsAlike = fc.property(fc.nat(96), (quarters) => {
    const [decimal, clock] = [String(quarters / 4), formatHours(quarters * 15)];
    const spellings = [decimal, decimal.replace(".", ","), `${decimal} h`, clock, clock.replace(":", "h")];
    expect(new Set(spellings.map((text) => parseDuration(text, "value")))).toEqual(new Set([quarters * 15]));
  });

  await fc.assert(readsAlike, SEEDED);
});

test("any half day reads back as it is shown", async () => {
  const readsBack = fc.property(fc.nat(720), (minutes) => parseHalfDay(formatHours(minutes), "value") === minutes);

  await fc.assert(readsBack, SEEDED);
});

test("any rate reads back as it is shown", async () => {
  const anyRate = fc.integer({ min: 1 }).map((millionths) => String(millionths / 1e6));
  const readsBack = fc.property(
    anyRate,
    fc.constantFrom("en-GB", "it-IT"),
    (rate, locale) => parseTypedRate(toTypedNumber(rate, locale), { ...FIELD, locale }) === rate,
  );

  await fc.assert(readsBack, SEEDED);
});

test("any number reads back as a spreadsheet of any country writes it", async () => {
  const countries = fc.constantFrom(["it-IT", "comma"], ["fr-FR", "comma"], ["en-US", "dot"], ["de-CH", "dot"]);
  const readsBack = fc.property(
    fc.integer(),
    countries,
    (cents, [locale, mark]) => parseNumberCell((cents / 100).toLocaleString(locale), mark) === cents / 100,
  );

  await fc.assert(readsBack, SEEDED);
});

test("any duration reads back from a tracker's hours, minutes and seconds", async () => {
  const readsBack = fc.property(
    fc.nat(86_399),
    (seconds) => secondsIn(new Date(seconds * 1000).toISOString().slice(11, 19)) === seconds,
  );

  await fc.assert(readsBack, SEEDED);
});
