import type { RosterView } from "@hr/rules/schedules/roster/view";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { inScope } from "../../../context/scopes.ts";
import { bySurname } from "../../../database/orders.ts";
import { containsWords } from "../../../database/search.ts";
import { employedIn } from "../../people/employments.ts";

/** Those of the member's people who fit the view, by surname. */
export function selectPeopleInView(context: MemberContext, { start, end, search, siteId }: RosterView) {
  const isAtSite = sql<boolean>`members.id in (
    select member_id from terms_in_force where site_id = ${siteId} and days && daterange(${start}, ${end}, '[]')
  )`;
  return context.db
    .selectFrom("members")
    .select("members.id")
    .where(inScope(context, "roster.plan", "members.id"))
    .where(employedIn({ start, end }))
    .where(containsWords(search, "members.name"))
    .$if(Boolean(siteId), (people) => people.where(isAtSite))
    .orderBy(bySurname())
    .orderBy("members.id");
}

export async function loadIdsInView(context: MemberContext, view: RosterView): Promise<string[]> {
  const people = await selectPeopleInView(context, view).execute();
  return people.map(({ id }) => id);
}

/** Nobody changes their own roster, and so nobody sees their own drafts. */
export function withoutSelf({ member }: MemberContext, memberIds: string[]): string[] {
  return memberIds.filter((id) => id !== member.id);
}
