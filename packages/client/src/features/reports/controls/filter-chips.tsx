import type { ReportFilter } from "@hr/rules/reports/query";
import { OUTLINES, type ReportType } from "@hr/rules/reports/report-types";
import { labelOf } from "@hr/rules/reports/words";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useLocale } from "../../../text/locale.ts";
import { Chip } from "../../../ui/chip.tsx";
import type { ReportSetup } from "../address.ts";
import { useReportsText } from "../text.ts";

const CHOICE = graphql(`
  query ReportChoice($type: ReportType!, $dimension: ReportDimension!, $id: Id!) {
    choice: reportChoice(type: $type, dimension: $dimension, id: $id) {
      name
      active
    }
  }
`);

interface Props {
  setup: ReportSetup;
  onChange: (change: Partial<ReportSetup>) => void;
}

/** The filters in force. Pressing one removes it. */
export function FilterChips({ setup, onChange }: Props): ReactNode {
  const t = useReportsText();
  const { type, filters } = setup;
  const restrictions = OUTLINES[type].restrictions.filter((restriction) => setup[restriction]);
  return (
    <>
      {filters.map((filter) => (
        <NamedFilterChip
          key={`${filter.dimension} ${filter.id}`}
          type={type}
          filter={filter}
          onRemove={() => onChange({ filters: filters.filter((other) => other !== filter) })}
        />
      ))}
      {restrictions.map((restriction) => (
        <FilterChip key={restriction} text={t(restriction)} onRemove={() => onChange({ [restriction]: false })} />
      ))}
    </>
  );
}

function FilterChip({ text, onRemove }: { text: string; onRemove: () => void }): ReactNode {
  const t = useReportsText();
  return <Chip highlighted text={text} label={t("removeFilter", { filter: text })} icon={X} onPress={onRemove} />;
}

function NamedFilterChip({
  type,
  filter,
  onRemove,
}: {
  type: ReportType;
  filter: ReportFilter;
  onRemove: () => void;
}): ReactNode {
  const t = useReportsText();
  const name = useFilterName(type, filter);
  return <FilterChip text={`${t(filter.dimension)}: ${name}`} onRemove={onRemove} />;
}

function useFilterName(type: ReportType, { dimension, id }: ReportFilter): string {
  const t = useReportsText();
  const locale = useLocale();
  const { data } = useApiQuery(CHOICE, { type, dimension, id: id ?? "" }, { enabled: id !== null });
  if (id === null) return labelOf(dimension, { key: null, name: null }, locale);
  if (!data) return "…";
  if (!data.choice) return t("notVisible");
  const { name, active } = data.choice;
  return active ? name : t("archivedName", { name });
}
