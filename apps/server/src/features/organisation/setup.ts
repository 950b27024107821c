import { rolesWith } from "@hr/rules/accounts/access";
import { sql, type AliasedRawBuilder, type Expression } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";

/** How far a new organisation has come. Each step is read from the data, so none is ever ticked by hand. */
interface Setup {
  hidden: boolean;
  hasPeople: boolean;
  hasProject: boolean;
  hasLocalHoliday: boolean;
  hasMileageRate: boolean;
  hasConsultant: boolean;
  /** Someone can decide this HR member's own requests. */
  hasApprover: boolean;
}

function exists<Name extends string>(name: Name, rows: Expression<unknown>): AliasedRawBuilder<boolean, Name> {
  return sql<boolean>`exists ${rows}`.as(name);
}

export function loadSetup({ db, member }: MemberContext): Promise<Setup> {
  requirePermission(member, "organisation.manage");
  const others = db.selectFrom("members").select("id").where("active", "=", true).where("id", "<>", member.id);
  const approvers = others.where((eb) =>
    eb.or([
      eb("role", "in", rolesWith("approvals.decideAny", "everyone")),
      eb("id", "=", member.managerId),
      eb("id", "in", db.selectFrom("approvalSettings").select("fallbackId")),
    ]),
  );
  return db
    .selectFrom("organisationFlags")
    .select([
      "setupHidden as hidden",
      exists("hasPeople", others.where("employed", "=", true)),
      exists("hasConsultant", others.where("role", "in", rolesWith("payroll.receive"))),
      exists("hasApprover", approvers),
      exists("hasProject", db.selectFrom("projects").select("id")),
      exists("hasLocalHoliday", db.selectFrom("holidays").select("id")),
      exists("hasMileageRate", db.selectFrom("mileageRates").select("id")),
    ])
    .executeTakeFirstOrThrow();
}

export async function hideSetup({ db, member }: MemberContext, hidden: boolean): Promise<void> {
  requirePermission(member, "organisation.manage");
  await db.updateTable("organisationFlags").set({ setupHidden: hidden }).execute();
}
