import { FROM_THE_START, type Dated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { contractInput, STANDARD_RULES } from "@hr/rules/schedules/contract";
import type { PayItem } from "@hr/rules/schedules/pay-items";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDatedValues } from "../../../forms/use-dated-values.ts";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { NOT_SAVED } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useLocale } from "../../../text/locale.ts";
import { useRulePreview } from "../../people/terms/rule-preview.tsx";
import type { VersionedForm } from "../versions/versioned-form.ts";
import { PREVIEW_CONTRACT, SAVE_CONTRACT, type LeaveCategory, type StoredContract } from "./documents.ts";
import { rulesOfValues, ruleValuesOf, type RuleValues } from "./rule-values.ts";

export interface ContractValues extends Pick<StoredContract, "name" | "active" | "isDefault"> {
  versions: Dated[];
  validFrom: CalendarDate;
  rules: RuleValues;
}

export interface ContractFormProps {
  /** Null for a new one. */
  contract: StoredContract | null;
  items: PayItem[];
  categories: LeaveCategory[];
  from: CalendarDate | undefined;
}

const NEW_VERSION = { validFrom: FROM_THE_START, rules: STANDARD_RULES };

export function useContractForm({
  contract,
  categories,
  from,
}: ContractFormProps): VersionedForm<ContractValues, RuleValues> {
  const { tag } = useLocale();
  const navigator = useNavigator();
  const saveContract = useApiMutation(SAVE_CONTRACT, COMPANY_WIDE_TIMEOUT_MS);
  const preview = useRulePreview();
  const dated = useDatedValues(contract?.versions ?? [NEW_VERSION], from, ({ rules }) =>
    ruleValuesOf(rules, categories, tag),
  );

  const form = useEditForm<ContractValues>({
    initial: {
      name: contract?.name ?? "",
      active: contract?.active ?? true,
      isDefault: contract?.isDefault ?? false,
      validFrom: dated.validFrom,
      versions: dated.versions,
      rules: dated.initial,
    },
    isNew: !contract,
    async save(values, revision) {
      const hasNewRules = !contract || dated.isChanged(values.validFrom, values.rules);
      const input = parseInput(contractInput, {
        ...values,
        id: contract?.id,
        carryForward: !dated.corrects,
        rules: hasNewRules ? rulesOfValues(values.rules, tag) : null,
      });
      if (contract && hasNewRules && !(await preview.approve(PREVIEW_CONTRACT, input))) return NOT_SAVED;

      await saveContract({ input }, revision);
      return navigator.back();
    },
  });
  return { form, dated, previewSheet: preview.sheet };
}
