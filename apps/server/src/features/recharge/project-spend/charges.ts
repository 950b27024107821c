import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import type { Budget } from "@hr/rules/projects/project";
import { priceOfHours, type BillingStage, type PricedTime } from "@hr/rules/recharge/hours-price";
import { spendOf, type Charges, type Spend } from "@hr/rules/recharge/project-spend";
import type { TimeGrouping } from "@hr/rules/reports/report-types";
import { sumOf } from "@hr/rules/sum";
import { sql, type NotNull } from "kysely";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { usesBillingRates } from "../../accounts/billing-rates-in-use.ts";
import { earningsByDay, earningsByMonth } from "../priced-hours.ts";
import { rechargeableExpenses } from "../rechargeable-expenses.ts";

/** What projects' customers are charged, and when. */
export interface DatedCharges {
  hours: (PricedTime & { projectId: string; date: CalendarDate; stage: BillingStage })[];
  expenses: { projectId: string; date: CalendarDate; amount: MinorUnits }[];
}

export interface Spending {
  spend: Spend;
  /** The billable hours that a budget in money cannot count, since they have no rate. */
  unpricedMinutes: number;
}

/** For a query on `projects`. */
export const LOGGED_MINUTES = sql<number>`(select coalesce(sum(minutes), 0) from time_entries where project_id = projects.id)`;

/** The dates are exact enough to be added up by `span`. */
export async function loadDatedCharges(db: Db, projectIds: string[], span: TimeGrouping): Promise<DatedCharges> {
  const earnings = span === "month" ? earningsByMonth : earningsByDay;
  const hours = await db
    .selectFrom(earnings(sql`project_id = ${anyOf(projectIds)}`).as("day"))
    .select(["projectId", "date", "stage"])
    .select([sql<number>`sum(minutes)`.as("minutes"), sql<number | null>`sum(amount)::bigint`.as("amount")])
    .groupBy(["date", "projectId", "stage", sql`amount is null`])
    .execute();
  const expenses = await rechargeableExpenses(db)
    .select(["projectId", "date", sql<number>`sum(amount_base)::bigint`.as("amount")])
    .where("projectId", "=", anyOf(projectIds))
    .groupBy(["projectId", "date"])
    .$narrowType<{ projectId: NotNull; date: NotNull }>()
    .execute();
  return { hours, expenses };
}

export function addUpCharges({ hours, expenses }: DatedCharges): Charges {
  return { ...priceOfHours(hours), recharged: sumOf(expenses, ({ amount }) => amount) };
}

/** Gives each project its spend. Only those with a budget in money need their hours priced. */
export async function withSpend<Project extends Budget & { id: string; loggedMinutes: number }>(
  db: Db,
  projects: Project[],
): Promise<(Project & Spending)[]> {
  const inMoney = projects.filter(({ budgetAmount }) => budgetAmount !== null).map(({ id }) => id);
  const chargesById = await loadCharges(db, inMoney);
  return projects.map((project) => {
    const charges = chargesById.get(project.id) ?? null;
    return { ...project, spend: spendOf(project, charges), unpricedMinutes: charges?.unpricedMinutes ?? 0 };
  });
}

async function loadCharges(db: Db, projectIds: string[]): Promise<Map<string, Charges>> {
  if (projectIds.length === 0 || !(await usesBillingRates(db))) return new Map();
  const dated = await loadDatedCharges(db, projectIds, "month");
  const hours = Map.groupBy(dated.hours, ({ projectId }) => projectId);
  const expenses = Map.groupBy(dated.expenses, ({ projectId }) => projectId);
  return new Map(
    projectIds.map((id) => [id, addUpCharges({ hours: hours.get(id) ?? [], expenses: expenses.get(id) ?? [] })]),
  );
}
