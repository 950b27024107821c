import { checkTypedName } from "@hr/rules/erasure/erasure";
import type { Translated } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { lockMembers } from "../../context/lock-member.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { removeFilesJob } from "../../files/remove-files-job.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { checkErasure } from "./check-erasure.ts";
import { eraseAccounts } from "./erase-accounts.ts";
import { eraseLeftovers, listIdleUploads } from "./erase-leftovers.ts";
import { eraseRows } from "./erase-rows.ts";
import { loadIdentities, loadProvedAddresses } from "./identities.ts";
import { mentionSearch } from "./mention-search.ts";

const ALIAS: Translated = { en: "Former employee", it: "Ex dipendente" };

/** Erases all that tells who a leaver was, wholly or not at all. Gives the alias under which their figures stay. */
export async function erasePerson(context: MemberContext, id: string, typedName: string): Promise<string> {
  const { db, member, now, organisation } = context;
  requirePermission(member, "people.erase");
  // Meanwhile nobody reactivates them, changes the retention period, or adds to what they are owed.
  await lockOrganisation(db);
  await lockMembers(db, [id]);

  const { name, erasedAt, blockers } = await checkErasure(context, id);
  if (erasedAt) return name;
  if (blockers.length > 0) throw new Refusal("ERASURE_BLOCKED", { values: { blockers: blockers.join() } });
  checkTypedName(typedName, name);

  const alias = await nextAlias(context);
  const mentions = mentionSearch(await loadIdentities(db, id), alias);
  const addresses = await loadProvedAddresses(db, id);
  const fileKeys = await withOwnersRights(db, async () => {
    await eraseLeftovers(context, mentions);
    const keys = await eraseRows(db, { id, organisation, alias, erasedAt: now }, mentions);
    await eraseAccounts(db, addresses);
    return keys;
  });
  await removeFilesJob.enqueue(context, [...fileKeys, ...(await listIdleUploads(context))]);

  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Erased the personal data of ${alias}`, it: `Ha cancellato i dati personali di ${alias}` },
  });
  await announceChange(db, [organisation.id]);
  return alias;
}

async function nextAlias({ db, member }: MemberContext): Promise<string> {
  const { count } = await db
    .selectFrom("members")
    .select(({ fn }) => fn.count<number>("erasedAt").as("count"))
    .executeTakeFirstOrThrow();
  return `${ALIAS[member.language]} ${count + 1}`;
}

/**
 * A request's role may not change the audit log, closed months or billed lines, and sees no accounts and no jobs.
 * Erasure must, in the same transaction, so it leaves that role for a while. A failure ends the transaction anyway.
 */
async function withOwnersRights<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  await sql`set local role none`.execute(db);
  const result = await work();
  await sql`set local role pg_database_owner`.execute(db);
  return result;
}
