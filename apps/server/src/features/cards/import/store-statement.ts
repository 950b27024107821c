import { randomUUID } from "node:crypto";
import type { ChargeFacts } from "@hr/rules/cards/charge";
import { sumOf } from "@hr/rules/sum";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { batchesOf } from "../../../database/batches.ts";
import { jsonb } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { translatedAmount } from "../../../translated.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import type { Card } from "../cards.ts";
import { reconcile } from "../reconcile.ts";
import { remindHolders } from "../remind-holders.ts";
import type { StatementFile } from "./read-statement.ts";

export interface StatementLine extends ChargeFacts {
  card: Card;
  reference: string;
  /** The charge that it repeats, if an earlier statement had it. */
  knownId: string | null;
}

/** Stores a statement that has anything new, and matches that. The caller has locked the organisation. */
export async function storeStatement(
  context: MemberContext,
  { layout, mapping }: Pick<StatementFile, "layout" | "mapping">,
  lines: StatementLine[],
): Promise<void> {
  const { db, member, now, organisation } = context;
  const added = lines.flatMap(({ card, knownId, ...facts }) =>
    knownId ? [] : { ...facts, id: randomUUID(), cardId: card.id, memberId: card.memberId, layout },
  );
  if (added.length === 0) return;

  const holderIds = [...new Set(added.map(({ memberId }) => memberId))];
  await lockMembers(db, holderIds);
  const { id } = await db
    .insertInto("cardStatements")
    .values({ layout, mapping: jsonb(mapping), importedBy: member.id, importedAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  for (const batch of batchesOf(added)) await db.insertInto("cardCharges").values(batch).execute();
  const chargeIds = [...added.map((charge) => charge.id), ...lines.flatMap(({ knownId }) => knownId ?? [])];
  await sql`insert into statement_charges (statement_id, charge_id) select ${id}, unnest(${chargeIds}::uuid[])`.execute(
    db,
  );

  await reconcile(context, holderIds);
  await remindHolders(context, [...new Set(added.map(({ cardId }) => cardId))]);
  await recordAudit(context, {
    topic: "payments",
    summary: { en: "Imported a card statement", it: "Ha importato un estratto conto" },
    changes: [
      { label: { en: "New charges", it: "Nuovi movimenti" }, before: null, after: added.length },
      {
        label: { en: "Total", it: "Totale" },
        before: null,
        after: translatedAmount(
          sumOf(added, ({ amountBase }) => amountBase),
          organisation.currency,
        ),
      },
    ],
  });
  await announceChange(db, [organisation.id, ...holderIds]);
}
