import { addDays } from "@hr/rules/calendar/dates";
import { checkExtension } from "@hr/rules/trips/trip-actions";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { Button } from "../../../ui/button.tsx";
import { useTripsText } from "../text.ts";
import type { Trip } from "../trip-query.ts";
import { useTripText } from "./text.ts";

const EXTEND_TRIP = graphql(`
  mutation ExtendTrip($id: Id!, $end: Date!) {
    extendTrip(id: $id, end: $end)
  }
`);

export function ExtendTripButton({ trip }: { trip: Trip }): ReactNode {
  const t = useTripText();
  const [extending, setExtending] = useState(false);
  return (
    <>
      <Button kind="plain" label={t("extend")} onPress={() => setExtending(true)} />
      {extending && <ExtensionSheet trip={trip} onClose={() => setExtending(false)} />}
    </>
  );
}

function ExtensionSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactNode {
  const t = useTripText();
  const words = useTripsText();
  const extendTrip = useApiMutation(EXTEND_TRIP);
  const form = useForm({
    initial: { end: addDays(trip.end, 1) },
    async save({ end }) {
      checkExtension(trip, end);
      await extendTrip({ id: trip.id, end });
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("extend")} action={t("extendNow")} onClose={onClose}>
      <form.Field name="end">{(field) => <field.Date label={words("end")} hint={t("extendHint")} />}</form.Field>
    </FormSheet>
  );
}
