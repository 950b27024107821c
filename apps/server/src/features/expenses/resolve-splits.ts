import type { Split, SplitInput } from "@hr/rules/expenses/expense";
import { Refusal } from "@hr/rules/refusals/refusal";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import { notAllowed } from "../../context/permissions.ts";
import { shownName } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";

/** Checks what the splits name. What a stored split already names may stay, even once archived. */
export async function resolveSplits(
  db: Db,
  splits: SplitInput[],
  ownProjectId: string | null,
  stored: Split[] = [],
): Promise<Split[]> {
  if (splits.length === 0) return [];

  const categories = await db
    .selectFrom("expenseCategories")
    .select(["id", shownName("expenseCategories").as("name"), "kind", "needsTraceablePayment", "active"])
    .where("kind", "=", "purchase")
    .execute();
  const projects = await db
    .selectFrom("projects")
    .select(["id", "name", "active"])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom("customers")
          .select(["customers.id", "customers.name"])
          .whereRef("customers.id", "=", "customerId"),
      ).as("customer"),
    )
    .where("id", "=", anyOf(splits.flatMap(({ projectId }) => projectId ?? [])))
    .execute();
  const keptIds = stored.flatMap(({ category, project }) => [category.id, project?.id]);

  function chosen<Choice extends { id: string; name: string; active: boolean }>(
    choices: Choice[],
    id: string,
    field: string,
  ): Choice {
    const choice = choices.find((each) => each.id === id);
    if (!choice) throw notAllowed();
    if (!choice.active && !keptIds.includes(id))
      throw new Refusal("CHOICE_ARCHIVED", { field, values: { name: choice.name } });
    return choice;
  }

  return splits.map(({ categoryId, projectId, amount }, index) => {
    const hasOtherProject = projectId !== null && projectId !== ownProjectId;
    const project = hasOtherProject ? chosen(projects, projectId, `splits[${index}].project`) : null;
    const category = chosen(categories, categoryId, `splits[${index}].categoryId`);
    return { amount, category, project, customer: project?.customer ?? null };
  });
}
