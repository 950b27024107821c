import { HOLIDAY_KINDS, holidayInput, type HolidayInput } from "@hr/rules/holidays/inputs";
import { parseInput } from "@hr/rules/input/parse-input";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../api/create-api.ts";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { Editor } from "../../forms/editor.tsx";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useCommonText } from "../../text/common-text.ts";
import { Button } from "../../ui/button.tsx";
import { choiceOf, useChoices, type Choice } from "../../ui/fields/lookup-field.tsx";
import { useConfirm } from "../../ui/overlays/confirm.tsx";
import { siteLookup } from "../organisation/lookups.ts";
import { useHolidaysText } from "./text.ts";

const HOLIDAY = graphql(`
  query Holiday($id: Id!) {
    record: holiday(id: $id) {
      id
      kind
      name
      date
      yearly
      siteId
      siteName
    }
  }
`);

const SAVE_HOLIDAY = graphql(`
  mutation SaveHoliday($input: HolidayInput!) {
    saveHoliday(input: $input)
  }
`);

const REMOVE_HOLIDAY = graphql(`
  mutation RemoveHoliday($id: Id!) {
    removeHoliday(id: $id)
  }
`);

interface Values extends Omit<HolidayInput, "siteId"> {
  siteId: Choice | null;
}

function valuesOf({ siteId, siteName, ...holiday }: ResultOf<typeof HOLIDAY>["record"]): Values {
  return { ...holiday, siteId: choiceOf(siteId, siteName) };
}

export default function HolidayScreen({ id, siteId }: { id?: string; siteId?: string }): ReactNode {
  const site = useChoices(siteLookup).data?.find((choice) => choice.id === siteId) ?? null;
  const blank: Values = { kind: "patron", name: "", date: "", siteId: site, yearly: false };
  return (
    <Editor document={HOLIDAY} id={id}>
      {(holiday) => <HolidayForm initial={holiday ? valuesOf(holiday) : blank} />}
    </Editor>
  );
}

function HolidayForm({ initial }: { initial: Values }): ReactNode {
  const t = useHolidaysText();
  const common = useCommonText();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const saveHoliday = useApiMutation(SAVE_HOLIDAY, COMPANY_WIDE_TIMEOUT_MS);
  const removeHoliday = useApiMutation(REMOVE_HOLIDAY, COMPANY_WIDE_TIMEOUT_MS);
  const { id } = initial;
  const form = useEditForm({
    initial,
    isNew: !initial.id,
    async save(values, revision) {
      await saveHoliday({ input: parseInput(holidayInput, { ...values, siteId: values.siteId?.id }) }, revision);
      navigator.back();
    },
  });

  async function remove(): Promise<void> {
    const question = {
      title: t("removeTitle"),
      message: t("removeMessage"),
      action: t("removeAction"),
      destructive: true,
    };
    if (id && (await confirm(question))) form.submitWith(() => removeHoliday({ id }).then(navigator.back));
  }

  const isPatron = form.values.kind === "patron";
  const kinds = HOLIDAY_KINDS.map((kind) => ({ value: kind, label: t(kind) }));
  return (
    <FormScreen
      form={form}
      otherActions={id ? <Button kind="danger" label={common("remove")} onPress={remove} /> : null}
    >
      <form.Field name="kind">{(field) => <field.Segments label={t("kind")} options={kinds} />}</form.Field>
      <form.Field name="name">{(field) => <field.Text kind="name" label={t("name")} />}</form.Field>
      <form.Field name="date">
        {(field) => <field.Date label={t("date")} hint={isPatron ? t("patronHint") : undefined} />}
      </form.Field>
      {!isPatron && <form.Field name="yearly">{(field) => <field.Switch label={t("yearly")} />}</form.Field>}
      <form.Field name="siteId">
        {(field) => (
          <field.Lookup label={t("site")} lookup={siteLookup} optional={!isPatron} noneLabel={t("allSites")} />
        )}
      </form.Field>
    </FormScreen>
  );
}
