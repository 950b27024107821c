import { sql } from "kysely";
import type { Db } from "../../database/database.ts";
import { fileNameOf } from "../../exports/file-name.ts";
import { downloadLink } from "../../files/signed-links.ts";
import type { Runtime } from "../../services.ts";
import { DELIVERY_TITLE } from "./deliveries.ts";

const PUBLISHED_TO_SAME_PERSON = sql`
  from personal_documents as other join deliveries as other_delivery on other_delivery.id = other.delivery_id
  where other.member_id = personal_documents.member_id and other.id != personal_documents.id
    and other.published_at is not null
`;

/** A condition on `personal_documents`: its owner has already been given these very pages. */
export const HAS_SAME_FILE = sql<boolean>`exists (
  select ${PUBLISHED_TO_SAME_PERSON} and other.fingerprint = personal_documents.fingerprint
)`;

export const HAS_SAME_TITLE = sql<boolean>`exists (
  select ${PUBLISHED_TO_SAME_PERSON} and other_delivery.title = deliveries.title
)`;

export function selectDocuments(db: Db) {
  return db
    .selectFrom("personalDocuments")
    .innerJoin("deliveries", "deliveries.id", "personalDocuments.deliveryId")
    .innerJoin("members", "members.id", "personalDocuments.memberId")
    .select(["personalDocuments.id", "deliveryId", "memberId", "pages", "storageKey", "publishedAt", "openedAt"])
    .select([DELIVERY_TITLE, "legalName as name", sql<boolean>`account_id is not null`.as("hasAccount")]);
}

export function downloadOf(runtime: Runtime, storageKey: string, names: string[]): { name: string; link: string } {
  // Word by word, since `fileNameOf` would cut the year off a long title.
  const name = fileNameOf(
    names.flatMap((text) => text.slice(0, 40).split(" ")),
    "pdf",
  );
  return { name, link: downloadLink(runtime, storageKey, name) };
}
