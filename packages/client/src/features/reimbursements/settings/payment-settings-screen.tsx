import { parseInput } from "@hr/rules/input/parse-input";
import { formatIban } from "@hr/rules/reimbursements/bank-account";
import { CODED_PARTS, isPartInUse, PART_CODE_NAMES } from "@hr/rules/reimbursements/payroll-parts";
import { paymentSettingsInput } from "@hr/rules/reimbursements/settings";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Fold } from "../../../forms/fold.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useBankText } from "./text.ts";

const SETTINGS = graphql(`
  query PaymentSettings {
    expenseCategories {
      id
      kind
    }
    settings: paymentSettings {
      holder
      iban
      bic
      cuc
      payCode
      partCodes {
        mileage
        allowanceHome
        allowanceAbroad
        aboveLimit
        untraceable
        offsets
      }
      accounts {
        key
        name
        code
      }
    }
  }
`);

const SAVE_SETTINGS = graphql(`
  mutation SavePaymentSettings($input: PaymentSettingsInput!) {
    savePaymentSettings(input: $input)
  }
`);

export default function PaymentSettingsScreen(): ReactNode {
  return <Loaded query={useApiQuery(SETTINGS, {}, { fresh: true })}>{(loaded) => <SettingsForm {...loaded} />}</Loaded>;
}

function SettingsForm({ settings, expenseCategories }: ResultOf<typeof SETTINGS>): ReactNode {
  const t = useBankText();
  const { language } = useLocale();
  const { flags } = useWorkplace();
  const navigator = useNavigator();
  const saveSettings = useApiMutation(SAVE_SETTINGS);
  const form = useEditForm({
    initial: { ...settings, iban: formatIban(settings.iban) },
    async save(values, revision) {
      await saveSettings({ input: parseInput(paymentSettingsInput, values) }, revision);
      navigator.back();
    },
  });

  function isAccountInUse(key: string): boolean {
    if (key === "companyCard") return flags.areas.includes("cards");
    const isAllowance = expenseCategories.some(({ id, kind }) => id === key && kind === "allowance");
    return key === "advances" || isAllowance ? flags.areas.includes("trips") : true;
  }

  return (
    <FormScreen form={form}>
      <Section padded title={t("companyAccount")}>
        <form.Field name="holder">{(field) => <field.Text label={t("holder")} hint={t("holderHint")} />}</form.Field>
        <form.Field name="iban">{(field) => <field.Text kind="code" label="IBAN" />}</form.Field>
        <form.Field name="bic">{(field) => <field.Text kind="code" label="BIC" hint={t("optional")} />}</form.Field>
        <form.Field name="cuc">{(field) => <field.Text kind="code" label="CUC" hint={t("cucHint")} />}</form.Field>
      </Section>
      <Section padded title={t("payroll")}>
        <form.Field name="payCode">
          {(field) => <field.Text kind="code" label={t("payCode")} hint={t("payCodeHint")} />}
        </form.Field>
      </Section>
      <Fold title={t("partCodes")} summary={t("partCodesHint")} fields={["partCodes"]}>
        {CODED_PARTS.filter((part) => isPartInUse(part, flags)).map((part) => (
          <form.Field key={part} name={`partCodes.${part}`}>
            {(field) => <field.Text kind="code" label={PART_CODE_NAMES[part][language]} />}
          </form.Field>
        ))}
      </Fold>
      <Section padded title={t("ledger")} footnote={t("ledgerHint")}>
        {settings.accounts.map(
          ({ key, name }, index) =>
            isAccountInUse(key) && (
              <form.Field key={key} name={`accounts[${index}].code`}>
                {(field) => <field.Text kind="code" label={name} />}
              </form.Field>
            ),
        )}
      </Section>
    </FormScreen>
  );
}
