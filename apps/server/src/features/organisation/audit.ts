import type { Translated } from "@hr/rules/language";
import type { MemberContext } from "../../context/context.ts";
import { jsonb } from "../../database/sql.ts";

type AuditValue = Translated | string | number | boolean | null;

export interface AuditChange {
  label: Translated;
  /** As a person reads it: a name, never an id. */
  before: AuditValue;
  after: AuditValue;
}

interface AuditEntry {
  topic: "settings" | "people" | "decisions" | "corrections" | "payroll";
  summary: Translated;
  changes?: AuditChange[];
}

/** Adds to the record of who changed what. Fields that stayed the same are left out. */
export async function recordAudit(
  { db, member, now }: MemberContext,
  { topic, summary, changes = [] }: AuditEntry,
): Promise<void> {
  const changed = changes.filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
  await db
    .insertInto("auditEntries")
    .values({ actorId: member.id, at: now, topic, summary: jsonb(summary), changes: jsonb(changed) })
    .execute();
}
