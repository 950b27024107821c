import { foldText } from "@hr/rules/search";
import { sumOf } from "@hr/rules/sum";
import type { SortKeys } from "@hr/rules/tables/sort-keys";
import type { Db } from "../../database/database.ts";
import { loadSurnameOrder } from "../../database/orders.ts";
import { chosenOrder, tableOf, type Sums, type TablePage, type TableRequest } from "../../graphql/tables.ts";
import type { StatementLine } from "./unbilled-lines.ts";

/** One page of a statement's lines. */
export async function listLines(
  db: Db,
  lines: StatementLine[],
  request: TableRequest,
): Promise<TablePage<StatementLine, Sums<"amount">>> {
  const surnames = await loadSurnameOrder(
    db,
    lines.map(({ memberId }) => memberId),
  );
  const orders: Record<SortKeys["statementLines"], (line: StatementLine) => string | number> = {
    date: ({ date }) => date,
    description: ({ description }) => foldText(description),
    memberName: ({ memberId }) => surnames.get(memberId) ?? "",
    projectName: ({ projectName }) => foldText(projectName),
    amount: ({ amount }) => amount,
  };
  return tableOf(lines, request, {
    sortValueOf: chosenOrder(request, orders),
    addUp: (all) => ({ rows: all.length, amount: sumOf(all, ({ amount }) => amount) }),
  });
}
