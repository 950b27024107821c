import FileText from "lucide-react-native/icons/file-text";
import Files from "lucide-react-native/icons/files";
import { useState, type ReactNode } from "react";
import { useChosen } from "../../../forms/use-chosen.ts";
import { useCan } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { Badge } from "../../../ui/badge.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { DocumentSheet } from "./document-sheet.tsx";
import { useDocumentsText } from "./text.ts";
import { useDocuments, type EditedDocument } from "./use-documents.ts";

export default function DocumentsScreen(): ReactNode {
  const t = useDocumentsText();
  const format = useFormat();
  const manages = useCan("payroll.manage");
  const [search, setSearch] = useState("");
  const documents = useDocuments(search);
  const [edited, edit] = useChosen<EditedDocument>(documents.list.data, (each) =>
    "id" in each ? each.id : each.uploadId,
  );

  return (
    <Screen
      scroll={false}
      footer={manages && <AddFooter label={t("add")} onPress={async () => edit(await documents.pickAndUpload())} />}
    >
      <List
        query={documents.list}
        header={<SearchField value={search} onChange={setSearch} />}
        empty={{ icon: Files, title: t("empty"), message: t(manages ? "emptyForHr" : "emptyForConsultant") }}
        keyOf={({ id }) => id}
        row={(stored) => ({
          icon: FileText,
          title: stored.title,
          subtitle: format.moment(stored.addedAt),
          trailing: manages && <SharingBadge shared={stored.sharedWithPayroll} />,
          onPress: () => (manages ? edit(stored) : documents.download(stored.id)),
        })}
      />
      {edited && <DocumentSheet edited={edited} documents={documents} onClose={() => edit(null)} />}
    </Screen>
  );
}

function SharingBadge({ shared }: { shared: boolean }): ReactNode {
  const t = useDocumentsText();
  return shared ? <Badge tone="good" label={t("shared")} /> : <Badge label={t("notShared")} />;
}
