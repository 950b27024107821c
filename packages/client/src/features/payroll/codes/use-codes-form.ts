import { parseInput } from "@hr/rules/input/parse-input";
import { typedCodeSet } from "@hr/rules/payroll/inputs";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import type { Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import type { MonthOverview } from "../use-payroll-month.ts";
import { useCodesText } from "./text.ts";

export const CODE_SET = graphql(`
  fragment PayrollCodeSet on PayrollCodes {
    companyCode
    items {
      key
      group
      code
      name {
        en
        it
      }
    }
  }
`);

const SAVE_CODES = graphql(`
  mutation SavePayrollCodes($input: PayrollCodesInput!) {
    version: savePayrollCodes(input: $input)
  }
`);

export interface CodesValues {
  companyCode: string;
  /** By key. */
  codes: Record<string, string>;
  /** By member id, and only those that were typed: the people are loaded a page at a time. */
  numbers: Record<string, string>;
  alsoForMonth: boolean;
}

export function useCodesForm(stored: ResultOf<typeof CODE_SET>, { month, state }: MonthOverview): Form<CodesValues> {
  const t = useCodesText();
  const common = useCommonText();
  const navigator = useNavigator();
  const saveCodes = useApiMutation(SAVE_CODES);

  return useEditForm<CodesValues>({
    initial: {
      companyCode: stored.companyCode,
      codes: Object.fromEntries(stored.items.map(({ key, code }) => [key, code])),
      numbers: {},
      alsoForMonth: state !== "open",
    },
    async save(values, revision) {
      const { companyCode, codes, numbers } = parseInput(typedCodeSet, values);
      const input = {
        companyCode,
        codes: Object.entries(codes).map(([key, code]) => ({ key, code })),
        numbers: Object.entries(numbers).map(([memberId, number]) => ({ memberId, payrollNumber: number || null })),
        month: values.alsoForMonth ? month : null,
      };
      const { version } = await saveCodes({ input }, revision);
      showToast(version ? t("savedAs", { version }) : common("saved"));
      navigator.back();
    },
  });
}
