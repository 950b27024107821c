import type { CalendarDate } from "@hr/rules/calendar/dates";
import { periodOn, ROLLING_PERIODS, type RollingPeriod } from "@hr/rules/reports/periods";
import { reportPeriod, type ReportFilter, type ReportQuery } from "@hr/rules/reports/query";
import { groupingsOf, OUTLINES, type ReportType, type Restriction } from "@hr/rules/reports/report-types";
import type { ReportParams } from "../../navigation/screen-params.ts";

const NOTHING = "none";

/** A report as it is set up on screen. */
export interface ReportSetup extends ReportQuery {
  rolling: RollingPeriod | null;
}

export function toParams(setup: ReportSetup): ReportParams {
  const { type, rolling, start, end, groupBy, thenBy, filters, approvedOnly, billableOnly } = setup;
  return {
    type,
    rolling: rolling ?? undefined,
    start: rolling ? undefined : start,
    end: rolling ? undefined : end,
    groupBy,
    thenBy: thenBy ?? undefined,
    filters: filters.map(({ dimension, id }) => `${dimension}.${id ?? NOTHING}`).join("_") || undefined,
    approvedOnly: approvedOnly ? "yes" : undefined,
    billableOnly: billableOnly ? "yes" : undefined,
  };
}

/** Whatever is missing, or does not suit the report's type, takes its usual value. */
export function fromParams(params: ReportParams, today: CalendarDate, types: ReportType[]): ReportSetup {
  const type = among(types, params.type) ?? types[0] ?? "hours";
  const { dimensions, restrictions } = OUTLINES[type];
  const groupBy = among(groupingsOf(type), params.groupBy) ?? dimensions[0];
  const dates = reportPeriod.safeParse(params).data;
  const rolling = among(ROLLING_PERIODS, params.rolling) ?? "last30Days";
  const isOn = (restriction: Restriction): boolean =>
    restrictions.includes(restriction) && params[restriction] === "yes";
  return {
    type,
    ...(dates ? { ...dates, rolling: null } : { ...periodOn(rolling, today), rolling }),
    groupBy,
    thenBy: params.thenBy === groupBy ? null : among(groupingsOf(type), params.thenBy),
    filters: filtersIn(params.filters ?? "", type),
    approvedOnly: isOn("approvedOnly"),
    billableOnly: isOn("billableOnly"),
  };
}

export function queryOf({ rolling: _rolling, ...query }: ReportSetup): ReportQuery {
  return query;
}

function among<Value extends string>(values: readonly Value[], text: string | undefined): Value | null {
  return values.find((value) => value === text) ?? null;
}

function filtersIn(text: string, type: ReportType): ReportFilter[] {
  return text.split("_").flatMap((filter) => {
    const [name, id = NOTHING] = filter.split(".");
    const dimension = among(OUTLINES[type].dimensions, name);
    return dimension ? { dimension, id: id === NOTHING ? null : id } : [];
  });
}
