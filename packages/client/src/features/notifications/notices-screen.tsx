import type { NoticeTopic } from "@hr/rules/notifications/topics";
import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import Inbox from "lucide-react-native/icons/inbox";
import Info from "lucide-react-native/icons/info";
import Settings2 from "lucide-react-native/icons/settings-2";
import Stamp from "lucide-react-native/icons/stamp";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { Header } from "../../navigation/header.tsx";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useFormat } from "../../text/use-format.ts";
import { Dot } from "../../ui/badge.tsx";
import { Button } from "../../ui/button.tsx";
import { Icon } from "../../ui/icon.tsx";
import { Actions, Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { useUnreadCount } from "./notice-summary.tsx";
import { PushInvitation } from "./phone/permission-banners.tsx";
import { usePermission } from "./phone/use-permission.ts";
import { useNoticesText } from "./text.ts";
import { useOpenNotice } from "./use-open-notice.ts";

const NOTICES = graphql(`
  query Notices($page: PageInput) {
    page: notices(page: $page) {
      items {
        id
        topic
        text
        path
        createdAt
        read
      }
      nextOffset
    }
  }
`);

const MARK_ALL_READ = graphql(`
  mutation MarkNoticesRead($upTo: Instant!) {
    markNoticesRead(upTo: $upTo)
  }
`);

const ICONS: Record<NoticeTopic, LucideIcon> = {
  approvals: Inbox,
  decisions: Stamp,
  reminders: AlarmClock,
  changes: Info,
};

export default function NoticesScreen(): ReactNode {
  const t = useNoticesText();
  const format = useFormat();
  const navigator = useNavigator();
  const openNotice = useOpenNotice();
  const markAllRead = useApiMutation(MARK_ALL_READ);
  const notices = usePagedQuery(NOTICES, {});
  const unread = useUnreadCount();
  const { permission } = usePermission();
  const hasDecisions = notices.data?.some(({ topic }) => topic === "decisions");
  const newest = notices.data?.[0];

  const footer = newest && unread > 0 && (
    <Actions>
      <Button kind="secondary" label={t("markAllRead")} onPress={() => markAllRead({ upTo: newest.createdAt })} />
    </Actions>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <Header
        actions={[{ icon: Settings2, label: t("preferences"), onPress: () => navigator.open("noticePreferences") }]}
      />
      <List
        query={notices}
        header={permission === "unasked" && hasDecisions && <PushInvitation about="decisions" />}
        empty={{ icon: Bell, title: t("empty"), message: t("emptyHint") }}
        keyOf={({ id }) => id}
        row={(notice) => ({
          leading: <Icon icon={ICONS[notice.topic]} colour={notice.read ? "muted" : "accent"} />,
          title: notice.text,
          subtitle: format.moment(notice.createdAt),
          trailing: !notice.read && <Dot label={t("unread")} />,
          onPress: () => openNotice(notice),
        })}
      />
    </Screen>
  );
}
