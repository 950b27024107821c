import type { Journey } from "@hr/rules/expenses/expense";
import { EDITABLE_STATUSES } from "@hr/rules/expenses/lifecycle";
import { priceOf, ratesFor } from "@hr/rules/expenses/price";
import { MAX_AMOUNT } from "@hr/rules/money/typed-money";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { anyOf, jsonb } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { reportTripSpend } from "../trip-spend.ts";
import { loadRateTables } from "./rate-tables.ts";

/** Brings what is not yet submitted up to the rates in the tables: the whole organisation's, or one report's. */
export async function repriceDrafts(context: OrganisationContext, reportId: string | null = null): Promise<void> {
  const { db, organisation } = context;
  const drafts = await db
    .selectFrom("expenses")
    .select([
      "id",
      "revision",
      "memberId",
      "tripId",
      "date",
      "amount",
      "amountBase",
      "currency",
      "rateOverride",
      "tableRate",
      "perKm",
    ])
    .select(sql<Journey | null>`journey`.as("journey"))
    .where("status", "=", anyOf(EDITABLE_STATUSES))
    .where("chargeId", "is", null)
    .where((eb) => eb("currency", "!=", organisation.currency).or("journey", "is not", null))
    .$if(reportId !== null, (query) => query.where("reportId", "=", reportId))
    .execute();

  const tables = await loadRateTables(context, drafts);
  const changed = drafts.flatMap((draft) => {
    const price = priceOf(draft, ratesFor(draft, tables), organisation.currency);
    if (price.tableRate === draft.tableRate && price.perKm === draft.perKm && price.amountBase === draft.amountBase)
      return [];
    // An absurd result counts as no price, which keeps the draft from being submitted.
    const isAbsurd = Math.abs(price.amountBase ?? 0) > MAX_AMOUNT;
    return { ...draft, ...price, ...(isAbsurd && { amount: draft.amount, amountBase: null }), oldAmount: draft.amount };
  });
  if (changed.length === 0) return;

  // Their owners are not locked, so a draft that has changed meanwhile is left alone.
  // A receipt or a card's charge changes one without giving it a new revision.
  await sql`
    update expenses
    set amount = new.amount, amount_base = new."amountBase", table_rate = new."tableRate", per_km = new."perKm"
    from jsonb_to_recordset(${jsonb(changed)})
      as new (
        id uuid, revision uuid, date date, currency text, "oldAmount" bigint,
        amount bigint, "amountBase" bigint, "tableRate" numeric, "perKm" numeric
      )
    where expenses.id = new.id and expenses.revision = new.revision and status = ${anyOf(EDITABLE_STATUSES)}
      and (expenses.date, expenses.currency, expenses.amount) is not distinct from (new.date, new.currency, new."oldAmount")
      and charge_id is null
  `.execute(db);
  await reportTripSpend(
    context,
    changed.map(({ tripId }) => tripId),
  );
  await announceChange(
    db,
    changed.map(({ memberId }) => memberId),
  );
}
