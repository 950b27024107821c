import type { Widget } from "@hr/rules/dashboard/widgets";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";

export async function chooseWidgets({ db, member }: MemberContext, widgets: Widget[]): Promise<void> {
  requirePermission(member, "home.view");
  await db
    .insertInto("widgetChoices")
    .values({ memberId: member.id, widgets })
    .onConflict((conflict) => conflict.column("memberId").doUpdateSet({ widgets }))
    .execute();
}
