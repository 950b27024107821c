import type { ImportLayout } from "@hr/rules/imports/layout";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";
import { useApi } from "../api/api-context.ts";
import { graphql } from "../api/graphql.ts";
import { useDownload } from "../api/use-download.ts";
import { useLocale } from "../text/locale.ts";
import { Badge } from "../ui/badge.tsx";
import { EmptyState } from "../ui/empty-state.tsx";
import { Section } from "../ui/layout/section.tsx";
import { Row } from "../ui/row.tsx";
import { useImportText } from "./text.ts";

const CREATE_TEMPLATE = graphql(`
  mutation CreateImportTemplate($name: String!, $columns: [TemplateColumnInput!]!) {
    template: createImportTemplate(name: $name, columns: $columns) {
      name
      link
    }
  }
`);

/** What the file should hold, and a template for it. */
export function ImportStart({ layout, intro }: { layout: ImportLayout; intro: string }): ReactNode {
  const t = useImportText();
  const api = useApi();
  const download = useDownload();
  const { language } = useLocale();
  const listed = layout.columns.filter(({ unlisted }) => !unlisted);

  async function downloadTemplate(): Promise<void> {
    const columns = listed.map(({ heading, kind }) => ({ heading: heading[language], isText: !kind }));
    const { template } = await api.request(CREATE_TEMPLATE, { name: layout.name[language], columns });
    await download(template);
  }

  return (
    <>
      <EmptyState
        icon={FileSpreadsheet}
        title={t("startTitle")}
        message={intro}
        action={{ label: t("template"), onPress: downloadTemplate }}
      />
      <Section title={t("columns")} footnote={t("columnsNote")}>
        {listed.map(({ key, heading, hint, required }) => (
          <Row
            key={key}
            title={heading[language]}
            subtitle={hint?.[language]}
            trailing={required && <Badge tone="accent" label={t("required")} />}
          />
        ))}
      </Section>
    </>
  );
}
