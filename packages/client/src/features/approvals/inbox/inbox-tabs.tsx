import { SUBJECTS, subjectsInUse } from "@hr/rules/approvals/subjects";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useWorkplace } from "../../../session/session-context.ts";
import { useCan } from "../../../session/use-access.ts";
import { Segments } from "../../../ui/fields/segments.tsx";
import { space, themedStyles, useIsWide } from "../../../ui/theme.ts";
import { useSubjectHeading } from "../subjects.ts";
import { useInboxCounts, useWaitingCount, type InboxScope } from "./inbox-counts.tsx";
import { useInboxText } from "./text.ts";
import type { InboxFilter } from "./use-inbox.ts";

const SCOPES: InboxScope[] = ["me", "others"];

interface Props {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxTabs({ filter, onChange }: Props): ReactNode {
  const t = useInboxText();
  const heading = useSubjectHeading();
  const styles = useStyles();
  const wide = useIsWide();
  const decidesAny = useCan("approvals.decideAny");
  const counts = { me: useInboxCounts("me"), others: useInboxCounts("others") };
  const totals = { me: useWaitingCount(), others: counts.others(null) };

  const inUse = subjectsInUse(useWorkplace().flags);
  // What was waiting when its area was switched off must still be decided.
  const subjects = SUBJECTS.filter(
    (subject) => inUse.includes(subject) || subject === filter.subject || counts[filter.waitingFor](subject) > 0,
  );

  return (
    <View style={[styles.tabs, wide && styles.bar]}>
      {decidesAny && (
        <Segments
          label={t("scope")}
          options={SCOPES.map((scope) => ({ value: scope, label: t(scope), count: totals[scope] }))}
          value={filter.waitingFor}
          onChange={(waitingFor) => onChange({ ...filter, waitingFor })}
        />
      )}
      {(subjects.length > 1 || filter.subject !== null) && (
        <Segments
          label={t("subject")}
          options={[null, ...subjects].map((subject) => ({
            value: subject,
            label: subject ? heading(subject) : t("all"),
            count: subject ? counts[filter.waitingFor](subject) : totals[filter.waitingFor],
          }))}
          value={filter.subject}
          onChange={(subject) => onChange({ ...filter, subject })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tabs: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.m },
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.xxl,
    paddingBottom: space.m,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
}));
