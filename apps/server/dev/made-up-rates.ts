import { addDays, datesOf, weekdayOf } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { RateFeed } from "../src/features/expenses/rates/rate-feed.ts";

const PER_EURO = { USD: "1.0850", GBP: "0.8560", CHF: "0.9420", JPY: "163.40" };

/** In place of the central bank: the same few rates on each weekday of the last three months. */
export function madeUpRates(): RateFeed {
  return {
    async recentQuotes() {
      const today = dateInZone(new Date(), "Europe/Berlin");
      return datesOf({ start: addDays(today, -90), end: today })
        .filter((date) => weekdayOf(date) < 5)
        .flatMap((date) => Object.entries(PER_EURO).map(([currency, perEuro]) => ({ date, currency, perEuro })));
    },
  };
}
