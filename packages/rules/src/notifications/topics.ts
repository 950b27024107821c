export const NOTICE_TOPICS = ["approvals", "decisions", "reminders", "changes"] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];
