import type { Translated } from "@hr/rules/language";
import type { AuditTopic } from "@hr/rules/organisation/inputs";
import type { Member, MemberContext, OrganisationContext } from "../../../context/context.ts";
import { batchesOf } from "../../../database/batches.ts";
import { jsonb } from "../../../database/sql.ts";

export type AuditValue = Translated | string | number | boolean | null;

export interface AuditChange {
  label: Translated;
  /** As a person reads it: a name, never an id. */
  before: AuditValue;
  after: AuditValue;
}

interface AuditEntry {
  topic: AuditTopic;
  /** The person whom it is about. It goes into their data export, and into nobody else's. */
  memberId?: string | null;
  summary: Translated;
  changes?: AuditChange[];
}

/** With no member, the server has acted by itself. */
export type AuditContext = Pick<OrganisationContext, "db" | "now" | "caller"> & { member?: Member };

export function isChanged({ before, after }: AuditChange): boolean {
  return JSON.stringify(before) !== JSON.stringify(after);
}

/** Adds to the record of who changed what. Fields that stayed the same are left out. */
export function recordAudit(context: AuditContext, entry: AuditEntry): Promise<void> {
  return recordAudits(context, [entry]);
}

export async function recordAudits({ db, caller, member, now }: AuditContext, entries: AuditEntry[]): Promise<void> {
  const rows = entries.map(({ topic, memberId = null, summary, changes = [] }) => ({
    actorId: member?.id ?? null,
    callerKind: caller.kind,
    callerName: caller.name,
    memberId,
    at: now,
    topic,
    summary: jsonb(summary),
    changes: jsonb(changes.filter(isChanged)),
  }));
  for (const batch of batchesOf(rows)) await db.insertInto("auditEntries").values(batch).execute();
}

/** The labelled fields of a record, before and after. A new record has no before. */
export function changesOf<Key extends string>(
  labels: Record<Key, Translated>,
  before: Record<NoInfer<Key>, AuditValue> | null,
  after: Record<NoInfer<Key>, AuditValue>,
): AuditChange[] {
  const changes: AuditChange[] = [];
  for (const key in labels) changes.push({ label: labels[key], before: before?.[key] ?? null, after: after[key] });
  return changes;
}

/** Records that a setting was added or changed. The noun has its article, as in "the site". */
export function auditSetting<Key extends string>(
  context: MemberContext,
  { noun, labels }: { noun: Translated; labels: Record<Key, Translated> },
  before: Record<NoInfer<Key>, AuditValue> | null,
  after: Record<NoInfer<Key>, AuditValue> & { name: string },
): Promise<void> {
  const verb = before ? { en: "Changed", it: "Ha modificato" } : { en: "Added", it: "Ha aggiunto" };
  return recordAudit(context, {
    topic: "settings",
    summary: { en: `${verb.en} ${noun.en} ${after.name}`, it: `${verb.it} ${noun.it} ${after.name}` },
    changes: changesOf(labels, before, after),
  });
}

export function reasonGiven(reason: string | null): AuditChange {
  return { label: { en: "Reason", it: "Motivo" }, before: null, after: reason };
}
