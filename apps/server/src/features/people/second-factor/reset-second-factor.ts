import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext, Task } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { isKnownElsewhere, makeResetCode } from "../../accounts/second-factor/reset-code.ts";
import { auditResetCode } from "./audit.ts";

interface Holder {
  id: string;
  orgId: string;
  name: string;
  accountId: string | null;
  hasSecondFactor: boolean;
}

export function loadHolder({ db, member }: MemberContext, id: string): Promise<Holder> {
  requirePermission(member, "organisation.manage");
  return db
    .selectFrom("members")
    .select(["id", "orgId", "name", "accountId"])
    .select(sql<boolean>`id in (select members_with_second_factor())`.as("hasSecondFactor"))
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
}

async function loadHolderToReset(context: MemberContext, id: string): Promise<Holder> {
  const { caller, member } = context;
  const holder = await loadHolder(context, id);
  if (caller.kind !== "session" || id === member.id) throw notAllowed();
  // Otherwise HR's mailbox alone would open everyone's account.
  if (!caller.met.secondFactor) throw new Refusal("OWN_SECOND_FACTOR_FIRST");
  return holder;
}

/** The code is not kept as the attempt's answer, so a repeat makes a new one, which replaces the first. */
export async function makeResetCodeFor({ runtime, inTransaction }: Task, id: string): Promise<string> {
  const holder = await inTransaction((context) => loadHolderToReset(context, id));
  if (!holder.accountId || !holder.hasSecondFactor) throw new Refusal("NO_SECOND_FACTOR");
  if (await isKnownElsewhere(runtime, holder.accountId, holder.orgId)) throw new Refusal("RESET_NEEDS_OPERATOR");

  await inTransaction((context) => auditResetCode(context, holder));
  return makeResetCode(runtime, holder.accountId);
}
