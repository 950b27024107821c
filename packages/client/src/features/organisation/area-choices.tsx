import { AREA_WORDS, AREAS, toggleArea, type Area } from "@hr/rules/organisation/areas";
import type { ReactNode } from "react";
import { useLocale } from "../../text/locale.ts";
import { ChoiceRow } from "../../ui/fields/choice-row.tsx";
import { Section } from "../../ui/layout/section.tsx";

interface Props {
  title?: string;
  footnote: string;
  areas: Area[];
  onChange: (areas: Area[]) => void;
  /** More rows of the same list. */
  children?: ReactNode;
}

export function AreaChoices({ areas, onChange, children, ...section }: Props): ReactNode {
  const { language } = useLocale();
  return (
    <Section {...section}>
      {AREAS.map((area) => (
        <ChoiceRow
          key={area}
          role="checkbox"
          title={AREA_WORDS[area].name[language]}
          subtitle={AREA_WORDS[area].hint[language]}
          checked={areas.includes(area)}
          onPress={() => onChange(toggleArea(areas, area))}
        />
      ))}
      {children}
    </Section>
  );
}
