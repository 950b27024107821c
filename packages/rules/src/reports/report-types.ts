import { can, canForOthers, type Rights } from "../accounts/access.ts";
import type { Permission } from "../accounts/permissions.ts";
import { usesAttendance, type Flags } from "../organisation/areas.ts";

export const REPORT_TYPES = ["hours", "utilisation", "expenses", "recharge", "revenue", "attendance", "leave"] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** What a record can name, and so what a report can be filtered by. */
export const DIMENSIONS = ["person", "team", "site", "project", "customer", "category", "trip"] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export const GROUPINGS = [...DIMENSIONS, "week", "month"] as const;
export type Grouping = (typeof GROUPINGS)[number];
export type TimeGrouping = Exclude<Grouping, Dimension>;

export const UNITS = {
  logged: "minutes",
  billable: "minutes",
  available: "minutes",
  revenue: "money",
  unpriced: "minutes",
  amount: "money",
  prepaid: "money",
  worked: "minutes",
  due: "minutes",
  overtime: "minutes",
  vouchers: "count",
  smartWorking: "count",
  away: "minutes",
  days: "count",
} as const;
export type Measure = keyof typeof UNITS;

export type Restriction = "approvedOnly" | "billableOnly";

interface Outline {
  /** The report counts the records of those over whom its reader has this. */
  permission: Permission;
  /** The first is the one that a new report is grouped by. */
  dimensions: readonly [Dimension, ...Dimension[]];
  /** The first is the one that is charted and compared. */
  measures: readonly [Measure, ...Measure[]];
  restrictions: readonly Restriction[];
}

export const OUTLINES: Record<ReportType, Outline> = {
  hours: {
    permission: "timesheets.view",
    dimensions: ["project", "customer", "person", "team", "site", "trip"],
    measures: ["logged", "billable"],
    restrictions: ["approvedOnly", "billableOnly"],
  },
  utilisation: {
    // The available hours are net of leave, so they give away who was absent and when.
    permission: "leave.view",
    dimensions: ["person", "team", "site"],
    measures: ["billable", "available", "logged"],
    restrictions: [],
  },
  expenses: {
    permission: "expenses.view",
    dimensions: ["category", "project", "customer", "person", "team", "site", "trip"],
    measures: ["amount", "prepaid"],
    restrictions: ["approvedOnly"],
  },
  recharge: {
    permission: "expenses.view",
    dimensions: ["customer", "project", "category", "person", "team", "site", "trip"],
    measures: ["amount"],
    restrictions: [],
  },
  revenue: {
    permission: "billingRates.manage",
    dimensions: ["customer", "project", "person", "team", "site"],
    measures: ["revenue", "billable", "unpriced"],
    restrictions: ["approvedOnly"],
  },
  attendance: {
    permission: "attendance.view",
    dimensions: ["person", "team", "site"],
    measures: ["worked", "due", "overtime", "vouchers", "smartWorking"],
    restrictions: [],
  },
  leave: {
    permission: "leave.view",
    dimensions: ["category", "person", "team", "site"],
    measures: ["away", "days"],
    restrictions: ["approvedOnly"],
  },
};

export function reportTypesOf(member: Rights): ReportType[] {
  if (!can(member, "reports.run")) return [];
  return REPORT_TYPES.filter((type) => canForOthers(member, OUTLINES[type].permission));
}

export function reportTypesInUse(member: Rights, flags: Flags & { seesRevenue: boolean }): ReportType[] {
  const { areas } = flags;
  const isInUse: Record<ReportType, boolean> = {
    hours: areas.includes("timesheets"),
    utilisation: areas.includes("timesheets"),
    expenses: areas.includes("expenses"),
    recharge: areas.includes("expenses") && areas.includes("recharge"),
    revenue: areas.includes("timesheets") && flags.seesRevenue,
    attendance: usesAttendance(flags),
    leave: true,
  };
  return reportTypesOf(member).filter((type) => isInUse[type]);
}

export function groupingsOf(type: ReportType): Grouping[] {
  return [...OUTLINES[type].dimensions, "week", "month"];
}

export function isTime(grouping: Grouping): grouping is TimeGrouping {
  return grouping === "week" || grouping === "month";
}
