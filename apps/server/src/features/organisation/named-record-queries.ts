import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { containsWords } from "../../database/search.ts";
import { loadPage, type Page } from "../../graphql/paging.ts";
import type { ListFilter } from "./list-filter.ts";

/** The lists whose records are a name and no more. */
export type NamedTable = "customers" | "profiles";

interface NamedRecord {
  id: string;
  name: string;
  active: boolean;
}

export function listNamedRecords(
  { db, member }: MemberContext,
  table: NamedTable,
  { search, includeArchived, page }: ListFilter,
): Promise<Page<NamedRecord>> {
  requirePermission(member, "directory.view");
  const query = db
    .selectFrom(table)
    .select(["id", "name", "active"])
    .$if(!includeArchived, (active) => active.where("active", "=", true))
    .where(containsWords(search, "name"))
    .orderBy("active", "desc")
    .orderBy("name");
  return loadPage(query, page);
}

export function loadNamedRecord({ db, member }: MemberContext, table: NamedTable, id: string): Promise<NamedRecord> {
  requirePermission(member, "directory.view");
  return db.selectFrom(table).select(["id", "name", "active"]).where("id", "=", id).executeTakeFirstOrThrow(notAllowed);
}
