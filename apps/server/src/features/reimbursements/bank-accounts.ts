import type { BankAccount } from "@hr/rules/reimbursements/bank-account";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermissionFor } from "../../context/permissions.ts";

interface PersonsAccount extends BankAccount {
  name: string;
  /** Who entered it in its owner's place. Nothing is paid into it until someone else has confirmed it. */
  proposedById: string | null;
  proposedByName: string | null;
}

/** Without an account, the IBAN is empty and the holder is the person. */
export async function loadBankAccount(context: MemberContext, memberId: string): Promise<PersonsAccount> {
  await requirePermissionFor(context, "bankAccounts.manage", memberId);
  const account = await context.db
    .selectFrom("members")
    .leftJoin("bankAccounts", "bankAccounts.memberId", "members.id")
    .leftJoin("members as proposer", "proposer.id", "bankAccounts.proposedBy")
    .select(["members.name", "holder", "iban", "proposer.id as proposedById", "proposer.name as proposedByName"])
    .where("members.id", "=", memberId)
    .executeTakeFirstOrThrow(notAllowed);
  return { ...account, holder: account.holder ?? account.name, iban: account.iban ?? "" };
}
