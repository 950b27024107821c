import type { RosterChange } from "@hr/rules/schedules/roster/changes";
import type { RosterDay } from "@hr/rules/schedules/roster/roster-days";
import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useApi } from "../../../api/api-context.ts";
import { graphql } from "../../../api/graphql.ts";
import { reloadAfterWrite, untilUpToDate } from "../../../api/query-client.ts";
import { useShowFailure } from "../../../ui/overlays/use-show-failure.ts";
import type { Brush } from "./use-brushes.ts";

const DRAFT_ROSTER = graphql(`
  mutation DraftRoster($changes: [RosterChangeInput!]!) {
    draftRoster(changes: $changes)
  }
`);

/** Some people's days, painted with one brush. */
export interface Stroke {
  brush: Brush;
  days: Omit<RosterChange, "entry">[];
}

/** Saves each stroke as drafts. It stays in `unsaved` until the roster has been loaded with it, or until it fails. */
export function usePainting(): { unsaved: Stroke[]; paint: (stroke: Stroke) => void } {
  const api = useApi();
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  const [unsaved, setUnsaved] = useState<Stroke[]>([]);
  const lastSave = useRef<Promise<unknown>>(null);

  /** Strokes are sent in turn, so that of two on the same day the later holds. */
  function save({ brush, days }: Stroke): Promise<unknown> {
    const changes = days.map((day) => ({ ...day, entry: brush.entry }));
    lastSave.current = Promise.allSettled([lastSave.current]).then(() => api.mutate(DRAFT_ROSTER, { changes }));
    return lastSave.current;
  }

  async function paint(stroke: Stroke): Promise<void> {
    setUnsaved((strokes) => [...strokes, stroke]);
    try {
      await save(stroke);
      await reloadAfterWrite(queryClient);
      await untilUpToDate(queryClient);
    } catch (failure) {
      showFailure(failure);
      void reloadAfterWrite(queryClient);
    }
    setUnsaved((strokes) => strokes.filter((each) => each !== stroke));
  }

  return { unsaved, paint: (stroke) => void paint(stroke) };
}

/** Someone whom no stroke touches is given back as they are, so that their row is not drawn again. */
export function withStrokes<Person extends { id: string; days: RosterDay[] }>(
  person: Person,
  strokes: Stroke[],
): Person {
  const own = strokes.flatMap(({ brush, days }) =>
    days.filter(({ memberId }) => memberId === person.id).map(({ date }) => ({ date, brush })),
  );
  if (own.length === 0) return person;

  const days = person.days.map((day): RosterDay => {
    const plan = own.findLast(({ date }) => date === day.date)?.brush.plan;
    return plan ? { ...day, ...plan, state: "draft", shortRestMinutes: null } : day;
  });
  return { ...person, days };
}
