import { parseInput } from "@hr/rules/input/parse-input";
import { badgeNumberField } from "@hr/rules/people/badge-number";
import { z } from "zod";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { personChanges } from "./person-changes.ts";
import { loadPersonToChange } from "./queries.ts";
import { unlessTaken } from "./taken.ts";

const badgeInput = z.object({ badgeNumber: badgeNumberField });

/** It takes the place of any badge that they had. */
export async function giveBadgeNumber(context: MemberContext, id: string, badgeNumber: string): Promise<void> {
  const { db } = context;
  await lockOrganisation(db);
  const before = await loadPersonToChange(context, id);
  await unlessTaken(
    db.updateTable("members").set(parseInput(badgeInput, { badgeNumber })).where("id", "=", id).execute(),
  );
  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Changed the badge of ${before.name}`, it: `Ha cambiato il badge di ${before.name}` },
    changes: personChanges(before, { ...before, badgeNumber }),
  });
}
