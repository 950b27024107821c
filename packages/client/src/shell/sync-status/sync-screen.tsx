import { Refusal } from "@hr/rules/refusals/refusal";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import type { ReactNode } from "react";
import { Outage } from "../../api/outage.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useFailureText, useWithRequestId } from "../../refusals/use-failure-text.ts";
import { useQueue, useUnsentWrites } from "../../sync/queue-context.ts";
import { isStuck, type QueuedWrite } from "../../sync/queued-write.ts";
import { WriteBadge } from "../../sync/write-badge.tsx";
import { useCommonText } from "../../text/common-text.ts";
import { useLocale } from "../../text/locale.ts";
import { useFormat } from "../../text/use-format.ts";
import { Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Actions, Screen } from "../../ui/layout/screen.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { useConfirm } from "../../ui/overlays/confirm.tsx";
import { Row } from "../../ui/row.tsx";
import { Text } from "../../ui/text.tsx";
import { useSyncText } from "./sync-text.ts";

export default function SyncScreen(): ReactNode {
  const t = useSyncText();
  const format = useFormat();
  const failureText = useFailureText();
  const { language } = useLocale();
  const queue = useQueue();
  const writes = useUnsentWrites();
  const failed = writes.filter((write) => write.refusal !== null || isStuck(write));
  const waiting = writes.filter((write) => !failed.includes(write));
  const describe = (write: QueuedWrite): string => write.plan.describe(format)[language];
  const faultOf = ({ requestId }: QueuedWrite): string | undefined =>
    requestId && failureText(new Outage("fault", { requestId }));

  return (
    <Screen
      footer={
        waiting.length > 0 && (
          <Actions>
            <Button label={t("sendNow")} onPress={queue.wake} />
          </Actions>
        )
      }
    >
      {writes.length === 0 && <EmptyState icon={CloudCheck} title={t("allSent")} />}
      {failed.map((write) => (
        <FailedWrite key={write.id} write={write} title={describe(write)} />
      ))}
      {waiting.length > 0 && (
        <Section footnote={t("kept")}>
          {waiting.map((write) => (
            <Row
              key={write.id}
              title={describe(write)}
              subtitle={faultOf(write)}
              trailing={<WriteBadge state={write.state} />}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function FailedWrite({ write, title }: { write: QueuedWrite; title: string }): ReactNode {
  const t = useSyncText();
  const common = useCommonText();
  const failureText = useFailureText();
  const withRequestId = useWithRequestId();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const queue = useQueue();
  const { refusal } = write;
  const path = refusal && write.plan.path;

  async function discard(): Promise<void> {
    const question = {
      title: t("discardTitle"),
      message: t("discardMessage"),
      action: common("discard"),
      destructive: true,
    };
    if (await confirm(question)) await queue.discard(write.id);
  }

  return (
    <Section padded>
      <Text variant="strong">{title}</Text>
      <Banner
        tone="bad"
        message={refusal ? failureText(Refusal.from(refusal)) : withRequestId(t("keepsFailing"), write.requestId)}
      />
      <Actions>
        <Button kind="danger" label={common("discard")} onPress={discard} />
        <Button kind="secondary" label={common("tryAgain")} onPress={() => queue.resend(write)} />
        {path ? <Button label={t("fix")} onPress={() => navigator.openPath(path)} /> : null}
      </Actions>
    </Section>
  );
}
