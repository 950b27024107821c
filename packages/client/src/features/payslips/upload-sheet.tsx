import { addMonths, dayOfMonth, monthOf, yearOf } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { DELIVERY_KINDS, deliveryInput, type DeliveryKind } from "@hr/rules/payslips/delivery";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { capitalised } from "../../text/capitalised.ts";
import { useFormat } from "../../text/use-format.ts";
import type { Choice } from "../../ui/fields/lookup-field.tsx";
import { recipientLookup } from "./recipient-lookup.ts";
import { usePayslipsText } from "./text.ts";

const MONTHS_OFFERED = 60;
const YEARS_OFFERED = 6;

/** Before this day of a month, payslips are usually those of the month before. */
const OWN_MONTH_FROM_DAY = 20;

const ADD_DELIVERY = graphql(`
  mutation AddDelivery($uploadId: Id!, $input: DeliveryInput!) {
    id: addDelivery(uploadId: $uploadId, input: $input)
  }
`);

export interface Upload {
  uploadId: string;
  fileName: string;
}

interface Values {
  kind: DeliveryKind;
  month: string;
  year: number;
  title: string;
  recipient: Choice | null;
}

export function UploadSheet({ upload, onClose }: { upload: Upload; onClose: () => void }): ReactNode {
  const t = usePayslipsText();
  const format = useFormat();
  const navigator = useNavigator();
  const today = useToday();
  const addDelivery = useApiMutation(ADD_DELIVERY);

  const form = useForm<Values>({
    initial: {
      kind: "payslip",
      month: addMonths(monthOf(today), dayOfMonth(today) < OWN_MONTH_FROM_DAY ? -1 : 0),
      year: yearOf(today) - 1,
      title: upload.fileName.replace(/\.\w+$/, ""),
      recipient: null,
    },
    async save({ recipient, ...values }) {
      const input = parseInput(deliveryInput, { ...values, recipientId: recipient?.id });
      const { id } = await addDelivery({ uploadId: upload.uploadId, input });
      onClose();
      navigator.open("delivery", { id });
    },
  });

  const { kind } = form.values;
  const kinds = DELIVERY_KINDS.map((value) => ({ value, label: t(value) }));
  const months = Array.from({ length: MONTHS_OFFERED }, (_, back) => {
    const value = addMonths(monthOf(today), -back);
    return { value, label: capitalised(format.month(value)) };
  });
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => {
    const value = yearOf(today) - back;
    return { value, label: String(value) };
  });

  return (
    <FormSheet form={form} title={upload.fileName} action={t("preview")} onClose={onClose}>
      <form.Field name="kind">{(field) => <field.Segments label={t("kind")} options={kinds} />}</form.Field>
      {kind === "payslip" && (
        <form.Field name="month">{(field) => <field.Select label={t("month")} options={months} />}</form.Field>
      )}
      {kind === "taxStatement" && (
        <form.Field name="year">{(field) => <field.Select label={t("year")} options={years} />}</form.Field>
      )}
      {kind === "other" && (
        <>
          <form.Field name="title">{(field) => <field.Text label={t("title")} />}</form.Field>
          <form.Field name="recipient">
            {(field) => (
              <field.Lookup
                optional
                label={t("recipient")}
                hint={t("recipientHint")}
                noneLabel={t("byCode")}
                lookup={recipientLookup}
              />
            )}
          </form.Field>
        </>
      )}
    </FormSheet>
  );
}
