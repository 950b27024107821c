import type { Translated } from "@hr/rules/language";
import type { AuditTopic } from "@hr/rules/organisation/inputs";
import type { SortKeys } from "@hr/rules/tables/sort-keys";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { bySurname } from "../../../database/orders.ts";
import { containsWords } from "../../../database/search.ts";
import { anyOf } from "../../../database/sql.ts";
import {
  loadTable,
  sortedBy,
  type Orders,
  type Sums,
  type TablePage,
  type TableRequest,
} from "../../../graphql/tables.ts";
import { auditText } from "./audit-text.ts";
import type { AuditChange } from "./audit.ts";

const AUTOMATIC: Translated = { en: "Automatic", it: "Automatico" };

interface ShownEntry {
  id: string;
  at: Date;
  actorName: string;
  callerName: string;
  byApiKey: boolean;
  summary: string;
  changes: { label: string; before: string | null; after: string | null }[];
}

const BY_API_KEY = sql<boolean>`caller_kind = 'key'`;
const API_KEY_NAME = sql`case when ${BY_API_KEY} then caller_name end`;

const ORDERS: Orders<SortKeys["auditEntries"]> = { at: sql`(at, audit_entries.id)`, actorName: bySurname() };

/** Newest first, in the reader's language. */
export async function listAuditEntries(
  { db, member }: MemberContext,
  { topics, search, ...request }: TableRequest & { topics: AuditTopic[]; search: string },
): Promise<TablePage<ShownEntry, Sums>> {
  requirePermission(member, "audit.view");
  const { language } = member;
  const query = db
    .selectFrom("auditEntries")
    .leftJoin("members", "members.id", "auditEntries.actorId")
    .select(["auditEntries.id", "at", "members.name as actorName", "callerName", BY_API_KEY.as("byApiKey")])
    .select([sql<Translated>`summary`.as("summary"), sql<AuditChange[]>`changes`.as("changes")])
    .where("topic", "=", anyOf(topics))
    .where(containsWords(search, "members.name", API_KEY_NAME, sql`summary ->> ${language}`))
    .$call(sortedBy(request, ORDERS))
    .orderBy("at", "desc")
    .orderBy("auditEntries.id", "desc");

  const page = await loadTable(db, query, request);
  const shown = page.items.map(({ id, summary, changes, ...entry }) => ({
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
  return { ...page, items: shown };
}
