import FileText from "lucide-react-native/icons/file-text";
import Files from "lucide-react-native/icons/files";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Button } from "../../../ui/button.tsx";
import { useConfirm } from "../../../ui/confirm.tsx";
import { List } from "../../../ui/list.tsx";
import { Actions, Screen } from "../../../ui/screen.tsx";
import { SearchField } from "../../../ui/text-field.tsx";
import { DocumentSheet } from "./document-sheet.tsx";
import { useDocumentsText } from "./text.ts";
import { useDocuments, type EditedDocument, type StoredDocument } from "./use-documents.ts";

export default function DocumentsScreen(): ReactNode {
  const t = useDocumentsText();
  const common = useCommonText();
  const confirm = useConfirm();
  const format = useFormat();
  const isHr = useWorkplace().member.role === "hr";
  const [search, setSearch] = useState("");
  const [edited, edit] = useState<EditedDocument | null>(null);
  const { list, pickAndUpload, save, remove, download } = useDocuments(search);

  async function askToRemove({ id, title }: StoredDocument): Promise<void> {
    edit(null);
    const question = { title: t("removeTitle", { title }), message: t("removeMessage"), action: common("remove") };
    if (await confirm({ ...question, destructive: true })) await remove(id);
  }

  return (
    <Screen
      scroll={false}
      footer={
        isHr && (
          <Actions>
            <Button icon={Plus} label={t("add")} onPress={async () => edit(await pickAndUpload())} />
          </Actions>
        )
      }
    >
      <List
        query={list}
        header={<SearchField value={search} onChange={setSearch} />}
        empty={{ icon: Files, title: t("empty"), message: t(isHr ? "emptyForHr" : "emptyForConsultant") }}
        keyOf={({ id }) => id}
        row={(stored) => ({
          icon: FileText,
          title: stored.title,
          subtitle: format.moment(stored.addedAt),
          trailing: isHr && <SharingBadge shared={stored.sharedWithPayroll} />,
          onPress: () => (isHr ? edit(stored) : download(stored.id)),
        })}
      />
      {edited && (
        <DocumentSheet
          edited={edited}
          otherActions={
            "id" in edited && [
              <Button key="remove" kind="danger" label={common("remove")} onPress={() => askToRemove(edited)} />,
              <Button key="download" kind="secondary" label={t("download")} onPress={() => download(edited.id)} />,
            ]
          }
          onSave={(input) => save(edited, input)}
          onClose={() => edit(null)}
        />
      )}
    </Screen>
  );
}

function SharingBadge({ shared }: { shared: boolean }): ReactNode {
  const t = useDocumentsText();
  return shared ? <Badge tone="good" label={t("shared")} /> : <Badge label={t("notShared")} />;
}
