/** Of mail that the mail server has not taken. It will be tried in the first two, and was given up in the others. */
export const MAIL_STATUSES = ["waiting", "delayed", "refused", "undelivered"] as const;
export type MailStatus = (typeof MAIL_STATUSES)[number];

export const FAILED_MAIL: MailStatus[] = ["refused", "undelivered"];

export function hasMailFailed({ mailStatus }: { mailStatus: MailStatus | null }): boolean {
  return mailStatus !== null && FAILED_MAIL.includes(mailStatus);
}
