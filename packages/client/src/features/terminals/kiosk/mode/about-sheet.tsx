import type { ReactNode } from "react";
import { useQueue, useQueuedWrites } from "../../../../sync/queue-context.ts";
import { useLocale } from "../../../../text/locale.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { Button } from "../../../../ui/button.tsx";
import { Section } from "../../../../ui/layout/section.tsx";
import { Sheet } from "../../../../ui/overlays/sheet.tsx";
import { Row } from "../../../../ui/row.tsx";
import { kioskPunchCommand } from "./command.ts";
import type { KioskState } from "./pairing.ts";
import { useKioskText } from "./text.ts";
import { useIdleTimeout } from "./use-idle-timeout.ts";

interface Props {
  state: KioskState;
  sync: () => Promise<void>;
  onClose: () => void;
}

/** Anyone at the door can open it, so it offers no way to discard a punch. */
export function AboutSheet({ state, sync, onClose }: Props): ReactNode {
  const t = useKioskText();
  const format = useFormat();
  const { language } = useLocale();
  const queue = useQueue();
  const unsent = useQueuedWrites(kioskPunchCommand).filter((write) => write.state !== "sent");
  const refused = unsent.filter((write) => write.state === "refused");
  useIdleTimeout(onClose, refused.length);

  async function syncNow(): Promise<void> {
    for (const write of refused) await queue.resend(write);
    await queue.flush(() => true);
    await sync();
  }

  return (
    <Sheet title={t("about")} onClose={onClose} footer={<Button label={t("syncNow")} onPress={syncNow} />}>
      <Section footnote={t("howToLeave")}>
        <Row title={t("lastSync")} value={format.moment(state.now)} />
        <Row title={t("waiting")} value={format.number(unsent.length - refused.length)} />
      </Section>
      {refused.length > 0 && (
        <Section title={t("refused")} footnote={t("refusedHint")}>
          {refused.map(({ id, payload, plan }) => (
            <Row key={id} title={payload.givenName} subtitle={plan.describe(format)[language]} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
