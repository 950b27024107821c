import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { ERASURE_BLOCKERS, type ErasureBlocker } from "@hr/rules/erasure/erasure";
import { sharesAName } from "@hr/rules/erasure/mentions";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { loadDuePayments } from "../reimbursements/due-payments.ts";
import { loadIdentities } from "./identities.ts";
import { mentionSearch, type MentionSearch } from "./mention-search.ts";
import { keptUntil } from "./retention.ts";

interface ErasureCheck {
  name: string;
  erasedAt: Date | null;
  /** Null while they have access. */
  keptUntil: CalendarDate | null;
  blockers: ErasureBlocker[];
  namedDocuments: string[];
  hasNamesake: boolean;
}

// Conditions on a row of `members`.

/** Also one that no run would take yet, because a company card may have paid it. */
const HAS_UNPAID_CLAIM = sql<boolean>`exists (
  select from expenses where member_id = members.id and status = 'approved' and paid_by = 'employee' and amount_base > 0
)`;
const IS_IN_OPEN_RUN = sql<boolean>`exists (
  select from payments join payment_runs as run on run.id = run_id where member_id = members.id and run.status = 'open'
)`;
const HAS_WAITING_REQUEST = sql<boolean>`exists (
  select from approval_rounds where requester_id = members.id and status = 'waiting'
)`;

/** Whether a person can be erased now, and if not, why. */
export async function checkErasure(context: MemberContext, id: string): Promise<ErasureCheck> {
  const { db, member, now, organisation } = context;
  requirePermission(member, "people.erase");
  const person = await db
    .selectFrom("members")
    .select(["name", "active", "erasedAt", keptUntil(context).as("keptUntil"), HAS_UNPAID_CLAIM.as("hasUnpaidClaim")])
    .select([IS_IN_OPEN_RUN.as("isInOpenRun"), HAS_WAITING_REQUEST.as("hasWaitingRequest")])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);

  const identities = await loadIdentities(db, id);
  const mentions = mentionSearch(identities);
  const namedDocuments = await findNamedDocuments(db, mentions);
  const [due] = await loadDuePayments(context, [id]);
  const blocks: Record<ErasureBlocker, boolean> = {
    hasAccess: person.active,
    retention: !person.active && person.keptUntil >= dateInZone(now, organisation.timeZone),
    owedToThem: (due?.amount ?? 0) > 0 || (person.hasUnpaidClaim && !person.isInOpenRun),
    owedByThem: (due?.owedAfter ?? 0) > 0,
    unpaidRun: person.isInOpenRun,
    waitingRequest: person.hasWaitingRequest,
    draftDelivery: await isInDraftDelivery(db, id, mentions),
    namedDocument: namedDocuments.length > 0,
  };

  return {
    name: person.name,
    erasedAt: person.erasedAt,
    keptUntil: person.active ? null : person.keptUntil,
    blockers: ERASURE_BLOCKERS.filter((blocker) => blocks[blocker]),
    namedDocuments,
    hasNamesake: sharesAName(identities.person, identities.others),
  };
}

/** Nothing reads inside an uploaded document. Taking the name off its title would only hide it from HR. */
async function findNamedDocuments(db: Db, mentions: MentionSearch): Promise<string[]> {
  const documents = await db
    .selectFrom("documents")
    .select(["title", "fileName"])
    .where(mentions.mayBeIn(["title", "file_name"]))
    .orderBy("title")
    .execute();
  return documents.filter(mentions.isIn).map(({ title }) => title);
}

/** A draft keeps its whole PDF. One that is not split may hold anyone's pages. */
async function isInDraftDelivery(db: Db, id: string, mentions: MentionSearch): Promise<boolean> {
  const isForThem = sql<boolean>`exists (select from personal_documents where delivery_id = deliveries.id and member_id = ${id})`;
  const drafts = await db
    .selectFrom("deliveries")
    .select(["status", "pageCodes", isForThem.as("isForThem")])
    .where("status", "!=", "published")
    .execute();
  return drafts.some((draft) => draft.status !== "draft" || draft.isForThem || mentions.isIn(draft.pageCodes));
}
