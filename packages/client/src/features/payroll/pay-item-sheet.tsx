import { nameField } from "@hr/rules/input/fields";
import { parseInput } from "@hr/rules/input/parse-input";
import { payItemInput } from "@hr/rules/payroll/inputs";
import { OWN_ITEM_KINDS, type PayItem } from "@hr/rules/schedules/pay-items";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useDevice } from "../../device/device-context.ts";
import { SettingSheet, type SettingSheetProps } from "../../forms/setting-list.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { defineText } from "../../text/define-text.ts";
import { useLocale } from "../../text/locale.ts";
import { usePayrollText } from "./text.ts";

export const SAVE_PAY_ITEMS = graphql(`
  mutation SavePayItems($input: PayItemsInput!) {
    savePayItems(input: $input)
  }
`);

const useText = defineText("payItem", {
  title: { en: "Pay item", it: "Voce paga" },
  kind: { en: "Kind", it: "Tipo" },
  kindHint: {
    en: "A pay band of a contract says which hours get it.",
    it: "Una fascia retributiva del contratto indica a quali ore spetta.",
  },
  overtime: { en: "Overtime", it: "Straordinario" },
  supplementary: { en: "Supplementary", it: "Supplementare" },
  premium: { en: "Premium", it: "Maggiorazione" },
});

const typedItem = payItemInput.extend({ name: nameField });

export function PayItemSheet({ item, onClose }: SettingSheetProps<PayItem>): ReactNode {
  const t = useText();
  const words = usePayrollText();
  const { language } = useLocale();
  const { newId } = useDevice();
  const savePayItems = useApiMutation(SAVE_PAY_ITEMS);
  const kinds = OWN_ITEM_KINDS.map((value) => ({ value, label: t(value) }));

  const form = useEditForm({
    initial: {
      key: item?.key ?? newId(),
      name: item?.name[language] ?? "",
      item: item?.item ?? "overtime",
      code: item?.code ?? "",
    },
    isNew: !item,
    async save(values, revision) {
      const { name, ...typed } = parseInput(typedItem, values);
      const edited = { ...typed, name: name === item?.name[language] ? item.name : { en: name, it: name } };
      await savePayItems({ input: { items: [edited] } }, revision);
      onClose();
    },
  });

  return (
    <SettingSheet
      form={form}
      title={t("title")}
      item={item}
      onDelete={({ key }) => savePayItems({ input: { deletedKeys: [key] } })}
      onClose={onClose}
    >
      <form.Field name="name">{(field) => <field.Text label={words("name")} />}</form.Field>
      <form.Field name="code">{(field) => <field.Text kind="code" label={words("payCode")} />}</form.Field>
      {!item && (
        <form.Field name="item">
          {(field) => <field.Segments label={t("kind")} hint={t("kindHint")} options={kinds} />}
        </form.Field>
      )}
    </SettingSheet>
  );
}
