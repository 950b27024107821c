import type { CalendarDate } from "@hr/rules/calendar/dates";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useTeamText } from "./text.ts";

const REMIND_TO_SUBMIT = graphql(`
  mutation RemindToSubmit($weekStart: Date!, $memberId: Id) {
    count: remindToSubmit(weekStart: $weekStart, memberId: $memberId)
  }
`);

/** Without a member, it reminds all who are late. */
export function useRemind(): (weekStart: CalendarDate, memberId?: string) => Promise<void> {
  const t = useTeamText();
  const remind = useApiMutation(REMIND_TO_SUBMIT);
  return async (weekStart, memberId) => {
    const { count } = await remind({ weekStart, memberId });
    showToast(count > 0 ? t("reminded", { count }) : t("nobodyToRemind"));
  };
}
