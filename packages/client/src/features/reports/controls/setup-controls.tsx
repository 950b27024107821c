import { groupingsInUse } from "@hr/rules/organisation/areas";
import { groupingsOf, reportTypesInUse, type Grouping, type ReportType } from "@hr/rules/reports/report-types";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListFilter from "lucide-react-native/icons/list-filter";
import { useState, type ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Chip } from "../../../ui/chip.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import type { ReportSetup } from "../address.ts";
import { useReportsText } from "../text.ts";
import { FilterChips } from "./filter-chips.tsx";
import { FilterSheet } from "./filter-sheet.tsx";
import { SelectChip } from "./select-chip.tsx";

interface Props {
  setup: ReportSetup;
  onChange: (change: Partial<ReportSetup>) => void;
  onChangeType: (type: ReportType) => void;
  onChoosePeriod: () => void;
}

export function SetupControls({ setup, onChange, onChangeType, onChoosePeriod }: Props): ReactNode {
  const t = useReportsText();
  const format = useFormat();
  const wide = useIsWide();
  const { member, flags } = useWorkplace();
  const [filtering, setFiltering] = useState(false);
  const { groupBy, thenBy } = setup;
  const period = setup.rolling ? t(setup.rolling) : format.period(setup);
  const groupings = groupingsInUse(groupingsOf(setup.type), flags).map((value) => ({ value, label: t(value) }));
  const types = reportTypesInUse(member, flags).map((value) => ({ value, label: t(value) }));
  const typeChoice = { label: t("type"), options: types, value: setup.type, onChange: onChangeType };

  return (
    <>
      {wide && <Segments {...typeChoice} />}
      <Inline wrap>
        {!wide && <SelectChip {...typeChoice} text={t(setup.type)} />}
        <Chip text={period} label={`${t("period")}: ${period}`} icon={ChevronDown} onPress={onChoosePeriod} />
        <SelectChip
          label={t("groupBy")}
          text={t("groupedBy", { grouping: t(groupBy).toLowerCase() })}
          options={groupings}
          value={groupBy}
          onChange={(chosen) => onChange({ groupBy: chosen, thenBy: chosen === thenBy ? groupBy : thenBy })}
        />
        <SelectChip<Grouping | null>
          label={t("thenBy")}
          text={thenBy ? t("thenGroupedBy", { grouping: t(thenBy).toLowerCase() }) : t("thenBy")}
          options={[
            { value: null, label: t("noSecondGrouping") },
            ...groupings.filter(({ value }) => value !== groupBy),
          ]}
          value={thenBy}
          onChange={(chosen) => onChange({ thenBy: chosen })}
        />
        <Chip text={t("filter")} icon={ListFilter} onPress={() => setFiltering(true)} />
        <FilterChips setup={setup} onChange={onChange} />
        {filtering && <FilterSheet setup={setup} onChange={onChange} onClose={() => setFiltering(false)} />}
      </Inline>
    </>
  );
}
