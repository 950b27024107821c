import { OUTLINES, reportTypesInUse, type ReportType } from "@hr/rules/reports/report-types";
import type { ReportParams } from "../../navigation/screen-params.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { fromParams, toParams, type ReportSetup } from "./address.ts";

interface Setup {
  setup: ReportSetup;
  change: (change: Partial<ReportSetup>) => void;
  /** Starts a report of another type, for the same period and people. */
  changeType: (type: ReportType) => void;
}

export function useSetup(params: ReportParams): Setup {
  const { setParams } = useNavigator();
  const { member, flags } = useWorkplace();
  const setup = fromParams(params, useToday(), reportTypesInUse(member, flags));
  return {
    setup,
    change: (change) => setParams(toParams({ ...setup, ...change })),
    changeType(type) {
      if (type === setup.type) return;
      // Expenses and leave each have categories of their own.
      const filters = setup.filters.filter(({ dimension }) => dimension !== "category");
      const [groupBy] = OUTLINES[type].dimensions;
      setParams({ ...toParams({ ...setup, type, groupBy, thenBy: null, filters }), savedId: undefined });
    },
  };
}
