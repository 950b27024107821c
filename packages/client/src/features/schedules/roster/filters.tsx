import { addDays, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Chip } from "../../../ui/chip.tsx";
import { useChoices } from "../../../ui/fields/lookup-field.tsx";
import { OptionSheet } from "../../../ui/fields/option-sheet.tsx";
import { Stepper } from "../../../ui/fields/stepper.tsx";
import { siteLookup } from "../../organisation/lookups.ts";
import { useRosterText } from "./text.ts";

export function RosterWeekStepper({ date }: { date: CalendarDate }): ReactNode {
  const t = useRosterText();
  const format = useFormat();
  const navigator = useNavigator();
  return (
    <Stepper
      title={format.period(weekOf(date))}
      previousLabel={t("previousWeek")}
      nextLabel={t("nextWeek")}
      onStep={(step) => navigator.setParams({ date: addDays(date, 7 * step) })}
    />
  );
}

interface SiteFilterProps {
  siteId: string | null;
  onChange: (siteId: string | null) => void;
}

export function SiteFilter({ siteId, onChange }: SiteFilterProps): ReactNode {
  const t = useRosterText();
  const sites = useChoices(siteLookup).data ?? [];
  const [open, setOpen] = useState(false);
  if (sites.length < 2) return null;

  const text = sites.find(({ id }) => id === siteId)?.name ?? t("allSites");
  return (
    <>
      <Chip
        text={text}
        label={`${t("site")}: ${text}`}
        icon={ChevronDown}
        highlighted={siteId !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t("site")}
          options={[
            { value: null, label: t("allSites") },
            ...sites.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          isChosen={(value) => value === siteId}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
