import { parseInput } from "@hr/rules/input/parse-input";
import { checkTripChange, tripChangeInput } from "@hr/rules/trips/trip-change";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { Button } from "../../../ui/button.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useTripRequestText } from "../request/text.ts";
import { useTripsText } from "../text.ts";
import type { Trip } from "../trip-query.ts";
import { useTripChangeText } from "./text.ts";

const REQUEST_CHANGE = graphql(`
  mutation RequestTripChange($id: Id!, $input: TripChangeInput!) {
    requestTripChange(id: $id, input: $input)
  }
`);

export function ChangeButton({ trip }: { trip: Trip }): ReactNode {
  const t = useTripChangeText();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {!trip.waitingChange && <Button kind="plain" label={t("ask")} onPress={() => setAsking(true)} />}
      {asking && <ChangeSheet trip={trip} onClose={() => setAsking(false)} />}
    </>
  );
}

function ChangeSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactNode {
  const t = useTripChangeText();
  const words = useTripsText();
  const requestText = useTripRequestText();
  const money = useAccountingMoney();
  const requestChange = useApiMutation(REQUEST_CHANGE);
  const form = useForm({
    initial: { start: trip.start, end: trip.end, budget: money.toTyped(trip.budget), reason: "" },
    async save(values) {
      const input = parseInput(tripChangeInput, { ...values, budget: money.parse(values.budget, "budget") });
      checkTripChange(trip, input);
      await requestChange({ id: trip.id, input });
      onClose();
      showToast(requestText("sent"));
    },
  });

  return (
    <FormSheet form={form} title={t("ask")} action={t("send")} onClose={onClose}>
      <form.Field name="start">{(field) => <field.Date label={words("start")} />}</form.Field>
      <form.Field name="end">{(field) => <field.Date label={words("end")} />}</form.Field>
      <form.Field name="budget">{(field) => <field.Text kind="decimal" label={money.label(t("budget"))} />}</form.Field>
      <form.Field name="reason">{(field) => <field.Text label={t("reason")} hint={t("reasonHint")} />}</form.Field>
    </FormSheet>
  );
}
