import { checkReportQuery, type ReportFilter, type ReportQuery } from "@hr/rules/reports/query";
import type { Dimension } from "@hr/rules/reports/report-types";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { anyOf } from "../../database/sql.ts";
import { loadNames, requireReportType } from "./choices.ts";

/** Where a record names each dimension. A team is known by its manager. */
export const COLUMNS: Record<Dimension, RawBuilder<string | null>> = {
  person: sql`member_id`,
  team: sql`manager_id`,
  site: sql`site_id`,
  project: sql`project_id`,
  customer: sql`customer_id`,
  category: sql`category_id`,
  trip: sql`trip_id`,
};

function idsByDimension(filters: ReportFilter[]): { dimension: Dimension; ids: (string | null)[] }[] {
  return [...Map.groupBy(filters, ({ dimension }) => dimension)].map(([dimension, own]) => ({
    dimension,
    ids: own.map(({ id }) => id),
  }));
}

export function matching(filters: ReportFilter[]): RawBuilder<boolean> {
  const conditions = idsByDimension(filters).map(({ dimension, ids }) => {
    const named = sql`${COLUMNS[dimension]} = ${anyOf(ids.filter((id) => id !== null))}`;
    return ids.includes(null) ? sql`(${named} or ${COLUMNS[dimension]} is null)` : named;
  });
  return sql`${sql.join([sql`true`, ...conditions], sql` and `)}`;
}

/** Refuses a query that breaks the rules, or that names a person, team or trip that the member may not see. */
export async function checkMayReport(context: MemberContext, query: ReportQuery): Promise<void> {
  requireReportType(context.member, query.type);
  checkReportQuery(query);
  for (const { dimension, ids } of idsByDimension(query.filters)) {
    const names = await loadNames(context, { type: query.type, dimension }, ids);
    if (ids.some((id) => id !== null && !names.has(id))) throw notAllowed();
  }
}
