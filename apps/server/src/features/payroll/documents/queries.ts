import { can } from "@hr/rules/accounts/access";
import type { MemberContext, OrganisationContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { containsWords } from "../../../database/search.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";

interface CompanyDocument {
  id: string;
  title: string;
  fileName: string;
  sharedWithPayroll: boolean;
  addedAt: Date;
}

export function documentsFolder(orgId: string): string {
  return `org/${orgId}/documents`;
}

export function documentKey({ organisation }: Pick<OrganisationContext, "organisation">, id: string): string {
  return `${documentsFolder(organisation.id)}/${id}`;
}

/** HR sees them all, and a consultant those shared with payroll. */
function selectVisibleDocuments({ db, member }: MemberContext) {
  requirePermission(member, "payroll.view");
  const documents = db.selectFrom("documents").select(["id", "title", "fileName", "sharedWithPayroll", "addedAt"]);
  return can(member, "payroll.manage") ? documents : documents.where("sharedWithPayroll", "=", true);
}

export function listDocuments(
  context: MemberContext,
  { search, page }: { search: string; page: PageRequest },
): Promise<Page<CompanyDocument>> {
  const matching = selectVisibleDocuments(context).where(containsWords(search, "title"));
  return loadPage(matching.orderBy("addedAt", "desc").orderBy("id"), page);
}

export function loadDocument(context: MemberContext, id: string): Promise<CompanyDocument> {
  return selectVisibleDocuments(context).where("id", "=", id).executeTakeFirstOrThrow(notAllowed);
}
