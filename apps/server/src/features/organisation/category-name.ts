import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { everyName } from "../../context/reader-language.ts";

/** The columns to save for a category's name. The name that the member was shown is no rename. */
export async function nameToSave(
  { db, member }: MemberContext,
  table: "absenceCategories" | "expenseCategories",
  { id, name }: { id?: string | null; name: string },
): Promise<{ name: string; translations?: null }> {
  const categories = await db
    .selectFrom(table)
    .select(["id", "name", everyName(table).as("names")])
    .execute();
  const stored = categories.find((category) => category.id === id);
  if (stored?.names[member.language] === name) return { name: stored.name };

  const taken = categories.filter((category) => category !== stored).flatMap(({ names }) => Object.values(names));
  if (taken.some((other) => other.toLowerCase() === name.toLowerCase())) {
    throw new Refusal("NAME_TAKEN", { field: "name" });
  }
  return { name, translations: null };
}
