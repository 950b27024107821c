import { expenseCategoryInput, PROVISIONS } from "@hr/rules/expenses/settings";
import { parseInput } from "@hr/rules/input/parse-input";
import Tags from "lucide-react-native/icons/tags";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { ActiveSwitch } from "../../../forms/active-switch.tsx";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { SettingList, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useArea } from "../../../session/use-access.ts";
import { ArchivedBadge } from "../../../ui/badge.tsx";
import { useExpenseText } from "../text.ts";
import { useSettingsText } from "./text.ts";
import { useCategories, type Category } from "./use-categories.ts";

const SAVE_CATEGORY = graphql(`
  mutation SaveExpenseCategory($input: ExpenseCategoryInput!) {
    saveExpenseCategory(input: $input)
  }
`);

export default function CategoriesScreen(): ReactNode {
  const t = useSettingsText();
  const usesTrips = useArea("trips");
  const query = useCategories();

  function describe({ kind, needsTraceablePayment }: Category): string | null {
    if (kind !== "purchase") return t(kind);
    return needsTraceablePayment ? t("traceable") : null;
  }

  return (
    <SettingList
      query={{ ...query, data: query.data?.filter(({ kind }) => kind !== "allowance" || usesTrips) }}
      empty={{ icon: Tags, title: t("noCategories") }}
      addLabel={t("addCategory")}
      keyOf={({ id }) => id}
      row={(category) => ({
        title: category.name,
        subtitle: describe(category),
        trailing: !category.active && <ArchivedBadge />,
      })}
      sheet={(props) => <CategorySheet {...props} />}
    />
  );
}

function CategorySheet({ item, onClose }: SettingSheetProps<Category>): ReactNode {
  const t = useSettingsText();
  const words = useExpenseText();
  const usesTrips = useArea("trips");
  const saveCategory = useApiMutation(SAVE_CATEGORY);
  const form = useEditForm({
    initial: {
      name: "",
      needsTraceablePayment: false,
      provides: null,
      active: true,
      ...item,
      isMileage: item?.kind === "mileage",
    },
    isNew: !item,
    save: async (values, revision) =>
      saveCategory({ input: parseInput(expenseCategoryInput, values) }, revision).then(onClose),
  });
  const provisions = [null, ...PROVISIONS].map((value) => ({ value, label: t(value ?? "neither") }));
  const isAllowance = item?.kind === "allowance";

  return (
    <FormSheet form={form} title={words("category")} onClose={onClose}>
      <form.Field name="name">{(field) => <field.Text label={t("name")} />}</form.Field>
      {!item && (
        <form.Field name="isMileage">
          {(field) => <field.Switch label={t("mileage")} hint={t("mileageHint")} />}
        </form.Field>
      )}
      {!form.values.isMileage && !isAllowance && (
        <>
          <form.Field name="needsTraceablePayment">
            {(field) => <field.Switch label={t("traceable")} hint={t("traceableHint")} />}
          </form.Field>
          {usesTrips && (
            <form.Field name="provides">
              {(field) => <field.Segments label={t("provides")} hint={t("providesHint")} options={provisions} />}
            </form.Field>
          )}
        </>
      )}
      {item && !isAllowance && <form.Field name="active">{() => <ActiveSwitch />}</form.Field>}
    </FormSheet>
  );
}
