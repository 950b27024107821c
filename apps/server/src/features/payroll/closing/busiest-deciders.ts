import type { BoardLine } from "@hr/rules/payroll/board";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";

const DECIDERS_NAMED = 3;

export interface Decider {
  name: string;
  count: number;
}

/** Those for whose decision the most lines wait. */
export async function loadBusiestDeciders(db: Db, lines: BoardLine[]): Promise<Decider[]> {
  const toDecide = lines.filter(({ kind }) => kind === "request" || kind === "extraTime");
  const byId = Map.groupBy(
    toDecide.flatMap(({ ownerIds }) => ownerIds),
    (id) => id,
  );
  const deciders = await db
    .selectFrom("members")
    .select(["id", "name"])
    .where("id", "=", anyOf([...byId.keys()]))
    .orderBy("name")
    .execute();
  return deciders
    .map(({ id, name }) => ({ name, count: byId.get(id)?.length ?? 0 }))
    .toSorted((one, other) => other.count - one.count)
    .slice(0, DECIDERS_NAMED);
}
