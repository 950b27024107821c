import { can } from "@hr/rules/accounts/access";
import type { Budget } from "@hr/rules/projects/project";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { alphabetical } from "../../../database/orders.ts";
import { containsWords } from "../../../database/search.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { LOGGED_MINUTES, withSpend, type Spending } from "./charges.ts";

export interface FollowedProject extends Budget {
  id: string;
  code: string;
  name: string;
  active: boolean;
  customerName: string | null;
  leadName: string | null;
  loggedMinutes: number;
}

/** Whoever keeps the billing rates follows every project, and anyone else those that they lead. */
export function selectFollowedProjects({ db, member }: MemberContext) {
  requirePermission(member, "directory.view");
  return db
    .selectFrom("projects")
    .leftJoin("customers", "customers.id", "projects.customerId")
    .leftJoin("members as lead", "lead.id", "projects.leadId")
    .select(["projects.id", "code", "projects.name", "projects.active", "budgetMinutes", "budgetAmount"])
    .select(["customers.name as customerName", "lead.name as leadName", LOGGED_MINUTES.as("loggedMinutes")])
    .$if(!can(member, "billingRates.manage"), (all) => all.where("leadId", "=", member.id));
}

export async function listProjectSpend(
  context: MemberContext,
  { search, page }: { search: string; page: PageRequest },
): Promise<Page<FollowedProject & Spending>> {
  const projects = selectFollowedProjects(context)
    .where(containsWords(search, "projects.name", "code", "customers.name", "lead.name"))
    .orderBy("projects.active", "desc")
    .orderBy(alphabetical("projects.name"))
    .orderBy("code");
  const { items, nextOffset } = await loadPage(projects, page);
  return { items: await withSpend(context.db, items), nextOffset };
}
