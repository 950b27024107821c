import type { Provision } from "@hr/rules/expenses/settings";
import type { Translated } from "@hr/rules/language";
import type { MemberContext } from "../../context/context.ts";
import { jsonb } from "../../database/sql.ts";
import type { ExpenseCategoryKind } from "../../database/tables.generated.ts";

interface DefaultCategory {
  name: Translated;
  kind?: ExpenseCategoryKind;
  /** Italy taxes the refund of these when they were paid in cash at home. */
  traceableInItaly?: boolean;
  provides?: Provision;
}

const CATEGORIES: DefaultCategory[] = [
  { name: { en: "Meals", it: "Pasti" }, provides: "meals", traceableInItaly: true },
  { name: { en: "Mileage", it: "Chilometri" }, kind: "mileage" },
  { name: { en: "Taxi", it: "Taxi" }, traceableInItaly: true },
  { name: { en: "Lodging", it: "Alloggio" }, provides: "lodging", traceableInItaly: true },
  { name: { en: "Trains and flights", it: "Treni e voli" } },
  { name: { en: "Parking and tolls", it: "Parcheggi e pedaggi" } },
  { name: { en: "Other", it: "Altro" } },
  { name: { en: "Daily allowance", it: "Diaria" }, kind: "allowance" },
];

export async function addDefaultExpenseCategories({ db, member, organisation }: MemberContext): Promise<void> {
  const categories = CATEGORIES.map(({ name, kind = "purchase", traceableInItaly = false, provides = null }) => ({
    name: name[member.language],
    translations: jsonb(name),
    kind,
    provides,
    needsTraceablePayment: traceableInItaly && organisation.country === "IT",
  }));
  await db.insertInto("expenseCategories").values(categories).execute();
}
