import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { lockMembers } from "../../context/lock-member.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";
import { translatedAmount, translatedPeriod } from "../../translated.ts";
import { reasonGiven, recordAudit } from "../organisation/audit/audit.ts";
import { WAS_IN_RUN } from "./charge-queries.ts";
import { reconcile } from "./reconcile.ts";
import { loadCardStatement } from "./statement-queries.ts";
import { unmatch } from "./unmatch.ts";

/** Takes an import back. A charge that is also on another statement stays, and so does whatever a person has entered. */
export async function deleteCardStatement(context: MemberContext, id: string, reason: string): Promise<string> {
  const { db, member, organisation } = context;
  requirePermission(member, "payments.manage");
  await lockOrganisation(db);
  const statement = await loadCardStatement(context, id);

  const isOnlyHere = sql<boolean>`charge.id in (
    select charge_id from statement_charges where statement_id = ${id}
    except select charge_id from statement_charges where statement_id <> ${id}
  )`;
  const ownCharges = db.selectFrom("cardCharges as charge").select(["id", "memberId"]).where(isOnlyHere);
  const charges = await ownCharges.execute();
  const chargeIds = charges.map((charge) => charge.id);
  const holderIds = [...new Set(charges.map(({ memberId }) => memberId))];
  if (holderIds.includes(member.id) && statement.importedBy !== member.id) throw new Refusal("OWN_CHARGE");

  await lockMembers(db, holderIds);
  const owed = await ownCharges.where(sql<boolean>`(resolution = 'private' or ${WAS_IN_RUN})`).executeTakeFirst();
  if (owed) throw new Refusal("STATEMENT_HAS_PRIVATE_CHARGES");

  await unmatch(context, chargeIds);
  await db.deleteFrom("cardStatements").where("id", "=", id).execute();
  await db.deleteFrom("cardCharges").where("id", "=", anyOf(chargeIds)).execute();
  await reconcile(context, holderIds);

  const period = translatedPeriod(statement);
  await recordAudit(context, {
    topic: "payments",
    summary: { en: `Deleted a card statement (${period.en})`, it: `Ha eliminato un estratto conto (${period.it})` },
    changes: [
      {
        label: { en: "Total", it: "Totale" },
        before: translatedAmount(statement.total, organisation.currency),
        after: null,
      },
      reasonGiven(reason),
    ],
  });
  await announceChange(db, [organisation.id, ...holderIds]);
  return id;
}
