import type { Translated } from "@hr/rules/language";
import { usesProjects } from "@hr/rules/organisation/areas";
import { thresholdToTell, type BudgetNotice, type Spend, type Threshold } from "@hr/rules/recharge/project-spend";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { defineJob } from "../../../jobs/job.ts";
import { loadFlags } from "../../accounts/flags.ts";
import { notify } from "../../notifications/notify.ts";
import { LOGGED_MINUTES, withSpend } from "./charges.ts";

interface WatchedProject {
  id: string;
  name: string;
  leadId: string;
  spend: Spend;
  told: BudgetNotice[];
}

/** Hours, expenses, rates and budgets all move a project's spend. A sweep sees them all, and slows none of them. */
export const watchProjectBudgetsJob = defineJob({
  name: "watchProjectBudgets",
  schedule: "*/15 * * * *",
  payload: z.null(),
  run: ({ runtime, orgId }) =>
    inOrganisation(runtime, orgId, async (context) => {
      const { db } = context;
      if (!usesProjects(await loadFlags(db))) return;
      const projects = await withSpend(db, await selectWatchedProjects(db).execute());
      for (const project of projects) await tellLead(context, project);
    }),
});

function selectWatchedProjects(db: Db) {
  return db
    .selectFrom("projects")
    .innerJoin("members as lead", "lead.id", "projects.leadId")
    .select(["projects.id", "projects.name", "lead.id as leadId", "budgetMinutes", "budgetAmount"])
    .select(LOGGED_MINUTES.as("loggedMinutes"))
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom("budgetNotices")
          .select(["unit", "percent", "spent"])
          .whereRef("projectId", "=", "projects.id")
          .whereRef("memberId", "=", "lead.id"),
      ).as("told"),
    )
    .where("projects.active", "=", true)
    .where("lead.active", "=", true)
    .where((eb) => eb("budgetMinutes", "is not", null).or("budgetAmount", "is not", null));
}

async function tellLead(
  context: OrganisationContext,
  { id, name, leadId, spend, told }: WatchedProject,
): Promise<void> {
  const { unit, budget, spent } = spend;
  const percent = thresholdToTell(spend, told);
  if (percent === null || budget === null) return;

  // Of two sweeps at once, only one stores the row.
  const isNew = await context.db
    .insertInto("budgetNotices")
    .values({ projectId: id, memberId: leadId, unit, budget, percent, spent })
    .onConflict((conflict) => conflict.doNothing())
    .returning("percent")
    .executeTakeFirst();
  if (isNew)
    await notify(context, [leadId], { topic: "approvals", text: textOf(name, percent), path: `/projects/${id}` });
}

function textOf(name: string, percent: Threshold): Translated {
  return {
    en: `The project ${name} has reached ${percent}% of its budget`,
    it: `Il progetto ${name} ha raggiunto ${percent === 80 ? "l'80%" : "il 100%"} del budget`,
  };
}
