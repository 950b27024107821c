export const NOTICE_TOPICS = ["approvals", "decisions", "reminders", "changes"] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

export const PUSHED_TOPICS: readonly NoticeTopic[] = ["approvals", "decisions"];

/** Android shows a push only if the app has made the channel that it names. */
export const PUSH_CHANNEL = "requests";
