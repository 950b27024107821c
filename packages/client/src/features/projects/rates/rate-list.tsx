import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { SettingList, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import type { ListProps } from "../../../ui/list.tsx";
import { useRatesText } from "./text.ts";

export interface HourlyRate {
  id: string;
  perHour: MinorUnits;
  validFrom: CalendarDate;
  validUntil: CalendarDate | null;
}

interface Props<Rate> extends Pick<ListProps<Rate>, "query" | "empty" | "groupOf"> {
  hint: string;
  addLabel: string;
  search: string;
  onSearch: (search: string) => void;
  titleOf: (rate: Rate) => string;
  sheet: (props: SettingSheetProps<Rate>) => ReactNode;
}

export function RateList<Rate extends HourlyRate>({
  hint,
  search,
  onSearch,
  titleOf,
  empty,
  ...list
}: Props<Rate>): ReactNode {
  const t = useRatesText();
  const common = useCommonText();
  const format = useFormat();
  const money = useAccountingMoney();
  const hasRates = search !== "" || Boolean(list.query.data?.length);

  function datesOf({ validFrom, validUntil }: Rate): string {
    return validUntil ? format.period({ start: validFrom, end: validUntil }) : t("since", { date: validFrom });
  }

  return (
    <SettingList
      {...list}
      header={
        <>
          {hasRates && <FieldNote hint={hint} />}
          <SearchField value={search} onChange={onSearch} />
        </>
      }
      empty={search ? { icon: SearchX, title: common("noMatch") } : empty}
      keyOf={({ id }) => id}
      row={(rate) => ({
        title: titleOf(rate),
        subtitle: datesOf(rate),
        value: t("anHour", { amount: money.format(rate.perHour) }),
      })}
    />
  );
}
