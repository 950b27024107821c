import { useChoices, type Choice } from "../../ui/fields/lookup-field.tsx";
import { projectLookup } from "./lookups.ts";

/** The tasks that a project has in use. They come with the project picker's choices, and so are there offline. */
export function useTasks(project: Choice | null): Choice[] {
  const isChosen = ({ id }: Choice): boolean => id === project?.id;
  const firstPage = useChoices(projectLookup).data;
  const search = project && firstPage && !firstPage.some(isChosen) ? project.name : "";
  const tasks = useChoices(projectLookup, search).data?.find(isChosen)?.tasks ?? [];
  return tasks.filter(({ active }) => active);
}
