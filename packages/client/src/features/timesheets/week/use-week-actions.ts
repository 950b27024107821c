import type { CalendarDate } from "@hr/rules/calendar/dates";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDevice } from "../../../device/device-context.ts";
import { useQueue } from "../../../sync/queue-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { showToast } from "../../../ui/toasts.tsx";
import type { Line } from "../lines.ts";
import { useTimesheetsText } from "../text.ts";
import { untilWeekIsSent } from "./until-week-is-sent.ts";

const SUBMIT_WEEK = graphql(`
  mutation SubmitWeek($weekStart: Date!) {
    submitWeek(weekStart: $weekStart)
  }
`);

const REOPEN_WEEK = graphql(`
  mutation ReopenWeek($weekStart: Date!) {
    reopenWeek(weekStart: $weekStart)
  }
`);

const COPY_LAST_WEEK = graphql(`
  mutation CopyLastWeek($weekStart: Date!) {
    minutes: copyLastWeek(weekStart: $weekStart)
  }
`);

const FILL_FROM_PUNCHES = graphql(`
  mutation FillFromPunches($weekStart: Date!, $projectId: Id, $billable: Boolean!) {
    minutes: fillFromPunches(weekStart: $weekStart, projectId: $projectId, billable: $billable)
  }
`);

interface WeekActions {
  submit: () => Promise<void>;
  reopen: () => Promise<unknown>;
  copyLastWeek: () => Promise<void>;
  fillFromPunches: (line: Line) => Promise<void>;
}

/** What the server does to a whole week. It must have every entry first. */
export function useWeekActions(weekStart: CalendarDate): WeekActions {
  const t = useTimesheetsText();
  const format = useFormat();
  const queue = useQueue();
  const { haptics } = useDevice();
  const submit = useApiMutation(SUBMIT_WEEK);
  const reopen = useApiMutation(REOPEN_WEEK);
  const copy = useApiMutation(COPY_LAST_WEEK);
  const fill = useApiMutation(FILL_FROM_PUNCHES);

  function tellAdded({ minutes }: { minutes: number }): void {
    showToast(t("added", { duration: format.duration(minutes) }));
  }

  return {
    reopen: () => reopen({ weekStart }),
    async submit() {
      await untilWeekIsSent(queue, weekStart);
      await submit({ weekStart });
      haptics.confirm();
    },
    async copyLastWeek() {
      await untilWeekIsSent(queue, weekStart);
      tellAdded(await copy({ weekStart }));
    },
    async fillFromPunches({ projectId, billable }) {
      await untilWeekIsSent(queue, weekStart);
      tellAdded(await fill({ weekStart, projectId, billable }));
    },
  };
}
