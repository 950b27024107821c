import { parseInput } from "@hr/rules/input/parse-input";
import { builtInLimitOf, type TaxFreeLimit } from "@hr/rules/reimbursements/treatment";
import { allowanceRateInput } from "@hr/rules/trips/allowance";
import Scale from "lucide-react-native/icons/scale";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { SettingList, SettingSheet, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { defineText } from "../../../text/define-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { useAllowancesText } from "../../trips/allowances/text.ts";

const LIMITS = graphql(`
  query TaxFreeLimits($page: PageInput) {
    page: taxFreeLimits(page: $page) {
      items {
        id
        validFrom
        home
        abroad
      }
      nextOffset
    }
  }
`);

const SAVE_LIMIT = graphql(`
  mutation SaveTaxFreeLimit($input: TaxFreeLimitInput!) {
    saveTaxFreeLimit(input: $input)
  }
`);

const DELETE_LIMIT = graphql(`
  mutation DeleteTaxFreeLimit($id: Id!) {
    deleteTaxFreeLimit(id: $id)
  }
`);

const useText = defineText("taxFreeLimits", {
  title: { en: "Tax-free limits", it: "Limiti di esenzione" },
  rule: {
    en: "What a day's allowance has above its limit goes to payroll as taxable. Meals or lodging that were provided each cut the limit by a third.",
    it: "La parte di una diaria oltre il limite va alle paghe come imponibile. Vitto e alloggio forniti riducono il limite di un terzo ciascuno.",
  },
  italian: {
    en: "Until your first limits begin, Italy's apply: {{home}} a day, or {{abroad}} abroad. Check them with your payroll consultant.",
    it: "Prima dei tuoi limiti valgono quelli italiani: {{home}} al giorno, o {{abroad}} all'estero. Verificali con il consulente del lavoro.",
  },
  none: { en: "No limits of your own", it: "Nessun limite personalizzato" },
  add: { en: "Add limits", it: "Aggiungi limiti" },
  startedHint: {
    en: "A payment run that has started keeps the limits that it had.",
    it: "Una distinta già creata mantiene i limiti che aveva.",
  },
});

export default function LimitsScreen(): ReactNode {
  const t = useText();
  const words = useAllowancesText();
  const money = useAccountingMoney();
  const builtIn = builtInLimitOf(useWorkplace().organisation);

  return (
    <SettingList
      query={usePagedQuery(LIMITS, {})}
      header={
        <>
          <FieldNote hint={t("rule")} />
          {builtIn && (
            <Banner
              message={t("italian", { home: money.format(builtIn.home), abroad: money.format(builtIn.abroad) })}
            />
          )}
        </>
      }
      empty={{ icon: Scale, title: t("none") }}
      addLabel={t("add")}
      keyOf={({ id }) => id}
      row={({ validFrom, home, abroad }) => ({
        title: words("from", { day: validFrom }),
        subtitle: `${words("home")} ${money.format(home)} · ${words("abroad")} ${money.format(abroad)}`,
      })}
      sheet={(props) => <LimitSheet {...props} />}
    />
  );
}

function LimitSheet({ item, onClose }: SettingSheetProps<TaxFreeLimit & { id: string }>): ReactNode {
  const t = useText();
  const words = useAllowancesText();
  const money = useAccountingMoney();
  const today = useToday();
  const saveLimit = useApiMutation(SAVE_LIMIT);
  const deleteLimit = useApiMutation(DELETE_LIMIT);

  const form = useEditForm({
    initial: {
      validFrom: item?.validFrom ?? today,
      home: money.toTyped(item?.home),
      abroad: money.toTyped(item?.abroad),
    },
    isNew: !item,
    async save({ validFrom, home, abroad }, revision) {
      const amounts = { home: money.parse(home, "home"), abroad: money.parse(abroad, "abroad") };
      await saveLimit({ input: parseInput(allowanceRateInput, { id: item?.id, validFrom, ...amounts }) }, revision);
      onClose();
    },
  });

  return (
    <SettingSheet
      form={form}
      title={t("title")}
      item={item}
      onDelete={({ id }) => deleteLimit({ id })}
      onClose={onClose}
    >
      <form.Field name="validFrom">
        {(field) => <field.Date label={words("validFrom")} hint={t("startedHint")} />}
      </form.Field>
      <form.Field name="home">{(field) => <field.Text kind="decimal" label={money.label(words("home"))} />}</form.Field>
      <form.Field name="abroad">
        {(field) => <field.Text kind="decimal" label={money.label(words("abroad"))} />}
      </form.Field>
    </SettingSheet>
  );
}
