import { AUDIT_TOPICS } from "@hr/rules/organisation/inputs";
import type { ResultOf } from "gql.tada";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useAddressChoice } from "../../../navigation/use-address.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Field } from "../../../ui/fields/field.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Text, type TextColour } from "../../../ui/text.tsx";
import { useAuditText } from "./text.ts";

const AUDIT_ENTRIES = graphql(`
  query AuditEntries($topics: [AuditTopic!]!, $search: String!, $table: TableInput, $page: PageInput) {
    page: auditEntries(topics: $topics, search: $search, table: $table, page: $page) {
      items {
        id
        at
        actorName
        callerName
        byApiKey
        summary
        changes {
          label
          before
          after
        }
      }
      nextOffset
      totals {
        rows
      }
    }
  }
`);

type Entry = ResultOf<typeof AUDIT_ENTRIES>["page"]["items"][number];

const FILTERS = ["all", ...AUDIT_TOPICS] as const;

function changeText({ before, after }: Entry["changes"][number]): string {
  return before === null ? (after ?? "–") : `${before} → ${after ?? "–"}`;
}

function changesText({ changes }: Entry): string {
  return changes.map((change) => `${change.label}: ${changeText(change)}`).join(" · ");
}

/** An entry opens to show the whole of it. */
function inOneLine(text: string, colour?: TextColour): ReactNode {
  return (
    <Text variant="small" colour={colour} lines={1}>
      {text}
    </Text>
  );
}

export default function AuditScreen(): ReactNode {
  const t = useAuditText();
  const format = useFormat();
  const [search, setSearch] = useState("");
  const [topic = "all", setTopic] = useAddressChoice("view", FILTERS);
  const sort = useSort<"auditEntries">();
  const [opened, setOpened] = useState<Entry | null>(null);
  const entries = usePagedQuery(AUDIT_ENTRIES, {
    search,
    topics: topic === "all" ? [...AUDIT_TOPICS] : [topic],
    table: sort.table,
  });
  const who = (entry: Entry): string => (entry.byApiKey ? t("apiKey", { name: entry.callerName }) : entry.actorName);
  const whoAndWhen = (entry: Entry): string => `${who(entry)} · ${format.moment(entry.at)}`;
  const origin = (entry: Entry): string => (entry.byApiKey ? t("keyOf", { name: entry.actorName }) : entry.callerName);

  return (
    <Screen width="wide" scroll={false}>
      <List
        query={entries}
        filters={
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
        rowCount={entries.firstAnswer?.page.totals?.rows}
        exported={{ name: t("title"), loadAll: entries.loadAll }}
        empty={{ icon: ScrollText, title: t("empty"), message: t("emptyHint") }}
        keyOf={({ id }) => id}
        row={(entry) => ({ title: entry.summary, subtitle: whoAndWhen(entry), onPress: () => setOpened(entry) })}
        columns={[
          { heading: t("when"), cell: ({ at }) => format.moment(at), share: 1.1, sorting: sort.by("at") },
          { heading: t("who"), cell: who, sorting: sort.by("actorName") },
          {
            heading: t("what"),
            cell: ({ summary }) => inOneLine(summary),
            exported: ({ summary }) => summary,
            share: 3,
          },
          {
            heading: t("changes"),
            cell: (entry) => inOneLine(changesText(entry), "muted"),
            exported: changesText,
            share: 2,
          },
        ]}
      />
      {opened && (
        <Sheet title={opened.summary} onClose={() => setOpened(null)}>
          <Text colour="muted">{[whoAndWhen(opened), origin(opened)].filter(Boolean).join(" · ")}</Text>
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
