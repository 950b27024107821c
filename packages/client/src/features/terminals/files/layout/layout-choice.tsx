import { ZKTECO } from "@hr/rules/terminals/punch-layout";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../../api/graphql.ts";
import { useApiQuery } from "../../../../api/use-api-query.ts";
import { Button } from "../../../../ui/button.tsx";
import { SelectField } from "../../../../ui/fields/select-field.tsx";
import { Inline } from "../../../../ui/layout/stack.tsx";
import { usePunchFilesText } from "../text.ts";
import type { PreviewedFile } from "../use-punch-file.ts";
import { LayoutSheet } from "./layout-sheet.tsx";

const LAYOUTS = graphql(`
  query PunchLayouts {
    layouts: punchLayouts {
      id
      name
      separator
      codeKind
      code {
        from
        to
      }
      date {
        from
        to
      }
      dateOrder
      times {
        from
        to
      }
      direction {
        from
        to
        inValues
        outValues
      }
    }
  }
`);

export function LayoutChoice({
  file,
  onChange,
}: {
  file: PreviewedFile;
  onChange: (layoutId: string | null) => void;
}): ReactNode {
  const t = usePunchFilesText();
  const layouts = useApiQuery(LAYOUTS, {}, { fresh: true }).data?.layouts ?? [];
  const [sheet, setSheet] = useState<"new" | "edit" | null>(null);
  const saved = layouts.find(({ id }) => id === file.layoutId && id !== ZKTECO.id);

  function finish(layoutId: string | null): void {
    setSheet(null);
    onChange(layoutId);
  }

  return (
    <>
      <SelectField
        label={t("layout")}
        options={layouts.map(({ id, name }) => ({ value: id, label: name }))}
        value={file.layoutId}
        onChange={onChange}
      />
      <Inline wrap>
        {saved && <Button kind="secondary" label={t("editLayout")} onPress={() => setSheet("edit")} />}
        <Button kind="secondary" label={t("newLayout")} onPress={() => setSheet("new")} />
      </Inline>
      {sheet && (
        <LayoutSheet
          layout={sheet === "edit" ? saved : undefined}
          examples={file.preview.examples}
          onDone={finish}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
