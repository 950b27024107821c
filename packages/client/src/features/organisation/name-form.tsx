import { parseInput } from "@hr/rules/input/parse-input";
import { namedRecordInput, type NamedRecordInput } from "@hr/rules/organisation/inputs";
import type { ReactNode } from "react";
import { ActiveSwitch } from "../../forms/active-switch.tsx";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useOrganisationText } from "./text.ts";

interface Props {
  record: NamedRecordInput | null;
  send: (variables: { input: NamedRecordInput }, revision?: number) => Promise<unknown>;
}

/** The form of a customer or a profile. */
export function NameForm({ record, send }: Props): ReactNode {
  const t = useOrganisationText();
  const navigator = useNavigator();
  const form = useEditForm({
    initial: record ?? { name: "", active: true },
    isNew: !record,
    async save(values, revision) {
      await send({ input: parseInput(namedRecordInput, values) }, revision);
      navigator.back();
    },
  });

  return (
    <FormScreen form={form}>
      <form.Field name="name">
        {(field) => <field.Text kind="name" label={t("recordName")} autoFocus={!record} onSubmit={form.submit} />}
      </form.Field>
      {record && <form.Field name="active">{() => <ActiveSwitch />}</form.Field>}
    </FormScreen>
  );
}
