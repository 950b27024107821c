import { Refusal } from "../refusals/refusal.ts";

/** Nobody records their own advance or repayment, or takes one back. */
export function checkNotOwnMoney(member: { id: string }, ownerId: string): void {
  if (member.id === ownerId) throw new Refusal("OWN_MONEY");
}
