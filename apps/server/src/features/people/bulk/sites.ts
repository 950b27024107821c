import { inForceOn, withDated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { Terms } from "@hr/rules/people/terms";
import type { MemberContext } from "../../../context/context.ts";
import { anyOf } from "../../../database/sql.ts";
import type { Person } from "../queries.ts";
import { laterTermsAfter } from "../save-terms.ts";
import { termsOfManyChanged } from "../terms-changed.ts";
import { loadNamedTerms, loadTerms, writeTerms } from "../terms.ts";
import type { Change } from "./changes.ts";

/** A person's terms as their table holds them, without what is read from their sites. */
export type History = Omit<Terms, "timeZone">[];

export function storedHistory(history: (Terms & { siteName?: string })[]): History {
  return history.map(({ timeZone: _timeZone, siteName: _siteName, ...stored }) => stored);
}

/** What a move to a site does to the terms of each person who is not there already. */
export async function planMoves(
  { db, member }: MemberContext,
  people: Person[],
  { siteId, validFrom }: { siteId: string; validFrom: CalendarDate },
): Promise<Change<History>[]> {
  const histories = await loadTerms(
    db,
    people.map(({ id }) => id),
  );
  return people.flatMap((person) => {
    const history: Terms[] = histories.get(person.id) ?? [];
    const inForce = inForceOn(history, validFrom);
    if (inForce.siteId === siteId) return [];

    const moved = { ...inForce, siteId, validFrom };
    const after = [moved, ...laterTermsAfter(member, history, moved)].reduce(withDated<Terms>, history);
    return { person, before: storedHistory(history), after: storedHistory(after) };
  });
}

/** Stores each person's terms after a move on that date, or after taking it back. */
export async function writeMoves(
  context: MemberContext,
  changes: Change<History>[],
  validFrom: CalendarDate,
): Promise<void> {
  const { db } = context;
  const people = changes.map(({ person }) => person);
  const memberIds = people.map(({ id }) => id);
  const earlier = await loadNamedTerms(context, memberIds);

  await db.deleteFrom("terms").where("memberId", "=", anyOf(memberIds)).where("validFrom", "=", validFrom).execute();
  await writeTerms(
    db,
    changes.flatMap(({ person, after }) => after.map((terms) => ({ ...terms, memberId: person.id }))),
  );
  await termsOfManyChanged(
    context,
    people.map(({ id, name }) => ({ id, name, before: inForceOn(earlier.get(id) ?? [], validFrom) })),
    validFrom,
  );
}
