import { Refusal } from "@hr/rules/refusals/refusal";
import type { BankAccountInput } from "@hr/rules/reimbursements/bank-account";
import type { MemberContext } from "../../context/context.ts";
import { lockMembers } from "../../context/lock-member.ts";
import { notAllowed, requirePermissionForOthers } from "../../context/permissions.ts";
import { inScope } from "../../context/scopes.ts";
import { anyOf } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";
import { changesOf, recordAudits } from "../organisation/audit/audit.ts";
import { STATUS } from "../people/queries.ts";
import { tellOwners } from "./save-bank-account.ts";
import { BANK_ACCOUNT_LABELS } from "./settings.ts";

const CONFIRMED = {
  en: "confirmed the new bank account for your reimbursements",
  it: "ha confermato il nuovo conto su cui ricevi i rimborsi",
};

export async function confirmBankAccount(context: MemberContext, seen: BankAccountInput): Promise<string> {
  await confirmBankAccounts(context, [seen]);
  return seen.memberId;
}

/**
 * Takes the accounts as the member saw them, so that nobody vouches for one that was swapped meanwhile.
 * Confirms all or none, and gives how many had been waiting.
 */
export async function confirmBankAccounts(context: MemberContext, seen: BankAccountInput[]): Promise<number> {
  const { db, member, organisation } = context;
  const memberIds = seen.map(({ memberId }) => memberId);
  if (seen.length > 1) requirePermissionForOthers(member, "bankAccounts.manage");
  await lockMembers(db, memberIds);

  const accounts = await loadAccounts(context, memberIds);
  const byOwner = new Map(accounts.map((account) => [account.id, account]));
  for (const { memberId, holder, iban } of seen) {
    const account = byOwner.get(memberId);
    if (!account) throw notAllowed();
    if (account.holder !== holder || account.iban !== iban) throw new Refusal("ACCOUNT_CHANGED");
    if (account.proposedBy === member.id) throw new Refusal("ACCOUNT_ENTERED_BY_YOU");
  }

  const waiting = accounts.filter(({ proposedBy }) => proposedBy !== null);
  await db.updateTable("bankAccounts").set({ proposedBy: null }).where("memberId", "=", anyOf(memberIds)).execute();
  await recordAudits(
    context,
    waiting.map(({ id, name, holder, iban }) => ({
      topic: "people",
      memberId: id,
      summary: { en: `Confirmed the bank account of ${name}`, it: `Ha confermato il conto di ${name}` },
      changes: changesOf(BANK_ACCOUNT_LABELS, null, { holder, iban }),
    })),
  );
  // A newcomer's first e-mail must be their invitation.
  const ownerIds = waiting.filter(({ id, status }) => id !== member.id && status !== "notInvited").map(({ id }) => id);
  await tellOwners(context, ownerIds, CONFIRMED);
  await announceChange(db, [organisation.id]);
  return waiting.length;
}

function loadAccounts(context: MemberContext, memberIds: string[]) {
  return context.db
    .selectFrom("members")
    .leftJoin("bankAccounts", "bankAccounts.memberId", "members.id")
    .select(["members.id", "name", "holder", "iban", "proposedBy", STATUS.as("status")])
    .where("members.id", "=", anyOf(memberIds))
    .where(inScope(context, "bankAccounts.manage", "members.id"))
    .execute();
}
