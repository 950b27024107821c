import { parseInput } from "@hr/rules/input/parse-input";
import { payrollSettingsInput } from "@hr/rules/payroll/inputs";
import { SETTING_ITEMS } from "@hr/rules/payroll/pay-codes";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useCommonText } from "../../text/common-text.ts";
import { defineText } from "../../text/define-text.ts";
import { Badge } from "../../ui/badge.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { Row } from "../../ui/row.tsx";
import { Text } from "../../ui/text.tsx";
import { useCategories } from "../leave/categories/use-categories.ts";
import { usePayrollText } from "./text.ts";

const SETTINGS = graphql(`
  query PayrollSettings {
    payrollSettings {
      companyCode
      ordinary
      overtime
      restDayOvertime
      holiday
      unexplained
      shortfall
      night
      trip
      smartWorking
      voucher
    }
  }
`);

const SAVE_SETTINGS = graphql(`
  mutation SavePayrollSettings($input: PayrollSettingsInput!) {
    savePayrollSettings(input: $input)
  }
`);

const useText = defineText("payCodes", {
  intro: {
    en: "Ask your payroll consultant for these codes, and type them with their leading zeros. Closed months keep the codes they had.",
    it: "Chiedi questi codici al consulente del lavoro e scrivili con gli zeri iniziali. I mesi chiusi mantengono i codici che avevano.",
  },
  companyCodeHint: { en: "Only the Zucchetti file needs it.", it: "Serve solo per il file Zucchetti." },
  noCode: { en: "No code", it: "Senza codice" },
});

export default function PayCodesScreen(): ReactNode {
  const query = useApiQuery(SETTINGS, {}, { fresh: true });
  return <Loaded query={query}>{({ payrollSettings }) => <PayCodesForm settings={payrollSettings} />}</Loaded>;
}

function PayCodesForm({ settings }: { settings: ResultOf<typeof SETTINGS>["payrollSettings"] }): ReactNode {
  const t = useText();
  const words = usePayrollText();
  const common = useCommonText();

  const saveSettings = useApiMutation(SAVE_SETTINGS);
  const form = useForm({
    initial: settings,
    async save(values) {
      await saveSettings({ input: parseInput(payrollSettingsInput, values) });
      showToast(common("saved"));
    },
  });

  return (
    <FormScreen form={form}>
      <Text colour="muted">{t("intro")}</Text>
      <form.Field name="companyCode">
        {(field) => <field.Text kind="code" label={words("companyCode")} hint={t("companyCodeHint")} />}
      </form.Field>
      {SETTING_ITEMS.map((item) => (
        <form.Field key={item} name={item}>
          {(field) => <field.Text kind="code" label={words(item)} />}
        </form.Field>
      ))}
      <AbsenceCodes />
    </FormScreen>
  );
}

function AbsenceCodes(): ReactNode {
  const t = useText();
  const words = usePayrollText();
  const navigator = useNavigator();

  return (
    <Loaded query={useCategories({ includeArchived: true })}>
      {({ categories }) => (
        <Section title={words("absences")}>
          {categories.map(({ id, name, payCode }) => (
            <Row
              key={id}
              title={name}
              value={payCode}
              trailing={payCode === "" && <Badge tone="warning" label={t("noCode")} />}
              onPress={() => navigator.open("absenceCategory", { id })}
            />
          ))}
        </Section>
      )}
    </Loaded>
  );
}
