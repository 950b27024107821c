import { parseInput } from "@hr/rules/input/parse-input";
import { savedReportInput } from "@hr/rules/reports/query";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { SettingSheet } from "../../../forms/setting-list.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { queryOf, type ReportSetup } from "../address.ts";
import { useReportsText } from "../text.ts";
import type { SavedReport } from "./use-saved-reports.ts";

const SAVE_REPORT = graphql(`
  mutation SaveCustomReport($input: SavedReportInput!) {
    id: saveReport(input: $input)
  }
`);

const DELETE_REPORT = graphql(`
  mutation DeleteSavedReport($id: Id!) {
    deleteSavedReport(id: $id)
  }
`);

interface Props {
  setup: ReportSetup;
  /** The saved report that the setup started from. */
  opened: SavedReport | undefined;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function SaveSheet({ setup, opened, onSaved, onClose }: Props): ReactNode {
  const t = useReportsText();
  const common = useCommonText();
  const format = useFormat();
  const saveReport = useApiMutation(SAVE_REPORT);
  const deleteReport = useApiMutation(DELETE_REPORT);
  const { rolling } = setup;
  const hint = rolling ? t("rollsHint", { period: t(rolling) }) : t("fixedHint", { period: format.period(setup) });

  const keepsName = (name: string): boolean => name.trim().toLowerCase() === opened?.name.toLowerCase();
  const form = useForm({
    initial: { name: opened?.name ?? "", replaces: false },
    async save({ name, replaces }) {
      const input = { id: replaces || keepsName(name) ? opened?.id : null, name, rolling, query: queryOf(setup) };
      const { id } = await saveReport({ input: parseInput(savedReportInput, input) });
      onClose();
      onSaved(id);
      showToast(common("saved"));
    },
  });

  return (
    <SettingSheet
      form={form}
      title={t("saveReport")}
      onClose={onClose}
      item={opened ?? null}
      onDelete={({ id }) => deleteReport({ id })}
    >
      <form.Field name="name">{(field) => <field.Text label={t("name")} hint={hint} />}</form.Field>
      {opened && !keepsName(form.values.name) && (
        <form.Field name="replaces">
          {(field) => <field.Switch label={t("replaces", { name: opened.name })} />}
        </form.Field>
      )}
    </SettingSheet>
  );
}
