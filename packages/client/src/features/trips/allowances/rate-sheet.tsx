import { parseInput } from "@hr/rules/input/parse-input";
import { allowanceRateInput, type AllowanceRateInput } from "@hr/rules/trips/allowance";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { SettingSheet, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useAllowancesText } from "./text.ts";

const SAVE_RATE = graphql(`
  mutation SaveAllowanceRate($input: AllowanceRateInput!) {
    saveAllowanceRate(input: $input)
  }
`);

const DELETE_RATE = graphql(`
  mutation DeleteAllowanceRate($id: Id!) {
    deleteAllowanceRate(id: $id)
  }
`);

export function RateSheet({ item: rate, onClose }: SettingSheetProps<AllowanceRateInput & { id: string }>): ReactNode {
  const t = useAllowancesText();
  const money = useAccountingMoney();
  const today = useToday();
  const saveRate = useApiMutation(SAVE_RATE);
  const deleteRate = useApiMutation(DELETE_RATE);

  const form = useEditForm({
    initial: {
      validFrom: rate?.validFrom ?? today,
      home: money.toTyped(rate?.home),
      abroad: money.toTyped(rate?.abroad),
    },
    isNew: !rate,
    async save({ validFrom, home, abroad }, revision) {
      const amounts = { home: money.parse(home, "home"), abroad: money.parse(abroad, "abroad") };
      await saveRate({ input: parseInput(allowanceRateInput, { id: rate?.id, validFrom, ...amounts }) }, revision);
      onClose();
    },
  });

  return (
    <SettingSheet
      form={form}
      title={t("rates")}
      onClose={onClose}
      item={rate}
      onDelete={({ id }) => deleteRate({ id })}
    >
      <form.Field name="validFrom">
        {(field) => <field.Date label={t("validFrom")} hint={t("claimedHint")} />}
      </form.Field>
      <form.Field name="home">
        {(field) => <field.Text kind="decimal" label={money.label(t("home"))} hint={t("zeroHint")} />}
      </form.Field>
      <form.Field name="abroad">{(field) => <field.Text kind="decimal" label={money.label(t("abroad"))} />}</form.Field>
    </SettingSheet>
  );
}
