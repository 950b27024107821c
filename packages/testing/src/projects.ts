import { aProject } from "./organisation.ts";

export function projectOf(user, id: string) {
  return user.send(
    `query ($id: Id!) {
      project(id: $id) { id leadName members { name } tasks { id name active } bookable budgetMinutes budgetAmount }
    }`,
    { id },
  );
}

/** Apollo with the task Design. Gives what hours on that task name. */
export async function aTask(hr, project = {}) {
  const { id, tasks } = await projectOf(hr, await aProject(hr, { tasks: [{ name: "Design" }], ...project }));
  return { projectId: id, taskId: tasks[0].id };
}

/** Changes a project's lead or budget, and keeps the rest. */
export async function changeProject(hr, id: string, changes) {
  const kept = await hr.send("query ($id: Id!) { project(id: $id) { id code name customerId active } }", { id });
  await aProject(hr, { ...kept, ...changes });
}
