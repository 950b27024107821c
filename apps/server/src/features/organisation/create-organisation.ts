import { dateInZone } from "@hr/rules/calendar/zones";
import type { NewOrganisationInput } from "@hr/rules/organisation/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import { enterOrganisation, SERVER } from "../../context/context.ts";
import { refuseBreachOf } from "../../database/sql.ts";
import type { Runtime } from "../../services.ts";
import { mayCreateOrganisation } from "../accounts/founder.ts";
import { checkCurrency, checkPlace } from "./regions.ts";

/** The account becomes the organisation's first HR member. */
export function createOrganisation(
  runtime: Runtime,
  { accountId, email }: { accountId: string; email: string },
  input: NewOrganisationInput,
): Promise<{ orgId: string; memberId: string }> {
  const { founderName, founderHireDate, language, sites, usualHours, ...settings } = input;
  const { country, timeZone } = settings;
  checkPlace(settings);
  checkCurrency(settings.currency);

  return runtime.database.owner.transaction().execute(async (db) => {
    // Two requests at once must not both create the first organisation.
    if (!runtime.openSignUp) await sql`select pg_advisory_xact_lock(hashtext('first organisation'))`.execute(db);
    if (!(await mayCreateOrganisation(db, runtime, email))) throw new Refusal("SIGN_UP_CLOSED");
    const organisation = await db.insertInto("organisations").values(settings).returningAll().executeTakeFirstOrThrow();

    // From here on the transaction sees only the new organisation, like any request.
    await sql`set local role pg_database_owner`.execute(db);
    await enterOrganisation(db, organisation.id);

    const now = runtime.clock();
    const today = dateInZone(now, timeZone);

    await db.insertInto("organisationFlags").defaultValues().execute();
    await db
      .insertInto("sites")
      .values(sites.map((site) => ({ ...site, country, timeZone })))
      .execute()
      .catch(refuseBreachOf("sites_name", new Refusal("SITE_NAMES_ALIKE")));
    const member = await db
      .insertInto("members")
      .values({ accountId, email, name: founderName, role: "hr", language, addedOn: today })
      .returningAll()
      .executeTakeFirstOrThrow();
    await runtime.effects.organisationCreated(
      { db, now, caller: SERVER, organisation, member, runtime },
      founderHireDate ?? today,
      usualHours ?? null,
    );
    return { orgId: organisation.id, memberId: member.id };
  });
}
