import type { Role } from "../accounts/roles.ts";

/** People correct and declare their own days, and HR anyone's. */
export function mayChangeDaysOf(member: { id: string; role: Role }, ownerId: string): boolean {
  return member.id === ownerId || member.role === "hr";
}
