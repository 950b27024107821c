import type { BatchKind } from "@hr/rules/attendance/grid/batches";
import type { ProblemKind } from "@hr/rules/attendance/grid/problems";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useState, type ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Text } from "../../../ui/text.tsx";
import { useCorrectionText } from "../correction/text.ts";
import type { GridDay } from "../grid/documents.ts";
import { BATCH_FIELDS } from "./batch-fields.tsx";
import { useBatchAction, useBatchHint, useBatchText } from "./text.ts";
import { TickedDays } from "./ticked-days.tsx";
import { useSaveBatch, type BatchValues } from "./use-save-batch.ts";

/** The days are a copy, so that nothing is changed unseen. */
export interface Batch {
  /** With several, the sheet asks which. */
  kinds: [BatchKind, ...BatchKind[]];
  days: GridDay[];
  /** The one problem to accept. */
  only?: ProblemKind;
  /** There are more such days than these. */
  hasMore?: boolean;
}

/** The ways to explain an absence. */
export const ABSENCE_FIXES: Batch["kinds"] = ["leave", "punches", "acceptance"];

/** Lists some days, all ticked, and takes one action on them. */
export function BatchSheet({ batch, onClose }: { batch: Batch; onClose: () => void }): ReactNode {
  const t = useBatchText();
  const actionOf = useBatchAction();
  const hintOf = useBatchHint();
  const correction = useCorrectionText();
  const format = useFormat();
  const saveBatch = useSaveBatch();
  const [kind, setKind] = useState(batch.kinds[0]);
  const [unticked, setUnticked] = useState<GridDay[]>([]);
  const listed = batch.days.filter(({ actions }) => actions.includes(kind));
  const days = listed.filter((day) => !unticked.includes(day));
  const usualReason = (each: BatchKind): string => (each === "punches" ? correction("forgot") : "");
  const Fields = BATCH_FIELDS[kind];

  const form = useForm<BatchValues>({
    initial: { reason: usualReason(kind), categoryId: null, certificate: "", entry: null, outcome: null },
    async save(values) {
      if (days.length === 0) throw new Refusal("NO_DAY_TICKED");
      await saveBatch(kind, { ...values, days, only: batch.only });
      onClose();
    },
  });

  function changeKind(next: BatchKind): void {
    if (form.values.reason === usualReason(kind)) form.set("reason", usualReason(next));
    setKind(next);
  }

  const refused = days.length > 1 && days.find((day) => isAbout(form.failure, day));
  const untickRefused = refused && (
    <Button
      kind="secondary"
      label={t("untick", { name: refused.name, day: format.date(refused.date, "dayAndMonth") })}
      onPress={() => setUnticked([...unticked, refused])}
    />
  );

  return (
    <FormSheet
      form={form}
      title={batch.kinds.length > 1 ? t("explain") : actionOf(kind)}
      action={t("save", { count: days.length })}
      otherActions={untickRefused}
      onClose={onClose}
    >
      {batch.kinds.length > 1 && (
        <Segments
          wrap
          label={t("action")}
          options={batch.kinds.map((value) => ({ value, label: actionOf(value) }))}
          value={kind}
          onChange={changeKind}
        />
      )}
      <Fields form={form} />
      <Text variant="small" colour="muted">
        {hintOf(kind)} {batch.hasMore && t("more", { number: batch.days.length })}
      </Text>
      <TickedDays kind={kind} days={listed} unticked={unticked} onChange={setUnticked} />
    </FormSheet>
  );
}

function isAbout(failure: unknown, { memberId, date }: GridDay): boolean {
  return (
    failure instanceof Refusal && failure.values.refusedMemberId === memberId && failure.values.refusedDate === date
  );
}
