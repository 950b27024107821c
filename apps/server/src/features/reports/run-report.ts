import { Refusal } from "@hr/rules/refusals/refusal";
import { groupingsIn, type ReportQuery } from "@hr/rules/reports/query";
import type { Figures, Report } from "@hr/rules/reports/report";
import { isTime, OUTLINES, type Grouping } from "@hr/rules/reports/report-types";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext, Task } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { loadNames } from "./choices.ts";
import { COLUMNS } from "./filters.ts";
import { withRecords, type Records } from "./records.ts";

const MAX_ROWS = 20_000;

interface Sum extends Figures {
  level: "total" | "group" | "part";
  groupKey: string | null;
  partKey: string | null;
}

export function runReport(task: Task, query: ReportQuery): Promise<Report> {
  return withRecords(task, query, (context, records) => addUp(context, query, records));
}

export async function addUp(context: MemberContext, query: ReportQuery, records: Records): Promise<Report> {
  const sums = await loadSums(context.db, query, records);
  const { total = [], group: groups = [], part: parts = [] } = Object.groupBy(sums, ({ level }) => level);

  async function namesOf(grouping: Grouping | null, keys: (string | null)[]): Promise<Map<string | null, string>> {
    if (!grouping || isTime(grouping)) return new Map();
    return loadNames(context, { type: query.type, dimension: grouping }, keys);
  }
  const groupKeys = groups.map(({ groupKey }) => groupKey);
  const partKeys = parts.map(({ partKey }) => partKey);
  const groupNames = await namesOf(query.groupBy, groupKeys);
  const partNames = await namesOf(query.thenBy, partKeys);
  const partsByGroup = Map.groupBy(parts, ({ groupKey }) => groupKey);

  return {
    figures: total.flatMap(({ figures }) => figures),
    groups: groups.map(({ groupKey, figures }) => ({
      key: groupKey,
      name: groupNames.get(groupKey) ?? null,
      figures,
      parts: (partsByGroup.get(groupKey) ?? []).map((part) => ({
        key: part.partKey,
        name: partNames.get(part.partKey) ?? null,
        figures: part.figures,
      })),
    })),
  };
}

/** The date comes first, as it does in the indexes, so that PostgreSQL can add as it reads. */
function columnsOf(groupings: Grouping[]): RawBuilder<unknown>[] {
  const ids = groupings.flatMap((grouping) => (isTime(grouping) ? [] : COLUMNS[grouping]));
  return groupings.some(isTime) ? [sql`date`, ...ids] : ids;
}

function keyOf(grouping: Grouping | null): RawBuilder<unknown> {
  if (!grouping) return sql`null::text`;
  return isTime(grouping) ? sql`date_trunc(${sql.lit(grouping)}, date::timestamp)::date` : COLUMNS[grouping];
}

/** Records are first added by date, so that a week or month is worked out once a day and not once a record. */
async function loadSums(db: Db, query: ReportQuery, records: Records): Promise<Sum[]> {
  const measures = OUTLINES[query.type].measures.map((measure) => sql.ref(measure));
  const sums = sql.join(measures.map((measure) => sql`sum(${measure}) as ${measure}`));
  const columns = sql.join(columnsOf(groupingsIn(query)));

  const { rows } = await sql<Sum>`
    with by_column as (select ${columns}, ${sums} from ${records} as record group by ${columns}),
      by_key as (
        select ${keyOf(query.groupBy)} as group_key, ${keyOf(query.thenBy)} as part_key, ${sums}
        from by_column group by group_key, part_key
      )
    select group_key, part_key,
      case when grouping(group_key) = 1 then 'total' when grouping(part_key) = 1 then 'group' else 'part' end as level,
      json_build_array(${sql.join(measures.map((measure) => sql`coalesce(sum(${measure}), 0)`))}) as figures
    from by_key
    group by rollup (group_key, part_key)
    having ${query.thenBy ? sql`true` : sql`grouping(part_key) = 1`}
    limit ${MAX_ROWS + 1}`.execute(db);
  if (rows.length > MAX_ROWS) throw new Refusal("REPORT_HAS_TOO_MANY_ROWS", { values: { limit: MAX_ROWS } });
  return rows;
}
