import type { MemberContext } from "../../../context/context.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { announceChange } from "../../../live/announce.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { listDelegations } from "./delegations.ts";

export async function endDelegation(context: MemberContext, id: string): Promise<string> {
  const { db } = context;
  const delegation = (await listDelegations(context)).find((own) => own.id === id);
  if (!delegation) throw notAllowed();

  await db.deleteFrom("delegations").where("id", "=", id).execute();
  await announceChange(db, [delegation.delegateId]);
  await recordAudit(context, {
    topic: "settings",
    summary: {
      en: `Ended the delegation to ${delegation.delegateName}`,
      it: `Ha revocato la delega a ${delegation.delegateName}`,
    },
  });
  return id;
}
