import type { CalendarDate } from "@hr/rules/calendar/dates";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDevice } from "../../../device/device-context.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { usePull } from "../import/use-pull.ts";
import type { Line } from "../lines.ts";
import { useTimesheetsText } from "../text.ts";
import { useSendWeek } from "./use-send-week.ts";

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
  mutation FillFromPunches($weekStart: Date!, $projectId: Id, $taskId: Id, $billable: Boolean!) {
    minutes: fillFromPunches(weekStart: $weekStart, projectId: $projectId, taskId: $taskId, billable: $billable)
  }
`);

const REMOVE_IMPORTED_HOURS = graphql(`
  mutation RemoveImportedHours($weekStart: Date!) {
    removeImportedHours(weekStart: $weekStart)
  }
`);

interface WeekActions {
  submit: () => Promise<void>;
  reopen: () => Promise<unknown>;
  copyLastWeek: () => Promise<void>;
  fillFromPunches: (line: Line) => Promise<void>;
  startImport: () => Promise<void>;
  removeImported: () => Promise<void>;
}

/** What the server does to a whole week. It must have every entry first. */
export function useWeekActions(weekStart: CalendarDate): WeekActions {
  const t = useTimesheetsText();
  const format = useFormat();
  const common = useCommonText();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const sendWeek = useSendWeek(weekStart);
  const { haptics } = useDevice();
  const submit = useApiMutation(SUBMIT_WEEK);
  const reopen = useApiMutation(REOPEN_WEEK);
  const copy = useApiMutation(COPY_LAST_WEEK);
  const fill = useApiMutation(FILL_FROM_PUNCHES);
  const removeImported = useApiMutation(REMOVE_IMPORTED_HOURS);
  const pull = usePull(weekStart);

  function tellAdded({ minutes }: { minutes: number }): void {
    showToast(t("added", { duration: format.duration(minutes) }));
  }

  return {
    reopen: () => reopen({ weekStart }),
    async submit() {
      await sendWeek();
      await submit({ weekStart });
      haptics.confirm();
    },
    async copyLastWeek() {
      await sendWeek();
      tellAdded(await copy({ weekStart }));
    },
    async fillFromPunches({ projectId, taskId, billable }) {
      await sendWeek();
      tellAdded(await fill({ weekStart, projectId, taskId, billable }));
    },
    async startImport() {
      await sendWeek();
      if (await pull({ again: false })) navigator.open("importTrackerWeek", { weekStart });
      else navigator.open("importHours");
    },
    async removeImported() {
      const question = { title: t("removeImported"), message: t("removeImportedMessage"), action: common("remove") };
      if (await confirm({ ...question, destructive: true })) await removeImported({ weekStart });
    },
  };
}
