import { useState, type ReactNode } from "react";
import { graphql } from "../../../../api/graphql.ts";
import { useApiMutation } from "../../../../api/use-api-mutation.ts";
import { ExportButton } from "../../../../ui/export-button.tsx";
import type { Option } from "../../../../ui/fields/option-sheet.tsx";
import { SelectField } from "../../../../ui/fields/select-field.tsx";
import { Sheet } from "../../../../ui/overlays/sheet.tsx";
import { Text } from "../../../../ui/text.tsx";
import { useKiosksText } from "./text.ts";

const PRINT_SITE_BADGES = graphql(`
  mutation PrintSiteBadges($siteId: Id!) {
    printSiteBadges(siteId: $siteId)
  }
`);

export function PrintBadgesSheet({ sites, onClose }: { sites: Option<string>[]; onClose: () => void }): ReactNode {
  const t = useKiosksText();
  const print = useApiMutation(PRINT_SITE_BADGES);
  const [siteId, setSiteId] = useState(sites[0]?.value ?? "");
  const start = async (): Promise<string> => (await print({ siteId })).printSiteBadges;

  return (
    <Sheet title={t("printBadges")} onClose={onClose} footer={<ExportButton label={t("download")} start={start} />}>
      <Text colour="muted">{t("printHint")}</Text>
      <SelectField label={t("site")} options={sites} value={siteId} onChange={setSiteId} />
    </Sheet>
  );
}
