import type { SignInRequirement } from "@hr/rules/accounts/sign-in-requirements";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { announceWorkplaceChange } from "../../../live/announce.ts";
import { recordAudit, type AuditContext } from "../audit/audit.ts";

const REQUIREMENTS = {
  singleSignOn: {
    column: "requiresSingleSignOn",
    label: { en: "Single sign-on required", it: "Accesso aziendale obbligatorio" },
    whenUnmet: "OWN_SINGLE_SIGN_ON_FIRST",
  },
  secondFactor: {
    column: "requiresSecondFactor",
    label: { en: "Second factor required", it: "Secondo fattore obbligatorio" },
    whenUnmet: "OWN_SECOND_FACTOR_FIRST",
  },
} as const;

interface RequirementChange {
  requirement: SignInRequirement;
  required: boolean;
}

/** Only a session that meets a requirement can start it, so someone in HR can always get in to end it. */
export async function setSignInRequirement(context: MemberContext, change: RequirementChange): Promise<boolean> {
  const { caller, member, runtime } = context;
  requirePermission(member, "organisation.manage");
  if (caller.kind !== "session") throw notAllowed();

  const { requirement, required } = change;
  if (required && requirement === "singleSignOn" && !runtime.identityProvider) throw new Refusal("NO_PROVIDER");
  if (required && !caller.met[requirement]) throw new Refusal(REQUIREMENTS[requirement].whenUnmet);
  await saveRequirement(context, change);
  return true;
}

export async function saveRequirement(
  context: AuditContext,
  { requirement, required }: RequirementChange,
): Promise<void> {
  const { column, label } = REQUIREMENTS[requirement];
  const changed = await context.db
    .updateTable("organisations")
    .set(column, required)
    .where(column, "!=", required)
    .returning("id")
    .executeTakeFirst();
  if (!changed) return;

  await recordAudit(context, {
    topic: "settings",
    summary: { en: "Changed how people sign in", it: "Ha modificato le regole di accesso" },
    changes: [{ label, before: !required, after: required }],
  });
  await announceWorkplaceChange(context.db, [changed.id]);
}
