import { parseInput } from "@hr/rules/input/parse-input";
import { payItemsInput } from "@hr/rules/payroll/inputs";
import { isBuiltIn, isKindInUse, OWN_ITEM_KINDS, type PayItem } from "@hr/rules/schedules/pay-items";
import type { ResultOf } from "gql.tada";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useCommonText } from "../../text/common-text.ts";
import { defineText } from "../../text/define-text.ts";
import { useLocale } from "../../text/locale.ts";
import { Badge } from "../../ui/badge.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { Row } from "../../ui/row.tsx";
import { Text } from "../../ui/text.tsx";
import { useCategories } from "../leave/categories/use-categories.ts";
import { ConsultantSwitch } from "./codes/consultant-switch.tsx";
import { PayItemSheet, SAVE_PAY_ITEMS } from "./pay-item-sheet.tsx";
import { usePayrollText } from "./text.ts";

const PAY_CODES = graphql(`
  query PayCodes {
    payrollSettings {
      companyCode
    }
    payItems {
      key
      item
      code
      name {
        en
        it
      }
    }
  }
`);

const useText = defineText("payCodes", {
  intro: {
    en: "Ask your payroll consultant for these codes, and type them with their leading zeros. Closed months keep the codes they had.",
    it: "Chiedi questi codici al consulente del lavoro e scrivili con gli zeri iniziali. I mesi chiusi mantengono i codici che avevano.",
  },
  companyCodeHint: {
    en: "Only the files for payroll programs need it.",
    it: "Serve solo nei file per i programmi paghe.",
  },
  add: { en: "Add a pay item", it: "Aggiungi una voce paga" },
  ownItems: { en: "More overtime and premiums", it: "Altri straordinari e maggiorazioni" },
  noCode: { en: "No code", it: "Senza codice" },
});

export default function PayCodesScreen(): ReactNode {
  const query = useApiQuery(PAY_CODES, {}, { fresh: true });
  return <Loaded query={query}>{(loaded) => <PayCodesForm {...loaded} />}</Loaded>;
}

function PayCodesForm({ payrollSettings, payItems }: ResultOf<typeof PAY_CODES>): ReactNode {
  const t = useText();
  const words = usePayrollText();
  const common = useCommonText();
  const { language } = useLocale();
  const { flags } = useWorkplace();
  const navigator = useNavigator();
  const savePayItems = useApiMutation(SAVE_PAY_ITEMS);
  const builtIn = payItems.filter(({ key, item }) => isBuiltIn(key) && isKindInUse(item, flags));
  const hasOwnItems = OWN_ITEM_KINDS.some((kind) => isKindInUse(kind, flags));
  const form = useEditForm({
    initial: { companyCode: payrollSettings.companyCode, items: builtIn },
    async save(values, revision) {
      await savePayItems({ input: parseInput(payItemsInput, values) }, revision);
      showToast(common("saved"));
      navigator.back();
    },
  });

  return (
    <FormScreen form={form}>
      <Text colour="muted">{t("intro")}</Text>
      <ConsultantSwitch />
      <form.Field name="companyCode">
        {(field) => <field.Text kind="code" label={words("companyCode")} hint={t("companyCodeHint")} />}
      </form.Field>
      {form.values.items.map(({ key, name }, index) => (
        <form.Field key={key} name={`items[${index}].code`}>
          {(field) => <field.Text kind="code" label={name[language]} />}
        </form.Field>
      ))}
      {hasOwnItems && <OwnItems items={payItems.filter(({ key }) => !isBuiltIn(key))} />}
      <AbsenceCodes />
    </FormScreen>
  );
}

function OwnItems({ items }: { items: PayItem[] }): ReactNode {
  const t = useText();
  const { language } = useLocale();
  const [open, setOpen] = useState<{ key: string | null } | null>(null);

  return (
    <>
      <Section title={t("ownItems")}>
        {items.map((item) => (
          <CodeRow
            key={item.key}
            name={item.name[language]}
            code={item.code}
            onPress={() => setOpen({ key: item.key })}
          />
        ))}
        <Row icon={Plus} title={t("add")} onPress={() => setOpen({ key: null })} />
      </Section>
      {open && <PayItemSheet item={items.find(({ key }) => key === open.key) ?? null} onClose={() => setOpen(null)} />}
    </>
  );
}

function CodeRow({ name, code, onPress }: { name: string; code: string; onPress: () => void }): ReactNode {
  const t = useText();
  return (
    <Row
      title={name}
      value={code}
      trailing={code === "" && <Badge tone="warning" label={t("noCode")} />}
      onPress={onPress}
    />
  );
}

function AbsenceCodes(): ReactNode {
  const words = usePayrollText();
  const navigator = useNavigator();

  return (
    <Loaded query={useCategories({ includeArchived: true })}>
      {({ categories }) => (
        <Section title={words("absences")}>
          {categories.map(({ id, name, payCode }) => (
            <CodeRow key={id} name={name} code={payCode} onPress={() => navigator.open("absenceCategory", { id })} />
          ))}
        </Section>
      )}
    </Loaded>
  );
}
