import { periodOfYear, yearOf } from "@hr/rules/calendar/dates";
import { mileageRateInput } from "@hr/rules/expenses/settings";
import { parseInput } from "@hr/rules/input/parse-input";
import { toTypedNumber } from "@hr/rules/input/typed-number";
import { isUnlikelyMileageRate } from "@hr/rules/money/rate-slips";
import { formatRate, parseTypedRate } from "@hr/rules/money/rates";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ResultOf } from "gql.tada";
import Car from "lucide-react-native/icons/car";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { SettingList, SettingSheet, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useQuestionFirst } from "../../../forms/use-question-first.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useLocale } from "../../../text/locale.ts";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { useExpenseText } from "../text.ts";
import { useSettingsText } from "./text.ts";

const MILEAGE_RATES = graphql(`
  query MileageRates($page: PageInput) {
    page: mileageRates(page: $page) {
      items {
        id
        vehicle
        perKm
        validFrom
      }
      nextOffset
    }
  }
`);

const SAVE_RATE = graphql(`
  mutation SaveMileageRate($input: MileageRateInput!) {
    saveMileageRate(input: $input)
  }
`);

const DELETE_RATE = graphql(`
  mutation DeleteMileageRate($id: Id!) {
    deleteMileageRate(id: $id)
  }
`);

type Rate = ResultOf<typeof MILEAGE_RATES>["page"]["items"][number];

export default function MileageRatesScreen(): ReactNode {
  const t = useSettingsText();
  const { tag } = useLocale();
  const { currency } = useWorkplace().organisation;
  return (
    <SettingList
      query={usePagedQuery(MILEAGE_RATES, {})}
      header={<FieldNote hint={t("mileageRatesHint")} />}
      empty={{ icon: Car, title: t("noMileageRates") }}
      addLabel={t("addRate")}
      keyOf={({ id }) => id}
      row={({ vehicle, perKm, validFrom }) => ({
        title: vehicle,
        subtitle: t("since", { date: validFrom }),
        value: `${formatRate(perKm, tag)} ${currency}/km`,
      })}
      sheet={(props) => <RateSheet {...props} />}
    />
  );
}

function RateSheet({ item, onClose }: SettingSheetProps<Rate>): ReactNode {
  const t = useSettingsText();
  const words = useExpenseText();
  const locale = useLocale().tag;
  const { currency } = useWorkplace().organisation;
  const newYear = periodOfYear(yearOf(useToday())).start;
  const saveRate = useApiMutation(SAVE_RATE);
  const deleteRate = useApiMutation(DELETE_RATE);
  const form = useEditForm({
    initial: { vehicle: t("car"), validFrom: newYear, ...item, perKm: toTypedNumber(item?.perKm ?? "", locale) },
    isNew: !item,
    async save(values, revision) {
      const perKm = parseTypedRate(values.perKm, { field: "perKm", locale });
      await saveRate({ input: parseInput(mileageRateInput, { ...values, perKm }) }, revision);
      onClose();
    },
  });

  const typed = orRefusal(() => parseTypedRate(form.values.perKm, { field: "perKm", locale }));
  const question =
    typed instanceof Refusal || !isUnlikelyMileageRate(typed, currency)
      ? null
      : {
          title: t("isPerKmRight", { rate: formatRate(typed, locale), currency }),
          message: t("unlikelyPerKm"),
          action: t("rateIsRight"),
        };
  const asking = useQuestionFirst(form, question);

  return (
    <SettingSheet
      form={asking}
      title={t("mileageRate")}
      onClose={onClose}
      item={item}
      onDelete={({ id }) => deleteRate({ id })}
    >
      <form.Field name="vehicle">{(field) => <field.Text label={words("vehicle")} />}</form.Field>
      <form.Field name="perKm">{(field) => <field.Text kind="decimal" label={t("perKm", { currency })} />}</form.Field>
      <form.Field name="validFrom">{(field) => <field.Date label={t("validFrom")} />}</form.Field>
    </SettingSheet>
  );
}
