import { withoutLatest, type Employment } from "@hr/rules/people/employment";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { checkNeverClockedIn } from "./deactivate-person.ts";
import { saveEmployments } from "./employments.ts";
import { loadPersonToChange } from "./queries.ts";

/** With the dates of the latest employment as the member saw them. */
interface Removal extends Employment {
  id: string;
  /** The employment before it goes on in its place. */
  neverLeft: boolean;
}

export async function removeLatestEmployment(context: MemberContext, input: Removal): Promise<void> {
  const { db, member, runtime } = context;
  const { id, hireDate, leavingDate, neverLeft } = input;
  requirePermission(member, "people.manage");
  await lockOrganisation(db);
  const person = await loadPersonToChange(context, id);
  // No punch may arrive between the check and the removal.
  await lockMember(db, id);

  if (person.hireDate !== hireDate || person.leavingDate !== leavingDate) throw new Refusal("STALE_EDIT");
  const employments = withoutLatest(person.employments, { neverLeft });
  if (!neverLeft) await checkNeverClockedIn(db, person);
  // With no leaving date, the earlier employment would count as never started too.
  if (neverLeft && person.status === "deactivated" && !leavingDate) throw new Refusal("LEAVING_DATE_NEEDED");

  await saveEmployments(db, [{ id, employments }]);
  await runtime.effects.calendarChanged(context, [id]);

  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: {
      en: `Removed the latest employment of ${person.name}`,
      it: `Ha rimosso l'ultimo rapporto di lavoro di ${person.name}`,
    },
    changes: [
      {
        label: { en: "Employments", it: "Rapporti di lavoro" },
        before: datesOfAll(person.employments),
        after: datesOfAll(employments),
      },
    ],
  });
  await announceChange(db, [id]);
}

function datesOfAll(employments: Employment[]): string {
  return employments.map(({ hireDate, leavingDate }) => `${hireDate} – ${leavingDate ?? "…"}`).join(", ");
}
