import { FROM_THE_START } from "@hr/rules/calendar/dated";
import { dateInZone } from "@hr/rules/calendar/zones";
import { workingAreas, type Flags } from "@hr/rules/organisation/areas";
import type { NewOrganisationInput } from "@hr/rules/organisation/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import { enterOrganisation, SERVER, type OrganisationContext } from "../../context/context.ts";
import { refuseBreachOf } from "../../database/sql.ts";
import type { Runtime } from "../../services.ts";
import { mayCreateOrganisation } from "../accounts/founder.ts";
import { stopClocking } from "./clocking-periods.ts";
import { checkCurrency, checkPlace } from "./regions.ts";

/** The account becomes the organisation's first HR member. */
export function createOrganisation(
  runtime: Runtime,
  { accountId, email }: { accountId: string; email: string },
  input: NewOrganisationInput,
): Promise<{ orgId: string; memberId: string }> {
  const { founderName, founderHireDate, language, sites, usualHours, flags, ...settings } = input;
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
    const context = { db, now, caller: SERVER, organisation, member, runtime };
    if (flags) await setFirstFlags(context, flags);
    await runtime.effects.organisationCreated(context, founderHireDate ?? today, usualHours ?? null);
    return { orgId: organisation.id, memberId: member.id };
  });
}

async function setFirstFlags(context: OrganisationContext, flags: Flags): Promise<void> {
  const areas = workingAreas(flags.areas);
  await context.db
    .updateTable("organisationFlags")
    .set({ ...flags, areas })
    .execute();
  // HR may go on to track the days before today, and nobody clocked on those either.
  if (!areas.includes("clocking")) await stopClocking(context, FROM_THE_START);
}
