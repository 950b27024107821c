import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { CurrencyRateInput } from "@hr/rules/expenses/settings";
import type { Decimal } from "@hr/rules/input/typed-number";
import { isImpossibleRate } from "@hr/rules/money/rate-slips";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { refuseBreachOf } from "../../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { checkCurrency } from "../../organisation/regions.ts";
import { loadLastBankRate } from "./rate-tables.ts";
import { repriceDrafts } from "./reprice-drafts.ts";

export function listCurrencyRates(
  { db, member }: MemberContext,
  page: PageRequest,
): Promise<Page<{ id: string; currency: string; date: CalendarDate; rate: Decimal }>> {
  requirePermission(member, "organisation.manage");
  const rates = db.selectFrom("currencyRates").select(["id", "currency", "date", "rate"]);
  return loadPage(rates.orderBy("date", "desc").orderBy("currency"), page);
}

export async function saveCurrencyRate(context: MemberContext, { id, ...entry }: CurrencyRateInput): Promise<string> {
  const { db, member, organisation } = context;
  const { currency, rate, date } = entry;
  requirePermission(member, "organisation.manage");
  checkCurrency(currency);
  if (currency === organisation.currency) throw new Refusal("RATE_FOR_OWN_CURRENCY", { field: "currency" });
  if (isImpossibleRate(rate, await loadLastBankRate(context, currency), organisation.currency)) {
    throw new Refusal("RATE_IMPOSSIBLE", { field: "rate", values: { currency } });
  }

  const write = id
    ? db.updateTable("currencyRates").set(entry).where("id", "=", id).returning("id")
    : db.insertInto("currencyRates").values(entry).returning("id");
  const saved = await write
    .executeTakeFirstOrThrow(notAllowed)
    .catch(refuseBreachOf("currency_rates_day", new Refusal("RATE_EXISTS", { field: "date" })));

  await repriceDrafts(context);
  await recordAudit(context, {
    topic: "settings",
    summary: {
      en: `Set the ${currency} rate to ${rate} from ${date}`,
      it: `Ha impostato il cambio ${currency} a ${rate} dal ${date}`,
    },
  });
  return saved.id;
}

export async function deleteCurrencyRate(context: MemberContext, id: string): Promise<string> {
  requirePermission(context.member, "organisation.manage");
  const { currency, date } = await context.db
    .deleteFrom("currencyRates")
    .where("id", "=", id)
    .returning(["currency", "date"])
    .executeTakeFirstOrThrow(notAllowed);

  await repriceDrafts(context);
  await recordAudit(context, {
    topic: "settings",
    summary: { en: `Deleted the ${currency} rate of ${date}`, it: `Ha eliminato il cambio ${currency} del ${date}` },
  });
  return id;
}
