import { foldName } from "../imports/cells.ts";
import { Refusal } from "../refusals/refusal.ts";

export interface ProjectTask {
  id: string;
  name: string;
  active: boolean;
}

interface ListedTask {
  id?: string | null;
  name: string;
}

export function checkTasks(listed: readonly ListedTask[]): void {
  const repeat = listed.findIndex(({ id, name }, index) =>
    listed.slice(0, index).some((earlier) => foldName(earlier.name) === foldName(name) || (id && earlier.id === id)),
  );
  if (repeat >= 0) throw new Refusal("TASK_REPEATED", { field: `tasks[${repeat}].name` });
}

/**
 * A project's tasks once only the listed ones are in use. A task without an id is known by its name, so listing an
 * archived one again brings it back with its hours.
 */
export function tasksAfter(
  stored: readonly ProjectTask[],
  listed: readonly ListedTask[],
  newId: () => string,
): ProjectTask[] {
  const unclaimed = stored.filter((task) => !listed.some(({ id }) => id === task.id));
  const inUse = listed.map(({ id, name }) => {
    const known =
      stored.find((task) => task.id === id) ?? unclaimed.find((task) => foldName(task.name) === foldName(name));
    return { id: known?.id ?? newId(), name, active: true };
  });
  const leftOut = stored.filter((task) => !inUse.some(({ id }) => id === task.id));
  return [...inUse, ...leftOut.map((task) => ({ ...task, active: false }))];
}
