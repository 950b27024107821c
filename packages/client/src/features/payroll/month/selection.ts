import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { SelectionParams } from "../../../navigation/screen-params.ts";
import { capitalised } from "../../../text/capitalised.ts";
import { useFormat } from "../../../text/use-format.ts";
import { usePayrollText } from "../text.ts";
import { usePayrollMonth } from "../use-payroll-month.ts";

export function selectionOf({ month, version, siteId }: SelectionParams): MonthSelection {
  return { month, version: version ? Number(version) : null, siteId };
}

export function paramsOf({ month, version, siteId }: MonthSelection): SelectionParams {
  return { month, ...(version && { version: String(version) }), ...(siteId && { siteId }) };
}

/** As in `March 2027 · Version 2 · Milan`. */
export function useSelectionText({ month, version, siteId }: MonthSelection): string {
  const t = usePayrollText();
  const format = useFormat();
  const overview = usePayrollMonth(month).data?.overview;
  const monthName = capitalised(format.month(month));
  if (!overview) return monthName;

  const number = version ?? overview.versions[0]?.version;
  const site = overview.sites.find(({ id }) => id === siteId);
  const status = number ? t("numberedVersion", { version: number }) : t("provisional");
  return [monthName, status, site?.name].filter(Boolean).join(" · ");
}
