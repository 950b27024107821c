import type { ReactNode } from "react";
import { useViewer } from "../../../session/session-context.ts";
import { DocumentsSection } from "./documents-section.tsx";
import { useOwnDocumentsText } from "./text.ts";

export default function FormerDocuments(): ReactNode {
  const t = useOwnDocumentsText();
  return useViewer().formerMemberships.map(({ memberId, organisationName }) => (
    <DocumentsSection key={memberId} title={t("from", { name: organisationName })} formerMemberId={memberId} />
  ));
}
