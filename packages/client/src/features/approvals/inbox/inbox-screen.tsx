import Settings2 from "lucide-react-native/icons/settings-2";
import { useState, type ReactNode } from "react";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { SplitView } from "../../../ui/layout/split-view.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { RequestView } from "../request/request-view.tsx";
import { useMarks } from "../request/use-marks.ts";
import { InboxKeys } from "./inbox-keys.tsx";
import { InboxList } from "./inbox-list.tsx";
import { InboxTabs } from "./inbox-tabs.tsx";
import { useInboxText } from "./text.ts";
import { identityOf, useInbox, type InboxFilter, type InboxItem } from "./use-inbox.ts";
import { useOpenItem } from "./use-open-item.ts";

export default function InboxScreen(): ReactNode {
  const t = useInboxText();
  const navigator = useNavigator();
  const [filter, setFilter] = useState<InboxFilter>({ waitingFor: "me", subject: null });

  return (
    <>
      <Header
        actions={[{ icon: Settings2, label: t("settings"), onPress: () => navigator.open("approvalSettings") }]}
      />
      <InboxTabs filter={filter} onChange={setFilter} />
      <Items key={`${filter.waitingFor} ${filter.subject}`} filter={filter} />
      <InboxKeys />
    </>
  );
}

function Items({ filter }: { filter: InboxFilter }): ReactNode {
  const navigator = useNavigator();
  const wide = useIsWide();
  const marksOf = useMarks();
  const inbox = useInbox(filter);
  const { item, isOpenedByKey, open, moveOn } = useOpenItem(inbox.data ?? []);

  function openAsScreen({ subject, subjectId, isPart, stepId }: InboxItem): void {
    navigator.open("request", { subject, id: subjectId, partId: isPart ? stepId : undefined });
  }

  return (
    <SplitView
      list={
        <InboxList
          inbox={inbox}
          filter={filter}
          openId={wide && item ? identityOf(item) : undefined}
          isOpenedByKey={isOpenedByKey}
          marksOf={marksOf}
          onOpen={wide ? open : openAsScreen}
          onApproved={moveOn}
        />
      }
      detail={
        item && (
          <RequestView
            key={identityOf(item)}
            subject={item.subject}
            subjectId={item.subjectId}
            partId={item.isPart ? item.stepId : undefined}
            marksOf={marksOf}
            onDecided={() => moveOn([item])}
          />
        )
      }
    />
  );
}
