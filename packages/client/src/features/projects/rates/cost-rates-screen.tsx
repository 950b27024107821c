import { periodOfYear, yearOf } from "@hr/rules/calendar/dates";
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
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { KindOfChange } from "./kind-of-change.tsx";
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
  const money = useAccountingMoney();
  const today = useToday();
  const saveRate = useApiMutation(SAVE_RATE);
  const deleteRate = useApiMutation(DELETE_RATE);
  const [corrects, setCorrects] = useState(true);
  const corrected = corrects ? item : null;
  const form = useEditForm({
    initial: {
      memberId: choiceOf(item?.memberId, item?.memberName),
      perHour: money.toTyped(item?.perHour),
      validFrom: item?.validFrom ?? periodOfYear(yearOf(today)).start,
    },
    isNew: !corrected,
    async save({ memberId, perHour, validFrom }, revision) {
      const rate = { id: corrected?.id, memberId: memberId?.id, perHour: money.parse(perHour, "perHour"), validFrom };
      await saveRate({ input: parseInput(costRateInput, rate) }, revision);
      onClose();
    },
  });

  function chooseChange(isCorrection: boolean): void {
    setCorrects(isCorrection);
    form.set("validFrom", isCorrection && item ? item.validFrom : today);
  }

  return (
    <SettingSheet
      form={form}
      title={t("costRate")}
      onClose={onClose}
      item={corrected}
      onDelete={({ id }) => deleteRate({ id })}
    >
      {item && <KindOfChange corrects={corrects} onChange={chooseChange} />}
      <form.Field name="memberId">{(field) => <field.Lookup label={t("person")} lookup={anyPerson} />}</form.Field>
      <form.Field name="perHour">
        {(field) => <field.Text kind="decimal" label={money.label(t("perHour"))} />}
      </form.Field>
      <form.Field name="validFrom">{(field) => <field.Date label={t("validFrom")} />}</form.Field>
    </SettingSheet>
  );
}
