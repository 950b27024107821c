import type { BankAccount } from "@hr/rules/reimbursements/bank-account";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermissionFor } from "../../context/permissions.ts";

/** Without an account, the IBAN is empty and the holder is the person. */
export async function loadBankAccount(
  context: MemberContext,
  memberId: string,
): Promise<BankAccount & { name: string }> {
  await requirePermissionFor(context, "bankAccounts.manage", memberId);
  const { name, holder, iban } = await context.db
    .selectFrom("members")
    .leftJoin("bankAccounts", "bankAccounts.memberId", "members.id")
    .select(["name", "holder", "iban"])
    .where("members.id", "=", memberId)
    .executeTakeFirstOrThrow(notAllowed);
  return { name, holder: holder ?? name, iban: iban ?? "" };
}
