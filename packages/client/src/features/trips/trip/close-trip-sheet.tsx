import { checkLastDay, daysSoFar } from "@hr/rules/trips/trip-actions";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useQueue } from "../../../sync/queue-context.ts";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import { useTripsText } from "../text.ts";
import type { Trip } from "../trip-query.ts";
import { Statement, TRIP_STATEMENT } from "./statement.tsx";
import { useTripText } from "./text.ts";

const CLOSE_TRIP = graphql(`
  mutation CloseTrip($id: Id!, $lastDay: Date!) {
    closeTrip(id: $id, lastDay: $lastDay)
  }
`);

export function CloseTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactNode {
  const t = useTripText();
  const words = useTripsText();
  const query = useApiQuery(TRIP_STATEMENT, { tripId: trip.id });
  const queue = useQueue();
  const closeTrip = useApiMutation(CLOSE_TRIP);
  const form = useForm({
    initial: { lastDay: daysSoFar(trip, trip.today).end },
    async save({ lastDay }) {
      checkLastDay(trip, lastDay, trip.today);
      // Hours and expenses that are still queued would arrive too late for the trip.
      await queue.flush(() => true);
      await closeTrip({ id: trip.id, lastDay });
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("close")} action={t("closeNow")} onClose={onClose}>
      <Text colour="muted">{t("closeHint")}</Text>
      <Loaded query={query}>{({ statement }) => <Statement statement={statement} />}</Loaded>
      <form.Field name="lastDay">{(field) => <field.Date label={words("end")} hint={t("lastDayHint")} />}</form.Field>
    </FormSheet>
  );
}
