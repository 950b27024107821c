import { Refusal } from "@hr/rules/refusals/refusal";
import type { BankAccountInput } from "@hr/rules/reimbursements/bank-account";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { requirePermissionFor } from "../../context/permissions.ts";
import { announceChange } from "../../live/announce.ts";
import { notify } from "../notifications/notify.ts";
import { changesOf, recordAudit } from "../organisation/audit/audit.ts";
import { loadBankAccount } from "./bank-accounts.ts";
import { BANK_ACCOUNT_LABELS } from "./settings.ts";

/** Takes the account as the member saw it, so that nobody vouches for one that was swapped meanwhile. */
export async function confirmBankAccount(context: MemberContext, seen: BankAccountInput): Promise<string> {
  const { db, member, organisation } = context;
  const { memberId } = seen;
  await requirePermissionFor(context, "bankAccounts.manage", memberId);
  await lockMember(db, memberId);

  const { name, holder, iban, proposedById } = await loadBankAccount(context, memberId);
  if (holder !== seen.holder || iban !== seen.iban) throw new Refusal("ACCOUNT_CHANGED");
  if (proposedById === member.id) throw new Refusal("ACCOUNT_ENTERED_BY_YOU");
  if (proposedById === null) return memberId;

  await db.updateTable("bankAccounts").set({ proposedBy: null }).where("memberId", "=", memberId).execute();
  await recordAudit(context, {
    topic: "people",
    memberId,
    summary: { en: `Confirmed the bank account of ${name}`, it: `Ha confermato il conto di ${name}` },
    changes: changesOf(BANK_ACCOUNT_LABELS, null, seen),
  });
  if (member.id !== memberId) {
    await notify(context, [memberId], {
      topic: "changes",
      text: {
        en: `${member.name} confirmed the new bank account for your reimbursements`,
        it: `${member.name} ha confermato il nuovo conto su cui ricevi i rimborsi`,
      },
      path: "/bank-account",
      evenAfterLeaving: true,
    });
  }
  await announceChange(db, [organisation.id]);
  return memberId;
}
