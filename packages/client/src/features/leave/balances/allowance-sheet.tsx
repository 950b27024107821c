import { parseInput } from "@hr/rules/input/parse-input";
import { personalAllowanceInput } from "@hr/rules/leave/inputs";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { LeaveAmountField } from "../amount-field.tsx";
import { useLeaveFormat } from "../use-leave-format.ts";
import { useBalancesText } from "./text.ts";
import type { LedgerSheetProps } from "./use-ledger.ts";

const SET_ALLOWANCE = graphql(`
  mutation SetLeaveAllowance($input: LeaveAllowanceInput!) {
    setLeaveAllowance(input: $input)
  }
`);

export function AllowanceSheet({ memberId, ledger, onClose }: LedgerSheetProps): ReactNode {
  const t = useBalancesText();
  const format = useLeaveFormat();
  const setAllowance = useApiMutation(SET_ALLOWANCE);
  const { year, policy, usualAllowance, personalAllowance } = ledger;
  const { categoryId, unit } = ledger.balance;
  const form = useEditForm({
    initial: { allowance: format.toTyped(personalAllowance, unit) },
    async save(values, revision) {
      const allowance = values.allowance.trim() ? format.fromTyped(values.allowance, "allowance", unit) : null;
      await setAllowance(
        { input: parseInput(personalAllowanceInput, { memberId, categoryId, year, allowance }) },
        revision,
      );
      onClose();
    },
  });

  return (
    <FormSheet title={t("allowanceTitle", { year })} form={form} onClose={onClose}>
      <form.Field name="allowance">
        {() => (
          <LeaveAmountField
            unit={unit}
            label={t(unit)}
            hint={t("allowanceHint", { usual: format.allowance({ ...policy, allowance: usualAllowance }, unit) })}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
