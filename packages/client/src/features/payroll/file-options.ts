import { PAYROLL_FORMATS, type PayrollFormat } from "@hr/rules/payroll/inputs";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { defineText } from "../../text/define-text.ts";

export const PAYROLL_FILE = graphql(`
  fragment PayrollFile on PayrollFile {
    format
    layout {
      id
      name
    }
  }
`);

const LAYOUTS = graphql(`
  query PayrollLayouts {
    payrollLayouts {
      id
      name
    }
  }
`);

const useText = defineText("payrollFiles", {
  csv: { en: "CSV", it: "CSV internazionale" },
  csvHint: { en: "Commas, and a decimal point", it: "Separato da virgole, con il punto decimale" },
  italianCsv: { en: "CSV for Italian Excel", it: "CSV per Excel in italiano" },
  italianCsvHint: { en: "Semicolons, and a decimal comma", it: "Separato da punto e virgola, con la virgola decimale" },
  workbook: { en: "Excel workbook", it: "Cartella di lavoro Excel" },
  workbookHint: {
    en: "Days, totals, staff changes and certificates",
    it: "Giorni, totali, variazioni del personale e certificati",
  },
  zucchetti: { en: "Zucchetti Paghe", it: "Zucchetti Paghe" },
  zucchettiHint: {
    en: "XML with all of the month's pay items",
    it: "XML con tutte le voci paga del mese",
  },
  centroPaghe: { en: "Centro Paghe", it: "Centro Paghe" },
  centroPagheHint: {
    en: "Hours, absences and certificates, but no items that are counted in days",
    it: "Ore, assenze e certificati, senza le voci contate a giorni",
  },
  ownLayout: { en: "Your own layout", it: "Tracciato personalizzato" },
  ownLayoutHint: { en: "Your own layout", it: "Tracciato personalizzato" },
  sheets: { en: "Attendance sheets", it: "Fogli presenze" },
  sheetsHint: { en: "A PDF to print, with a page for each person", it: "PDF da stampare, con una pagina per persona" },
  vouchers: { en: "Meal-voucher order", it: "Ordine dei buoni pasto" },
  vouchersHint: { en: "Excel, with each person's vouchers", it: "Excel, con i buoni di ogni persona" },
});

export type ShownFile = ResultOf<typeof PAYROLL_FILE>;

/** As the API takes it. */
export function choiceOf({ format, layout }: ShownFile): { format: PayrollFormat; layoutId: string | null } {
  return { format, layoutId: layout?.id ?? null };
}

export function isSameFile(one: ShownFile, other: ShownFile): boolean {
  return one.format === other.format && one.layout?.id === other.layout?.id;
}

/** The built-in formats, and the member's own layouts. */
export function useFiles(): ShownFile[] {
  const layouts = useApiQuery(LAYOUTS, {}).data?.payrollLayouts ?? [];
  return PAYROLL_FORMATS.flatMap((format): ShownFile[] =>
    format === "ownLayout" ? layouts.map((layout) => ({ format, layout })) : [{ format, layout: null }],
  );
}

export function useFileText(): (file: ShownFile) => { title: string; subtitle: string } {
  const t = useText();
  return ({ format, layout }) => ({ title: layout?.name ?? t(format), subtitle: t(`${format}Hint`) });
}
