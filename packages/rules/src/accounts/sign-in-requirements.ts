import { canForOthers, type Rights } from "./access.ts";
import type { Permission } from "./permissions.ts";

/** What an organisation can require of a sign-in, in the order in which a person meets them. */
export const SIGN_IN_REQUIREMENTS = ["singleSignOn", "secondFactor"] as const;

export type SignInRequirement = (typeof SIGN_IN_REQUIREMENTS)[number];
export type SignInRequirements = Record<SignInRequirement, boolean>;

/** These show other people's pay or bank details. A required second factor is asked of whoever has one of them. */
const PAY_PERMISSIONS: Permission[] = [
  "people.import",
  "people.export",
  "payments.view",
  "payments.manage",
  "bankAccounts.manage",
  "costRates.manage",
  "payroll.view",
  "payroll.manage",
  "payslips.deliver",
  "payslips.manage",
];

type Holder = Pick<Rights, "role" | "employed">;

/** Those of an organisation's requirements that apply to a member. Outsiders have no account with its provider. */
export function requiredOf(member: Holder, required: SignInRequirements): SignInRequirements {
  return {
    singleSignOn: required.singleSignOn && member.employed,
    secondFactor: required.secondFactor && PAY_PERMISSIONS.some((permission) => canForOthers(member, permission)),
  };
}
