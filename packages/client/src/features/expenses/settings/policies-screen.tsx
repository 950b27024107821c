import type { ResultOf } from "gql.tada";
import Scale from "lucide-react-native/icons/scale";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { SettingList, SettingSheet, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { profileLookup } from "../../organisation/lookups.ts";
import { useExpenseText } from "../text.ts";
import { useSettingsText } from "./text.ts";
import { useCategories } from "./use-categories.ts";

const LIMITS = ["itemLimit", "dailyLimit", "monthlyCap", "receiptRequiredAbove"] as const;

const POLICIES = graphql(`
  query ExpensePolicies($page: PageInput) {
    page: expensePolicies(page: $page) {
      items {
        id
        profileId
        profileName
        categoryId
        categoryName
        itemLimit
        dailyLimit
        monthlyCap
        receiptRequiredAbove
      }
      nextOffset
    }
  }
`);

const SAVE_POLICY = graphql(`
  mutation SaveExpensePolicy($input: ExpensePolicyInput!) {
    saveExpensePolicy(input: $input)
  }
`);

const DELETE_POLICY = graphql(`
  mutation DeleteExpensePolicy($id: Id!) {
    deleteExpensePolicy(id: $id)
  }
`);

type Policy = ResultOf<typeof POLICIES>["page"]["items"][number];

export default function PoliciesScreen(): ReactNode {
  const t = useSettingsText();
  const money = useAccountingMoney();
  const limitsOf = (policy: Policy): string[] =>
    LIMITS.flatMap((limit) => (policy[limit] === null ? [] : `${t(limit)} ${money.format(policy[limit])}`));

  return (
    <SettingList
      query={usePagedQuery(POLICIES, {})}
      header={<FieldNote hint={t("policiesHint")} />}
      empty={{ icon: Scale, title: t("noPolicies") }}
      addLabel={t("addPolicy")}
      keyOf={({ id }) => id}
      row={(policy) => ({
        title: `${policy.profileName ?? t("everyone")} · ${policy.categoryName ?? t("allCategories")}`,
        subtitle: limitsOf(policy).join("\n") || t("noLimit"),
      })}
      sheet={(props) => <PolicySheet {...props} />}
    />
  );
}

function PolicySheet({ item, onClose }: SettingSheetProps<Policy>): ReactNode {
  const t = useSettingsText();
  const words = useExpenseText();
  const money = useAccountingMoney();
  const { currency } = useWorkplace().organisation;
  const savePolicy = useApiMutation(SAVE_POLICY);
  const deletePolicy = useApiMutation(DELETE_POLICY);
  const categories = (useCategories().data ?? [])
    .filter(({ kind }) => kind !== "allowance")
    .map(({ id, name }) => ({ value: id, label: name }));

  const form = useEditForm({
    initial: {
      profile: choiceOf(item?.profileId, item?.profileName),
      categoryId: item?.categoryId ?? null,
      itemLimit: money.toTyped(item?.itemLimit),
      dailyLimit: money.toTyped(item?.dailyLimit),
      monthlyCap: money.toTyped(item?.monthlyCap),
      receiptRequiredAbove: money.toTyped(item?.receiptRequiredAbove),
    },
    isNew: !item,
    async save({ profile, categoryId, ...values }, revision) {
      const limits = LIMITS.map((field) => [field, money.parseOptional(values[field], field)]);
      await savePolicy(
        { input: { id: item?.id, profileId: profile?.id, categoryId, ...Object.fromEntries(limits) } },
        revision,
      );
      onClose();
    },
  });

  return (
    <SettingSheet
      form={form}
      title={t("policy")}
      onClose={onClose}
      item={item}
      onDelete={({ id }) => deletePolicy({ id })}
    >
      <form.Field name="profile">
        {(field) => <field.Lookup optional lookup={profileLookup} label={t("profile")} noneLabel={t("everyone")} />}
      </form.Field>
      <form.Field name="categoryId">
        {(field) => (
          <field.Select
            label={words("category")}
            options={[{ value: null, label: t("allCategories") }, ...categories]}
          />
        )}
      </form.Field>
      {LIMITS.map((limit) => (
        <form.Field key={limit} name={limit}>
          {(field) => <field.Text kind="decimal" label={t(limit)} placeholder={t("noLimit")} />}
        </form.Field>
      ))}
      <FieldNote hint={t("amountsIn", { currency })} />
    </SettingSheet>
  );
}
