import type { MailStatus } from "@hr/rules/people/mail-status";
import type { ReactNode } from "react";
import { Badge } from "../../ui/badge.tsx";
import { usePeopleText } from "./text.ts";

const TONES = {
  notInvited: "warning",
  invited: "accent",
  joined: "good",
  deactivated: "muted",
  mailWaiting: "muted",
  mailDelayed: "warning",
  mailNotSent: "bad",
} as const;

type ShownStatus = keyof typeof TONES;

const OF_MAIL: Record<MailStatus, ShownStatus> = {
  waiting: "mailWaiting",
  delayed: "mailDelayed",
  refused: "mailNotSent",
  undelivered: "mailNotSent",
};

interface Person {
  status: "notInvited" | "invited" | "joined" | "deactivated";
  mailStatus: MailStatus | null;
  email: string;
}

/** Nobody reads as invited until the mail server has taken their invitation. */
export function shownStatus({ status, mailStatus }: Person): ShownStatus {
  return mailStatus ? OF_MAIL[mailStatus] : status;
}

export function StatusBadge({ person }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const status = shownStatus(person);
  if (status === "notInvited" && person.email === "") return <Badge label={t("noEmail")} />;
  return <Badge tone={TONES[status]} label={t(status)} />;
}
