import LayoutGrid from "lucide-react-native/icons/layout-grid";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { lazy, Suspense, type ReactNode } from "react";
import { Outage } from "../../api/outage.ts";
import type { Loading } from "../../api/use-api-query.ts";
import { Header } from "../../navigation/header.tsx";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useFailureText } from "../../refusals/use-failure-text.ts";
import { useArea, useCan } from "../../session/use-access.ts";
import { Banner } from "../../ui/banner.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Actions, Screen } from "../../ui/layout/screen.tsx";
import { useIsWide } from "../../ui/theme.ts";
import { PunchButtons } from "../attendance/clock/punch-buttons.tsx";
import { SetupChecklist } from "../organisation/setup/setup-checklist.tsx";
import { NextShift } from "../schedules/roster/own/next-shift.tsx";
import { NeedsAttention } from "./attention/needs-attention.tsx";
import { OfflinePreload } from "./offline-preload.tsx";
import { useHomeText } from "./text.ts";
import { useHome } from "./use-home.ts";
import { WidgetGrid } from "./widget-grid.tsx";

const MonthLead = lazy(() => import("./attention/month-lead.tsx"));

export default function HomeScreen(): ReactNode {
  const t = useHomeText();
  const navigator = useNavigator();
  const setsUp = useCan("organisation.manage");
  const clocks = useArea("clocking");
  const closesMonths = useCan("payroll.manage");
  const { query, clock, widgets } = useHome();
  const dashboard = query.data;
  const edit = (): void => navigator.open("editHome");

  // A phone keeps the punch under the thumb, however far down the clock's widget is.
  const punchIsInWidget = useIsWide() && widgets.includes("clock");
  const footer = clocks && !punchIsInWidget && clock.phase !== "exempt" && (
    <Actions>
      <PunchButtons compact clock={clock} />
    </Actions>
  );

  return (
    <Screen width="wide" footer={footer}>
      <Header actions={[{ label: t("edit"), icon: SlidersHorizontal, onPress: edit }]} />
      <LoadFailure query={query} />
      <Suspense>{dashboard && closesMonths && <MonthLead />}</Suspense>
      <NeedsAttention dashboard={dashboard} clock={clock} />
      {dashboard && setsUp && <SetupChecklist />}
      <NextShift days={dashboard?.shifts ?? []} />
      <WidgetGrid widgets={widgets} dashboard={dashboard} clock={clock} />
      {widgets.length === 0 && (
        <EmptyState icon={LayoutGrid} title={t("noWidgets")} action={{ label: t("addWidgets"), onPress: edit }} />
      )}
      {dashboard && <OfflinePreload key={dashboard.today} today={dashboard.today} />}
    </Screen>
  );
}

function LoadFailure({ query: { data, error, isPaused, refetch } }: { query: Loading<unknown> }): ReactNode {
  const t = useHomeText();
  const failureText = useFailureText();
  if (isPaused) return data ? null : <Banner tone="muted" message={t("offline")} />;
  if (!error) return null;
  const message = data && error instanceof Outage ? t("outOfDate") : failureText(error);
  return <Banner tone="warning" message={message} action={{ label: t("reload"), onPress: refetch }} />;
}
