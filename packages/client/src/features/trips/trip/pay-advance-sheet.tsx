import { checkDate } from "@hr/rules/input/fields";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Text } from "../../../ui/text.tsx";
import { useDateQuestion } from "../../expenses/corrections/use-date-question.ts";
import type { Trip } from "../trip-query.ts";
import { useTripText } from "./text.ts";

const MARK_ADVANCE_PAID = graphql(`
  mutation MarkAdvancePaid($id: Id!, $date: Date!) {
    markAdvancePaid(tripId: $id, date: $date)
  }
`);

export function PayAdvanceSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactNode {
  const t = useTripText();
  const money = useAccountingMoney();
  const markAdvancePaid = useApiMutation(MARK_ADVANCE_PAID);
  const form = useForm({
    initial: { date: useToday() },
    async save({ date }) {
      checkDate(date, "date");
      await markAdvancePaid({ id: trip.id, date });
      onClose();
    },
  });
  const asking = useDateQuestion(form, form.values.date);

  return (
    <FormSheet
      form={asking}
      title={t("markPaidTitle", { name: trip.travellerName, amount: money.format(trip.advance) })}
      action={t("markPaidNow")}
      onClose={onClose}
    >
      <Text colour="muted">{t("markPaidMessage")}</Text>
      <form.Field name="date">{(field) => <field.Date label={t("paidOn")} />}</form.Field>
    </FormSheet>
  );
}
