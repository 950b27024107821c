import type { OrganisationContext } from "../../context/context.ts";
import { announceWorkplaceChange } from "../../live/announce.ts";
import { followNewLeads } from "../approvals/routing/follow-new-leads.ts";
import type { Project } from "./project-queries.ts";

interface ProjectChange {
  before: Project | null;
  after: Project;
}

export function hasNewLead({ before, after }: ProjectChange): boolean {
  return (before?.leadId ?? null) !== after.leadId;
}

/** Hands the undecided hours to each new lead, and updates the menus of the old and the new one. */
export async function applyNewLeads(context: OrganisationContext, changes: ProjectChange[]): Promise<void> {
  const changed = changes.filter(hasNewLead);
  if (changed.length === 0) return;

  const leadIds = changed.flatMap(({ before, after }) => [before?.leadId, after.leadId]).flatMap((id) => id ?? []);
  await followNewLeads(
    context,
    changed.map(({ after }) => after.id),
  );
  await announceWorkplaceChange(context.db, [...new Set(leadIds)]);
}
