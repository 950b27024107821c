import { parseInput } from "@hr/rules/input/parse-input";
import { costRateInput } from "@hr/rules/projects/rates";
import type { ResultOf } from "gql.tada";
import Calculator from "lucide-react-native/icons/calculator";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { SettingSheet, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { KindOfChange, PerHourField, useRateChange } from "./kind-of-change.tsx";
import { anyPerson } from "./lookups.ts";
import { RateList } from "./rate-list.tsx";
import { useRatesText } from "./text.ts";

const COST_RATES = graphql(`
  query CostRates($search: String!, $page: PageInput) {
    page: costRates(search: $search, page: $page) {
      items {
        id
        perHour
        validFrom
        validUntil
        memberId
        memberName
      }
      nextOffset
    }
  }
`);

const SAVE_RATE = graphql(`
  mutation SaveCostRate($input: CostRateInput!) {
    saveCostRate(input: $input)
  }
`);

const DELETE_RATE = graphql(`
  mutation DeleteCostRate($id: Id!) {
    deleteCostRate(id: $id)
  }
`);

type CostRate = ResultOf<typeof COST_RATES>["page"]["items"][number];

export default function CostRatesScreen(): ReactNode {
  const t = useRatesText();
  const [search, setSearch] = useState("");
  return (
    <RateList
      query={usePagedQuery(COST_RATES, { search })}
      search={search}
      onSearch={setSearch}
      hint={t("costRatesHint")}
      empty={{ icon: Calculator, title: t("noCostRates"), message: t("costRatesHint") }}
      addLabel={t("addCost")}
      titleOf={({ memberName }) => memberName}
      sheet={(props) => <CostRateSheet {...props} />}
    />
  );
}

function CostRateSheet({ item, onClose }: SettingSheetProps<CostRate>): ReactNode {
  const t = useRatesText();
  const saveRate = useApiMutation(SAVE_RATE);
  const deleteRate = useApiMutation(DELETE_RATE);
  const change = useRateChange(item);
  const form = useEditForm({
    initial: {
      memberId: choiceOf(item?.memberId, item?.memberName),
      ...change.initial,
    },
    isNew: !change.corrected,
    async save({ memberId, ...rate }, revision) {
      const input = parseInput(costRateInput, { memberId: memberId?.id, ...change.parse(rate) });
      await saveRate({ input }, revision);
      onClose();
    },
  });

  return (
    <SettingSheet
      form={form}
      title={t("costRate")}
      onClose={onClose}
      item={change.corrected}
      onDelete={({ id }) => deleteRate({ id })}
    >
      <KindOfChange change={change} onValidFrom={(date) => form.set("validFrom", date)} />
      <form.Field name="memberId">{(field) => <field.Lookup label={t("person")} lookup={anyPerson} />}</form.Field>
      <form.Field name="perHour">{() => <PerHourField />}</form.Field>
      <form.Field name="validFrom">{(field) => <field.Date label={t("validFrom")} />}</form.Field>
    </SettingSheet>
  );
}
