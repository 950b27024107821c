import { parseInput } from "@hr/rules/input/parse-input";
import type { LeaveUnit } from "@hr/rules/leave/amounts";
import { absenceCategoryInput, type BalancePolicy } from "@hr/rules/leave/category";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import type { Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useLeaveFormat } from "../use-leave-format.ts";
import type { Category } from "./use-categories.ts";

const SAVE_CATEGORY = graphql(`
  mutation SaveAbsenceCategory($input: AbsenceCategoryInput!) {
    saveAbsenceCategory(input: $input)
  }
`);

const NEW_CATEGORY: Omit<Category, "id"> = {
  name: "",
  payCode: "",
  kind: "paid",
  unit: "days",
  byTheHour: false,
  countsCalendarDays: false,
  needsApproval: true,
  needsCertificate: false,
  deducts: false,
  policy: { accrual: "grantedYearly", allowance: 0, carryOverLimit: null, expiryMonth: null },
  active: true,
};

interface TypedPolicy extends Pick<BalancePolicy, "accrual" | "expiryMonth"> {
  allowance: string;
  carryOverLimit: string;
}

interface Values extends Omit<Category, "id" | "policy"> {
  policy: TypedPolicy;
}

export type CategoryForm = Form<Values>;

export function useCategoryForm(stored: Category | null): CategoryForm {
  const format = useLeaveFormat();
  const navigator = useNavigator();
  const saveCategory = useApiMutation(SAVE_CATEGORY);
  const { policy, ...settings } = stored ?? NEW_CATEGORY;

  function readPolicy({ allowance, carryOverLimit, ...chosen }: TypedPolicy, unit: LeaveUnit): BalancePolicy {
    const hasLimit = chosen.accrual !== "lapsesMonthly" && carryOverLimit.trim() !== "";
    return {
      ...chosen,
      allowance: format.fromTyped(allowance, "policy.allowance", unit),
      carryOverLimit: hasLimit ? format.fromTyped(carryOverLimit, "policy.carryOverLimit", unit) : null,
    };
  }

  return useEditForm<Values>({
    initial: {
      ...settings,
      policy: {
        ...policy,
        allowance: format.toTyped(policy.allowance, settings.unit),
        carryOverLimit: format.toTyped(policy.carryOverLimit, settings.unit),
      },
    },
    isNew: !stored,
    async save(values, revision) {
      const category = {
        ...values,
        id: stored?.id,
        policy: values.deducts ? readPolicy(values.policy, values.unit) : policy,
      };
      await saveCategory({ input: parseInput(absenceCategoryInput, category) }, revision);
      navigator.back();
    },
  });
}
