import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { useState, type ReactNode } from "react";
import { useAddressChoice } from "../../../navigation/use-address.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { FilterChip } from "../../../ui/fields/filter-chip.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { useFileText } from "../file-options.ts";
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

  const fileText = useFileText();
  const wide = useIsWide();
  const [siteId = null, setSiteId] = useAddressChoice(
    "siteId",
    overview.sites.map(({ id }) => id),
  );
  const [chosenVersion, chooseVersion] = useState<number | null>(null);
  const { month, versions, sites, usualFile } = overview;
  const file = fileText(usualFile).title;
  const isCsv = usualFile.format === "csv" || usualFile.format === "italianCsv";
  const shown = versions.find(({ version }) => version === chosenVersion) ?? versions[0];
  const selection = { month, version: shown?.version, siteId };
  const siteOptions = sites.map(({ id, name }) => ({ value: id, label: name }));
  const siteChoice = { label: words("site"), value: siteId ?? undefined, onChange: setSiteId };
  const siteFilter = wide ? (
    <FilterChip {...siteChoice} allLabel={t("allSites")} options={siteOptions} />
  ) : (
    <Segments {...siteChoice} options={[{ value: undefined, label: t("allSites") }, ...siteOptions]} />
  );

  // A download changes which month comes first, so the address must name this one.
  function stayOnMonth(): void {
    navigator.setParams({ month });
  }

  function openFiles(): void {
    stayOnMonth();
    // Without a version the files follow the newest, which new codes replace.
    navigator.open("payrollFiles", paramsOf({ ...selection, version: shown === versions[0] ? null : shown?.version }));
  }

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={
        <Actions>
          <Button kind="secondary" label={t("otherFiles")} onPress={openFiles} />
          <DownloadButton
            label={isCsv ? t("downloadCsv") : t("downloadFile", { file })}
            selection={selection}
            file={usualFile}
            onStart={stayOnMonth}
          />
        </Actions>
      }
    >
      <PeopleList
        selection={selection}
        monthStepper={<MonthStepper month={month} onChange={(other) => navigator.setParams({ month: other })} />}
        siteFilter={sites.length > 1 && siteFilter}
      >
        <VersionCard overview={overview} shown={shown} onChoose={chooseVersion} />
        {!shown && <PartlyTracked overview={overview} />}
        {overview.lacksCodes && (
          <Banner
            tone="warning"
            message={t("lacksCodes", { file })}
            action={{ label: t("showGaps"), onPress: openFiles }}
          />
        )}
      </PeopleList>
    </Screen>
  );
}
