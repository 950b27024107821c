/** Sets any of a project's `leadId`, `budgetMinutes` and `budgetAmount`. */
export async function setLeadAndBudget({ server }, projectId: string, changes) {
  await server.runtime.database.owner.updateTable("projects").set(changes).where("id", "=", projectId).execute();
}
