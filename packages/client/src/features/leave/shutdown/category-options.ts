import { canCoverShutdown } from "@hr/rules/leave/shutdown";
import type { Option } from "../../../ui/fields/option-sheet.tsx";
import type { Category } from "../categories/use-categories.ts";

/** The categories that a shutdown can be charged to. */
export function categoryOptions(categories: Category[]): Option<string>[] {
  return categories.filter(canCoverShutdown).map(({ id, name }) => ({ value: id, label: name }));
}
