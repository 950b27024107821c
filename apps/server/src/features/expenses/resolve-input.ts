import {
  checkExpense,
  expenseFacts,
  splitInputOf,
  withoutHiddenFields,
  type ExpenseFacts,
  type ExpenseInput,
} from "@hr/rules/expenses/expense";
import { withLeftOutFields } from "@hr/rules/expenses/left-out-fields";
import { chargeAfterEdit, priceOf, ratesFor, type AppliedRates } from "@hr/rules/expenses/price";
import { withSignOfAmount } from "@hr/rules/expenses/refunds";
import { checkAmount } from "@hr/rules/money/typed-money";
import { Refusal } from "@hr/rules/refusals/refusal";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { OrganisationContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { shownName } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { jsonb } from "../../database/sql.ts";
import { checkCountry, checkCurrency } from "../organisation/regions.ts";
import { loadRateTables } from "./rates/rate-tables.ts";
import { resolveSplits } from "./resolve-splits.ts";

interface Setting {
  ownerId: string;
  /** What the expense was, if it exists. What it already names may stay, even once archived or closed. */
  stored?: ExpenseFacts;
  /** Rates to use in place of the tables'. */
  frozen?: Partial<AppliedRates>;
}

/** A project's customer wins over the one that was chosen. */
function loadLinks(db: Db, { categoryId, projectId, customerId, tripId }: ExpenseInput, ownerId: string) {
  const category = db.selectFrom("expenseCategories").where("id", "=", categoryId);
  const categoryName = shownName("expenseCategories").as("name");
  const project = db.selectFrom("projects").where("projects.id", "=", projectId);
  const customer = db
    .selectFrom("customers")
    .where((eb) => eb("id", "=", eb.fn.coalesce(project.select("customerId"), eb.val(customerId))));
  const trip = db.selectFrom("trips").where("id", "=", tripId).where("memberId", "=", ownerId);
  return db
    .selectNoFrom([
      jsonObjectFrom(category.select(["id", categoryName, "kind", "active", "needsTraceablePayment as traceable"])).as(
        "category",
      ),
      jsonObjectFrom(project.select(["id", "name", "active"])).as("project"),
      jsonObjectFrom(customer.select(["id", "name"])).as("customer"),
      jsonObjectFrom(trip.select(["id", "destination as name", "abroad", "status"])).as("trip"),
    ])
    .executeTakeFirstOrThrow();
}

function checkChoice(
  field: string,
  chosen: { id: string; name: string; active: boolean } | null,
  keptId?: string,
): void {
  if (chosen && !chosen.active && chosen.id !== keptId) {
    throw new Refusal("CHOICE_ARCHIVED", { field, values: { name: chosen.name } });
  }
}

/** Checks an input and what it names, and prices it. A trip that has ended meanwhile is left out. */
export async function resolveInput(
  context: OrganisationContext,
  input: ExpenseInput,
  { ownerId, stored, frozen }: Setting,
): Promise<ExpenseFacts> {
  const { currency } = context.organisation;
  const { category, project, customer, trip } = await loadLinks(context.db, input, ownerId);
  if ((input.categoryId && !category) || (input.projectId && !project)) throw notAllowed();
  if ((input.customerId && !customer) || (input.tripId && !trip)) throw notAllowed();
  if (category?.kind === "allowance" && category.id !== stored?.category?.id) throw notAllowed();
  checkChoice("categoryId", category, stored?.category?.id);
  checkChoice("project", project, stored?.project?.id);
  checkCurrency(input.currency);
  if (input.vatCountry) checkCountry(input.vatCountry, "vatCountry");

  const takesTrip = trip?.status === "approved" || trip?.id === stored?.trip?.id;
  if (trip && !takesTrip && trip.status !== "closed") throw new Refusal("TRIP_NOT_OPEN", { field: "tripId" });

  const entered = withoutHiddenFields(withSignOfAmount(withLeftOutFields(input, stored)), {
    isMileage: category?.kind === "mileage",
    accountingCurrency: currency,
  });
  checkExpense(entered);

  const rates = { ...ratesFor(entered, await loadRateTables(context, [entered])), ...frozen };
  const charge = chargeAfterEdit(stored, entered);
  const price = priceOf({ ...entered, charge }, rates, currency);
  checkAmount(Math.abs(price.amountBase ?? 0), currency, "amount");
  return expenseFacts.parse({
    ...entered,
    ...price,
    charge,
    rateOverride: charge ? null : entered.rateOverride,
    category: category && { ...category, needsTraceablePayment: category.traceable },
    project,
    customer,
    trip: takesTrip ? trip : null,
    splits:
      category?.kind === "allowance"
        ? []
        : await resolveSplits(context.db, entered.splits, input.projectId, stored?.splits),
  });
}

/** The facts as the columns of `expenses`. */
export function columnsOf({
  category,
  project,
  customer,
  trip,
  charge,
  journey,
  vatLines,
  splits,
  ...plain
}: ExpenseFacts) {
  return {
    ...plain,
    vatLines: jsonb(vatLines),
    splits: jsonb(splits.map((split) => ({ ...splitInputOf(split), customerId: split.customer?.id ?? null }))),
    journey: journey && jsonb(journey),
    categoryId: category?.id ?? null,
    projectId: project?.id ?? null,
    customerId: customer?.id ?? null,
    tripId: trip?.id ?? null,
    chargeId: charge?.id ?? null,
  };
}
