import { useQueryClient } from "@tanstack/react-query";
import { useApi } from "../../../api/api-context.ts";
import { reloadAfterWrite } from "../../../api/query-client.ts";
import { DECIDE } from "../decide.ts";
import type { InboxItem } from "./use-inbox.ts";

export interface Tally {
  approved: InboxItem[];
  failed: { item: InboxItem; failure: unknown }[];
}

/** Each item is a decision of its own, so one that fails does not fail the rest. */
export function useApproveAll(): (items: InboxItem[]) => Promise<Tally> {
  const api = useApi();
  const queryClient = useQueryClient();

  return async (items) => {
    const tally: Tally = { approved: [], failed: [] };
    await Promise.all(
      items.map((item) =>
        api.mutate(DECIDE, { stepId: item.stepId, decision: "approved" }).then(
          () => tally.approved.push(item),
          (failure: unknown) => tally.failed.push({ item, failure }),
        ),
      ),
    );
    void reloadAfterWrite(queryClient);
    return tally;
  };
}
