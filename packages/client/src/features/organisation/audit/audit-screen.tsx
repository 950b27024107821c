import { AUDIT_TOPICS, type AuditTopic } from "@hr/rules/organisation/inputs";
import type { ResultOf } from "gql.tada";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Field } from "../../../ui/fields/field.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Text } from "../../../ui/text.tsx";
import { useAuditText } from "./text.ts";

const AUDIT_ENTRIES = graphql(`
  query AuditEntries($topics: [AuditTopic!]!, $search: String!, $page: PageInput) {
    page: auditEntries(topics: $topics, search: $search, page: $page) {
      items {
        id
        at
        actorName
        callerName
        summary
        changes {
          label
          before
          after
        }
      }
      nextOffset
    }
  }
`);

type Entry = ResultOf<typeof AUDIT_ENTRIES>["page"]["items"][number];

const FILTERS = ["all", ...AUDIT_TOPICS] as const;

function changeText({ before, after }: Entry["changes"][number]): string {
  return before === null ? (after ?? "–") : `${before} → ${after ?? "–"}`;
}

function changesInBrief({ changes }: Entry): ReactNode {
  return (
    <Text variant="small" colour="muted" lines={2}>
      {changes.map((change) => `${change.label}: ${changeText(change)}`).join(" · ")}
    </Text>
  );
}

export default function AuditScreen(): ReactNode {
  const t = useAuditText();
  const format = useFormat();
  const [search, setSearch] = useState("");
  const [topic, setTopic] = useState<AuditTopic | "all">("all");
  const [opened, setOpened] = useState<Entry | null>(null);
  const entries = usePagedQuery(AUDIT_ENTRIES, { search, topics: topic === "all" ? [...AUDIT_TOPICS] : [topic] });
  const whoAndWhen = ({ actorName, at }: Entry): string => `${actorName} · ${format.moment(at)}`;

  return (
    <Screen width="wide" scroll={false}>
      <List
        query={entries}
        header={
          <>
            <SearchField value={search} onChange={setSearch} />
            <Segments
              label={t("topic")}
              options={FILTERS.map((value) => ({ value, label: t(value) }))}
              value={topic}
              onChange={setTopic}
            />
          </>
        }
        empty={{ icon: ScrollText, title: t("empty"), message: t("emptyHint") }}
        keyOf={({ id }) => id}
        row={(entry) => ({ title: entry.summary, subtitle: whoAndWhen(entry), onPress: () => setOpened(entry) })}
        columns={[
          { heading: t("when"), cell: ({ at }) => format.moment(at) },
          { heading: t("who"), cell: ({ actorName }) => actorName },
          { heading: t("what"), cell: ({ summary }) => summary, share: 3 },
          { heading: t("changes"), cell: changesInBrief, share: 2 },
        ]}
      />
      {opened && (
        <Sheet title={opened.summary} onClose={() => setOpened(null)}>
          <Text colour="muted">{[whoAndWhen(opened), opened.callerName].filter(Boolean).join(" · ")}</Text>
          {opened.changes.map((change, index) => (
            <Field key={index} label={change.label}>
              <Text selectable>{changeText(change)}</Text>
            </Field>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
