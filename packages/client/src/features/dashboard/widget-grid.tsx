import type { Widget } from "@hr/rules/dashboard/widgets";
import type { ComponentType, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space, useIsWide } from "../../ui/theme.ts";
import { ApprovalsWidget } from "./widgets/approvals-widget.tsx";
import { ClockWidget } from "./widgets/clock-widget.tsx";
import { ExpensesWidget } from "./widgets/expenses-widget.tsx";
import { LeaveWidget } from "./widgets/leave-widget.tsx";
import { SmartWorkingWidget } from "./widgets/smart-working-widget.tsx";
import { TripsWidget } from "./widgets/trips-widget.tsx";
import { VouchersWidget } from "./widgets/vouchers-widget.tsx";
import { WeekWidget } from "./widgets/week-widget.tsx";
import { WidgetCard } from "./widgets/widget-card.tsx";
import type { WidgetProps } from "./widgets/widget-parts.tsx";

const THREE_COLUMNS_FROM = 1200;

// Just under the whole, so that rounding never pushes a cell to the next row.
const ROW_PERCENT = 99.9;

const CONTENTS: Record<Widget, ComponentType<WidgetProps>> = {
  clock: ClockWidget,
  week: WeekWidget,
  leave: LeaveWidget,
  approvals: ApprovalsWidget,
  trips: TripsWidget,
  expenses: ExpensesWidget,
  vouchers: VouchersWidget,
  smartWorking: SmartWorkingWidget,
};

function useColumns(): number {
  const { width } = useWindowDimensions();
  if (!useIsWide()) return 1;
  return width >= THREE_COLUMNS_FROM ? 3 : 2;
}

/** Fills each row from the left, so that the eye and a screen reader meet the same order. */
export function WidgetGrid({ widgets, ...facts }: WidgetProps & { widgets: Widget[] }): ReactNode {
  const columns = useColumns();
  return (
    <View style={styles.grid}>
      {widgets.map((widget) => {
        const Content = CONTENTS[widget];
        const span = Math.min(columns, widget === "clock" ? 2 : 1);
        return (
          <View key={widget} style={[styles.cell, { width: `${(ROW_PERCENT * span) / columns}%` }]}>
            <WidgetCard widget={widget}>
              <Content {...facts} />
            </WidgetCard>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.s },
  cell: { flexGrow: 1, padding: space.s },
});
