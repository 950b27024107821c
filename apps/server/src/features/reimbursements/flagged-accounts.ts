import type { MinorUnits } from "@hr/rules/money/currency";
import { ACCOUNT_FLAGS, type AccountFlag } from "@hr/rules/reimbursements/bank-account";
import { sql, type NotNull } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { pageOf, type Page, type PageRequest } from "../../graphql/paging.ts";
import { loadRun } from "./run-queries.ts";

interface FlaggedAccount {
  memberId: string;
  name: string;
  iban: string;
  amount: MinorUnits;
  flags: AccountFlag[];
}

const IS_CHANGED = sql<boolean>`not exists (
  select from bank_accounts where member_id = payment.member_id and iban = payment.iban
)`;
// The other person may have changed their account since the run began.
const IS_SHARED = sql<boolean>`count(*) over (partition by payment.iban) > 1 or exists (
  select from bank_accounts where member_id <> payment.member_id and iban = payment.iban
)`;
const IS_NEW = sql<boolean>`not exists (
  select from payments as earlier join payment_runs as earlier_run on earlier_run.id = earlier.run_id
  where earlier.member_id = payment.member_id and earlier.iban = payment.iban and earlier.amount > 0
    and earlier_run.route = 'bank' and earlier_run.status = 'paid' and earlier_run.number < run.number
)`;

/** The accounts of a run that deserve a second look, the gravest first. */
export async function listFlaggedAccounts(
  context: MemberContext,
  runId: string,
  page: PageRequest,
): Promise<Page<FlaggedAccount>> {
  const run = await loadRun(context, runId);
  const accounts = await context.db
    .selectFrom("payments as payment")
    .innerJoin("paymentRuns as run", "run.id", "payment.runId")
    .select(["memberId", "name", "iban", "amount"])
    .select([IS_CHANGED.as("changed"), IS_SHARED.as("shared"), IS_NEW.as("new")])
    .where("run.id", "=", run.id)
    .where("run.route", "=", "bank")
    .where("amount", ">", 0)
    .$narrowType<{ iban: NotNull }>()
    .orderBy("changed", "desc")
    .orderBy("shared", "desc")
    .orderBy("name")
    .orderBy("memberId")
    .execute();

  const flagged = accounts
    .map((account) => ({ ...account, flags: ACCOUNT_FLAGS.filter((flag) => account[flag]) }))
    .filter(({ flags }) => flags.length > 0);
  return pageOf(flagged, page);
}
