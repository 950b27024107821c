import { requestIdOf } from "@hr/rules/request-id";
import type { ResultOf } from "gql.tada";
import FileClock from "lucide-react-native/icons/file-clock";
import Upload from "lucide-react-native/icons/upload";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWithRequestId } from "../../../refusals/use-failure-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { List } from "../../../ui/list.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { ProgressBar } from "../../../ui/progress-bar.tsx";
import { Text } from "../../../ui/text.tsx";
import { WAITING_PUNCHES } from "./documents.ts";
import { usePunchFilesText } from "./text.ts";

const PUNCH_IMPORTS = graphql(`
  query PunchImports($page: PageInput) {
    page: punchImports(page: $page) {
      items {
        id
        fileName
        startedByName
        startedAt
        status
        progress
        added
        doubleTaps
        reversed
        unreadableLines
      }
      nextOffset
    }
  }
`);

const UNDO_IMPORT = graphql(`
  mutation UndoPunchImport($id: Id!) {
    undoPunchImport(id: $id)
  }
`);

const TONES = { importing: "accent", imported: "good", failed: "bad", undoing: "accent", undone: "muted" } as const;

type PunchImport = ResultOf<typeof PUNCH_IMPORTS>["page"]["items"][number];

function isRunning({ status }: PunchImport): boolean {
  return status === "importing" || status === "undoing";
}

export default function ImportsScreen(): ReactNode {
  const t = usePunchFilesText();
  const format = useFormat();
  const navigator = useNavigator();
  const resultOf = useResultText();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const imports = usePagedQuery(PUNCH_IMPORTS, {}, { polled: true });
  const chosen = imports.data?.find(({ id }) => id === chosenId);

  const footer = (
    <Actions>
      <Button icon={Upload} label={t("importFile")} onPress={() => navigator.open("importPunches")} />
    </Actions>
  );

  return (
    <Screen width="wide" scroll={false} footer={footer}>
      <List
        query={imports}
        header={<WaitingBanner />}
        empty={{ icon: FileClock, title: t("noImports"), message: t("intro") }}
        keyOf={({ id }) => id}
        row={(item) => ({
          title: item.fileName,
          subtitle: `${format.moment(item.startedAt)}\n${resultOf(item)}`,
          below: isRunning(item) && <ProgressBar label={item.fileName} share={item.progress} />,
          trailing: <ImportBadge item={item} />,
          onPress: () => setChosenId(item.id),
        })}
        columns={[
          { heading: t("file"), cell: ({ fileName }) => fileName, share: 2 },
          { heading: t("startedAt"), cell: ({ startedAt }) => format.moment(startedAt), share: 2 },
          { heading: t("startedBy"), cell: ({ startedByName }) => startedByName, share: 2 },
          { heading: t("result"), cell: resultOf, share: 5 },
          { heading: t("status"), cell: (item) => <ImportBadge item={item} />, share: 2 },
        ]}
      />
      {chosen && <ImportSheet item={chosen} onClose={() => setChosenId(null)} />}
    </Screen>
  );
}

function useResultText(): (item: PunchImport) => string {
  const t = usePunchFilesText();
  return ({ added, doubleTaps, reversed, unreadableLines }) => {
    const parts = [
      t("punches", { count: added }),
      doubleTaps > 0 && t("doubleTaps", { count: doubleTaps }),
      reversed > 0 && t("reversed", { count: reversed }),
      unreadableLines > 0 && t("unreadable", { count: unreadableLines }),
    ];
    return parts.filter(Boolean).join(" · ");
  };
}

function ImportBadge({ item: { status, progress } }: { item: PunchImport }): ReactNode {
  const t = usePunchFilesText();
  return <Badge tone={TONES[status]} label={t(status, { percent: Math.floor(progress * 100) })} />;
}

function WaitingBanner(): ReactNode {
  const t = usePunchFilesText();
  const navigator = useNavigator();
  const waiting = useApiQuery(WAITING_PUNCHES, { page: { limit: 1 } }).data?.page.items ?? [];
  if (waiting.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t("someWait")}
      action={{ label: t("resolve"), onPress: () => navigator.open("waitingPunches") }}
    />
  );
}

function ImportSheet({ item, onClose }: { item: PunchImport; onClose: () => void }): ReactNode {
  const t = usePunchFilesText();
  const format = useFormat();
  const resultOf = useResultText();
  const withRequestId = useWithRequestId();
  const undoImport = useApiMutation(UNDO_IMPORT);

  async function undo(): Promise<void> {
    await undoImport({ id: item.id });
    onClose();
  }

  return (
    <Sheet title={item.fileName} onClose={onClose}>
      <Stack gap="xs">
        <Text>{resultOf(item)}</Text>
        <Text variant="small" colour="muted">{`${format.moment(item.startedAt)} · ${item.startedByName}`}</Text>
        <ImportBadge item={item} />
      </Stack>
      {item.status === "failed" && (
        <Banner tone="warning" message={withRequestId(t("failedHint"), requestIdOf(item.id))} />
      )}
      {(item.status === "imported" || item.status === "failed") && (
        <>
          <Text variant="small" colour="muted">
            {t("undoHint")}
          </Text>
          <Button kind="danger" label={t("undo")} onPress={undo} />
        </>
      )}
    </Sheet>
  );
}
