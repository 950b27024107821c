import { parseInput } from "@hr/rules/input/parse-input";
import { formatIban } from "@hr/rules/reimbursements/bank-account";
import { paymentSettingsInput } from "@hr/rules/reimbursements/settings";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useBankText } from "./text.ts";

const SETTINGS = graphql(`
  query PaymentSettings {
    settings: paymentSettings {
      holder
      iban
      bic
      cuc
      payCode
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

function SettingsForm({ settings }: ResultOf<typeof SETTINGS>): ReactNode {
  const t = useBankText();
  const navigator = useNavigator();
  const saveSettings = useApiMutation(SAVE_SETTINGS);
  const form = useEditForm({
    initial: { ...settings, iban: formatIban(settings.iban) },
    async save(values, revision) {
      await saveSettings({ input: parseInput(paymentSettingsInput, values) }, revision);
      navigator.back();
    },
  });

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
      <Section padded title={t("ledger")} footnote={t("ledgerHint")}>
        {settings.accounts.map(({ key, name }, index) => (
          <form.Field key={key} name={`accounts[${index}].code`}>
            {(field) => <field.Text kind="code" label={name} />}
          </form.Field>
        ))}
      </Section>
    </FormScreen>
  );
}
