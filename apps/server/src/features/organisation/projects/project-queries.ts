import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { containsWords } from "../../../database/search.ts";
import { loadPage, type Page } from "../../../graphql/paging.ts";
import type { ListFilter } from "../list-filter.ts";

export interface Project {
  id: string;
  code: string;
  name: string;
  active: boolean;
  customerId: string | null;
  customerName: string | null;
}

export function selectProjects(db: Db) {
  return db
    .selectFrom("projects")
    .leftJoin("customers", "customers.id", "projects.customerId")
    .select([
      "projects.id",
      "code",
      "projects.name",
      "projects.active",
      "customerId",
      "customers.name as customerName",
    ]);
}

export function listProjects(
  { db, member }: MemberContext,
  { search, includeArchived, page }: ListFilter,
): Promise<Page<Project>> {
  requirePermission(member, "directory.view");
  const query = selectProjects(db)
    .$if(!includeArchived, (active) => active.where("projects.active", "=", true))
    .where(containsWords(search, "projects.name", "code"))
    .orderBy("projects.active", "desc")
    .orderBy("code");
  return loadPage(query, page);
}

export function loadProject({ db, member }: MemberContext, id: string): Promise<Project> {
  requirePermission(member, "directory.view");
  return selectProjects(db).where("projects.id", "=", id).executeTakeFirstOrThrow(notAllowed);
}
