import { periodOn, type RollingPeriod } from "@hr/rules/reports/periods";
import type { ReportQuery } from "@hr/rules/reports/query";
import { saveReport } from "../../src/features/reports/save-report.ts";
import { FOUNDER } from "./cast.ts";
import { act, personNamed, type Demo } from "./demo.ts";

type Sample = Pick<ReportQuery, "type" | "groupBy" | "thenBy"> & { name: string; rolling: RollingPeriod };

const SAVED_BY: Record<string, Sample[]> = {
  "Marco Bianchi": [
    { name: "Projects week by week", rolling: "last30Days", type: "hours", groupBy: "week", thenBy: "project" },
    { name: "Hours to invoice", rolling: "lastMonth", type: "hours", groupBy: "customer", thenBy: "project" },
    { name: "Who spent what", rolling: "last30Days", type: "expenses", groupBy: "person", thenBy: "category" },
  ],
  [FOUNDER.name]: [
    { name: "Attendance by site", rolling: "lastMonth", type: "attendance", groupBy: "site", thenBy: "week" },
    { name: "Leave this year", rolling: "thisYear", type: "leave", groupBy: "month", thenBy: "category" },
    { name: "Spend by team", rolling: "lastMonth", type: "expenses", groupBy: "team", thenBy: "category" },
  ],
};

export async function seedReports(demo: Demo): Promise<void> {
  const unfiltered = { filters: [], approvedOnly: false, billableOnly: false };
  for (const [owner, samples] of Object.entries(SAVED_BY)) {
    await act(demo, personNamed(demo, owner), demo.runtime.clock(), async (context) => {
      for (const { name, rolling, ...grouped } of samples) {
        const query = { ...grouped, ...unfiltered, ...periodOn(rolling, demo.period.end) };
        await saveReport(context, { name, rolling, query });
      }
    });
  }
}
