import type { CalendarDate } from "@hr/rules/calendar/dates";
import { useQuery } from "@tanstack/react-query";
import type { ResultOf } from "gql.tada";
import { useApi } from "../../../api/api-context.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { operationName, type Loading } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useHoursImportText } from "./text.ts";
import { usePull } from "./use-pull.ts";

const POLL_MS = 700;

const TRACKER_PREVIEW = graphql(`
  query TrackerPreview($weekStart: Date!) {
    trackerPreview(weekStart: $weekStart) {
      pull {
        id
        state
        requestedAt
        refusal
      }
      lines {
        date
        projectName
        billable
        minutes
        note
      }
      replacedMinutes
      keptMinutes
      changes
      problems
    }
  }
`);

const IMPORT_TRACKER_WEEK = graphql(`
  mutation ImportTrackerWeek($weekStart: Date!, $pullId: Id!) {
    minutes: importTrackerWeek(weekStart: $weekStart, pullId: $pullId)
  }
`);

export type Preview = NonNullable<ResultOf<typeof TRACKER_PREVIEW>["trackerPreview"]>;

interface TrackerWeek {
  query: Loading<Preview | null>;
  readAgain: () => Promise<void>;
  /** Null while there is nothing that could be imported. */
  apply: (() => Promise<void>) | null;
}

export function useTrackerWeek(weekStart: CalendarDate): TrackerWeek {
  const t = useHoursImportText();
  const format = useFormat();
  const api = useApi();
  const navigator = useNavigator();
  const pull = usePull(weekStart);
  const importWeek = useApiMutation(IMPORT_TRACKER_WEEK);
  const query = useQuery({
    queryKey: [operationName(TRACKER_PREVIEW), weekStart],
    queryFn: async () => (await api.request(TRACKER_PREVIEW, { weekStart })).trackerPreview,
    refetchInterval: ({ state }) => state.data?.pull.state === "running" && POLL_MS,
    gcTime: 0,
  });

  async function readAgain(): Promise<void> {
    if (!(await pull({ again: true }))) navigator.replace("importHours");
  }

  async function apply(pullId: string): Promise<void> {
    const { minutes } = await importWeek({ weekStart, pullId });
    showToast(t("imported", { duration: format.duration(minutes) }));
    navigator.open("timesheet", { weekStart });
  }

  const preview = query.data;
  const isReady = preview?.pull.state === "ready" && preview.changes && preview.problems.length === 0;
  return { query, readAgain, apply: isReady ? () => apply(preview.pull.id) : null };
}
