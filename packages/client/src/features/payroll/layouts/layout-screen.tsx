import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { LAYOUT_KINDS, LAYOUT_ROWS, layoutInput, STARTING_LAYOUT, type Layout } from "@hr/rules/payroll/layout";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { Editor } from "../../../forms/editor.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { NOT_SAVED } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { Text } from "../../../ui/text.tsx";
import { ColumnList } from "./column-list.tsx";
import { FormatFields } from "./format-fields.tsx";
import { LayoutPreview } from "./layout-preview.tsx";
import { useLayoutText } from "./text.ts";

const LAYOUT = graphql(`
  query PayrollLayout($id: Id!) {
    record: payrollLayout(id: $id) {
      name
      rows
      kind
      separator
      hasHeadings
      encoding
      extension
      dateFormat
      hoursFormat
      columns {
        field
        text
        width
        padding
      }
    }
  }
`);

const SAVE_LAYOUT = graphql(`
  mutation SavePayrollLayout($id: Id, $input: PayrollLayoutInput!) {
    savePayrollLayout(id: $id, input: $input)
  }
`);

const DELETE_LAYOUT = graphql(`
  mutation DeletePayrollLayout($id: Id!) {
    deletePayrollLayout(id: $id)
  }
`);

interface Props {
  /** The one that the preview shows. */
  month: CalendarMonth;
  id?: string;
}

export default function LayoutScreen({ month, id }: Props): ReactNode {
  return (
    <Editor document={LAYOUT} id={id}>
      {(stored) => <LayoutForm month={month} id={id} initial={stored ?? STARTING_LAYOUT} />}
    </Editor>
  );
}

function LayoutForm({ month, id, initial }: Props & { initial: Layout }): ReactNode {
  const t = useLayoutText();
  const common = useCommonText();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const saveLayout = useApiMutation(SAVE_LAYOUT);
  const deleteLayout = useApiMutation(DELETE_LAYOUT);
  const form = useEditForm({
    initial,
    isNew: !id,
    async save(values, revision) {
      await saveLayout({ id, input: parseInput(layoutInput, values) }, revision);
      navigator.back();
    },
  });

  async function askToDelete(layoutId: string): Promise<unknown> {
    const question = { title: common("deleteTitle"), message: t("deleteMessage"), action: common("deleteForGood") };
    if (!(await confirm({ ...question, destructive: true }))) return NOT_SAVED;
    await deleteLayout({ id: layoutId });
    return navigator.back();
  }

  const rows = LAYOUT_ROWS.map((value) => ({ value, label: t(value) }));
  const kinds = LAYOUT_KINDS.map((value) => ({ value, label: t(value) }));
  const deleteButton = id !== undefined && (
    <Button kind="danger" label={common("delete")} onPress={() => form.submitWith(() => askToDelete(id))} />
  );

  return (
    <FormScreen form={form} otherActions={deleteButton}>
      <Text colour="muted">{t("intro")}</Text>
      <form.Field name="name">{(field) => <field.Text label={t("name")} />}</form.Field>
      <form.Field name="kind">{(field) => <field.Segments label={t("kind")} options={kinds} />}</form.Field>
      <form.Field name="rows">{(field) => <field.Segments label={t("rows")} options={rows} />}</form.Field>
      <LayoutPreview month={month} layout={form.values} />
      <ColumnList
        columns={form.values.columns}
        isFixedWidth={form.values.kind === "fixedWidth"}
        onChange={(columns) => form.set("columns", columns)}
      />
      <FormatFields form={form} day={periodOfMonth(month).end} />
    </FormScreen>
  );
}
