import { minutesBetween } from "@hr/rules/calendar/instants";
import type { ReactNode } from "react";
import { graphql } from "../../../../api/graphql.ts";
import { useApiMutation } from "../../../../api/use-api-mutation.ts";
import { useMinute } from "../../../../session/use-site-clock.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { Badge } from "../../../../ui/badge.tsx";
import { Banner } from "../../../../ui/banner.tsx";
import { Button } from "../../../../ui/button.tsx";
import { Section } from "../../../../ui/layout/section.tsx";
import { Sheet } from "../../../../ui/overlays/sheet.tsx";
import { showToast } from "../../../../ui/overlays/toasts.tsx";
import { Row } from "../../../../ui/row.tsx";
import type { ListedKiosk } from "./kiosks-query.ts";
import { useKiosksText } from "./text.ts";

/** A kiosk syncs every minute. */
const OFFLINE_AFTER_MINUTES = 5;

const REVOKE_KIOSK = graphql(`
  mutation RevokeKiosk($id: Id!) {
    revokeKiosk(id: $id)
  }
`);

export function KioskBadge({ kiosk: { syncedAt, refusedPunches } }: { kiosk: ListedKiosk }): ReactNode {
  const t = useKiosksText();
  const now = useMinute();
  if (syncedAt === null) return <Badge label={t("unpaired")} />;
  if (minutesBetween(new Date(syncedAt), now) > OFFLINE_AFTER_MINUTES) {
    return <Badge tone="warning" label={t("offline")} />;
  }
  if (refusedPunches > 0) return <Badge tone="bad" label={t("refused", { count: refusedPunches })} />;
  return <Badge tone="good" label={t("online")} />;
}

export function KioskSheet({ kiosk, onClose }: { kiosk: ListedKiosk; onClose: () => void }): ReactNode {
  const t = useKiosksText();
  const format = useFormat();
  const revokeKiosk = useApiMutation(REVOKE_KIOSK);
  const { id, name, siteName, syncedAt, refusedPunches } = kiosk;

  async function revoke(): Promise<void> {
    await revokeKiosk({ id });
    onClose();
    showToast(t("revoked", { name }));
  }

  return (
    <Sheet title={name} onClose={onClose} footer={<Button kind="danger" label={t("revoke")} onPress={revoke} />}>
      {refusedPunches > 0 && (
        <Banner tone="warning" title={t("refused", { count: refusedPunches })} message={t("refusedHint")} />
      )}
      <Section footnote={t("revokeHint")}>
        <Row title={t("site")} value={siteName} />
        <Row title={t("lastSync")} value={syncedAt ? format.moment(syncedAt) : t("unpaired")} />
      </Section>
    </Sheet>
  );
}
