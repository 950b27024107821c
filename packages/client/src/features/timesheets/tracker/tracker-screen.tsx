import { TRACKER_NAMES } from "@hr/rules/timesheets/tracker";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import Link from "lucide-react-native/icons/link";
import Timer from "lucide-react-native/icons/timer";
import User from "lucide-react-native/icons/user";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { choiceOf } from "../../../ui/fields/lookup-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { List } from "../../../ui/list.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { MatchNameSheet, type NameToMatch } from "../import/match-name-sheet.tsx";
import { refusalOf } from "../import/refusal-of.ts";
import { SuggestedNames } from "../import/suggested-names.tsx";
import { useHoursImportText } from "../import/text.ts";
import { useLabels } from "../labels.tsx";
import { useTrackerText } from "./text.ts";
import { TIME_TRACKER, type Tracker } from "./time-tracker.ts";

const TRACKER_NAME_LIST = graphql(`
  query TrackerNames($page: PageInput) {
    page: trackerNames(page: $page) {
      items {
        kind
        name
        state
        targetId
        targetName
      }
      nextOffset
    }
  }
`);

const PULL_TONES = { running: "muted", ready: "good", failed: "bad" } as const;

export default function TrackerScreen(): ReactNode {
  const t = useTrackerText();
  const words = useHoursImportText();
  const labels = useLabels();
  const connection = useApiQuery(TIME_TRACKER, {});
  const names = usePagedQuery(TRACKER_NAME_LIST, {});
  const [opened, setOpened] = useState<NameToMatch | null>(null);

  return (
    <Screen scroll={false}>
      <Loaded query={connection}>
        {({ tracker }) => (
          <List
            query={names}
            header={
              <>
                <Sources tracker={tracker} />
                <SuggestedNames />
                <Text variant="label" colour="muted" role="heading">
                  {words("names")}
                </Text>
              </>
            }
            empty={{ icon: Link, title: t("noNames"), message: t("noNamesHint") }}
            keyOf={({ kind, name }) => `${kind} ${name}`}
            row={({ kind, name, state, targetId, targetName }) => ({
              icon: kind === "person" ? User : FolderKanban,
              title: name,
              subtitle: state === "matched" ? `→ ${labels.project({ projectName: targetName })}` : words(kind),
              trailing: state !== "matched" && (
                <Badge tone={state === "unknown" ? "warning" : "muted"} label={words(state)} />
              ),
              onPress: () =>
                setOpened({ kind, name, target: choiceOf(targetId, targetName), ignored: state === "ignored" }),
            })}
          />
        )}
      </Loaded>
      {opened && <MatchNameSheet {...opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

function Sources({ tracker }: { tracker: Tracker | null }): ReactNode {
  const t = useTrackerText();
  const words = useHoursImportText();
  const format = useFormat();
  const failureText = useFailureText();
  const navigator = useNavigator();
  const pull = tracker?.lastPull;
  const state = pull?.state ?? "ready";

  return (
    <>
      {pull?.refusal ? <Banner tone="bad" message={failureText(refusalOf(pull.refusal))} /> : null}
      <Section footnote={pull ? words("readAt", { moment: format.moment(pull.requestedAt) }) : undefined}>
        <Row
          icon={Timer}
          title={tracker ? TRACKER_NAMES[tracker.service] : t("connect")}
          subtitle={tracker ? t(tracker.nightly ? "everyNight" : "onRequest") : t("services")}
          trailing={tracker && <Badge tone={PULL_TONES[state]} label={t(state)} />}
          onPress={() => navigator.open("trackerConnection")}
        />
        <Row icon={FileSpreadsheet} title={words("fromFile")} onPress={() => navigator.open("importHours")} />
      </Section>
    </>
  );
}
