import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import { sql, type NotNull } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { alphabetical, bySurname } from "../../../database/orders.ts";
import { containsWords } from "../../../database/search.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";

interface DatedRate {
  id: string;
  perHour: MinorUnits;
  validFrom: CalendarDate;
  /** The day before the next rate of its kind. */
  validUntil: CalendarDate | null;
}

export interface BillingRate extends DatedRate {
  customerId: string | null;
  customerName: string | null;
  projectId: string | null;
  projectName: string | null;
  memberId: string | null;
  memberName: string | null;
}

export interface CostRate extends DatedRate {
  memberId: string;
  memberName: string;
}

interface RateFilter {
  search: string;
  page: PageRequest;
}

const VALID_UNTIL = sql<CalendarDate | null>`upper(days) - 1`;

function selectBillingRates({ db, member }: MemberContext) {
  requirePermission(member, "billingRates.manage");
  return db
    .selectFrom("billingRatesInForce as rate")
    .leftJoin("customers", "customers.id", "rate.customerId")
    .leftJoin("projects", "projects.id", "rate.projectId")
    .leftJoin("members", "members.id", "rate.memberId")
    .select(["rate.id", "perHour", "validFrom", VALID_UNTIL.as("validUntil")])
    .select(["rate.customerId", "rate.projectId", "rate.memberId"])
    .select(["customers.name as customerName", "projects.name as projectName", "members.name as memberName"])
    .$narrowType<{ id: NotNull; perHour: NotNull; validFrom: NotNull }>();
}

/** With a project, the rates that can apply to it: its customer's too. */
export function listBillingRates(
  context: MemberContext,
  { search, projectId, page }: RateFilter & { projectId?: string | null },
): Promise<Page<BillingRate>> {
  const appliesToProject = sql<boolean>`(
    rate.project_id = ${projectId} or rate.customer_id = (select customer_id from projects where id = ${projectId})
  )`;
  const rates = selectBillingRates(context)
    .$if(Boolean(projectId), (all) => all.where(appliesToProject))
    .where(containsWords(search, "customers.name", "projects.name", "projects.code", "members.name"))
    .orderBy(alphabetical("customers.name"))
    .orderBy(alphabetical("projects.name"))
    .orderBy("rate.projectId")
    .orderBy(bySurname(), (by) => by.nullsFirst())
    .orderBy("validFrom", "desc")
    .orderBy("rate.id");
  return loadPage(rates, page);
}

/** Refuses whoever may not keep the rates. */
export function loadBillingRate(context: MemberContext, id: string): Promise<BillingRate> {
  return selectBillingRates(context).where("rate.id", "=", id).executeTakeFirstOrThrow(notAllowed);
}

function selectCostRates({ db, member }: MemberContext) {
  requirePermission(member, "costRates.manage");
  return db
    .selectFrom("costRatesInForce as rate")
    .innerJoin("members", "members.id", "rate.memberId")
    .select(["rate.id", "perHour", "validFrom", VALID_UNTIL.as("validUntil")])
    .select(["members.id as memberId", "members.name as memberName"])
    .$narrowType<{ id: NotNull; perHour: NotNull; validFrom: NotNull }>();
}

export function listCostRates(context: MemberContext, { search, page }: RateFilter): Promise<Page<CostRate>> {
  const rates = selectCostRates(context)
    .where(containsWords(search, "members.name"))
    .orderBy(bySurname())
    .orderBy("members.id")
    .orderBy("validFrom", "desc");
  return loadPage(rates, page);
}

/** Refuses whoever may not keep the rates. */
export function loadCostRate(context: MemberContext, id: string): Promise<CostRate> {
  return selectCostRates(context).where("rate.id", "=", id).executeTakeFirstOrThrow(notAllowed);
}
