import type { Loading } from "../../../api/use-api-query.ts";
import { useChoices } from "../../../ui/fields/lookup-field.tsx";
import { customerLookup } from "../../organisation/lookups.ts";
import { useRegions } from "../../organisation/use-regions.ts";
import { projectLookup } from "../../projects/lookups.ts";

/** Loads the choices of the form's pickers before it opens, so that they work offline. */
export function usePreloadedPickers(): Loading<unknown>[] {
  return [useRegions(), useChoices(projectLookup), useChoices(customerLookup)];
}
