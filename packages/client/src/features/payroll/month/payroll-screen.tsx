import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useLocale } from "../../../text/locale.ts";
import { Button } from "../../../ui/button.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { PartlyTracked } from "../partly-tracked.tsx";
import { usePayrollText } from "../text.ts";
import { usePayrollMonth, type MonthOverview } from "../use-payroll-month.ts";
import { DownloadButton } from "./download-button.tsx";
import { PeopleList } from "./people-list.tsx";
import { paramsOf } from "./selection.ts";
import { useMonthText } from "./text.ts";
import { VersionCard } from "./version-card.tsx";

export default function PayrollScreen({ month }: { month?: CalendarMonth }): ReactNode {
  const query = usePayrollMonth(month);
  return <Loaded query={query}>{({ overview }) => <Month key={overview.month} overview={overview} />}</Loaded>;
}

function Month({ overview }: { overview: MonthOverview }): ReactNode {
  const t = useMonthText();
  const words = usePayrollText();
  const navigator = useNavigator();
  const { language } = useLocale();
  const [siteId, setSiteId] = useState<string | null>(null);
  const [chosenVersion, chooseVersion] = useState<number | null>(null);
  const { month, versions, sites } = overview;
  const shown = versions.find(({ version }) => version === chosenVersion) ?? versions[0];
  const selection = { month, version: shown?.version, siteId };
  const siteOptions = [
    { value: null, label: t("allSites") },
    ...sites.map(({ id, name }) => ({ value: id, label: name })),
  ];

  // A download changes which month comes first, so the address must name this one.
  function stayOnMonth(): void {
    navigator.setParams({ month });
  }

  function openFiles(): void {
    stayOnMonth();
    navigator.open("payrollFiles", paramsOf(selection));
  }

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={
        <Actions>
          <Button kind="secondary" label={t("otherFiles")} onPress={openFiles} />
          <DownloadButton
            label={t("downloadCsv")}
            selection={selection}
            format={language === "it" ? "italianCsv" : "csv"}
            onStart={stayOnMonth}
          />
        </Actions>
      }
    >
      <PeopleList selection={selection}>
        <MonthStepper month={month} onChange={(other) => navigator.setParams({ month: other })} />
        <VersionCard overview={overview} shown={shown} onChoose={chooseVersion} />
        <PartlyTracked overview={overview} />
        {sites.length > 1 && (
          <Segments label={words("site")} options={siteOptions} value={siteId} onChange={setSiteId} />
        )}
      </PeopleList>
    </Screen>
  );
}
