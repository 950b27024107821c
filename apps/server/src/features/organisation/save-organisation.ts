import type { OrganisationInput } from "@hr/rules/organisation/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { requireHr } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { announceChange } from "../../live/announce.ts";
import { auditSetting } from "./audit.ts";
import { NOUNS, ORGANISATION_LABELS } from "./labels.ts";
import { checkCurrency, checkPlace } from "./regions.ts";

export async function saveOrganisation(context: MemberContext, input: OrganisationInput): Promise<void> {
  const { db, member, organisation } = context;
  const { mealVouchersEnabled, smartWorkingEnabled, ...settings } = input;
  requireHr(member);
  checkPlace(settings);
  checkCurrency(settings.currency);
  if (settings.currency !== organisation.currency && (await isCurrencyLocked(db))) {
    throw new Refusal("CURRENCY_LOCKED", { field: "currency" });
  }

  const flags = await db.selectFrom("organisationFlags").selectAll().executeTakeFirstOrThrow();
  await db.updateTable("organisations").set(settings).execute();
  await db.updateTable("organisationFlags").set({ mealVouchersEnabled, smartWorkingEnabled }).execute();
  const before = { ...organisation, ...flags };
  await auditSetting(context, { noun: NOUNS.organisation, labels: ORGANISATION_LABELS }, before, input);
  await announceChange(db, [organisation.id]);
}

/** Expenses keep their amounts in the accounting currency, so another would change what they mean. */
export async function isCurrencyLocked(db: Db): Promise<boolean> {
  return (await db.selectFrom("expenses").select("id").limit(1).executeTakeFirst()) !== undefined;
}
