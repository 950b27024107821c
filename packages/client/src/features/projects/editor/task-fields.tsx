import { MAX_PROJECT_TASKS } from "@hr/rules/projects/project";
import type { ProjectTask } from "@hr/rules/projects/tasks";
import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { Button, IconButton } from "../../../ui/button.tsx";
import { Chip } from "../../../ui/chip.tsx";
import { Field } from "../../../ui/fields/field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { useProjectEditorText } from "./text.ts";
import type { ProjectForm } from "./use-project-form.ts";

export function TaskFields({ form, stored }: { form: ProjectForm; stored: ProjectTask[] }): ReactNode {
  const t = useProjectEditorText();
  const { tasks } = form.values;
  const archived = stored.filter(({ id, active }) => !active && !tasks.some((task) => task.id === id));

  return (
    <Section padded title={t("tasks")} footnote={t("tasksHint")}>
      {tasks.map((task, index) => (
        <Inline key={index} align="flex-end">
          <Stack grow>
            <form.Field name={`tasks[${index}].name`}>
              {(field) => <field.Text label={t("task", { number: index + 1 })} autoFocus={task.id === null} />}
            </form.Field>
          </Stack>
          <IconButton
            icon={Trash2}
            label={t("removeTask", { number: index + 1 })}
            onPress={() =>
              form.set(
                "tasks",
                tasks.filter((other) => other !== task),
              )
            }
          />
        </Inline>
      ))}
      <Button
        kind="secondary"
        icon={Plus}
        label={t("addTask")}
        disabled={tasks.length >= MAX_PROJECT_TASKS}
        onPress={() => form.set("tasks", [...tasks, { id: null, name: "" }])}
      />
      {archived.length > 0 && (
        <Field label={t("archivedTasks")}>
          <Inline wrap>
            {archived.map(({ id, name }) => (
              <Chip
                key={id}
                text={name}
                label={t("restoreTask", { name })}
                icon={Undo2}
                onPress={() => form.set("tasks", [...tasks, { id, name }])}
              />
            ))}
          </Inline>
        </Field>
      )}
    </Section>
  );
}
