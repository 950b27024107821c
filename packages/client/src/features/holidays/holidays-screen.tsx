import { yearOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { SiteHoliday } from "@hr/rules/holidays/site-holidays";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { useFormat } from "../../text/use-format.ts";
import { AddFooter } from "../../ui/add-footer.tsx";
import { Badge } from "../../ui/badge.tsx";
import { Button } from "../../ui/button.tsx";
import { LookupField, useChoices, type Choice } from "../../ui/fields/lookup-field.tsx";
import { YearStepper } from "../../ui/fields/stepper.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { siteLookup } from "../organisation/lookups.ts";
import { ImportedHolidaySheet } from "./imported-holiday-sheet.tsx";
import { useHolidaysText } from "./text.ts";

const HOLIDAY_YEAR = graphql(`
  query HolidayYear($siteId: Id!, $year: Int!) {
    calendar: holidayYear(siteId: $siteId, year: $year) {
      country
      region {
        name
      }
      holidays {
        id
        original
        date
        name
        kind
        removed
      }
    }
  }
`);

export default function HolidaysScreen(): ReactNode {
  return <Loaded query={useChoices(siteLookup)}>{([site]) => site && <SiteHolidays firstSite={site} />}</Loaded>;
}

function SiteHolidays({ firstSite }: { firstSite: Choice }): ReactNode {
  const t = useHolidaysText();
  const format = useFormat();
  const navigator = useNavigator();
  const [site, setSite] = useState(firstSite);
  const [year, setYear] = useState(yearOf(useToday()));
  const [editedOriginal, setEditedOriginal] = useState<CalendarDate | null>(null);
  const query = useApiQuery(HOLIDAY_YEAR, { siteId: site.id, year });
  const calendar = query.data?.calendar;
  const edited = calendar?.holidays.find(({ original }) => original === editedOriginal);

  function open({ id, original }: SiteHoliday): void {
    if (id) navigator.open("holiday", { id });
    setEditedOriginal(original);
  }

  const header = (
    <>
      <LookupField
        label={t("site")}
        hint={calendar?.region ? t("followsRegion", { region: calendar.region.name }) : undefined}
        lookup={siteLookup}
        value={site}
        onChange={(chosen) => setSite(chosen ?? firstSite)}
      />
      <YearStepper year={year} onChange={setYear} />
    </>
  );
  const actions = (
    <AddFooter label={t("add")} onPress={() => navigator.open("holiday", { siteId: site.id })}>
      <Button
        kind="secondary"
        label={t("import")}
        onPress={() => navigator.open("importHolidays", { country: calendar?.country })}
      />
    </AddFooter>
  );

  return (
    <Screen scroll={false} footer={actions}>
      <List
        query={{ ...query, data: calendar?.holidays }}
        header={header}
        empty={{ icon: CalendarHeart, title: t("empty"), message: t("emptyHint") }}
        keyOf={({ id, original }) => `${id ?? original}`}
        row={(holiday) => ({
          title: holiday.name,
          subtitle: format.date(holiday.date, "longDay"),
          trailing: <Origin {...holiday} />,
          onPress: () => open(holiday),
        })}
      />
      {calendar && edited && editedOriginal !== null && (
        <ImportedHolidaySheet
          holiday={{ ...edited, original: editedOriginal, country: calendar.country }}
          onClose={() => setEditedOriginal(null)}
        />
      )}
    </Screen>
  );
}

function Origin({ id, kind, removed }: SiteHoliday): ReactNode {
  const t = useHolidaysText();
  if (removed) return <Badge label={t("removed")} />;
  return id !== null && <Badge tone="accent" label={t(kind === "patron" ? "patron" : "entered")} />;
}
