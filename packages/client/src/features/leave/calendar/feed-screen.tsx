import CalendarSync from "lucide-react-native/icons/calendar-sync";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Button } from "../../../ui/button.tsx";
import { CopyButton } from "../../../ui/copy-button.tsx";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Text } from "../../../ui/text.tsx";
import { useTeamCalendarText } from "./text.ts";

const FEED = graphql(`
  query CalendarFeed {
    address: calendarFeed
  }
`);

const CREATE_FEED = graphql(`
  mutation CreateCalendarFeed {
    createCalendarFeed
  }
`);

const REVOKE_FEED = graphql(`
  mutation RevokeCalendarFeed {
    revokeCalendarFeed
  }
`);

export default function FeedScreen(): ReactNode {
  const t = useTeamCalendarText();
  const feed = useApiQuery(FEED, {}, { fresh: true });
  return (
    <Screen footer={feed.data && <FeedActions address={feed.data.address} />}>
      <EmptyState icon={CalendarSync} title={t("feed")} message={t("feedIntro")} />
      <Loaded query={feed}>
        {({ address }) =>
          address !== null && (
            <Section padded title={t("address")} footnote={t("addressHint")}>
              <Text variant="small" selectable>
                {address}
              </Text>
              <CopyButton text={address} />
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}

function FeedActions({ address }: { address: string | null }): ReactNode {
  const t = useTeamCalendarText();
  const confirm = useConfirm();
  const createFeed = useApiMutation(CREATE_FEED);
  const revokeFeed = useApiMutation(REVOKE_FEED);

  async function revoke(): Promise<void> {
    const question = {
      title: t("revokeTitle"),
      message: t("revokeMessage"),
      action: t("revokeAction"),
      destructive: true,
    };
    if (await confirm(question)) await revokeFeed({});
  }

  function subscribe(url: string): Promise<unknown> {
    return Linking.openURL(url.replace(/^https?/, "webcal")).catch(() =>
      showToast(t("noCalendarApp"), { tone: "bad" }),
    );
  }

  return address === null ? (
    <Actions>
      <Button label={t("create")} onPress={() => createFeed({})} />
    </Actions>
  ) : (
    <Actions>
      <Button kind="danger" label={t("revoke")} onPress={revoke} />
      <Button label={t("subscribe")} onPress={() => subscribe(address)} />
    </Actions>
  );
}
