import type { ReactNode } from "react";
import { Screen } from "../../../ui/layout/screen.tsx";
import { DocumentsSection } from "./documents-section.tsx";
import FormerDocuments from "./former-documents.tsx";

export default function MyDocumentsScreen(): ReactNode {
  return (
    <Screen>
      <DocumentsSection />
      <FormerDocuments />
    </Screen>
  );
}
