import { timeAtOffset } from "@hr/rules/calendar/instants";
import { parseInput } from "@hr/rules/input/parse-input";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import { shownDateOf } from "@hr/rules/terminals/file-punch";
import {
  CODE_KINDS,
  FILE_DATE_ORDERS,
  savedLayoutInput,
  SEPARATORS,
  type NamedLayout,
} from "@hr/rules/terminals/punch-layout";
import { lineReader, type SplitLine } from "@hr/rules/terminals/read-line";
import type { ReactNode } from "react";
import { graphql } from "../../../../api/graphql.ts";
import { useApiMutation } from "../../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../../forms/form-frames.tsx";
import { useEditForm } from "../../../../forms/use-edit-form.ts";
import { useFailureText } from "../../../../refusals/use-failure-text.ts";
import { useCommonText } from "../../../../text/common-text.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { Banner } from "../../../../ui/banner.tsx";
import { Button } from "../../../../ui/button.tsx";
import { useConfirm } from "../../../../ui/overlays/confirm.tsx";
import { useAttendanceText } from "../../../attendance/text.ts";
import type { PunchFilePreview } from "../documents.ts";
import { blankLayoutValues, layoutOfValues, valuesOfLayout, type LayoutValues } from "./layout-values.ts";
import { LineRuler, PlaceField } from "./place-fields.tsx";
import { useLayoutText } from "./text.ts";
import { LayoutTimeFields } from "./time-fields.tsx";

const SAVE_LAYOUT = graphql(`
  mutation SavePunchLayout($input: PunchLayoutInput!) {
    id: savePunchLayout(input: $input)
  }
`);

const DELETE_LAYOUT = graphql(`
  mutation DeletePunchLayout($id: Id!) {
    deletePunchLayout(id: $id)
  }
`);

interface Props {
  /** None for a new one. */
  layout: NamedLayout | undefined;
  examples: PunchFilePreview["examples"];
  /** Called with null once the layout is deleted. */
  onDone: (layoutId: string | null) => void;
  onClose: () => void;
}

export function LayoutSheet({ layout, examples, onDone, onClose }: Props): ReactNode {
  const t = useLayoutText();
  const common = useCommonText();
  const confirm = useConfirm();
  const saveLayout = useApiMutation(SAVE_LAYOUT);
  const deleteLayout = useApiMutation(DELETE_LAYOUT);
  const likelySeparator = examples.find(({ columns }) => columns.length > 1)?.separator ?? "none";
  const form = useEditForm({
    isNew: !layout,
    initial: layout ? valuesOfLayout(layout) : blankLayoutValues(likelySeparator),
    async save(values, revision) {
      const input = parseInput(savedLayoutInput, { ...layoutOfValues(values), id: layout?.id, name: values.name });
      onDone((await saveLayout({ input }, revision)).id);
    },
  });

  const { separator, codeKind } = form.values;
  const columns = examples.find((each) => each.separator === separator)?.columns ?? [];
  const example = separator === "none" ? columns.join("") : columns;

  async function askToDelete(id: string): Promise<void> {
    const question = {
      title: common("deleteTitle"),
      message: common("deleteMessage"),
      action: common("deleteForGood"),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await deleteLayout({ id });
    onDone(null);
  }

  return (
    <FormSheet
      form={form}
      title={t("title")}
      onClose={onClose}
      otherActions={layout && <Button kind="danger" label={common("delete")} onPress={() => askToDelete(layout.id)} />}
    >
      <form.Field name="separator">
        {(field) => (
          <field.Select label={t("separator")} options={SEPARATORS.map((value) => ({ value, label: t(value) }))} />
        )}
      </form.Field>
      {typeof example === "string" && <LineRuler line={example} />}
      <form.Field name="codeKind">
        {(field) => (
          <field.Segments label={t("codeKind")} options={CODE_KINDS.map((value) => ({ value, label: t(value) }))} />
        )}
      </form.Field>
      <PlaceField
        form={form}
        example={example}
        name="code"
        label={t(codeKind)}
        lastColumnLabel={codeKind === "person" ? t("lastColumn") : undefined}
      />
      <PlaceField form={form} example={example} name="date" label={t("date")} />
      <form.Field name="dateOrder">
        {(field) => (
          <field.Segments
            label={t("dateOrder")}
            options={FILE_DATE_ORDERS.map((value) => ({ value, label: t(value) }))}
          />
        )}
      </form.Field>
      <LayoutTimeFields form={form} example={example} />
      <ExampleReading values={form.values} example={example} />
      <form.Field name="name">{(field) => <field.Text label={t("name")} hint={t("nameHint")} />}</form.Field>
    </FormSheet>
  );
}

/** Draws nothing until every field has its place. */
function ExampleReading({ values, example }: { values: LayoutValues; example: SplitLine }): ReactNode {
  const t = useLayoutText();
  const words = useAttendanceText();
  const format = useFormat();
  const failureText = useFailureText();
  const layout = orRefusal(() => layoutOfValues(values));
  if (layout instanceof Refusal) return null;

  const read = orRefusal(() => lineReader(layout)(example));
  if (read instanceof Refusal) return <Banner tone="warning" message={failureText(read)} />;

  const punches = read.punches.map(({ shownAt, pressed }) =>
    [pressed && words(pressed), format.date(shownDateOf({ shownAt })), timeAtOffset(new Date(shownAt), 0)]
      .filter(Boolean)
      .join(" "),
  );
  return <Banner tone="good" message={t("reads", { punch: [read.code, ...punches].join(" · ") })} />;
}
