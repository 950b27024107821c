import { EXTRA_TIME_OUTCOMES } from "@hr/rules/attendance/extra-time-decision";
import type { BatchKind } from "@hr/rules/attendance/grid/batches";
import type { ReactNode } from "react";
import type { Form } from "../../../forms/use-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Loaded } from "../../../ui/loaded.tsx";
import { useCategories } from "../../leave/categories/use-categories.ts";
import { useLeaveText } from "../../leave/text.ts";
import { useBrushes } from "../../schedules/roster/use-brushes.ts";
import { useCorrectionText } from "../correction/text.ts";
import { useExtraTimeText, useOutcomeAction } from "../extra-time/text.ts";
import { useBatchText } from "./text.ts";
import type { BatchValues } from "./use-save-batch.ts";

interface Props {
  form: Form<BatchValues>;
}

/** What each kind of batch asks for. */
export const BATCH_FIELDS: Record<BatchKind, (props: Props) => ReactNode> = {
  punches: ReasonField,
  leave: LeaveFields,
  shift: ShiftField,
  extraTime: OutcomeField,
  acceptance: ReasonField,
};

function ReasonField({ form }: Props): ReactNode {
  const t = useCorrectionText();
  return <form.Field name="reason">{(field) => <field.Text label={t("reason")} />}</form.Field>;
}

function LeaveFields({ form }: Props): ReactNode {
  const t = useBatchText();
  const words = useLeaveText();
  const query = useCategories();
  const { categoryId, certificate } = form.values;
  const chosen = query.data?.categories.find(({ id }) => id === categoryId);
  return (
    <Loaded query={query}>
      {({ categories }) => (
        <>
          <form.Field name="categoryId">
            {(field) => (
              <field.Segments
                label={t("category")}
                options={categories.map(({ id, name }) => ({ value: id, label: name }))}
              />
            )}
          </form.Field>
          {(chosen?.needsCertificate || certificate !== "") && (
            <form.Field name="certificate">
              {(field) => <field.Text kind="code" label={words("certificate")} />}
            </form.Field>
          )}
        </>
      )}
    </Loaded>
  );
}

function ShiftField({ form }: Props): ReactNode {
  const t = useBatchText();
  const query = useBrushes(useToday());
  return (
    <Loaded query={query}>
      {(brushes) => (
        <form.Field name="entry">
          {(field) => (
            <field.Segments
              label={t("shift")}
              options={brushes.map(({ entry, name }) => ({ value: entry, label: name }))}
            />
          )}
        </form.Field>
      )}
    </Loaded>
  );
}

function OutcomeField({ form }: Props): ReactNode {
  const t = useExtraTimeText();
  const actionOf = useOutcomeAction();
  const options = EXTRA_TIME_OUTCOMES.map((value) => ({ value, label: actionOf(value) }));
  return (
    <form.Field name="outcome">{(field) => <field.Segments label={t("decision")} options={options} />}</form.Field>
  );
}
