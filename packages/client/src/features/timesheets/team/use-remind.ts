import type { CalendarDate } from "@hr/rules/calendar/dates";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useTeamText } from "./text.ts";

const REMIND_TO_SUBMIT = graphql(`
  mutation RemindToSubmit($weekStart: Date!, $memberIds: [Id!]) {
    count: remindToSubmit(weekStart: $weekStart, memberIds: $memberIds)
  }
`);

/** Without members, it reminds all who are late. */
export function useRemind(): (weekStart: CalendarDate, ...memberIds: string[]) => Promise<void> {
  const t = useTeamText();
  const remind = useApiMutation(REMIND_TO_SUBMIT);
  return async (weekStart, ...memberIds) => {
    const { count } = await remind({ weekStart, memberIds: memberIds.length > 0 ? memberIds : null });
    showToast(count > 0 ? t("reminded", { count }) : t("nobodyToRemind"));
  };
}
