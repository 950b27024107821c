import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { Banner } from "../../ui/banner.tsx";
import { usePeopleText } from "./text.ts";

const UNSENT_MAIL = graphql(`
  query UnsentMail {
    unsentMail {
      waiting
      delayed
      refused
      undelivered
    }
  }
`);

/** Draws nothing while all mail is sent. */
export function MailBanners({ onShowFailed }: { onShowFailed?: () => void }): ReactNode {
  const t = usePeopleText();
  const counts = useApiQuery(UNSENT_MAIL, {}).data?.unsentMail;
  if (!counts) return null;

  const { waiting, delayed } = counts;
  const failed = counts.refused + counts.undelivered;
  const action = onShowFailed && { label: t("showWho"), onPress: onShowFailed };
  return (
    <>
      {failed > 0 && <Banner tone="bad" message={t("mailFailed", { count: failed })} action={action} />}
      {delayed > 0 && <Banner tone="warning" message={t("invitationsDelayed", { count: delayed })} />}
      {waiting > 0 && <Banner message={t("invitationsWaiting", { count: waiting })} />}
    </>
  );
}
