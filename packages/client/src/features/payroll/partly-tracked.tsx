import type { ReactNode } from "react";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useCan } from "../../session/use-access.ts";
import { Banner } from "../../ui/banner.tsx";
import { usePayrollText } from "./text.ts";
import type { MonthOverview } from "./use-payroll-month.ts";

/** Keeps a first month in the app from passing for a whole one. */
export function PartlyTracked({ overview: { partlyTrackedCount } }: { overview: MonthOverview }): ReactNode {
  const words = usePayrollText();
  const navigator = useNavigator();
  const mayImport = useCan("attendance.import");
  if (!partlyTrackedCount) return null;
  return (
    <Banner
      tone="warning"
      title={words("partlyTracked", { count: partlyTrackedCount })}
      message={words("partlyTrackedHint")}
      action={mayImport ? { label: words("importPunches"), onPress: () => navigator.open("punchFiles") } : undefined}
    />
  );
}
