import { parseInput } from "@hr/rules/input/parse-input";
import { allowanceRateInput, type AllowanceRateInput } from "@hr/rules/trips/allowance";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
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

export function RateSheet({ rate, onClose }: { rate?: AllowanceRateInput; onClose: () => void }): ReactNode {
  const t = useAllowancesText();
  const common = useCommonText();
  const money = useAccountingMoney();
  const today = useToday();
  const saveRate = useApiMutation(SAVE_RATE);
  const deleteRate = useApiMutation(DELETE_RATE);
  const id = rate?.id;
  const form = useForm({
    initial: {
      validFrom: rate?.validFrom ?? today,
      home: rate ? money.toTyped(rate.home) : "",
      abroad: rate ? money.toTyped(rate.abroad) : "",
    },
    async save({ validFrom, home, abroad }) {
      const amounts = { home: money.parse(home, "home"), abroad: money.parse(abroad, "abroad") };
      await saveRate({ input: parseInput(allowanceRateInput, { id, validFrom, ...amounts }) });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t("rates")}
      otherActions={
        id ? <Button kind="danger" label={common("delete")} onPress={() => deleteRate({ id }).then(onClose)} /> : null
      }
      onClose={onClose}
    >
      <form.Field name="validFrom">
        {(field) => <field.Date label={t("validFrom")} hint={t("claimedHint")} />}
      </form.Field>
      <form.Field name="home">
        {(field) => <field.Text kind="decimal" label={money.label(t("home"))} hint={t("zeroHint")} />}
      </form.Field>
      <form.Field name="abroad">{(field) => <field.Text kind="decimal" label={money.label(t("abroad"))} />}</form.Field>
    </FormSheet>
  );
}
