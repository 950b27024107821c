import type { Translated } from "@hr/rules/language";
import type { AuditTopic } from "@hr/rules/organisation/inputs";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { containsWords } from "../../../database/search.ts";
import { anyOf } from "../../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { auditText } from "./audit-text.ts";
import type { AuditChange } from "./audit.ts";

const AUTOMATIC: Translated = { en: "Automatic", it: "Automatico" };

interface ShownEntry {
  id: string;
  at: Date;
  actorName: string;
  callerName: string;
  summary: string;
  changes: { label: string; before: string | null; after: string | null }[];
}

/** Newest first, in the reader's language. */
export async function listAuditEntries(
  { db, member }: MemberContext,
  { topics, search, page }: { topics: AuditTopic[]; search: string; page: PageRequest },
): Promise<Page<ShownEntry>> {
  requirePermission(member, "audit.view");
  const { language } = member;
  const query = db
    .selectFrom("auditEntries")
    .leftJoin("members", "members.id", "auditEntries.actorId")
    .select(["auditEntries.id", "at", "members.name as actorName", "callerName"])
    .select([sql<Translated>`summary`.as("summary"), sql<AuditChange[]>`changes`.as("changes")])
    .where("topic", "=", anyOf(topics))
    .where(containsWords(search, "members.name", sql`summary ->> ${language}`))
    .orderBy("at", "desc")
    .orderBy("auditEntries.id", "desc");

  const { items, nextOffset } = await loadPage(query, page);
  const shown = items.map(({ id, summary, changes, ...entry }) => ({
    ...entry,
    id: String(id),
    actorName: entry.actorName ?? AUTOMATIC[language],
    summary: summary[language],
    changes: changes.map(({ label, before, after }) => ({
      label: label[language],
      before: auditText(before, language),
      after: auditText(after, language),
    })),
  }));
  return { items: shown, nextOffset };
}
