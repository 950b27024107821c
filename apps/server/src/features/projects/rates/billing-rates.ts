import type { Translated } from "@hr/rules/language";
import { checkBillingRate, type BillingRateInput } from "@hr/rules/projects/rates";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { lockOrganisation } from "../../../context/lock-organisation.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { refuseBreachOf } from "../../../database/sql.ts";
import { announceChange, announceWorkplaceChange } from "../../../live/announce.ts";
import { translatedAmount, translatedDate } from "../../../translated.ts";
import { usesBillingRates } from "../../accounts/billing-rates-in-use.ts";
import { changesOf, recordAudit, type AuditValue } from "../../organisation/audit/audit.ts";
import { loadBillingRate, type BillingRate } from "./rate-queries.ts";

const LABELS = {
  name: { en: "Applies to", it: "Si applica a" },
  perHour: { en: "Per hour", it: "All'ora" },
  validFrom: { en: "From", it: "Dal" },
} satisfies Record<string, Translated>;

export async function saveBillingRate(context: MemberContext, input: BillingRateInput): Promise<string> {
  const { db, member, organisation } = context;
  const { id, ...rate } = input;
  requirePermission(member, "billingRates.manage");
  checkBillingRate(input, organisation.currency);

  await lockOrganisation(db);
  const before = id ? await loadBillingRate(context, id) : null;
  const isFirst = !(await usesBillingRates(db));
  const write = id
    ? db.updateTable("billingRates").set(rate).where("id", "=", id).returning("id")
    : db.insertInto("billingRates").values(rate).returning("id");
  const saved = await write
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("billing_rates_day", new Refusal("RATE_EXISTS", { field: "validFrom" })));

  const after = await loadBillingRate(context, saved.id);
  const verb = before ? { en: "Corrected", it: "Ha corretto" } : { en: "Added", it: "Ha aggiunto" };
  await recordAudit(context, {
    topic: "settings",
    summary: summaryOf(verb, after),
    changes: changesOf(LABELS, before && audited(before, organisation.currency), audited(after, organisation.currency)),
  });
  await announceChange(db, [organisation.id]);
  if (isFirst) await announceWorkplaceChange(db, [organisation.id]);
  return saved.id;
}

/** Its days go back to the rate before it, or else to a less specific one. */
export async function deleteBillingRate(context: MemberContext, id: string): Promise<string> {
  const { db, member, organisation } = context;
  requirePermission(member, "billingRates.manage");

  await lockOrganisation(db);
  const rate = await loadBillingRate(context, id);
  await db.deleteFrom("billingRates").where("id", "=", id).execute();

  await recordAudit(context, {
    topic: "settings",
    summary: summaryOf({ en: "Deleted", it: "Ha eliminato" }, rate),
    changes: changesOf(LABELS, audited(rate, organisation.currency), { name: null, perHour: null, validFrom: null }),
  });
  await announceChange(db, [organisation.id]);
  if (!(await usesBillingRates(db))) await announceWorkplaceChange(db, [organisation.id]);
  return id;
}

function nameOf({ customerName, projectName, memberName }: BillingRate): string {
  return [customerName, projectName, memberName].filter(Boolean).join(" · ");
}

function summaryOf(verb: Translated, rate: BillingRate): Translated {
  return {
    en: `${verb.en} a billing rate for ${nameOf(rate)}`,
    it: `${verb.it} una tariffa oraria per ${nameOf(rate)}`,
  };
}

function audited(rate: BillingRate, currency: string): Record<keyof typeof LABELS, AuditValue> {
  return {
    name: nameOf(rate),
    perHour: translatedAmount(rate.perHour, currency),
    validFrom: translatedDate(rate.validFrom),
  };
}
