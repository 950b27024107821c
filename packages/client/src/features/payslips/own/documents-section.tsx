import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDownload } from "../../../api/use-download.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Button } from "../../../ui/button.tsx";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { useOwnDocumentsText } from "./text.ts";

const OWN_DOCUMENTS = graphql(`
  query OwnDocuments($formerMemberId: Id, $page: PageInput) {
    page: ownDocuments(formerMemberId: $formerMemberId, page: $page) {
      items {
        id
        title
        publishedAt
        openedAt
      }
      nextOffset
    }
  }
`);

const OPEN = graphql(`
  mutation OpenOwnDocument($id: Id!, $formerMemberId: Id) {
    file: openOwnDocument(id: $id, formerMemberId: $formerMemberId) {
      name
      link
    }
  }
`);

/** The member's own documents, or those from an organisation that they have left. */
export function DocumentsSection({ title, formerMemberId }: { title?: string; formerMemberId?: string }): ReactNode {
  const t = useOwnDocumentsText();
  const format = useFormat();
  const download = useDownload();
  const open = useApiMutation(OPEN);
  const query = usePagedQuery(OWN_DOCUMENTS, { formerMemberId });

  return (
    <Loaded query={query}>
      {(documents) =>
        documents.length === 0 ? (
          <EmptyState icon={FileText} title={t("empty")} message={t("emptyHint")} />
        ) : (
          <Section title={title}>
            {documents.map(({ id, title: name, publishedAt, openedAt }) => (
              <Row
                key={id}
                icon={FileText}
                title={name}
                subtitle={format.moment(publishedAt)}
                trailing={!openedAt && <Badge tone="accent" label={t("new")} />}
                onPress={async () => download((await open({ id, formerMemberId })).file)}
              />
            ))}
            {query.hasMore && <Button kind="plain" label={t("older")} onPress={() => query.loadMore?.()} />}
          </Section>
        )
      }
    </Loaded>
  );
}
