import type { OrganisationContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";

/** Refreshes the open screens of those who follow a person's spend: they, their manager, HR and Finance. */
export async function announceSpendOf({ db, organisation }: OrganisationContext, memberId: string): Promise<void> {
  const { managerId } = await db
    .selectFrom("members")
    .select("managerId")
    .where("id", "=", memberId)
    .executeTakeFirstOrThrow();
  await announceChange(db, [organisation.id, memberId, ...(managerId ? [managerId] : [])], ["expense"]);
}
