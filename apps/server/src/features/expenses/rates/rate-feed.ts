import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateField } from "@hr/rules/input/fields";
import type { Decimal } from "@hr/rules/input/typed-number";
import { currencyField, rateField } from "@hr/rules/money/rates";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

export interface Quote {
  date: CalendarDate;
  currency: string;
  /** How many units buy one euro. */
  perEuro: Decimal;
}

export interface RateFeed {
  recentQuotes: () => Promise<Quote[]>;
}

const TIMEOUT_MS = 30_000;
const REUSE_MS = 10 * 60_000;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  processEntities: false,
  isArray: (name) => name === "Cube",
});

// The bank nests three elements named Cube: the whole, a day, a currency.
const day = z.object({ time: dateField, Cube: z.array(z.object({ currency: currencyField, rate: rateField })) });
const feedFile = z.object({ Envelope: z.object({ Cube: z.tuple([z.object({ Cube: z.array(day) })]) }) });

async function download(url: string): Promise<Quote[]> {
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`The rate feed answered with status ${response.status}.`);
  const days = feedFile.parse(parser.parse(await response.text())).Envelope.Cube[0].Cube;
  return days.flatMap(({ time, Cube }) => Cube.map(({ currency, rate }) => ({ date: time, currency, perEuro: rate })));
}

/** Reads the European Central Bank's XML. Every organisation asks at the same hour, so one download serves them all. */
export function ecbRateFeed(url: string): RateFeed {
  let last: { quotes: Quote[]; at: number } | undefined;
  return {
    async recentQuotes() {
      if (!last || Date.now() - last.at > REUSE_MS) last = { quotes: await download(url), at: Date.now() };
      return last.quotes;
    },
  };
}
