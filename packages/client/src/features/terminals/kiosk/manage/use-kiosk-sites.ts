import { canAtSite } from "@hr/rules/accounts/access";
import { useWorkplace } from "../../../../session/session-context.ts";
import { useChoices } from "../../../../ui/fields/lookup-field.tsx";
import type { Option } from "../../../../ui/fields/option-sheet.tsx";
import { siteLookup } from "../../../organisation/lookups.ts";

/** The sites whose kiosks the member manages. Undefined while they load. */
export function useKioskSites(): Option<string>[] | undefined {
  const { member } = useWorkplace();
  return useChoices(siteLookup)
    .data?.filter(({ id }) => canAtSite(member, "kiosks.manage", id))
    .map(({ id, name }) => ({ value: id, label: name }));
}
