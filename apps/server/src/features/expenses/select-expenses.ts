import type { RoundStatus } from "@hr/rules/approvals/round-lifecycle";
import type { ExpenseFacts, Split, SuggestedField, VatLine } from "@hr/rules/expenses/expense";
import type { ExpenseLine, ExpenseWarning } from "@hr/rules/expenses/review";
import { sql, type RawBuilder } from "kysely";
import { READER_LANGUAGE, shownName } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { RECEIPT_AS_JSON, type Receipt } from "../receipts/types.ts";

export interface Amendment {
  at: string;
  amendedByName: string;
  reason: string;
  approval: RoundStatus | null;
  before: ExpenseFacts;
  after: ExpenseFacts;
  /** The receipt that was replaced. */
  oldReceipt: Receipt | null;
  newReceiptId: string | null;
}

export interface Expense extends ExpenseLine {
  memberId: string;
  revision: string;
  missedTrip: boolean;
  keptByTrip: boolean;
  offeredChargeId: string | null;
  voided: boolean;
  untouched: SuggestedField[];
  warnings: ExpenseWarning[];
  receipts: Receipt[];
  amendments: Amendment[];
}

const category = sql<Expense["category"]>`case when category.id is not null then json_build_object(
  'id', category.id, 'name', ${shownName("category")}, 'kind', category.kind,
  'needsTraceablePayment', needs_traceable_payment
) end`;

const project = sql<Expense["project"]>`case when projects.id is not null then json_build_object(
  'id', projects.id, 'name', projects.name
) end`;

const customer = sql<Expense["customer"]>`case when customers.id is not null then json_build_object(
  'id', customers.id, 'name', customers.name
) end`;

const trip = sql<Expense["trip"]>`case when trips.id is not null then json_build_object(
  'id', trips.id, 'name', trips.destination, 'abroad', trips.abroad
) end`;

const splits = sql<Split[]>`case when splits = '[]' then '[]' else (
  select json_agg(json_build_object(
    'amount', split -> 'amount', 'category', ${category}, 'project', ${project}, 'customer', ${customer}
  ) order by part.position)
  from jsonb_array_elements(splits) with ordinality as part (split, position)
  join expense_categories as category on category.id = (split ->> 'categoryId')::uuid
  left join projects on projects.id = (split ->> 'projectId')::uuid
  left join customers on customers.id = (split ->> 'customerId')::uuid
) end`;

const charge = sql<Expense["charge"]>`case when expenses.charge_id is not null then (
  select json_build_object('id', charge.id, 'amount', charge.amount_base)
  from card_charges as charge where charge.id = expenses.charge_id
) end`;

const offeredChargeId = sql<string | null>`(
  select offer.charge_id from match_offers as offer where expense_id = expenses.id and not dismissed limit 1
)`;

const keptByTrip = sql<boolean>`set_by_trip and paid_by = 'prepaid' and coalesce(trips.status <> 'cancelled', false)`;

const receipts = sql<Receipt[]>`(
  select coalesce(json_agg(${RECEIPT_AS_JSON} order by receipts.position), '[]')
  from receipts where expense_id = expenses.id and not replaced
)`;

/** An amendment stores its expense as HR read it. */
function withShownCategory(column: "before" | "after"): RawBuilder<unknown> {
  const facts = sql.ref(column);
  const name = sql`(
    select translations -> ${READER_LANGUAGE} from expense_categories where id = (${facts} -> 'category' ->> 'id')::uuid
  )`;
  return sql`coalesce(jsonb_set(${facts}, '{category,name}', ${name}), ${facts})`;
}

/** An erased person's expense has none left, although it was amended. */
const amendments = sql<Amendment[]>`case when expenses.amended_by is null then '[]' else (
  select coalesce(json_agg(json_build_object(
    'at', at, 'amendedByName', members.name, 'reason', reason, 'approval', approval,
    'before', ${withShownCategory("before")}, 'after', ${withShownCategory("after")},
    'oldReceipt', (select ${RECEIPT_AS_JSON} from receipts where receipts.id = old_receipt_id),
    'newReceiptId', new_receipt_id
  ) order by amendment.id), '[]')
  from expense_amendments as amendment join members on members.id = amendment.amended_by
  where amendment.expense_id = expenses.id
) end`;

/** Whole expenses, with their names, receipts and amendments, in one query. */
export function selectExpenses(db: Db) {
  return db
    .selectFrom("expenses")
    .leftJoin("expenseCategories as category", "category.id", "expenses.categoryId")
    .leftJoin("projects", "projects.id", "expenses.projectId")
    .leftJoin("customers", "customers.id", "expenses.customerId")
    .leftJoin("trips", "trips.id", "expenses.tripId")
    .select(["expenses.id", "expenses.memberId", "expenses.status", "revision", "reportId", "setByTrip", "missedTrip"])
    .select(["date", "amount", "currency", "vat", "tableRate", "rateOverride", "perKm", "amountBase"])
    .select(["merchant", "paymentMethod", "expenses.note", "rechargeable", "paidBy", "voided"])
    .select([sql<Expense["journey"]>`journey`.as("journey"), sql<ExpenseWarning[]>`warnings`.as("warnings")])
    .select(sql<SuggestedField[]>`untouched`.as("untouched"))
    .select([category.as("category"), project.as("project"), customer.as("customer"), trip.as("trip")])
    .select([receipts.as("receipts"), amendments.as("amendments"), keptByTrip.as("keptByTrip")])
    .select([charge.as("charge"), offeredChargeId.as("offeredChargeId")])
    .select(["vatCountry", "documentKind", sql<VatLine[]>`vat_lines`.as("vatLines"), splits.as("splits")]);
}

export function findExpense(db: Db, id: string): Promise<Expense | undefined> {
  return selectExpenses(db).where("expenses.id", "=", id).executeTakeFirst();
}
