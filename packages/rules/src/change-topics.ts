import { SUBJECTS } from "./approvals/subjects.ts";

/**
 * What a change is about, so that an app loads again only what it can have touched. A change that names no topic may
 * have touched anything.
 */
export const CHANGE_TOPICS = [...SUBJECTS, "punch", "notices"] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** Null stands for anything. */
export type Topics = readonly ChangeTopic[] | null;

/** Those that can change a work day, or what waits about one. */
export const DAY_TOPICS: ChangeTopic[] = ["punch", "attendance", "leave", "trip"];

export function joinTopics(some: Topics, others: Topics): Topics {
  return some && others && [...new Set([...some, ...others])];
}

export function topicsOverlap(some: Topics, others: Topics): boolean {
  return !some || !others || some.some((topic) => others.includes(topic));
}
