import { BATCH_KINDS, type BatchKind } from "@hr/rules/attendance/grid/batches";
import { useWorkplace } from "../../../session/session-context.ts";
import { useArea } from "../../../session/use-access.ts";

/** Those that the organisation has a use for. */
export function useBatchKinds(): BatchKind[] {
  const { worksShifts } = useWorkplace().flags;
  const hasRoster = useArea("shifts") && worksShifts;
  return BATCH_KINDS.filter((kind) => kind !== "shift" || hasRoster);
}
