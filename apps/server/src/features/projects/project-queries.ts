import type { SortKeys } from "@hr/rules/tables/sort-keys";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { alphabetical } from "../../database/orders.ts";
import { containsWords } from "../../database/search.ts";
import {
  loadTable,
  sortedBy,
  type Orders,
  type Sums,
  type TablePage,
  type TableRequest,
} from "../../graphql/tables.ts";
import type { ListFilter } from "../organisation/list-filter.ts";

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

const ORDERS: Orders<SortKeys["projects"]> = {
  code: alphabetical("code"),
  name: alphabetical("projects.name"),
  customerName: alphabetical("customers.name"),
  active: sql`not projects.active`,
};

export function listProjects(
  { db, member }: MemberContext,
  { search, includeArchived, ...request }: ListFilter & TableRequest,
): Promise<TablePage<Project, Sums>> {
  requirePermission(member, "directory.view");
  const query = selectProjects(db)
    .$if(!includeArchived, (active) => active.where("projects.active", "=", true))
    .where(containsWords(search, "projects.name", "code"))
    .$call(sortedBy(request, ORDERS))
    .orderBy("projects.active", "desc")
    .orderBy("code");
  return loadTable(db, query, request);
}

export function loadProject({ db, member }: MemberContext, id: string): Promise<Project> {
  requirePermission(member, "directory.view");
  return selectProjects(db).where("projects.id", "=", id).executeTakeFirstOrThrow(notAllowed);
}
