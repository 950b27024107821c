import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { DAY_TOPICS } from "@hr/rules/change-topics";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen, useBottomInset } from "../../../ui/layout/screen.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { space, useIsWide } from "../../../ui/theme.ts";
import { PeopleFilters, usePeopleFilter } from "../../people/people-filters.tsx";
import { SiteFilter } from "../../schedules/roster/filters.tsx";
import { BatchHistory } from "../batches/batch-history.tsx";
import { MONTH_PROBLEMS } from "./documents.ts";
import { Offers, type OtherWork } from "./offers.tsx";
import { ProblemList } from "./problem-list.tsx";
import { GridWithPanel } from "./wide/grid-with-panel.tsx";

interface Props {
  month: CalendarMonth;
  siteId: string | undefined;
  /** The switch to the screen's other views. */
  views: ReactNode;
  /** How the month stands. */
  status?: ReactNode;
  warning?: ReactNode;
  otherWork?: OtherWork[];
  actions?: ReactNode;
}

/** Where a month's days are looked through and fixed: a grid in a wide window, and a list of problems on a phone. */
export function MonthDesk({ month, siteId, views, status, warning, otherWork = [], actions }: Props): ReactNode {
  const navigator = useNavigator();
  const wide = useIsWide();
  const bottom = useBottomInset();
  const [search, setSearch] = useState("");
  const view = { ...usePeopleFilter(), month, search: wide ? search : "", siteId: siteId ?? null };
  const problems = usePagedQuery(MONTH_PROBLEMS, { view }, { current: true, topics: DAY_TOPICS });
  const found = problems.firstAnswer?.page;

  const stepper = <MonthStepper month={month} onChange={(other) => navigator.setParams({ month: other })} />;
  const filters = (
    <>
      <SiteFilter siteId={view.siteId} onChange={(other) => navigator.setParams({ siteId: other ?? undefined })} />
      <PeopleFilters filters={["department", "managerId"]} />
    </>
  );
  const offers = <Offers view={view} offers={found?.offers ?? []} otherWork={otherWork} />;

  if (!wide) {
    const header = (
      <>
        {views}
        {stepper}
        {status}
        {warning}
        {offers}
        <Inline wrap>
          {filters}
          <BatchHistory month={month} />
        </Inline>
      </>
    );
    return (
      <Screen width="wide" scroll={false} footer={actions}>
        <ProblemList problems={problems} header={header} />
      </Screen>
    );
  }

  return (
    <View style={[styles.page, { marginBottom: bottom }]}>
      <Inline wrap>
        <View style={styles.views}>{views}</View>
        <View style={styles.month}>{stepper}</View>
        {status}
        <View style={styles.search}>
          <SearchField value={search} onChange={setSearch} />
        </View>
      </Inline>
      {warning}
      <Inline align="flex-start">
        <Stack grow>{offers}</Stack>
        {filters}
      </Inline>
      <GridWithPanel key={JSON.stringify(view)} view={view} problems={found}>
        <BatchHistory month={month} />
        {actions}
      </GridWithPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
  views: { minWidth: 200 },
  month: { width: 250 },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 140, marginLeft: space.s },
});
