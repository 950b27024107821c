import type { TermsInput } from "@hr/rules/people/inputs";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { requirePermissionFor } from "../../context/permissions.ts";
import { jsonb } from "../../database/sql.ts";
import { termsChanged } from "./terms-changed.ts";
import { listTerms, requireManagedSite } from "./terms.ts";

/** Sets a person's site and work pattern from a date, in place of any that start on that date. */
export async function saveTerms(context: MemberContext, input: TermsInput): Promise<void> {
  const { db } = context;
  await requirePermissionFor(context, "people.manage", input.memberId);
  requireManagedSite(context.member, input.siteId);

  await lockMember(db, input.memberId);

  const history = await listTerms(context, input.memberId);
  const terms = { ...input, pattern: jsonb(input.pattern) };
  await db
    .insertInto("terms")
    .values(terms)
    .onConflict((conflict) => conflict.columns(["memberId", "validFrom"]).doUpdateSet(terms))
    .execute();
  await termsChanged(context, input, history);
}
