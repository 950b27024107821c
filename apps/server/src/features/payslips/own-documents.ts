import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import { downloadOf } from "./documents.ts";

interface OwnDocument {
  id: string;
  title: string;
  publishedAt: Date;
  openedAt: Date | null;
}

/** These ask for no permission and no area: what was published stays its owner's, whatever changes afterwards. */
function selectOwnDocuments({ db, member }: MemberContext) {
  return db
    .selectFrom("personalDocuments")
    .innerJoin("deliveries", "deliveries.id", "personalDocuments.deliveryId")
    .select(["personalDocuments.id", "storageKey", "publishedAt", "openedAt"])
    .select(sql<string>`title ->> ${member.language}`.as("title"))
    .where("memberId", "=", member.id)
    .where("publishedAt", "is not", null)
    .$narrowType<{ publishedAt: Date }>();
}

export function listOwnDocuments(context: MemberContext, page: PageRequest): Promise<Page<OwnDocument>> {
  const newestFirst = selectOwnDocuments(context).orderBy("publishedAt", "desc").orderBy("endDate", "desc");
  return loadPage(newestFirst.orderBy("personalDocuments.id"), page);
}

export async function openOwnDocument(context: MemberContext, id: string): Promise<{ name: string; link: string }> {
  const { db, now, runtime } = context;
  const { title, storageKey } = await selectOwnDocuments(context)
    .where("personalDocuments.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  await db
    .updateTable("personalDocuments")
    .set({ openedAt: now })
    .where("id", "=", id)
    .where("openedAt", "is", null)
    .execute();
  return downloadOf(runtime, storageKey, [title]);
}
