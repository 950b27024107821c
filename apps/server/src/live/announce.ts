import type { Topics } from "@hr/rules/change-topics";
import { sql } from "kysely";
import type { Db } from "../database/database.ts";

export const CHANNEL = "announcements";

export interface Announcement {
  audience: string;
  topics: Topics;
}

/**
 * Tells open apps to load again what they show, once the transaction commits. An audience is a member's id,
 * or an organisation's id for its HR and Finance. Only the topics travel, so an event cannot leak a record.
 */
export async function announceChange(db: Db, audiences: string[], topics: Topics = null): Promise<void> {
  const payloads = audiences.map((audience) => JSON.stringify({ audience, topics }));
  await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
}

export function workplaceAudience(audience: string): string {
  return `workplace ${audience}`;
}

/** Ends the subscriptions of these members or whole organisations, at which an app loads its session and menus again. */
export function announceWorkplaceChange(db: Db, audiences: string[]): Promise<void> {
  return announceChange(db, audiences.map(workplaceAudience));
}
