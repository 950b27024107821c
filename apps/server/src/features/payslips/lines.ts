import type { DeliveryView, LineState } from "@hr/rules/payslips/delivery";
import { matchesSearch } from "@hr/rules/search";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { jsonb } from "../../database/sql.ts";
import { pageOf, type Page, type PageRequest } from "../../graphql/paging.ts";
import { loadDelivery, type Delivery } from "./deliveries.ts";
import { HAS_SAME_FILE, HAS_SAME_TITLE, selectDocuments } from "./documents.ts";
import { BY_LEGAL_SURNAME, selectRecipients } from "./recipients.ts";

interface DeliveryLine {
  state: LineState;
  /** For a doubtful page, the one to whom it was given. */
  person: { id: string; name: string } | null;
  pages: number[];
  /** Whom a doubtful page names: people, or codes that are nobody's. */
  named: string[];
  documentId: string | null;
  openedAt: Date | null;
}

type DocumentFacts = Record<"hasAccount" | "hasSameFile" | "hasSameTitle", boolean> &
  Record<"publishedAt" | "openedAt", Date | null>;

const EMPTY_LINE = { pages: [], named: [], documentId: null, openedAt: null };

export async function listLines(
  context: MemberContext,
  { id, view, search, page }: { id: string; view: DeliveryView; search: string; page: PageRequest },
): Promise<Page<DeliveryLine>> {
  const lines = await loadLines(context.db, await loadDelivery(context, id), view);
  const matching = lines.filter(({ person, named }) => matchesSearch(search, person?.name ?? "", ...named));
  return pageOf(matching, page);
}

export function loadLines(db: Db, delivery: Delivery, view: DeliveryView): Promise<DeliveryLine[]> {
  return { recipients: loadRecipientLines, missing: loadMissingLines, doubtful: loadDoubtfulLines }[view](db, delivery);
}

async function loadRecipientLines(db: Db, delivery: Delivery): Promise<DeliveryLine[]> {
  const documents = await selectDocuments(db)
    .select([HAS_SAME_FILE.as("hasSameFile"), HAS_SAME_TITLE.as("hasSameTitle")])
    .where("deliveryId", "=", delivery.id)
    .orderBy(BY_LEGAL_SURNAME)
    .orderBy("memberId")
    .execute();
  return documents.map((document) => ({
    ...EMPTY_LINE,
    state: stateOf(document),
    person: { id: document.memberId, name: document.name },
    pages: document.pages,
    documentId: document.id,
    openedAt: document.openedAt,
  }));
}

function stateOf({ publishedAt, openedAt, hasAccount, hasSameFile, hasSameTitle }: DocumentFacts): LineState {
  if (openedAt) return "opened";
  if (publishedAt) return hasAccount ? "unopened" : "toPrint";
  if (hasSameFile) return "sameFile";
  if (hasSameTitle) return "sameTitle";
  return hasAccount ? "ready" : "toPrint";
}

/** Those who were employed in its period, and have no document from it or from another of the same title. */
async function loadMissingLines(db: Db, delivery: Delivery): Promise<DeliveryLine[]> {
  if (delivery.recipientId) return [];
  const people = await selectRecipients(db)
    .where(sql<boolean>`exists (
      select from employments
      where member_id = members.id and hire_date <= ${delivery.endDate}
        and coalesce(leaving_date >= ${delivery.startDate}, members.active)
    )`)
    .where(sql<boolean>`members.id not in (
      select member_id from personal_documents join deliveries on deliveries.id = delivery_id
      where deliveries.id = ${delivery.id} or (status = 'published' and title = ${jsonb(delivery.title)})
    )`)
    .execute();
  return people.map((person) => ({ ...EMPTY_LINE, state: person.codiceFiscale ? "noPage" : "noCode", person }));
}

async function loadDoubtfulLines(db: Db, { doubtfulPages }: Delivery): Promise<DeliveryLine[]> {
  const people = await selectRecipients(db).execute();
  const byId = new Map(people.map((person) => [person.id, person]));
  const namesByCode = new Map(people.map(({ codiceFiscale, name }) => [codiceFiscale, name]));
  return doubtfulPages.map(({ page, doubt, codes, givenTo }) => ({
    ...EMPTY_LINE,
    state: givenTo ? "given" : doubt,
    person: byId.get(givenTo ?? "") ?? null,
    pages: [page],
    named: codes.map((code) => namesByCode.get(code) ?? code),
  }));
}
