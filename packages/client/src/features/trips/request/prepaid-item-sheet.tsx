import { parseInput } from "@hr/rules/input/parse-input";
import { Refusal } from "@hr/rules/refusals/refusal";
import { checkPrepaidItem, prepaidItemInput } from "@hr/rules/trips/trip-request";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import { choiceOf, type Lookup } from "../../../ui/fields/lookup-field.tsx";
import type { PrepaidItem } from "../trip-query.ts";
import { useTripRequestText } from "./text.ts";

const CATEGORIES = graphql(`
  query PrepaidCategories {
    expenseCategories {
      id
      name
      kind
      active
    }
  }
`);

const purchaseLookup: Lookup = {
  name: "prepaidCategories",
  load: async (api) =>
    (await api.request(CATEGORIES, {})).expenseCategories.filter(({ kind, active }) => active && kind === "purchase"),
};

interface Props {
  item: PrepaidItem | undefined;
  onSave: (item: PrepaidItem) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PrepaidItemSheet({ item, onSave, onRemove, onClose }: Props): ReactNode {
  const t = useTripRequestText();
  const common = useCommonText();
  const money = useAccountingMoney();
  const form = useForm({
    initial: {
      category: choiceOf(item?.categoryId, item?.categoryName),
      amount: money.toTyped(item?.amount),
      description: item?.description ?? "",
    },
    async save({ category, amount, description }) {
      if (!category) throw new Refusal("REQUIRED", { field: "category" });
      const input = parseInput(prepaidItemInput, {
        description,
        categoryId: category.id,
        amount: money.parse(amount, "amount"),
      });
      checkPrepaidItem(input);
      onSave({ ...input, categoryName: category.name });
    },
  });

  return (
    <FormSheet
      form={form}
      title={t("prepaidItem")}
      action={common("done")}
      otherActions={item && <Button kind="danger" label={common("remove")} onPress={onRemove} />}
      onClose={onClose}
    >
      <form.Field name="category">
        {(field) => <field.Lookup lookup={purchaseLookup} label={t("category")} />}
      </form.Field>
      <form.Field name="amount">{(field) => <field.Text kind="decimal" label={money.label(t("amount"))} />}</form.Field>
      <form.Field name="description">{(field) => <field.Text label={t("description")} />}</form.Field>
    </FormSheet>
  );
}
