import type { ReportQuery } from "@hr/rules/reports/query";
import type { Report } from "@hr/rules/reports/report";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../api/use-api-query.ts";

const REPORT = graphql(`
  query ReportFigures($query: ReportQueryInput!) {
    report(query: $query) {
      figures
      groups {
        key
        name
        figures
        parts {
          key
          name
          figures
        }
      }
    }
  }
`);

export function useReport(query: ReportQuery): Loading<Report> {
  const { data, ...state } = useApiQuery(REPORT, { query });
  return { ...state, data: data?.report };
}
