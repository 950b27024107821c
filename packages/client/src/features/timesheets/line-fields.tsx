import type { ReactNode } from "react";
import { useBinding } from "../../forms/bound-fields.tsx";
import { LookupField, type Choice } from "../../ui/fields/lookup-field.tsx";
import { SelectField } from "../../ui/fields/select-field.tsx";
import { bookableProjectLookup, type ProjectChoice } from "../projects/lookups.ts";
import { useTasks } from "../projects/use-tasks.ts";
import type { Line } from "./lines.ts";
import { useTimesheetsText } from "./text.ts";

export interface LineChoices {
  project: Choice | null;
  task: Choice | null;
}

export function chosenLine({
  project,
  task,
}: LineChoices): Pick<Line, "projectId" | "projectName" | "taskId" | "taskName"> {
  return {
    projectId: project?.id ?? null,
    projectName: project?.name ?? null,
    taskId: task?.id ?? null,
    taskName: task?.name ?? null,
  };
}

interface ProjectFieldProps {
  form: { set: ((name: "task", value: null) => void) & ((name: "billable", value: boolean) => void) };
}

/** The control of a form's `project` field. Another project clears the task, and is billable if it has a customer. */
export function ProjectField({ form }: ProjectFieldProps): ReactNode {
  const t = useTimesheetsText();
  const { value, onChange, error } = useBinding<Choice | null>();

  function choose(project: ProjectChoice | null): void {
    onChange(project);
    if (project?.id === value?.id) return;
    form.set("task", null);
    form.set("billable", Boolean(project?.customerId));
  }

  return (
    <LookupField
      optional
      label={t("project")}
      noneLabel={t("noProject")}
      lookup={bookableProjectLookup}
      error={error}
      value={value}
      onChange={choose}
    />
  );
}

/** The control of a form's `task` field. It draws nothing for a project without tasks. */
export function TaskField({ project }: { project: Choice | null }): ReactNode {
  const t = useTimesheetsText();
  const { value, onChange, error } = useBinding<Choice | null>();
  const inUse = useTasks(project);
  const tasks = value && !inUse.some(({ id }) => id === value.id) ? [value, ...inUse] : inUse;
  if (tasks.length === 0) return null;

  return (
    <SelectField
      label={t("task")}
      error={error}
      options={[{ value: null, label: t("noTask") }, ...tasks.map(({ id, name }) => ({ value: id, label: name }))]}
      value={value?.id ?? null}
      onChange={(chosenId) => onChange(tasks.find(({ id }) => id === chosenId) ?? null)}
    />
  );
}
