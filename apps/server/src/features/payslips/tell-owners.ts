import type { Translated } from "@hr/rules/language";
import type { OrganisationContext } from "../../context/context.ts";
import { notifyEach } from "../notifications/notify.ts";

/** A leaver is told too, if they have an account to sign in with. */
export function tellOwners(
  context: OrganisationContext,
  owners: { memberId: string; hasAccount: boolean }[],
  text: Translated,
): Promise<void> {
  return notifyEach(
    context,
    owners.map(({ memberId, hasAccount }) => ({
      memberId,
      topic: "changes",
      text,
      path: "/my-documents",
      evenAfterLeaving: hasAccount,
    })),
    { urgent: true },
  );
}
