import type { MemberContext } from "../../context/context.ts";
import { requireDeliverer } from "../../context/deliverers.ts";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { bySurname } from "../../database/orders.ts";
import { containsWords } from "../../database/search.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";

interface Recipient {
  id: string;
  name: string;
  codiceFiscale: string | null;
}

export const BY_LEGAL_SURNAME = bySurname("members", "legalName");

/** Everyone who is or was employed, by legal name: nobody may get another's page by renaming themselves. */
export function selectRecipients(db: Db) {
  return db
    .selectFrom("members")
    .select(["members.id", "legalName as name", "codiceFiscale"])
    .where("employed", "=", true)
    .where("erasedAt", "is", null)
    .orderBy(BY_LEGAL_SURNAME)
    .orderBy("members.id");
}

export function loadRecipient(db: Db, id: string): Promise<Recipient> {
  return selectRecipients(db).where("id", "=", id).executeTakeFirstOrThrow(notAllowed);
}

export async function listRecipients(
  context: MemberContext,
  { search, page }: { search: string; page: PageRequest },
): Promise<Page<Recipient>> {
  await requireDeliverer(context);
  return loadPage(selectRecipients(context.db).where(containsWords(search, "legalName", "codiceFiscale")), page);
}
