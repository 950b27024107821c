import { parseInput } from "@hr/rules/input/parse-input";
import type { NameKind } from "@hr/rules/timesheets/tracked-time";
import { nameMatchInput } from "@hr/rules/timesheets/tracker";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { addressLookup } from "../../people/lookups.ts";
import { projectLookup } from "../../projects/lookups.ts";
import { useTimesheetsText } from "../text.ts";
import { useHoursImportText } from "./text.ts";

const MATCH_TRACKER_NAME = graphql(`
  mutation MatchTrackerName($kind: TrackerNameKind!, $name: String!, $targetId: Id, $ignored: Boolean!) {
    matchTrackerName(kind: $kind, name: $name, targetId: $targetId, ignored: $ignored)
  }
`);

export interface NameToMatch {
  kind: NameKind;
  name: string;
  target?: Choice | null;
  ignored?: boolean;
}

interface Props extends NameToMatch {
  onSaved?: () => void;
  onClose: () => void;
}

export function MatchNameSheet({ kind, name, target = null, ignored = false, onSaved, onClose }: Props): ReactNode {
  const t = useHoursImportText();
  const timesheets = useTimesheetsText();
  const matchName = useApiMutation(MATCH_TRACKER_NAME);
  const form = useForm({
    initial: { target, ignored },
    async save(values) {
      await matchName(parseInput(nameMatchInput, { kind, name, ignored: values.ignored, targetId: values.target?.id }));
      onClose();
      onSaved?.();
    },
  });
  const choices =
    kind === "person"
      ? { lookup: addressLookup }
      : { lookup: projectLookup, optional: true, noneLabel: timesheets("noProject") };

  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      {!form.values.ignored && (
        <form.Field name="target">
          {(field) => <field.Lookup {...choices} label={t(kind)} hint={t("matchHint")} />}
        </form.Field>
      )}
      <form.Field name="ignored">{(field) => <field.Switch label={t("ignore")} />}</form.Field>
    </FormSheet>
  );
}
