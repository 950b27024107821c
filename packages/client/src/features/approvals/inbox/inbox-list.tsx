import CheckCheck from "lucide-react-native/icons/check-check";
import Inbox from "lucide-react-native/icons/inbox";
import { Suspense, useEffect, useRef, useState, type ReactNode } from "react";
import { View, type ViewInstance } from "react-native";
import type { Paged } from "../../../api/use-paged-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useSlots } from "../../../slots.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import { PushInvitation } from "../../notifications/phone/permission-banners.tsx";
import { usePermission } from "../../notifications/phone/use-permission.ts";
import type { MarksOf } from "../request/use-marks.ts";
import { useRequestRow } from "../request/use-request-row.tsx";
import { ApproveAllSheet } from "./approve-all-sheet.tsx";
import { useExtraTimeCount } from "./inbox-counts.tsx";
import { useInboxText } from "./text.ts";
import { identityOf, type InboxFilter, type InboxItem } from "./use-inbox.ts";

const MAX_APPROVED_AT_ONCE = 50;

interface Props {
  inbox: Paged<InboxItem>;
  filter: InboxFilter;
  /** The item that is shown beside the list. */
  openId: string | undefined;
  isOpenedByKey: boolean;
  marksOf: MarksOf;
  onOpen: (item: InboxItem) => void;
  onApproved: (items: InboxItem[]) => void;
}

export function InboxList({ inbox, filter, openId, isOpenedByKey, marksOf, onOpen, onApproved }: Props): ReactNode {
  const t = useInboxText();
  const requestRow = useRequestRow();
  const { member } = useWorkplace();
  const { permission } = usePermission();
  const { ExtraTimeWeeks } = useSlots();
  const nothingForMe = useExtraTimeCount() > 0 ? "nothingElseForMe" : "nothingForMe";
  // A copy, so that a request that arrives after the first tap is not approved unseen by the second.
  const [toApprove, setToApprove] = useState<InboxItem[] | null>(null);
  const clean = (inbox.data ?? [])
    .filter(({ warnings, stepId }) => warnings === 0 && marksOf(stepId).ids.length === 0)
    .slice(0, MAX_APPROVED_AT_ONCE);
  const isOwn = filter.waitingFor === "me";

  function rowOf(item: InboxItem): RowProps {
    const row = requestRow(item);
    const name = item.approverId === member.id ? null : item.approverName;
    return {
      ...row,
      subtitle: name ? `${row.subtitle}\n${t(isOwn ? "onBehalfOf" : "waitsFor", { name })}` : row.subtitle,
      brief: true,
      leading: isOpenedByKey && identityOf(item) === openId ? <InView>{row.leading}</InView> : row.leading,
      selected: identityOf(item) === openId,
      onPress: () => onOpen(item),
    };
  }

  const approveClean = (
    <Actions>
      <Button
        kind={openId ? "secondary" : "primary"}
        icon={CheckCheck}
        label={t("approveClean", { count: clean.length })}
        onPress={() => setToApprove(clean)}
      />
    </Actions>
  );

  return (
    <Screen width="wide" scroll={false} pinFooter footer={clean.length > 1 && approveClean}>
      <List
        query={inbox}
        keyOf={({ stepId }) => stepId}
        row={rowOf}
        header={
          <>
            {permission === "unasked" && <PushInvitation about="approvals" />}
            <Suspense>{filter.subject === null && <ExtraTimeWeeks isOwn={isOwn} />}</Suspense>
          </>
        }
        empty={{ icon: Inbox, title: t(isOwn ? nothingForMe : "nothingForOthers"), message: t("emptyHint") }}
      />
      {toApprove && <ApproveAllSheet items={toApprove} onApproved={onApproved} onClose={() => setToApprove(null)} />}
    </Screen>
  );
}

/** Takes the focus as it appears, at which a browser scrolls it into view. */
function InView({ children }: { children: ReactNode }): ReactNode {
  const view = useRef<ViewInstance>(null);
  useEffect(() => view.current?.focus(), []);
  return (
    <View ref={view} tabIndex={-1} style={{ outlineWidth: 0 }}>
      {children}
    </View>
  );
}
