import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { CodedItem } from "@hr/rules/payroll/code-set";
import type { Payee } from "@hr/rules/payroll/payroll-month";
import { PAYROLL_PART_NAMES, PAYROLL_PARTS } from "@hr/rules/reimbursements/payroll-parts";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { containsWords } from "../../../database/search.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";
import type { Runtime } from "../../../services.ts";
import { selectCategories } from "../../leave/categories/category-queries.ts";
import { loadReimbursementCodes } from "../../reimbursements/payroll-route/pay-codes.ts";
import { loadPayItems } from "../../schedules/contracts/pay-items.ts";
import { loadClients } from "../clients/clients.ts";
import { selectPayees } from "../month/open-month.ts";
import { loadCompanyCode } from "../settings.ts";

interface CodeSet {
  companyCode: string;
  items: CodedItem[];
}

export async function loadCodeSet({ db, member }: MemberContext): Promise<CodeSet> {
  requirePermission(member, "payroll.view");
  const payItems = await loadPayItems(db);
  const categories = await selectCategories(db).execute();
  const partCodes = await loadReimbursementCodes(db);

  const items = [
    ...payItems.map(({ key, name, code }): CodedItem => ({ key, group: "time", name, code })),
    ...categories.map(({ id, names, payCode }): CodedItem => ({
      key: id,
      group: "absences",
      name: names,
      code: payCode,
    })),
    ...PAYROLL_PARTS.map((key): CodedItem => ({
      key,
      group: "reimbursements",
      name: PAYROLL_PART_NAMES[key],
      code: partCodes[key],
    })),
  ];
  return { companyCode: await loadCompanyCode(db), items };
}

export async function loadCodeSetOfClient(runtime: Runtime, accountId: string, memberId: string): Promise<CodeSet> {
  const client = (await loadClients(runtime, accountId)).find((each) => each.memberId === memberId);
  if (!client) throw notAllowed();
  return client.inTransaction(loadCodeSet);
}

/** Those who are in the month or work here now. Whoever has no number comes first. */
export function listPayrollNumbers(
  { db, member }: MemberContext,
  { month, search, page }: { month: CalendarMonth; search: string; page: PageRequest },
): Promise<Page<Payee>> {
  requirePermission(member, "payroll.view");
  const payeeIds = selectPayees(db, month).clearSelect().clearOrderBy().select("id");
  const people = db
    .selectFrom("members")
    .select(["id", "legalName as name", "payrollNumber"])
    .where((eb) => eb.or([eb.and({ employed: true, active: true }), eb("id", "in", payeeIds)]))
    .where(containsWords(search, "legalName", "payrollNumber"))
    .orderBy((eb) => eb("payrollNumber", "is not", null))
    .orderBy("name")
    .orderBy("id");
  return loadPage(people, page);
}
