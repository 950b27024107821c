import { addDays, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { MileageRate, RateTables, Unpriced } from "@hr/rules/expenses/price";
import type { Decimal } from "@hr/rules/input/typed-number";
import { crossRate } from "@hr/rules/money/convert";
import { CENTRAL_BANK_RATE_DAYS, rateOn, type CurrencyRate } from "@hr/rules/money/rates";
import { sql, type Expression, type SqlBool } from "kysely";
import type { MemberContext, OrganisationContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";

export type StoredMileageRate = MileageRate & { id: string };

const IS_OF_LAST_DAY = sql<SqlBool>`quote.date = (select max(date) from central_bank_rates)`;

export function selectMileageRates(db: Db) {
  return db
    .selectFrom("mileageRates")
    .select(["id", "vehicle", "perKm", "validFrom"])
    .orderBy("vehicle")
    .orderBy("validFrom", "desc");
}

export function loadMileageRates(db: Db): Promise<StoredMileageRate[]> {
  return selectMileageRates(db).execute();
}

function selectHrRates(db: Db) {
  return db.selectFrom("currencyRates").select(["currency", "date", "rate", sql<"hr">`'hr'`.as("source")]);
}

async function loadBankRates(
  { db, organisation }: OrganisationContext,
  condition: Expression<SqlBool>,
): Promise<CurrencyRate[]> {
  const quotes = await db
    .selectFrom("centralBankRates as quote")
    .innerJoin("centralBankRates as own", "own.date", "quote.date")
    .select(["quote.currency", "quote.date", "quote.perEuro as from", "own.perEuro as to"])
    .where("own.currency", "=", organisation.currency)
    .where("quote.currency", "!=", organisation.currency)
    .where(condition)
    .orderBy("quote.currency")
    .execute();
  return quotes.map(({ currency, date, ...perEuro }) => ({
    currency,
    date,
    source: "centralBank",
    rate: crossRate(perEuro),
  }));
}

/** Every rate that could apply to one of these expenses. */
export async function loadCurrencyRates(
  context: OrganisationContext,
  expenses: Pick<Unpriced, "date" | "currency">[],
): Promise<CurrencyRate[]> {
  const foreign = expenses.filter(({ currency }) => currency !== context.organisation.currency);
  const dates = foreign.map(({ date }) => date).toSorted();
  if (dates[0] === undefined) return [];

  const currencies = anyOf([...new Set(foreign.map(({ currency }) => currency))]);
  const since = addDays(dates[0], -CENTRAL_BANK_RATE_DAYS);
  return [
    ...(await selectHrRates(context.db).where("currency", "=", currencies).execute()),
    ...(await loadBankRates(
      context,
      sql`quote.currency = ${currencies} and quote.date between ${since} and ${dates.at(-1)}`,
    )),
  ];
}

export async function loadRateTables(context: OrganisationContext, expenses: Unpriced[]): Promise<RateTables> {
  return {
    currencyRates: await loadCurrencyRates(context, expenses),
    mileageRates: expenses.some(({ journey }) => journey) ? await loadMileageRates(context.db) : [],
  };
}

/** The rates for an expense of today or later: each currency's current and coming ones from HR, and the bank's last day. */
export async function loadLatestRates(context: OrganisationContext): Promise<CurrencyRate[]> {
  const today = dateInZone(context.now, context.organisation.timeZone);
  const isReplaced = sql`exists (
    select from currency_rates as later
    where later.currency = currency_rates.currency and later.date > currency_rates.date and later.date <= ${today}
  )`;
  return [
    ...(await selectHrRates(context.db)
      .where(sql<boolean>`not ${isReplaced}`)
      .orderBy("currency")
      .orderBy("date")
      .execute()),
    ...(await loadBankRates(context, IS_OF_LAST_DAY)),
  ];
}

export async function loadRate(context: MemberContext, currency: string, date: CalendarDate): Promise<Decimal | null> {
  requirePermission(context.member, "expenses.claim");
  return rateOn(await loadCurrencyRates(context, [{ currency, date }]), currency, date);
}

export async function loadLastBankRate(context: OrganisationContext, currency: string): Promise<Decimal | null> {
  const [last] = await loadBankRates(context, sql`quote.currency = ${currency} and ${IS_OF_LAST_DAY}`);
  return last?.rate ?? null;
}
