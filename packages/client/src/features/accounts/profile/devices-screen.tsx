import LogOut from "lucide-react-native/icons/log-out";
import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { IconButton } from "../../../ui/button.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useMyProfileText } from "./text.ts";

const DEVICES = graphql(`
  query Devices($page: PageInput) {
    page: devices(page: $page) {
      items {
        id
        name
        client
        startedAt
        current
      }
      nextOffset
    }
  }
`);

const SIGN_OUT_DEVICE = graphql(`
  mutation SignOutDevice($id: Id!) {
    signOutDevice(id: $id)
  }
`);

const ICONS = { mobile: Smartphone, web: Monitor };

export default function DevicesScreen(): ReactNode {
  const t = useMyProfileText();
  const format = useFormat();
  const devices = usePagedQuery(DEVICES, {});
  const signOutDevice = useApiMutation(SIGN_OUT_DEVICE);

  async function signOut(id: string, name: string): Promise<void> {
    await signOutDevice({ id });
    showToast(t("signedOut", { name }));
  }

  return (
    <Screen scroll={false}>
      <List
        query={devices}
        empty={{ icon: Smartphone, title: t("devices") }}
        keyOf={({ id }) => id}
        row={({ id, name, client, startedAt, current }) => ({
          icon: ICONS[client],
          title: name,
          subtitle: t("since", { moment: format.moment(startedAt) }),
          trailing: current ? (
            <Badge tone="good" label={t("thisDevice")} />
          ) : (
            <IconButton icon={LogOut} label={t("signOutDevice", { name })} onPress={() => signOut(id, name)} />
          ),
        })}
      />
    </Screen>
  );
}
