import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";

export async function deleteSavedReport({ db, member }: MemberContext, id: string): Promise<string> {
  await db
    .deleteFrom("savedReports")
    .where("id", "=", id)
    .where("memberId", "=", member.id)
    .returning("id")
    .executeTakeFirstOrThrow(notAllowed);
  return id;
}
