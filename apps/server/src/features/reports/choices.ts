import { rolesWith } from "@hr/rules/accounts/access";
import { OUTLINES, reportTypesOf, type Dimension, type ReportType } from "@hr/rules/reports/report-types";
import { sql, type RawBuilder } from "kysely";
import type { Member, MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { shownName } from "../../context/reader-language.ts";
import { hasRole, inScope } from "../../context/scopes.ts";
import { containsWords } from "../../database/search.ts";
import { anyOf } from "../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";

interface Choice {
  id: string;
  name: string;
  /** A project's code, or a trip's first day. */
  detail: string | null;
  active: boolean;
}

interface ChoiceList {
  type: ReportType;
  dimension: Dimension;
}

/** An outside consultant or accountant has no hours, expenses or leave to choose them for. */
const WAS_EVER_EMPLOYED = sql<boolean>`choice.id in (select member_id from employments)`;

/** All that the member's reports may name, archived things too: they still have a past. */
function choicesOf(context: MemberContext, { type, dimension }: ChoiceList): RawBuilder<Choice> {
  const isVisible = (column: string): RawBuilder<boolean> => inScope(context, OUTLINES[type].permission, column);
  const plain = sql`id, name, null::text as detail, active`;
  switch (dimension) {
    case "person":
      return sql`select ${plain} from members where ${isVisible("members.id")}`;
    case "team":
      return sql`select ${plain} from members
        where id in (select manager_id from members as managed where ${isVisible("managed.id")})
          or (${hasRole("members", rolesWith("team.lead"))} and ${isVisible("members.id")})`;
    case "site":
      return sql`select ${plain} from sites`;
    case "project":
      return sql`select id, name, code as detail, active from projects`;
    case "customer":
      return sql`select ${plain} from customers`;
    case "category":
      return sql`select id, ${shownName("category")} as name, null::text as detail, active
        from ${sql.table(type === "leave" ? "absenceCategories" : "expenseCategories")} as category`;
    case "trip":
      return sql`select trips.id, destination || ' · ' || members.name as name, start_date::text as detail, true as active
        from trips join members on members.id = trips.member_id where ${isVisible("members.id")}`;
  }
}

export function requireReportType(member: Member, type: ReportType): void {
  if (!reportTypesOf(member).includes(type)) throw notAllowed();
}

function selectChoices(context: MemberContext, list: ChoiceList) {
  requireReportType(context.member, list.type);
  return context.db.selectFrom(sql<Choice>`(${choicesOf(context, list)})`.as("choice")).selectAll();
}

export function listChoices(
  context: MemberContext,
  { search, page, ...list }: ChoiceList & { search: string; page: PageRequest },
): Promise<Page<Choice>> {
  const choices = selectChoices(context, list)
    .$if(list.dimension === "person", (people) => people.where(WAS_EVER_EMPLOYED))
    .where(containsWords(search, "name", "detail"))
    .orderBy("active", "desc")
    .orderBy("name")
    .orderBy("id");
  return loadPage(choices, page);
}

export function findChoice(
  context: MemberContext,
  { id, ...list }: ChoiceList & { id: string },
): Promise<Choice | undefined> {
  return selectChoices(context, list).where("id", "=", id).executeTakeFirst();
}

/** Leaves out the ids that the member's reports may not name. */
export async function loadNames(
  context: MemberContext,
  list: ChoiceList,
  ids: (string | null)[],
): Promise<Map<string | null, string>> {
  const choices = await selectChoices(context, list)
    .where("id", "=", anyOf([...new Set(ids)].filter((id) => id !== null)))
    .execute();
  return new Map(choices.map(({ id, name }) => [id, name]));
}
